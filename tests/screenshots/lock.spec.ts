import { expect, test } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import { captureScreen } from "../support/captureScreen";
import {
  clickButton,
  clickDigits,
  clickTranslatedButton,
  openPreview,
  runDevControl,
} from "../support/preview";

test("setup", async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText("Welcome to Keydue")).toBeVisible();
  await captureScreen(page, "welcome");

  await clickButton(page, "I already have a vault");
  await captureScreen(page, "welcome-existing-vault");
  await clickButton(page, "Close");

  await clickButton(page, "Get started");
  await clickDigits(page, "123456");
  await clickButton(page, "Continue");
  await captureScreen(page, "setup-predictable-pin");
  await clickButton(page, "Close");
  await captureScreen(page, "setup-pin-mismatch", async () => {
    for (const pin of [TEST_PIN, "123456"]) {
      await clickDigits(page, pin);
      await clickTranslatedButton(page, "common.continue");
    }
  });

  await clickDigits(page, TEST_PIN);
  await captureScreen(page, "setup-pin");
  await clickButton(page, "Continue");
  await clickDigits(page, TEST_PIN);
  await clickButton(page, "Continue");
  await captureScreen(page, "setup-options");
});

test("lock screen", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await page.evaluate(async () => {
    await globalThis.keydue.stores.session.enableBiometrics("");
    globalThis.keydue.stores.session.lockVault();
  });
  await clickDigits(page, "000");
  await captureScreen(page, "lock");

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await clickDigits(page, "000000");
    await clickButton(page, "Unlock");
  }
  await expect(page.getByText("Too many wrong PINs.")).toBeVisible();
  await captureScreen(page, "lock-lockout");

  await clickButton(page, "Forgot PIN?");
  await captureScreen(page, "lock-forgot-pin");
  await clickButton(page, /^Erase and start again/);
  await captureScreen(page, "lock-erase");
});

test("lock screen without readable keys", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await page.evaluate(() => {
    const { services, stores } = globalThis.keydue;
    stores.session.lockVault();
    services.keychain.getItem = async () => null;
    return stores.session.loadSession();
  });
  await expect(page.getByText("Your PIN can't open this vault")).toBeVisible();
  await captureScreen(page, "lock-keys-unavailable");

  await page.evaluate(() => {
    const { services, stores } = globalThis.keydue;
    services.keychain.getItem = () => Promise.reject(new Error("keychain is unavailable"));
    return stores.session.loadSession();
  });
  await captureScreen(page, "lock-read-failed");
});
