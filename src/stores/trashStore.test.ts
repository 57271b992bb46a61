import { buildEntry } from "@tests/support/builders";
import { advanceClock, TEST_PIN } from "@tests/support/testVault";
import { millisecondsInDay } from "date-fns/constants";
import { createStore } from "zustand/vanilla";

import { createNodeServices } from "../../dev/node/nodeServices";
import { createCoreStores } from "./coreStores";
import { createTrashStore } from "./trashStore";

/** A vault with `items` and a sync state that the test controls. */
async function createTrashFixture(items) {
  advanceClock(0);
  const services = createNodeServices();
  const stores = createCoreStores(services);
  const { session, vault } = stores;
  const sync = createStore(() => ({ canPurgeTrash: true }));
  const trash = createTrashStore(services, stores, sync);
  await session.createVault(TEST_PIN);
  await vault.saveItems(items);

  async function unlockAfter(durationMs) {
    await waitForTransactions();
    session.lockVault();
    advanceClock(durationMs);
    await session.submitPin(TEST_PIN);
  }

  function waitForTransactions() {
    return session.getVault().runTransaction(async () => {});
  }

  async function countTrashedItems() {
    await waitForTransactions();
    return vault.getState().trashedItems.length;
  }

  return { sync, trash, vault, unlockAfter, countTrashedItems };
}

function buildTrashedEntry(clockOffsetInDays = 0) {
  return buildEntry({ deletedAt: Date.now() + clockOffsetInDays * millisecondsInDay });
}

test.each([0, -400, 400])(
  "an item whose deletedAt is off by %i days is kept for exactly 30 days",
  async (offset) => {
    const { unlockAfter, countTrashedItems } = await createTrashFixture([buildTrashedEntry(offset)]);

    await unlockAfter(30 * millisecondsInDay - 1);
    expect(await countTrashedItems()).toBe(1);

    await unlockAfter(1);
    expect(await countTrashedItems()).toBe(0);
  },
);

test("trashing a restored item starts a new 30 days", async () => {
  const entry = buildTrashedEntry();
  const { vault, unlockAfter, countTrashedItems } = await createTrashFixture([entry]);
  await unlockAfter(20 * millisecondsInDay);

  await vault.restoreFromTrash([entry.id]);
  await vault.moveToTrash([entry.id]);
  await unlockAfter(20 * millisecondsInDay);

  expect(await countTrashedItems()).toBe(1);
});

test("the purge waits until sync allows it", async () => {
  const { sync, unlockAfter, countTrashedItems } = await createTrashFixture([buildTrashedEntry()]);
  sync.setState({ canPurgeTrash: false });

  await unlockAfter(31 * millisecondsInDay);
  expect(await countTrashedItems()).toBe(1);

  sync.setState({ canPurgeTrash: true });
  expect(await countTrashedItems()).toBe(0);
});

test("permanent deletion skips an item that was restored in the meantime", async () => {
  const entry = buildTrashedEntry();
  const { trash, vault } = await createTrashFixture([entry]);
  const { trashedItems } = vault.getState();

  await vault.restoreFromTrash([entry.id]);
  await trash.deleteItems(trashedItems);

  expect(vault.getState().entries).toHaveLength(1);
});
