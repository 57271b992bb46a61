import type { Page } from "@playwright/test";

import { openPreview, openTab, runDevControl } from "./preview";

const NOW = "2027-01-08T12:00:00Z";

/** Opens the preview's Subscriptions tab on January 8, 2027. Without `rates` the server is unreachable. */
export async function openSubscriptionPreview(page: Page, items, rates?: Record<string, number>) {
  await page.clock.setSystemTime(NOW);
  if (rates)
    await page.route("**/rates", (route) => route.fulfill({ json: { base: "USD", rates, fetchedAt: NOW } }));
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await runDevControl(page, "Plan: premium");
  await page.evaluate((newItems) => globalThis.keydue.stores.vault.saveItems(newItems), items);
  await openTab(page, "Subscriptions");
}
