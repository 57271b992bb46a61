import { expect, type Page, test } from "@playwright/test";
import { getResponse, HttpResponse } from "msw";

import { captureScreen } from "../support/captureScreen";
import { addDevice, storeRecord } from "../support/fakeServerData";
import { API_URL, createRouteHandlers, createServerState } from "../support/fakeServerRoutes";
import { clickButton, fillInput, openPreview, openRoute, runDevControl } from "../support/preview";
import { copyText, expectHeading, typePin } from "../support/syncPreview";

const OTHER_DEVICE_ID = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";

/** Opens a sample vault whose requests go to the stand-in server. */
async function openSampleVault(page: Page) {
  const server = createServerState();
  const handlers = createRouteHandlers(server);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.route(`${API_URL}/**`, async (route, request) => {
    const options = { method: request.method(), headers: request.headers(), body: request.postData() };
    const response = await getResponse(handlers, new Request(request.url(), options));
    if (!response || response.type === "error") return route.abort();
    return route.fulfill({
      status: response.status,
      contentType: "application/json",
      body: await response.text(),
    });
  });
  await openPreview(page, API_URL);
  await runDevControl(page, "Vault: add sample items");
  return server;
}

async function turnOnSync(page: Page) {
  await runDevControl(page, "Plan: premium");
  await openRoute(page, "Sync");
  await clickButton(page, "Turn on sync");
  await expectHeading(page, "Up to date");
}

/** Edits an entry, and returns the upload of another phone's edit of the same version. */
function createConflictingWrite(page: Page) {
  return page.evaluate(() => {
    const { session, vault } = globalThis.keydue.stores;
    return session.getVault().runTransaction(async (transaction) => {
      const parent = transaction.getCurrentRecord(vault.getState().entries[0].id);
      await transaction.saveItems([{ ...parent.item, notes: "First phone" }]);
      const item = { ...parent.item, notes: "Second phone", updatedAt: Date.now() };
      const record = { id: crypto.randomUUID(), parentId: parent.id, item };
      const ciphertext = btoa(String.fromCharCode(...transaction.recordCipher.encryptRecord(record)));
      return { id: record.id, ciphertext, updatedAt: item.updatedAt };
    });
  });
}

test("sync statuses", async ({ page }) => {
  const server = await openSampleVault(page);
  await openRoute(page, "Sync");
  await expectHeading(page, "Sync is off");
  await captureScreen(page, "sync-setup");

  await turnOnSync(page);
  addDevice(server.vaults[0], OTHER_DEVICE_ID, "other token");
  await page.evaluate(
    (id) => globalThis.keydue.stores.sync.renameDevice(id, "Alexandra's old work phone from Utrecht"),
    OTHER_DEVICE_ID,
  );
  await clickButton(page, "Sync now");
  await expect(page.getByText(/^Alexandra/)).toBeVisible();
  await captureScreen(page, "sync-idle");

  await clickButton(page, /^Alexandra/);
  await captureScreen(page, "sync-phone");
  await clickButton(page, "Remove from sync");
  await captureScreen(page, "sync-phone-remove");
  await clickButton(page, "Cancel");
  await clickButton(page, "Close");
  await clickButton(page, "Delete cloud copy");
  await captureScreen(page, "sync-delete-cloud-copy");
  await clickButton(page, "Cancel");

  storeRecord(server.vaults[0], await createConflictingWrite(page));
  await clickButton(page, "Sync now");
  await expectHeading(page, "Changed on two phones");
  server.interceptor = () => HttpResponse.error();
  await runDevControl(page, "Vault: add 400 logins");
  await expectHeading(page, "Can't reach the server");
  await captureScreen(page, "sync-error-and-conflict");

  server.interceptor = null;
  await runDevControl(page, "Plan: free");
  await expectHeading(page, "Sync is paused");
  await captureScreen(page, "sync-paused");

  server.vaults = [];
  await runDevControl(page, "Plan: premium");
  await expectHeading(page, "This phone no longer syncs");
  await captureScreen(page, "sync-revoked");
});

test("sync in progress and turned off", async ({ page }) => {
  const server = await openSampleVault(page);
  server.pageSize = 8;
  server.interceptor = async (route, respond) => {
    const isLaterPage = server.requestedRoutes.filter((requested) => requested === route).length > 1;
    if (route === "GET /records" && isLaterPage) await new Promise(() => undefined);
    return route === "GET /devices" ? HttpResponse.error() : respond();
  };
  await runDevControl(page, "Plan: premium");
  await openRoute(page, "Sync");
  await clickButton(page, "Turn on sync");
  await expect(page.getByRole("progressbar", { name: "Downloading changes" })).toBeVisible();
  await captureScreen(page, "sync-downloading");

  await page.getByRole("switch", { name: "Sync this phone" }).click();
  await expectHeading(page, "Sync is off");
  await captureScreen(page, "sync-turned-off");
});

test("pairing", async ({ page }) => {
  const server = await openSampleVault(page);
  await openRoute(page, "JoinVault");
  await expectHeading(page, "Join another phone");
  await captureScreen(page, "sync-join");
  await clickButton(page, "Scan QR code");
  await fillInput(page, "QR code content", "https://example.com");
  await clickButton(page, "Simulate scan");
  await captureScreen(page, "sync-scan-other-code");
  await clickButton(page, "Close");
  await clickButton(page, "Join");
  await captureScreen(page, "sync-join-errors");
  await clickButton(page, "Back");

  await turnOnSync(page);
  await clickButton(page, "Add a phone");
  await captureScreen(page, "sync-add-phone");
  await clickButton(page, "Show pairing code");
  await typePin(page);
  await expect(page.getByRole("img", { name: "Pairing QR code" })).toBeVisible();
  await captureScreen(page, "sync-pairing-code");

  server.vaults[0].pairings = [];
  await expectHeading(page, "This code has expired");
  await captureScreen(page, "sync-pairing-expired");

  await clickButton(page, "Show a new code");
  await typePin(page);
  await expect(page.getByRole("img", { name: "Pairing QR code" })).toBeVisible();
  addDevice(server.vaults[0], server.vaults[0].pairings[0].deviceId, "other token");
  await expectHeading(page, "A phone used this code");
  await captureScreen(page, "sync-pairing-claimed");

  server.vaults[0].pairings = [];
  await expectHeading(page, "Phone added");
  await captureScreen(page, "sync-pairing-completed");
});

test("recovery key", async ({ page }) => {
  await openSampleVault(page);
  await expect(page.getByRole("button", { name: "Set up a recovery key" })).toBeVisible();
  await captureScreen(page, "recovery-prompt");
  await clickButton(page, "Set up a recovery key");
  await captureScreen(page, "recovery-missing");

  await clickButton(page, "Create recovery key");
  await typePin(page);
  await expectHeading(page, "Your recovery key");
  await captureScreen(page, "recovery-key");
  const keyText = await copyText(page, "Copy", "Recovery key");
  await clickButton(page, "I've saved it");
  await captureScreen(page, "recovery-existing");
  await clickButton(page, "Make a new key");
  await captureScreen(page, "recovery-replace");
  await clickButton(page, "Replace key");
  await typePin(page);
  await expectHeading(page, "Your recovery key");
  await clickButton(page, "Back");
  await clickButton(page, "Review recovery key");
  await captureScreen(page, "recovery-unconfirmed");
  await clickButton(page, "Check your key");
  await fillInput(page, "Recovery key", keyText);
  await clickButton(page, "Check");
  await expect(page.getByText(/^This key doesn't open/)).toBeVisible();
  await captureScreen(page, "recovery-check-refused");
});

test("using a recovery key", async ({ page }) => {
  await openSampleVault(page);
  const keyText = await page.evaluate(() => globalThis.keydue.stores.recovery.createRecoveryKey());
  await openRoute(page, "RecoverFromCloud");
  await expectHeading(page, "Restore from the cloud");
  await captureScreen(page, "recovery-restore");
  await fillInput(page, "Recovery key", keyText);
  await clickButton(page, "Restore vault");
  await captureScreen(page, "sync-combine-vaults");
  await clickButton(page, "Combine vaults");
  await typePin(page);
  await expect(page.getByText(/^No cloud copy matches/)).toBeVisible();
  await captureScreen(page, "recovery-restore-refused");

  await page.evaluate(() => globalThis.keydue.stores.session.lockVault());
  await clickButton(page, "Forgot PIN?");
  await clickButton(page, /^Use your recovery key/);
  await fillInput(page, "Recovery key", keyText.slice(0, 20));
  await clickButton(page, "Continue");
  await captureScreen(page, "recovery-reset-pin");
  await fillInput(page, "Recovery key", keyText);
  await clickButton(page, "Continue");
  await expect(page.getByRole("button", { name: "0", exact: true })).toBeVisible();
  await captureScreen(page, "recovery-new-pin");
});
