import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import { captureScreen } from "../support/captureScreen";
import {
  clickButton,
  clickTranslatedButton,
  fillInput,
  openPreview,
  openRoute,
  runDevControl,
} from "../support/preview";

const PASSWORD = "maple orbit cactus lantern";

test("backup and restore", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: add sample items");
  await openRoute(page, "Backup");
  await fillInput(page, "Backup password", "password1");
  await clickButton(page, "Create backup");
  await captureScreen(page, "backup-weak-password");

  await fillInput(page, "Backup password", PASSWORD);
  await fillInput(page, "Repeat backup password", PASSWORD);
  await clickButton(page, "Create backup");
  const download = page.waitForEvent("download");
  for (const key of [...TEST_PIN.split(""), "Continue"]) await clickButton(page, key);
  const buffer = readFileSync(await (await download).path());
  await captureScreen(page, "backup-created");

  await clickButton(page, "I've saved the file");
  await expect(page.getByText("Backup created and checked")).toBeHidden();
  await openRoute(page, "RestoreBackup");
  await captureScreen(page, "restore-empty");

  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose backup file");
  await (
    await fileChooser
  ).setFiles({ name: "keydue-2027-01-08.keydue", mimeType: "application/octet-stream", buffer });
  await fillInput(page, "Backup password", "wrong");
  await captureScreen(page, "restore-error", async () => {
    await clickTranslatedButton(page, "backup.restore.open");
    await expect(page.getByRole("alert")).toBeVisible();
  });

  await page.evaluate(async () => {
    const { vault } = globalThis.keydue.stores;
    const [trashedEntry, copiedEntry] = vault.getState().entries;
    await vault.moveToTrash([trashedEntry.id]);
    await vault.deletePermanently([copiedEntry.id]);
    await vault.saveItems([{ ...copiedEntry, id: crypto.randomUUID(), favorite: true }]);
  });
  await fillInput(page, "Backup password", PASSWORD);
  await clickButton(page, "Open backup");
  await expect(page.getByText("Will be in this vault twice")).toBeVisible();
  await expect(page.getByText("Will stay in your trash")).toBeVisible();
  await captureScreen(page, "restore-merge");
  await page.getByRole("radio", { name: "Replace" }).click();
  await captureScreen(page, "restore-preview");
});
