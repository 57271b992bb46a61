import { test } from "@playwright/test";

import { buildEntry } from "../support/builders";
import { captureScreen } from "../support/captureScreen";
import { clickButton, fillInput, openPreview, openTab, runDevControl } from "../support/preview";
import { buildTransferCode } from "../support/transferCodes";

const LONG_TITLE = "Northern Regional Teachers' Credit Union online banking and mortgage portal";

async function openVault(page, controlName, items = []) {
  await openPreview(page);
  await runDevControl(page, controlName);
  await page.evaluate((newItems) => globalThis.keydue.stores.vault.saveItems(newItems), items);
  await page.evaluate(() => globalThis.keydue.stores.audit.runAudit());
}

async function scanCode(page, text) {
  await fillInput(page, "QR code content", text);
  await clickButton(page, "Simulate scan");
}

test("security tab without findings", async ({ page }) => {
  await openVault(page, "Vault: create empty");
  await openTab(page, "Security");
  await captureScreen(page, "security-empty");

  const entry = buildEntry({ password: "wF3#hZc8-jD5nYs2Gq6u" });
  await page.evaluate((item) => globalThis.keydue.stores.vault.saveItems([item]), entry);
  await clickButton(page, "Check all for breaches");
  await captureScreen(page, "security-clean");

  await clickButton(page, "Breached: 0");
  await captureScreen(page, "security-no-breaches");
});

test("an entry that cannot be checked and has an unsupported code", async ({ page }) => {
  const entry = buildEntry({
    title: "Forum",
    password: "wF3#hZc8-jD5nYs2Gq6u",
    totpSecret: "GEZDGNBVGY3TQOJQ",
    totpDigits: 9,
  });
  await openVault(page, "Vault: create empty", [entry]);
  await page.evaluate(() => globalThis.keydue.services.breachRanges.setIsReachable(false));
  await page.getByRole("radio", { name: "Codes" }).click();
  await captureScreen(page, "totp-codes-unsupported");

  await clickButton(page, /Forum/);
  await captureScreen(page, "security-offline-entry");
});

test("security tab with findings", async ({ page }) => {
  await openVault(page, "Vault: add sample items", [buildEntry({ title: LONG_TITLE, password: "password" })]);
  await openTab(page, "Security");
  await captureScreen(page, "security");

  await clickButton(page, "Check all for breaches");
  await page.getByRole("button", { name: "Breached: 2" }).waitFor();
  await page.evaluate(() => globalThis.keydue.services.breachRanges.setIsReachable(false));
  await clickButton(page, "Check all for breaches");
  await captureScreen(page, "security-offline");

  await page.evaluate(() => {
    globalThis.keydue.services.breachRanges.fetchRange = () => new Promise(() => {});
  });
  await clickButton(page, "Check all for breaches");
  await captureScreen(page, "security-checking");

  await clickButton(page, "Reused: 4");
  await captureScreen(page, "security-reused");

  await clickButton(page, /Café Forum/);
  await captureScreen(page, "security-fix");

  await clickButton(page, "View entry");
  await captureScreen(page, "security-breached-entry");
});

test("first audit of a large vault", async ({ page }) => {
  await openVault(page, "Vault: create empty");
  await openTab(page, "Security");
  // Long runs of one digit are the slowest to score, so the audit outlasts the capture.
  const entries = Array.from({ length: 3000 }, (_, entryIndex) =>
    buildEntry({ password: String(entryIndex).padStart(64, "1") }),
  );
  await page.evaluate((items) => globalThis.keydue.stores.vault.saveItems(items), entries);
  await page.getByRole("progressbar", { name: "Reviewing your passwords" }).waitFor();
  await captureScreen(page, "security-first-audit");
});

test("generator", async ({ page }) => {
  await openVault(page, "Vault: create empty");
  await openTab(page, "Security");
  await clickButton(page, "Password generator");
  await captureScreen(page, "generator-password");

  await page.getByRole("radio", { name: "Passphrase" }).click();
  await captureScreen(page, "generator-passphrase");

  await clickButton(page, "Close");
  await page.evaluate(() => {
    const { generator } = globalThis.keydue.stores;
    const { settings } = generator.getState();
    generator.saveCopiedSecret("wF3#hZc8-jD5nYs2Gq6u");
    generator.saveSettings({ ...settings, passwordOptions: { ...settings.passwordOptions, length: 64 } });
  });
  await clickButton(page, "Add a login");
  await clickButton(page, /^Generate/);
  await captureScreen(page, "generator-long");
});

test("two-factor codes", async ({ page }) => {
  const totpSecret = "GEZDGNBVGY3TQOJQ";
  await openVault(page, "Vault: add sample items", [
    buildEntry({
      title: LONG_TITLE,
      username: "alex.morgan@example.com",
      totpSecret,
      totpDigits: 8,
      totpPeriod: 60,
    }),
    buildEntry({ title: "Steam", username: "alexm", totpSecret, totpDigits: 5, totpEncoder: "steam" }),
  ]);
  await page.getByRole("radio", { name: "Codes" }).click();
  await captureScreen(page, "totp-codes");

  await clickButton(page, /^GitHub/);
  await captureScreen(page, "totp-detail");

  await clickButton(page, "Edit");
  await fillInput(page, "Two-factor setup key", "0189");
  await clickButton(page, "Save");
  await captureScreen(page, "totp-field-error");

  await clickButton(page, "Scan QR code");
  await captureScreen(page, "totp-scan");

  await scanCode(page, `otpauth://hotp/alex?secret=${totpSecret}`);
  await captureScreen(page, "totp-scan-error");
});

test("Google Authenticator import", async ({ page }) => {
  const label = "alex@example.com";
  const fillerEntries = Array.from({ length: 38 }, () => buildEntry());
  await openVault(page, "Vault: add sample items", fillerEntries);
  await openTab(page, "Security");
  await clickButton(page, "Import from Google Authenticator");
  await captureScreen(page, "transfer-scan");

  const lastAccounts = [
    { issuer: "Fastmail", label, secret: "fastmail-secret" },
    { issuer: "Office VPN", label: "amorgan", type: 1 },
  ];
  await scanCode(page, buildTransferCode(lastAccounts, { partIndex: 1, partCount: 2 }));
  await captureScreen(page, "transfer-scan-progress");

  await scanCode(page, "https://example.com");
  await captureScreen(page, "transfer-scan-error");

  const firstAccounts = [
    { issuer: "Dropbox", label, secret: "dropbox-secret" },
    { issuer: LONG_TITLE, label, secret: "credit-union-secret" },
  ];
  await scanCode(page, buildTransferCode(firstAccounts, { partCount: 2 }));
  await captureScreen(page, "transfer-preview");

  await clickButton(page, /^Import \d/);
  await openTab(page, "Security");
  await clickButton(page, "Import from Google Authenticator");
  await scanCode(page, buildTransferCode(firstAccounts));
  await captureScreen(page, "transfer-preview-duplicates");
});
