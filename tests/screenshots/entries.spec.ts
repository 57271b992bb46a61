import { expect, type Page, test } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import { buildEntry } from "../support/builders";
import { captureScreen } from "../support/captureScreen";
import {
  clickButton,
  clickTranslatedButton,
  fillInput,
  openPreview,
  runDevControl,
} from "../support/preview";
import { swipeRowLeft } from "../support/swipeRowLeft";

async function openSampleVault(page: Page) {
  await openPreview(page);
  await runDevControl(page, "Vault: add sample items");
}

function executeSql(page: Page, statement: string) {
  return page.evaluate(
    (source) => globalThis.keydue.stores.database.runTransaction((sql) => sql.execAsync(source)),
    statement,
  );
}

test("empty vault and new entries", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await captureScreen(page, "vault-empty");
  await clickButton(page, "Add entry");
  await captureScreen(page, "entry-templates");
  await clickButton(page, "Card");
  await fillInput(page, "Expiration date", "1329");
  await clickButton(page, "Save");
  await captureScreen(page, "entry-editor-errors");
  await clickButton(page, "Close");
  await captureScreen(page, "entry-editor-discard");
});

test("failed save", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await clickButton(page, "Add a login");
  await captureScreen(page, "entry-editor-new");
  await fillInput(page, "Title", "Northwind Bank");
  await executeSql(page, "DROP TABLE outbox");
  await clickButton(page, "Save");
  await expect(page.getByText(/^Couldn't save/)).toBeVisible();
  await captureScreen(page, "entry-editor-save-failed");
});

test("damaged record", async ({ page }) => {
  await openSampleVault(page);
  await clickButton(page, "Lock now");
  await executeSql(page, "UPDATE records SET envelope = zeroblob(64) WHERE position = 1");
  await page.evaluate((pin) => globalThis.keydue.stores.session.submitPin(pin), TEST_PIN);
  await expect(page.getByText(/^1 saved item is damaged/)).toBeVisible();
  await captureScreen(page, "vault-damaged");
});

test("large vault", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: add 400 logins");
  await captureScreen(page, "vault-large");
  await page.getByRole("searchbox").fill("and");
  await captureScreen(page, "vault-search");
});

test("vault list", async ({ page }) => {
  await openSampleVault(page);
  await expect(page.getByText("Weak")).toBeVisible();
  await captureScreen(page, "vault");
  await page.getByRole("radio", { name: "Codes" }).click();
  await captureScreen(page, "vault-codes");
  await page.getByRole("searchbox").fill("xyz");
  await captureScreen(page, "vault-no-match");
});

test("row actions", async ({ page }) => {
  await openSampleVault(page);
  await page.getByRole("button", { name: /^Audible/ }).click({ delay: 800 });
  await captureScreen(page, "vault-row-menu");
  await clickButton(page, "Select");
  await page.getByRole("checkbox", { name: /^GitHub/ }).click();
  await captureScreen(page, "vault-selection");
  await clickButton(page, "Move to category");
  await captureScreen(page, "vault-move-to-category");
  await clickButton(page, "Close");
  await clickButton(page, "Cancel");
  await swipeRowLeft(page, /^GitHub/);
  await expect(page.getByRole("button", { name: "Copy password", exact: true })).toBeVisible();
  await captureScreen(page, "vault-swipe");
});

test("undo toast", async ({ page }) => {
  await openSampleVault(page);
  await captureScreen(page, "vault-undo", async () => {
    await clickTranslatedButton(page, "entries.selection.start");
    await page.getByRole("checkbox").first().click();
    await clickTranslatedButton(page, "common.delete");
    await expect(page.getByRole("toolbar")).toBeHidden();
  });
});

test("login detail and editor", async ({ page }) => {
  await openSampleVault(page);
  await clickButton(page, /^GitHub/);
  await clickButton(page, "Show Password");
  await captureScreen(page, "entry-detail");
  await clickButton(page, "Edit");
  await captureScreen(page, "entry-editor");
  await page.getByRole("switch", { name: "Favorite" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "entry-editor-end");
});

for (const [type, name] of Object.entries({
  card: /^Everyday Visa/,
  wifi: /^Home Wi-Fi/,
  identity: /^Passport/,
  note: /^Bike lock/,
})) {
  test(`${type} detail and editor`, async ({ page }) => {
    await openSampleVault(page);
    await clickButton(page, name);
    await captureScreen(page, `entry-detail-${type}`);
    await clickButton(page, "Edit");
    await captureScreen(page, `entry-editor-${type}`);
  });
}

test("long content", async ({ page }) => {
  const entry = buildEntry({
    title: "Municipal water and electricity customer portal for the holiday apartment",
    username: "alexandra.morgan-fitzgerald+utilities@accounts.example.com",
    password: "wF3#hZc8-jD5nYs2Gq6u".repeat(4),
    urls: [
      `https://portal.example.com/login?next=${"a1b2c3d4".repeat(12)}`,
      "android://QUJDRA==@com.example.portal/",
    ],
    notes: "The meter is in the basement, behind the bicycles. ".repeat(10),
  });
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await page.evaluate((item) => globalThis.keydue.stores.vault.saveItems([item]), entry);
  await captureScreen(page, "vault-long");
  await clickButton(page, /^Municipal/);
  await clickButton(page, "Show Password");
  await captureScreen(page, "entry-detail-long");
  await clickButton(page, "Edit");
  await captureScreen(page, "entry-editor-long");
});
