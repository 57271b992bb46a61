import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationRequest, Notifications } from "@/services/notifications";

import { getTimeZoneName } from "./timeZoneName";

const CHANNEL_ID = "renewals";

// Without a handler, a reminder that is due while the app is open is not shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A calendar trigger without a time zone follows the phone's. Android supports only a fixed instant. */
function createTrigger({ triggerAt, localTime }: NotificationRequest): NotificationTriggerInput {
  if (Platform.OS === "android") {
    return { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID };
  }
  const [year, month, day] = localTime.date.split("-").map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour: localTime.hour, minute: 0 };
}

/** Android lets the user turn off one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

export const notifications: Notifications = {
  getTimeZone: getTimeZoneName,

  async getPermission() {
    // `status` is not used, because Android reports "denied" before the first prompt.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return (await isChannelBlocked()) ? "denied" : "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async registerChannel(name) {
    if (Platform.OS !== "android") return;
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
  },

  async listScheduled() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? "",
      body: content.body ?? "",
    }));
  },

  async scheduleNotification(request) {
    const { id, title, body, itemId } = request;
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { itemId } },
      trigger: createTrigger(request),
    });
  },

  cancelNotification: cancelScheduledNotificationAsync,

  async clearNotifications() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const itemId = response?.notification.request.content.data?.itemId;
      if (typeof itemId !== "string") return;
      // Otherwise a reload of the JavaScript would report the same tap again.
      clearLastNotificationResponse();
      listener(itemId);
    }
    addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
  },
};
