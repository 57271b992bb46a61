import type { Notifications } from "@/services/notifications";

export const notifications: Notifications = {};
