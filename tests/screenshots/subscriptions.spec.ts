import { expect, type Page, test } from "@playwright/test";

import { buildCategory, buildEntry, buildSubscription } from "../support/builders";
import { captureScreen } from "../support/captureScreen";
import { clickButton, fillInput, runDevControl } from "../support/preview";
import { openSubscriptionPreview } from "../support/subscriptionPreview";

const RATES = { EUR: 0.92, GBP: 0.79, JPY: 151.4, IDR: 16_250 };
const LONG_NAME = "Tokyo Metropolitan Symphony Orchestra digital concert hall membership";

function buildItems() {
  const video = buildCategory({ name: "Video", itemKind: "subscription", color: "#1E72DC" });
  const software = buildCategory({ name: "Software", itemKind: "subscription", color: "#B08505" });
  const music = buildCategory({ name: "Music", itemKind: "subscription", color: "#AA71E3" });
  const card = buildEntry({ type: "card", title: "Everyday Visa", fields: { expiry: "02/2027" } });
  const [netflix, ...otherLogins] = ["Netflix", "Audible", "Strava"].map((title) =>
    buildEntry({
      title,
      username: "alex@example.com",
      password: `${title}-lantern-2291`,
      totpSecret: "JBSWY3DPEHPK3PXP",
      urls: [`https://www.${title.toLowerCase()}.com`],
    }),
  );
  const subscriptions = [
    {
      name: "Netflix",
      amount: "15.49",
      startDate: "2024-03-10",
      nextRenewal: "2027-01-10",
      categoryId: video.id,
      linkedEntryId: netflix.id,
      paymentCardId: card.id,
      priceChanges: [
        { effectiveDate: "2025-02-10", amount: "17.99" },
        { effectiveDate: "2027-04-10", amount: "19.99" },
      ],
    },
    { name: "Spotify", amount: "11.99", nextRenewal: "2027-01-24", categoryId: music.id },
    { name: "Headspace", amount: "69.99", cycle: "yearly", trialEndDate: "2027-01-20" },
    {
      name: "Dropbox Plus",
      amount: "119.88",
      currency: "EUR",
      cycle: "yearly",
      nextRenewal: "2027-08-28",
      categoryId: software.id,
      paymentCardId: card.id,
    },
    {
      name: LONG_NAME,
      amount: "2900",
      currency: "JPY",
      cycle: "quarterly",
      nextRenewal: "2027-03-01",
      categoryId: music.id,
      linkedEntryId: "deleted-entry",
    },
    { name: "Disney+", amount: "15.99", nextRenewal: "2027-01-29", categoryId: video.id },
    { name: "MUBI", amount: "11.99", currency: "GBP", nextRenewal: "2027-02-03", categoryId: video.id },
    { name: "iCloud+", amount: "2.99", nextRenewal: "2027-01-31", categoryId: software.id },
    { name: "JetBrains", amount: "173", cycle: "yearly", nextRenewal: "2027-05-14", categoryId: software.id },
    { name: "Fastmail", amount: "60", cycle: "yearly", nextRenewal: "2027-11-02", categoryId: software.id },
    {
      name: "Vegetable box",
      amount: "14.50",
      cycle: "weekly",
      startDate: "2027-01-01",
      nextRenewal: "2027-01-08",
    },
    { name: "Bike insurance", amount: "27", cycle: "quarterly", nextRenewal: "2027-02-18" },
    { name: "Duolingo", amount: "83.99", cycle: "yearly", active: false },
    { name: "City Gym", amount: "39", active: false, cancellationDate: "2026-11-02" },
    { name: "The Economist", amount: "24.90", endDate: "2027-01-15" },
  ].map(buildSubscription);
  return [video, software, music, card, netflix, ...otherLogins, ...subscriptions];
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .evaluate((element) => element.scrollIntoView());
}

test("list and forecast", async ({ page }) => {
  await openSubscriptionPreview(page, buildItems(), RATES);
  await expect(page.getByText("Rate unavailable")).toHaveCount(0);
  await captureScreen(page, "subscriptions");
  await scrollToText(page, "Next renewals");
  await captureScreen(page, "subscriptions-list");
  await scrollToText(page, "You may be paying for these");
  await captureScreen(page, "subscriptions-suggestions");
  await clickButton(page, "12-month forecast");
  await page.getByRole("img", { name: /^March/ }).tap();
  await captureScreen(page, "subscriptions-forecast");
});

test("detail and cancellation", async ({ page }) => {
  await openSubscriptionPreview(page, buildItems(), RATES);
  await clickButton(page, /^Netflix/);
  await captureScreen(page, "subscription-detail");
  await scrollToText(page, "Price changes");
  await captureScreen(page, "subscription-detail-prices");
  await clickButton(page, /^Paid with/);
  await captureScreen(page, "subscription-card");
  await clickButton(page, "Back");
  await clickButton(page, "Cancel subscription");
  await captureScreen(page, "subscription-cancel");
  await clickButton(page, "Mark as canceled");
  await expect(page.getByText("You save $215.88 a year")).toBeVisible();
  await captureScreen(page, "subscription-cancelled");
});

test("empty tab and editor", async ({ page }) => {
  await openSubscriptionPreview(page, [
    buildEntry({ title: "Spotify", username: "alex", urls: ["spotify.com"] }),
  ]);
  await captureScreen(page, "subscriptions-empty");
  await clickButton(page, "Add Spotify");
  await fillInput(page, "Amount", "11.99");
  await captureScreen(page, "subscription-editor");
  await page.getByRole("switch", { name: "Free trial" }).click();
  await captureScreen(page, "subscription-editor-trial");
  await clickButton(page, /^Currency/);
  await captureScreen(page, "subscription-editor-currency");
  await page.getByRole("radio", { name: /^EUR/ }).click();
  await clickButton(page, "Add a price change");
  await clickButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await scrollToText(page, "Price changes");
  await captureScreen(page, "subscription-editor-error");
  await clickButton(page, /^Paid with/);
  await captureScreen(page, "subscription-editor-no-cards");
});

test("without rates or notifications", async ({ page }) => {
  await openSubscriptionPreview(page, buildItems());
  await page.evaluate(() => {
    globalThis.keydue.services.notifications.permission = "denied";
    return globalThis.keydue.stores.reminders.reconcileReminders();
  });
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await captureScreen(page, "subscriptions-warnings");
  await clickButton(page, "12-month forecast");
  await page.getByRole("img", { name: /^March/ }).tap();
  await captureScreen(page, "subscriptions-forecast-no-rates");
});

test("long names and large amounts", async ({ page }) => {
  const category = buildCategory({ name: "Concerts, opera and streaming", itemKind: "subscription" });
  const subscription = buildSubscription({
    name: LONG_NAME,
    amount: "2450000",
    currency: "IDR",
    categoryId: category.id,
  });
  await openSubscriptionPreview(
    page,
    [category, subscription, buildSubscription({ amount: "119.88" })],
    RATES,
  );
  await page.evaluate(() => globalThis.keydue.stores.settings.updateSettings({ homeCurrency: "IDR" }));
  await captureScreen(page, "subscriptions-long");
  await clickButton(page, "12-month forecast");
  await captureScreen(page, "subscriptions-forecast-long");
  await clickButton(page, "Back");
  await clickButton(page, /^Tokyo/);
  await captureScreen(page, "subscription-detail-long");
  await clickButton(page, "Cancel subscription");
  await captureScreen(page, "subscription-cancel-long");
});

test("nothing renews, on the free plan", async ({ page }) => {
  await openSubscriptionPreview(page, [buildSubscription({ active: false, cancellationDate: "2027-01-02" })]);
  await runDevControl(page, "Plan: free");
  await captureScreen(page, "subscriptions-inactive");
  await clickButton(page, "12-month forecast");
  await captureScreen(page, "subscriptions-forecast-empty");
  await clickButton(page, "Back");
  await clickButton(page, /^Example Plus/);
  await captureScreen(page, "subscription-detail-cancelled");
});
