import { expect, type Page, test } from "@playwright/test";

import { buildSubscription } from "../support/builders";
import { clickButton } from "../support/preview";
import { openSubscriptionPreview } from "../support/subscriptionPreview";
import { swipeRowLeft } from "../support/swipeRowLeft";

function getBar(page: Page, month: string) {
  return page.getByRole("img", { name: `${month} 2027, $10.00` });
}

test.beforeEach(({ page }) => openSubscriptionPreview(page, [buildSubscription()]));

test("tapping a bar of the forecast lists its charges", async ({ page }) => {
  await clickButton(page, "12-month forecast");

  await getBar(page, "March").tap();

  await expect(page.getByText("Mar 15, 2027")).toBeVisible();
});

test("dragging across the forecast selects the bar under the pointer", async ({ page }) => {
  await clickButton(page, "12-month forecast");

  await getBar(page, "February").dragTo(getBar(page, "December"), { steps: 12 });

  await expect(page.getByText("Dec 15, 2027")).toBeVisible();
});

test("swiping a row offers to delete the subscription", async ({ page }) => {
  await swipeRowLeft(page, /^Example Plus/);
  await clickButton(page, "Delete");

  await expect(page.getByText("Know what you pay")).toBeVisible();
});
