/** The allow-list. It equals the server's, and an event is its name and nothing else. */
export type UsageEventName =
  | "app_unlocked"
  | "onboarding_completed"
  | "entry_created"
  | "subscription_created"
  | "import_completed"
  | "backup_created"
  | "sync_enabled"
  | "premium_viewed"
  | "premium_purchased";

export interface Analytics {
  sendEvent: (name: UsageEventName) => Promise<void>;
}
