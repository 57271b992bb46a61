import { expect, type Page, test } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { clickButton, openPreview, openRoute, runDevControl } from "../support/preview";

async function captureWithHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
  await captureScreen(page, `autofill-${name}`);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: add sample items");
});

test("filling", async ({ page }) => {
  await runDevControl(page, "Autofill: saved site");
  await captureWithHeading(page, "Saved for github.com", "matches");
  await page.getByRole("searchbox").fill("alex");
  await captureWithHeading(page, "Other logins", "search");
  await page.getByRole("searchbox").fill("zzz");
  await expect(page.getByText("No login matches “zzz”.")).toBeVisible();
  await captureScreen(page, "autofill-no-results");

  await runDevControl(page, "Autofill: look-alike site");
  await captureWithHeading(page, "Other logins", "no-matches");

  await runDevControl(page, "Autofill: unknown app");
  await clickButton(page, /Audible/);
  await captureWithHeading(page, "Fill Audible here?", "confirmation");

  await runDevControl(page, "Autofill: saved site, locked");
  await captureWithHeading(page, "Keydue is locked", "locked");
});

test("saving", async ({ page }) => {
  await runDevControl(page, "Autofill: save a new login");
  await captureWithHeading(page, "Save login", "save");

  await runDevControl(page, "Autofill: save a changed password");
  await captureWithHeading(page, "Update login", "update");
  await clickButton(page, "Update password");
  await expect(page.getByRole("tab", { name: "Vault" })).toBeVisible();
  await runDevControl(page, "Autofill: save a changed password");
  await captureWithHeading(page, "Already in your vault", "already-saved");

  await runDevControl(page, "Vault: add 400 logins");
  await runDevControl(page, "Autofill: save a new login");
  await expect(page.getByRole("button", { name: "Upgrade to Premium" })).toBeVisible();
  await captureScreen(page, "autofill-limit");
});

test("setup", async ({ page }) => {
  await openRoute(page, "AutofillSetup");
  await captureWithHeading(page, "Autofill is off", "setup-off");
  await clickButton(page, "Turn on autofill");
  await expect(page.getByRole("button", { name: /Autofill in Chrome/ })).toBeVisible();
  await captureScreen(page, "autofill-setup-on");

  await page.evaluate(() => {
    const { services, stores } = globalThis.keydue;
    services.autofill.extension = {};
    services.autofill.status.isEnabledInChrome = null;
    return stores.autofill.refreshStatus();
  });
  await expect(page.getByRole("switch")).toBeVisible();
  await captureScreen(page, "autofill-setup-ios");
});
