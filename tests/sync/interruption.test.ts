import { buildCategory, buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPhone,
  createSyncedPhone,
  listTitles,
  restartPhone,
  syncPhones,
} from "@tests/support/syncPhones";

import { ignoreError } from "@/stores/store";

const server = setUpFakeServer();

/** Calls `interrupt` before the phone's query number `queryIndex`. Returns the spy that counts the queries. */
function interruptQuery(phone, queryIndex, interrupt) {
  const { sqlite } = phone.services;
  const prepareStatement = sqlite.prepare.bind(sqlite);
  const querySpy = jest.spyOn(sqlite, "prepare").mockImplementation((source) => {
    if (querySpy.mock.calls.length - 1 === queryIndex) interrupt(phone);
    return prepareStatement(source);
  });
  return querySpy;
}

/** Returns false when the join and the first sync ended before query number `queryIndex`. */
async function expectJoinDespiteInterruption(queryIndex, interrupt) {
  server.reset();
  server.pageSize = 3;
  const firstPhone = await createSyncedPhone({ items: [buildCategory(), buildEntry({ title: "Bank" })] });
  const phone = await createPhone({ items: [buildCategory(), buildEntry({ title: "Mail" })] });
  const offer = await firstPhone.stores.sync.createPairingOffer();
  const querySpy = interruptQuery(phone, queryIndex, interrupt);
  await phone.stores.sync.joinVault(offer, "Second phone").catch(ignoreError);
  await syncPhones(phone);
  const wasInterrupted = querySpy.mock.calls.length > queryIndex;
  querySpy.mockRestore();

  const restartedPhone = await restartPhone(phone);
  await restartedPhone.stores.sync.joinVault(offer, "Second phone");
  await syncPhones(restartedPhone, firstPhone);

  for (const syncedPhone of [firstPhone, restartedPhone]) {
    expect(listTitles(syncedPhone)).toEqual(["Bank", "Mail"]);
    expect(syncedPhone.stores.vault.getState().categories).toHaveLength(1);
    expect(syncedPhone.stores.sync.getState().problem).toBeNull();
    syncedPhone.stores.session.lockVault();
  }
  return wasInterrupted;
}

test.each([
  ["a lock", (phone) => phone.stores.session.lockVault()],
  [
    "an I/O error",
    () => {
      throw new Error("disk I/O error");
    },
  ],
])("%s at any query of a join and its first sync loses nothing", async (_description, interrupt) => {
  let queryIndex = 0;

  while (await expectJoinDespiteInterruption(queryIndex, interrupt)) queryIndex += 1;

  expect(queryIndex).toBeGreaterThan(50);
});
