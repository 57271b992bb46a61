import type { Notifications } from "@/services/notifications";

export type FakeNotifications = Notifications;

export function createFakeNotifications(): FakeNotifications {
  return {};
}
