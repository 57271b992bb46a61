import { type Browser, expect, type Page, test } from "@playwright/test";

import { buildCategory, buildEntry, buildSubscription } from "../support/builders";
import { clickButton, fillInput, openPreview, openRoute, openTab, runDevControl } from "../support/preview";
import { copyText, expectHeading, typePin } from "../support/syncPreview";
import { startTemporaryServer } from "./temporaryServer";

const BANK_FIELDS = {
  title: "Harbor Savings",
  username: "morgan@example.com",
  password: "tangerine-Lantern-4471",
  notes: "First school: Elmwood",
  totpSecret: "JBSWY3DPEHPK3PXP",
};
const MAIL_TITLE = "Postbox Mail";
const RENAMED_MAIL_TITLE = "Postbox Webmail";
const CATEGORY_NAME = "Household";
const SUBSCRIPTION_NAME = "Streamline Video";

let server: Awaited<ReturnType<typeof startTemporaryServer>>;

test.beforeAll(async () => {
  server = await startTemporaryServer();
});
test.afterAll(async ({ browser }) => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  await server?.stopServer();
});

async function openPhone(browser: Browser) {
  const page = await (await browser.newContext()).newPage();
  await openPreview(page, server.apiUrl);
  return page;
}

function saveItems(page: Page, items: object[]) {
  return page.evaluate((values) => globalThis.keydue.stores.vault.saveItems(values), items);
}

/** Opens the Sync screen of a Premium phone whose vault holds `items`. */
async function openPremiumPhone(browser: Browser, items: object[]) {
  const page = await openPhone(browser);
  await runDevControl(page, "Vault: create empty");
  await runDevControl(page, "Plan: premium");
  await saveItems(page, items);
  await openTab(page, "Settings");
  await clickButton(page, /^Cloud sync/);
  return page;
}

async function expectEntries(page: Page, titles: string[]) {
  await openRoute(page, "Tabs", { screen: "Vault" });
  for (const title of titles) await expect(page.getByText(title, { exact: true })).toBeVisible();
}

async function readKeys(page: Page) {
  const keys: number[][] = await page.evaluate(() =>
    Object.values<Uint8Array>(globalThis.keydue.stores.session.getVault().getKeys()).map((key) => [...key]),
  );
  return keys.map((key) => Buffer.from(key));
}

test("phones pair, sync and recover through the real server, which stores no plaintext", async ({
  browser,
}) => {
  const mail = buildEntry({ title: MAIL_TITLE });
  const firstPhone = await openPremiumPhone(browser, [
    buildEntry(BANK_FIELDS),
    buildCategory({ name: CATEGORY_NAME }),
    buildSubscription({ name: SUBSCRIPTION_NAME }),
  ]);
  const secondPhone = await openPremiumPhone(browser, [mail]);

  const recoveryKey =
    await test.step("the first phone turns sync on and creates a recovery key", async () => {
      await clickButton(firstPhone, "Turn on sync");
      await expectHeading(firstPhone, "Up to date");
      await clickButton(firstPhone, /^Recovery key/);
      await clickButton(firstPhone, "Create recovery key");
      await typePin(firstPhone);
      const keyText = await copyText(firstPhone, "Copy", "Recovery key");
      await clickButton(firstPhone, "I've saved it");
      await clickButton(firstPhone, "Back");
      return keyText;
    });

  await test.step("the second phone joins, and each phone gets the other's entries", async () => {
    await clickButton(firstPhone, "Add a phone");
    await clickButton(firstPhone, "Show pairing code");
    await typePin(firstPhone);
    const code = await copyText(firstPhone, "Copy pairing code", "Pairing code");
    const passcode = await firstPhone.getByText(/^[0-9A-Z]{5}-[0-9A-Z]{5}$/).innerText();

    await clickButton(secondPhone, /^Join another phone/);
    await fillInput(secondPhone, "Pairing code", code);
    await fillInput(secondPhone, "Passcode", passcode);
    await clickButton(secondPhone, "Join");
    await clickButton(secondPhone, "Combine vaults");
    await typePin(secondPhone);

    await expectHeading(firstPhone, "Phone added");
    await expectHeading(secondPhone, "Up to date");
    await expectEntries(firstPhone, [BANK_FIELDS.title, MAIL_TITLE]);
    await expectEntries(secondPhone, [BANK_FIELDS.title, MAIL_TITLE]);
  });

  await test.step("a live event brings an edit to the other phone", async () => {
    await saveItems(secondPhone, [{ ...mail, title: RENAMED_MAIL_TITLE }]);

    await expectEntries(firstPhone, [RENAMED_MAIL_TITLE]);
  });

  await test.step("the recovery key restores the vault on a new phone without Premium", async () => {
    const newPhone = await openPhone(browser);
    await clickButton(newPhone, "I already have a vault");
    await clickButton(newPhone, /recovery key|from the cloud/);
    await typePin(newPhone);
    await typePin(newPhone);
    await clickButton(newPhone, "Finish setup");
    await fillInput(newPhone, "Recovery key", recoveryKey);
    await clickButton(newPhone, "Restore vault");

    await expectHeading(newPhone, "Sync is paused");
    await expectEntries(newPhone, [BANK_FIELDS.title, RENAMED_MAIL_TITLE]);
  });

  await test.step("a dump of the database holds no text or key", async () => {
    const tables = await server.dumpTables();
    const dump = Object.values(tables).flat(2).join("\n");
    const texts = [
      ...Object.values(BANK_FIELDS),
      MAIL_TITLE,
      RENAMED_MAIL_TITLE,
      CATEGORY_NAME,
      SUBSCRIPTION_NAME,
      mail.id,
      recoveryKey,
    ];
    const secrets = [...texts.map((text) => Buffer.from(text)), ...(await readKeys(firstPhone))];
    const encodedSecrets = secrets.flatMap((secret) =>
      (["latin1", "hex", "base64", "base64url"] as const).map((encoding) => secret.toString(encoding)),
    );

    expect([tables.records.length, tables.devices.length, tables.pairings.length]).toEqual([5, 3, 0]);
    expect(encodedSecrets.filter((secret) => dump.includes(secret))).toEqual([]);
  });

  await test.step("deleting the cloud copy empties the server and no phone", async () => {
    await openRoute(secondPhone, "Sync");
    await openRoute(firstPhone, "Sync");
    await clickButton(firstPhone, "Delete cloud copy");
    await clickButton(firstPhone, "Delete");

    await expectHeading(secondPhone, "This phone no longer syncs");
    await expectEntries(secondPhone, [BANK_FIELDS.title, RENAMED_MAIL_TITLE]);
    expect(await server.dumpTables()).toMatchObject({
      vaults: [],
      records: [],
      devices: [],
      recovery_slots: [],
    });
  });
});
