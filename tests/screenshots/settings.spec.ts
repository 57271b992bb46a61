import { expect, type Page, test } from "@playwright/test";

import { captureScreen } from "../support/captureScreen";
import { clickButton, fillInput, openPreview, openRoute, openTab, runDevControl } from "../support/preview";

async function openSettings(page: Page, controlName = "Vault: add sample items") {
  await openPreview(page);
  await runDevControl(page, controlName);
  await openTab(page, "Settings");
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("settings", async ({ page }) => {
  await openSettings(page);
  await expect(page.getByText("Lock method")).toBeVisible();
  await captureScreen(page, "settings");
  await clickButton(page, "Change PIN");
  await captureScreen(page, "settings-confirm-pin");
  await clickButton(page, "Close");
  await openRoute(page, "ChangePin");
  await captureScreen(page, "settings-change-pin");
  await clickButton(page, "Back");
  await clickButton(page, /^Auto-lock/);
  await captureScreen(page, "settings-auto-lock");
  await clickButton(page, "Close");
  await clickButton(page, /^Language/);
  await captureScreen(page, "settings-language");
  await clickButton(page, "Close");
  await scrollToHeading(page, "Your data");
  await captureScreen(page, "settings-data");
  await scrollToHeading(page, "Privacy");
  await captureScreen(page, "settings-privacy");

  await clickButton(page, "What Keydue sends");
  await captureScreen(page, "privacy");
  await clickButton(page, "Back");
  await clickButton(page, "Open-source licenses");
  await captureScreen(page, "licenses");
  await clickButton(page, /^@babel\/runtime/);
  await captureScreen(page, "license-text");
});

test("trash", async ({ page }) => {
  await openSettings(page);
  await page.evaluate(async () => {
    const { vault } = globalThis.keydue.stores;
    const { entries, subscriptions, categories } = vault.getState();
    await vault.updateItems([entries[0].id], { title: "Municipal library and audiobook lending service" });
    await vault.moveToTrash([entries[0].id, subscriptions[0].id, categories[0].id]);
  });
  await clickButton(page, /^Trash/);
  await captureScreen(page, "trash");
  await clickButton(page, "Empty trash");
  await captureScreen(page, "trash-confirmation");
  await clickButton(page, "Delete permanently");
  await expect(page.getByText("The trash is empty")).toBeVisible();
  await captureScreen(page, "trash-empty");
});

test("categories", async ({ page }) => {
  await openSettings(page, "Vault: create empty");
  await clickButton(page, "Categories");
  await captureScreen(page, "categories-empty");
  await runDevControl(page, "Vault: add sample items");
  await captureScreen(page, "categories");
  await clickButton(page, /^Work/);
  await fillInput(page, "Category name", "finance");
  await clickButton(page, "Save category");
  await expect(page.getByText("You already have a category with this name.")).toBeVisible();
  await captureScreen(page, "category-editor");
});

test("history", async ({ page }) => {
  await openSettings(page);
  const editedItemId = await page.evaluate(async () => {
    const { vault } = globalThis.keydue.stores;
    const itemId = vault.getState().entries.find((entry) => entry.title === "GitHub").id;
    await vault.updateItems([itemId], { password: "Vq8!mZ2#tLw9-cR4" });
    await vault.moveToTrash([itemId]);
    await vault.restoreFromTrash([itemId]);
    await vault.updateItems([itemId], { username: "alexm", urls: [], customFields: [], favorite: false });
    await vault.updateItems([itemId], { notes: "Work account" });
    return itemId;
  });
  await openRoute(page, "History", { itemId: editedItemId });
  await expect(page.getByText("Changed: Password")).toBeVisible();
  await captureScreen(page, "history");
  await clickButton(page, /^Created/);
  await captureScreen(page, "history-preview");
  await page.evaluate((itemId) => globalThis.keydue.stores.vault.deletePermanently([itemId]), editedItemId);
  await captureScreen(page, "history-deleted");
});
