import { inspect } from "node:util";

import { buildEntry } from "@tests/support/builders";
import { createTestVault, restartStores, simulateFullDisk, TEST_PIN } from "@tests/support/testVault";
import { ZxcvbnFactory } from "@zxcvbn-ts/core";

import { readAuditCache } from "./auditCache";

const STRONG_PASSWORD = "wF3#hZc8-jD5nYs2Gq6u";

afterEach(() => jest.restoreAllMocks());

async function listTitles({ audit }, finding) {
  return (await audit.runAudit()).entriesByFinding[finding].map((entry) => entry.title);
}

async function listCachedPasswords({ session }) {
  const cache = await session.getVault().runTransaction(({ localData }) => readAuditCache(localData));
  return [...cache.keys()];
}

async function restartAndUnlock(app) {
  const { stores } = await restartStores(app);
  await stores.session.submitPin(TEST_PIN);
  return stores;
}

async function createBreachedVault() {
  const entry = buildEntry({ title: "Forum", password: "letmein" });
  const app = await createTestVault({ items: [entry] });
  await app.stores.audit.checkAllPasswords();
  return { ...app, entry };
}

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, entryIndex) =>
    buildEntry({ password: `${STRONG_PASSWORD}${entryIndex}` }),
  );
}

function expireEveryTimeSlice() {
  let elapsedMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (elapsedMs += 10));
}

test("trashed entries and empty passwords do not count as reuse", async () => {
  const { stores } = await createTestVault({
    items: [
      buildEntry({ password: STRONG_PASSWORD }),
      buildEntry({ password: STRONG_PASSWORD, deletedAt: Date.now() }),
      buildEntry({ type: "note" }),
      buildEntry({ type: "card" }),
    ],
  });

  expect(await stores.audit.runAudit()).toMatchObject({ auditedCount: 1, flaggedCount: 0 });
});

test("an audit after a restart scores no password again", async () => {
  const { stores } = await restartStores(await createBreachedVault());
  const check = jest.spyOn(ZxcvbnFactory.prototype, "check");

  await stores.session.submitPin(TEST_PIN);

  expect(await listTitles(stores, "weak")).toEqual(["Forum"]);
  expect(check).not.toHaveBeenCalled();
});

test("a save scores nothing itself, and the next audit scores only its password", async () => {
  const { stores } = await createBreachedVault();
  const check = jest.spyOn(ZxcvbnFactory.prototype, "check");

  await stores.vault.saveItems([buildEntry({ password: STRONG_PASSWORD })]);
  expect(check).not.toHaveBeenCalled();

  await stores.audit.runAudit();
  expect(check.mock.calls).toEqual([[STRONG_PASSWORD]]);
});

test("a first audit reports progress between time slices", async () => {
  const { stores } = await createTestVault({ items: buildEntries(4) });
  const progressValues = [];
  stores.audit.subscribe((state) => progressValues.push(state.auditProgress));
  expireEveryTimeSlice();

  await stores.audit.runAudit();

  expect(progressValues).toEqual([0.25, 0.5, 0.75, null]);
});

test("an audit that a lock interrupts continues after the next unlock", async () => {
  const app = await createTestVault({ items: buildEntries(4) });
  app.stores.audit.subscribe((state) => state.auditProgress === 0.75 && app.stores.session.lockVault());
  expireEveryTimeSlice();
  await expect(app.stores.audit.runAudit()).rejects.toThrow("aborted");
  const check = jest.spyOn(ZxcvbnFactory.prototype, "check");

  await (await restartAndUnlock(app)).audit.runAudit();

  expect(check).toHaveBeenCalledTimes(1);
});

test("a lock while the cache is read scores no password", async () => {
  const { stores } = await createTestVault({ items: buildEntries(1) });
  const check = jest.spyOn(ZxcvbnFactory.prototype, "check");
  jest.spyOn(stores.session.getVault(), "runTransaction").mockImplementationOnce(async () => {
    stores.session.lockVault();
  });

  await expect(stores.audit.runAudit()).rejects.toThrow("requires an unlocked vault");

  expect(check).not.toHaveBeenCalledWith(`${STRONG_PASSWORD}0`);
});

test("locking drops the report and every result", async () => {
  const { stores } = await createBreachedVault();

  stores.session.lockVault();

  expect(stores.audit.getState().report).toBeNull();
  expect(stores.audit.getPasswordFacts("letmein")).toEqual({ useCount: 0, score: null, breachResult: null });
});

test.each([
  [STRONG_PASSWORD, STRONG_PASSWORD],
  ["kT7#vQkT7#vQ", "kT7#vQ"],
])("locking removes %s from the strength estimator", async (password, retainedText) => {
  const { stores } = await createTestVault({ items: [buildEntry({ password })] });
  const check = jest.spyOn(ZxcvbnFactory.prototype, "check");
  await stores.audit.runAudit();

  stores.session.lockVault();

  expect(inspect(check.mock.contexts[0], { depth: null }).includes(retainedText)).toBe(false);
});

test("an audit completes when its scores cannot be stored", async () => {
  const { services, stores } = await createTestVault({ items: buildEntries(300) });
  await simulateFullDisk({ services, stores });

  expect(await stores.audit.runAudit()).toMatchObject({ auditedCount: 300 });
});

test("a breach result survives a restart", async () => {
  const stores = await restartAndUnlock(await createBreachedVault());

  expect(await listTitles(stores, "breached")).toEqual(["Forum"]);
});

test("a breach result survives an edit that keeps the password", async () => {
  const { entry, stores } = await createBreachedVault();

  await stores.vault.updateItems([entry.id], { title: "Renamed" });

  expect(await listTitles(stores, "breached")).toEqual(["Renamed"]);
});

test("a breach result survives the trash", async () => {
  const { entry, stores } = await createBreachedVault();
  await stores.vault.moveToTrash([entry.id]);
  await stores.audit.runAudit();

  await stores.vault.restoreFromTrash([entry.id]);

  expect(await listTitles(stores, "breached")).toEqual(["Forum"]);
});

test("changing a password clears its results", async () => {
  const { entry, stores } = await createBreachedVault();

  await stores.vault.updateItems([entry.id], { password: STRONG_PASSWORD });

  expect(await stores.audit.runAudit()).toMatchObject({ flaggedCount: 0, uncheckedCount: 1 });
});

test("a password change that arrives by sync clears its results, even with the same change date", async () => {
  const { entry, services, stores } = await createBreachedVault();
  const item = { ...entry, password: STRONG_PASSWORD, updatedAt: Date.now() + 1000 };
  const record = { id: services.cryptography.createUuid(), parentId: null, item };

  await stores.session
    .getVault()
    .runTransaction((transaction) => transaction.mergeRecords([record], { shouldUpload: false }));

  expect(await stores.audit.runAudit()).toMatchObject({ flaggedCount: 0, uncheckedCount: 1 });
});

test("a password change just before a restart clears its results", async () => {
  const app = await createBreachedVault();
  await app.stores.vault.updateItems([app.entry.id], { password: STRONG_PASSWORD });

  const { audit } = await restartAndUnlock(app);

  expect(await audit.runAudit()).toMatchObject({ flaggedCount: 0, uncheckedCount: 1 });
});

test("deleting an entry permanently deletes its stored results", async () => {
  const { entry, stores } = await createBreachedVault();
  expect(await listCachedPasswords(stores)).toEqual(["letmein"]);

  await stores.vault.deletePermanently([entry.id]);
  await stores.audit.runAudit();

  expect(await listCachedPasswords(stores)).toEqual([]);
});

test("the stored results hold no plaintext", async () => {
  const { services } = await createBreachedVault();

  expect(services.sqlite.serialize().toString("latin1")).not.toMatch(/letmein|breachCount|B7A875FC1EA/i);
});

test("results add no version to an entry's history", async () => {
  const { entry, stores } = await createBreachedVault();

  expect(await stores.vault.listVersions(entry.id)).toHaveLength(1);
});
