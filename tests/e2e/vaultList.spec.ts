import { expect, type Page, test } from "@playwright/test";

import { buildEntry } from "../support/builders";
import { clickButton, openPreview, openTab, runDevControl } from "../support/preview";
import { swipeRowLeft } from "../support/swipeRowLeft";
import { typePin } from "../support/syncPreview";

/** The logins are "Site 100" to "Site 499". */
function saveManyLogins(page: Page) {
  const entries = Array.from({ length: 400 }, (_, index) =>
    buildEntry({ title: `Site ${100 + index}`, urls: [`site${100 + index}.example.com`] }),
  );
  return page.evaluate((items) => globalThis.keydue.stores.vault.saveItems(items), entries);
}

async function openLongVault(page: Page) {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await saveManyLogins(page);
}

function listRequestedHosts(page: Page) {
  return page.evaluate(() => globalThis.keydue.services.siteIcons.requestedHosts);
}

test("icons are requested only for the rows near the screen", async ({ page }) => {
  await openLongVault(page);

  await expect.poll(() => listRequestedHosts(page)).toContain("site105.example.com");

  expect(await listRequestedHosts(page)).not.toContain("site150.example.com");
});

test("a list behind another screen mounts only its first rows", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await clickButton(page, "Import CSV");

  await saveManyLogins(page);

  await expect(page.getByText("Site 105")).toBeAttached();
  await expect.poll(() => listRequestedHosts(page)).toContain("site105.example.com");
  expect(await page.getByText(/^Site \d+$/).count()).toBeLessThan(50);
});

test("a row is deleted with its swipe action", async ({ page }) => {
  await openLongVault(page);

  await swipeRowLeft(page, /^Site 101/);
  await clickButton(page, "Delete");

  await expect(page.getByText("“Site 101” moved to trash")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Site 102/ })).toBeInViewport({ ratio: 0.95 });
});

test("a permanent deletion and the next save survive a restart", async ({ page }) => {
  await openLongVault(page);
  await page.evaluate(async () => {
    const { vault } = globalThis.keydue.stores;
    const [deletedEntry, editedEntry] = vault.getState().entries;
    await vault.deletePermanently([deletedEntry.id]);
    await vault.updateItems([editedEntry.id], { title: "Edited" });
  });

  await page.reload();
  await typePin(page);

  await expect(page.getByText("399 entries")).toBeVisible();
  await expect(page.getByText("Edited")).toBeVisible();
});

test("the Undo toast leaves the add button free", async ({ page }) => {
  await openLongVault(page);
  await clickButton(page, /^Site 101/);

  await clickButton(page, "Delete");

  const addButton = await page.getByRole("button", { name: "Add entry" }).boundingBox();
  const undoButton = await page.getByRole("button", { name: "Undo" }).boundingBox();
  expect(undoButton.y + undoButton.height).toBeLessThan(addButton.y);
});

test("the search bar keeps its focus while the list changes", async ({ page }) => {
  await openLongVault(page);

  await page.getByRole("searchbox").pressSequentially("site 499");

  await expect(page.getByRole("button", { name: /^Site / })).toHaveText([/Site 499/]);
});

test("tapping the selected tab returns to the search bar", async ({ page }) => {
  await openLongVault(page);
  await page.getByRole("button", { name: /^Site 101/ }).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByRole("searchbox")).not.toBeInViewport();

  await openTab(page, "Vault");

  await expect(page.getByRole("searchbox")).toBeInViewport();
});
