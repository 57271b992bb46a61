import type { NotificationPermission, NotificationRequest, Notifications } from "@/services/notifications";

export interface FakeNotifications extends Notifications {
  timeZone: string;
  permission: NotificationPermission;
  /** What the user chooses in the system's prompt. */
  promptResult: NotificationPermission;
  /** Earliest first. */
  listScheduled: () => Promise<NotificationRequest[]>;
  tapNotification: (itemId: string) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const requestsById = new Map<string, NotificationRequest>();
  let tapListener: ((itemId: string) => void) | undefined;
  const notifications: FakeNotifications = {
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    permission: "granted",
    promptResult: "granted",
    getTimeZone: () => notifications.timeZone,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === "undetermined") notifications.permission = notifications.promptResult;
    },
    registerChannel: () => Promise.resolve(),
    listScheduled: async () =>
      [...requestsById.values()].sort((first, second) => first.triggerAt - second.triggerAt),
    scheduleNotification: async (request) => void requestsById.set(request.id, request),
    cancelNotification: async (id) => void requestsById.delete(id),
    clearNotifications: async () => requestsById.clear(),
    addTapListener(listener) {
      tapListener = listener;
    },
    tapNotification: (itemId) => tapListener?.(itemId),
  };
  return notifications;
}
