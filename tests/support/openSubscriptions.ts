import { act } from "@testing-library/react-native";

import { pressControl, renderApp } from "./renderApp";

/** Renders the app on the Subscriptions tab, with its reminders scheduled. */
export async function openSubscriptions(items, services = {}) {
  const app = await renderApp({ items, services });
  await pressControl("tab", "Subscriptions");
  await act(async () => app.stores.reminders.reconcileReminders());
  return app;
}
