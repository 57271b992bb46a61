import {
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  AndroidImportance,
  scheduleNotificationAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", { type: "calendar", year: 2027, month: 1, day: 12, hour: 9, minute: 0 }],
  ["android", { type: "date", date: 1_799_744_400_000, channelId: "renewals" }],
])("on %s the trigger is %j", async (platform, expectedTrigger) => {
  jest.replaceProperty(Platform, "OS", platform);

  await notifications.scheduleNotification({
    triggerAt: 1_799_744_400_000,
    localTime: { date: "2027-01-12", hour: 9 },
  });

  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(expectedTrigger);
});

test("the tap that launched the app reaches the listener", () => {
  getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { itemId: "item" } } } },
  });
  const listener = jest.fn();

  notifications.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith("item");
});

test("a permission that can still be requested is undetermined", async () => {
  getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false, canAskAgain: true });

  expect(await notifications.getPermission()).toBe("undetermined");
});

test("a blocked Android channel counts as denied", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  getPermissionsAsync.mockResolvedValue({ granted: true });
  getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });

  expect(await notifications.getPermission()).toBe("denied");
});
