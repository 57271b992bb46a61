import { expect, type Page, test } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import {
  clickButton,
  clickTranslatedButton,
  openPreview,
  openRoute,
  openTab,
  runDevControl,
} from "../support/preview";

/** Keeps `text` scrolled into view, since each variant has another layout. */
async function captureWithText(page: Page, text: string | RegExp, name: string) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await expect(locator).toBeVisible();
  const timer = await locator.evaluate((element) =>
    setInterval(() => element.scrollIntoView({ block: "center" }), 50),
  );
  await captureScreen(page, `premium-${name}`);
  await page.evaluate((timerId) => clearInterval(timerId), timer);
}

/** The slow mode answers before every variant is captured, so this call never answers. */
function suspendBillingCall(page: Page, methodName: string) {
  return page.evaluate((name) => {
    globalThis.keydue.services.billing[name] = () => new Promise(() => {});
  }, methodName);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: add sample items");
});

test("offer", async ({ page }) => {
  await openRoute(page, "Premium");
  await captureWithText(page, "Monthly", "plans");
  await captureWithText(page, "Terms of use", "links");
  for (const reason of ["entryLimit", "subscriptionLimit", "sync", "export"]) {
    await openRoute(page, "Premium", { reason });
    await captureWithText(page, "Keydue Premium", `reason-${reason}`);
  }
  await captureScreen(page, "premium-nothing-to-restore", async () => {
    await clickTranslatedButton(page, "premium.restore.action");
    await expect(page.getByRole("status")).toBeVisible();
  });
});

test("purchase", async ({ page }) => {
  await openRoute(page, "Premium");
  await runDevControl(page, "Billing: refusing");
  await clickButton(page, /^Subscribe/);
  await captureWithText(page, /^Purchase canceled/, "cancelled");

  await runDevControl(page, "Billing: unreachable");
  await clickButton(page, /^Subscribe/);
  await captureWithText(page, /^Couldn't complete/, "failed");

  await runDevControl(page, "Billing: pending");
  await clickButton(page, /^Subscribe/);
  await captureWithText(page, "Your purchase is pending", "pending");

  await runDevControl(page, "Purchase: approve");
  await captureWithText(page, "Premium is active", "active");

  await runDevControl(page, "Purchase: suspend");
  await captureWithText(page, "Premium is on hold", "suspended");
});

test("slow and unreachable store", async ({ page }) => {
  await suspendBillingCall(page, "purchase");
  await openRoute(page, "Premium");
  await clickButton(page, /^Subscribe/);
  await captureWithText(page, "Monthly", "purchasing");
  await clickButton(page, "Close");

  await runDevControl(page, "Billing: unreachable");
  await openRoute(page, "Premium");
  await captureWithText(page, /^Couldn't get prices/, "unreachable");

  await suspendBillingCall(page, "getProducts");
  await clickButton(page, "Try again");
  await captureWithText(page, /^Getting prices/, "loading");
});

test("in the autofill picker", async ({ page }) => {
  await runDevControl(page, "Vault: add 400 logins");
  await runDevControl(page, "Autofill: save a new login");
  await clickButton(page, "Upgrade to Premium");
  await captureWithText(page, "Keydue Premium", "picker");
});

test("ad banner", async ({ page }) => {
  await captureWithText(page, "Ad", "ad-vault");
  await openTab(page, "Subscriptions");
  await expect(page.getByRole("heading", { name: "Subscriptions" })).toBeVisible();
  await captureWithText(page, "Ad", "ad-subscriptions");
});
