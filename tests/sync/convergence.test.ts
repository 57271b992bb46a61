import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import { createPairedPhone, createSyncedPhone, relockPhone, syncPhones } from "@tests/support/syncPhones";
import fc from "fast-check";

import * as outbox from "@/storage/outbox";

const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 25);
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: RUN_COUNT };
const TEST_TIMEOUT_MS = RUN_COUNT * 15_000;
const START_TIME = Date.UTC(2027, 0, 8);
/** Well below the 30 days after which trash is purged. */
const MAX_CLOCK_SKEW_MS = 7 * 86_400_000;
const ENTRIES = ["Bank", "Mail", "Shop"].map((title) => buildEntry({ title }));

const server = setUpFakeServer();

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom("save", "sync") },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        "trash",
        "untrash",
        "delete",
        "dropPush",
        "dropPull",
        "relock",
        "backUpServer",
        "restoreServer",
      ),
    },
  ),
  phoneIndex: fc.nat(2),
  entryIndex: fc.nat(ENTRIES.length - 1),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });
const clockSkewArbitrary = fc.integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS });
const clockSkewsArbitrary = fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary);

/** Runs `steps` and returns the saves that no phone permanently deleted, by record id. */
async function runSteps(phones, clockSkews, steps) {
  const expectedRecords = new Map();
  let restoreServer = server.backUpDatabase();

  for (const [stepIndex, { action, phoneIndex, entryIndex }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const { vault } = phone.stores;
    const entry = ENTRIES[entryIndex];
    jest.spyOn(Date, "now").mockReturnValue(START_TIME + stepIndex * 1000 + clockSkews[phoneIndex]);

    // Each write and its bookkeeping share a transaction, because an automatic run can pull at any time.
    const saveEntry = (changes) =>
      phone.stores.session.getVault().runTransaction(async (transaction) => {
        await transaction.saveItems([
          { ...(vault.getItem(entry.id) ?? entry), notes: `step ${stepIndex}`, ...changes },
        ]);
        const record = transaction.getCurrentRecord(entry.id);
        expectedRecords.set(record.id, record);
      });
    const deleteEntry = () =>
      phone.stores.session.getVault().runTransaction(async (transaction) => {
        for (const record of (await transaction.readHistories([entry.id])).get(entry.id))
          expectedRecords.delete(record.id);
        await transaction.deleteItemsPermanently([entry.id]);
      });
    const syncWithoutResponses = async (route) => {
      server.dropResponses(route);
      await syncPhones(phone);
      server.stopIntercepting();
    };

    await {
      save: () => saveEntry({}),
      trash: () => saveEntry({ deletedAt: Date.now() }),
      untrash: () => saveEntry({ deletedAt: null }),
      delete: deleteEntry,
      sync: () => syncPhones(phone),
      dropPush: () => syncWithoutResponses("PUT /records"),
      dropPull: () => syncWithoutResponses("GET /records"),
      relock: () => relockPhone(phone),
      backUpServer: () => void (restoreServer = server.backUpDatabase()),
      restoreServer,
    }[action]();
  }
  return expectedRecords;
}

function compareNewestFirst(first, second) {
  return second.item.updatedAt - first.item.updatedAt || (first.id < second.id ? 1 : -1);
}

async function expectConvergence(clockSkews, steps) {
  server.reset();
  server.pageSize = 4;
  const firstPhone = await createSyncedPhone();
  const phones = [firstPhone, await createPairedPhone(firstPhone), await createPairedPhone(firstPhone)];
  try {
    const expectedRecords = await runSteps(phones, clockSkews, steps);

    // An unlock allows a repair. The first round then fills the server, and the second one distributes it.
    for (const phone of phones) await relockPhone(phone);
    await syncPhones(...phones, ...phones);

    for (const { stores } of phones) {
      expect(stores.sync.getState()).toMatchObject({ status: "idle", pendingChangeCount: 0 });
      for (const { id } of ENTRIES) {
        const expectedVersions = [...expectedRecords.values()]
          .filter((record) => record.item.id === id)
          .sort(compareNewestFirst);
        expect(await stores.vault.listVersions(id)).toEqual(expectedVersions);
        expect(stores.vault.getItem(id)).toEqual(expectedVersions[0]?.item);
      }
    }
  } finally {
    for (const { stores } of phones) stores.session.lockVault();
  }
}

test(
  "three phones converge, and every save that was not permanently deleted is current or in history",
  async () => {
    await fc.assert(
      fc.asyncProperty(clockSkewsArbitrary, stepsArbitrary, expectConvergence),
      PROPERTY_OPTIONS,
    );
  },
  TEST_TIMEOUT_MS,
);

// A repair uploads and downloads everything, so it would hide a record that a push or pull lost.
test(
  "three phones converge without a repair when the server is never restored",
  async () => {
    const fullUploadSpy = jest.spyOn(outbox, "enqueueAllRecords");
    const property = fc.asyncProperty(clockSkewsArbitrary, stepsArbitrary, async (clockSkews, steps) => {
      fullUploadSpy.mockClear();

      await expectConvergence(
        clockSkews,
        steps.filter((step) => step.action !== "restoreServer"),
      );

      // Once for the enrollment of each phone.
      expect(fullUploadSpy).toHaveBeenCalledTimes(3);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);
