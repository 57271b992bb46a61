/** On iOS the app is "inactive" in the app switcher and behind Face ID. */
export type AppVisibility = "active" | "inactive" | "background";

export interface AppLifecycle {
  getVisibility: () => AppVisibility;
  /** Returns a function that unsubscribes `listener`. */
  subscribe: (listener: (visibility: AppVisibility) => void) => () => void;
}
