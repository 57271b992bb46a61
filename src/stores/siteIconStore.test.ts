import { setImmediate as flushPromises } from "node:timers/promises";

import { buildEntry } from "@tests/support/builders";
import { advanceClock, createTestVault, TEST_PIN } from "@tests/support/testVault";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

const HOST = "shop.example.com";
const DATA_URI = "data:image/x-icon;base64,AAABAAEA";

async function createIconVault(fetchImplementation: (...args) => unknown = async () => DATA_URI) {
  const fetchIcon = jest.fn(fetchImplementation);
  return { ...(await createTestVault({ services: { siteIcons: { fetchIcon } } })), fetchIcon };
}

async function loadIcon({ stores }, host = HOST) {
  const unwatchHost = stores.siteIcons.watchHost(host);
  await flushPromises();
  unwatchHost();
  return stores.siteIcons.getState().iconsByHost.get(host)?.dataUri ?? null;
}

async function lockAndUnlock({ stores }) {
  stores.session.lockVault();
  await stores.session.submitPin(TEST_PIN);
}

function countCachedIcons({ services }) {
  return services.sqlite
    .prepare("SELECT count(*) FROM local_data WHERE collection = 'siteIcons'")
    .pluck()
    .get();
}

test("a cached icon is not downloaded again after the next unlock", async () => {
  const app = await createIconVault();
  await loadIcon(app);
  await lockAndUnlock(app);

  expect(await loadIcon(app)).toBe(DATA_URI);
  expect(app.fetchIcon).toHaveBeenCalledTimes(1);
});

test("the database holds neither the host nor the icon as plaintext", async () => {
  const app = await createIconVault();
  await loadIcon(app);

  expect(countCachedIcons(app)).toBe(1);
  expect(app.services.sqlite.serialize().toString("latin1")).not.toMatch(/shop\.example|AAABAAEA/);
});

test.each([
  ["without an icon", async () => null, 7 * millisecondsInDay],
  ["that is unreachable", () => Promise.reject(new Error("network failure")), millisecondsInHour],
])(
  "a site %s is not requested again until the failure expires",
  async (_, fetchImplementation, lifetimeMs) => {
    const app = await createIconVault(fetchImplementation);
    advanceClock(0);
    await loadIcon(app);
    await lockAndUnlock(app);

    advanceClock(lifetimeMs - 1);
    await loadIcon(app);
    expect(app.fetchIcon).toHaveBeenCalledTimes(1);

    advanceClock(1);
    await loadIcon(app);
    expect(app.fetchIcon).toHaveBeenCalledTimes(2);
  },
);

test("an expired icon is kept while its site is unreachable", async () => {
  const app = await createIconVault();
  await loadIcon(app);
  app.fetchIcon.mockRejectedValue(new Error("network failure"));
  advanceClock(31 * millisecondsInDay);

  expect(await loadIcon(app)).toBe(DATA_URI);
  expect(app.fetchIcon).toHaveBeenCalledTimes(2);
});

describe("with six visible rows and slow sites", () => {
  async function watchSixHosts() {
    const resolvers = [];
    const app = await createIconVault(() => new Promise((resolve) => resolvers.push(resolve)));
    const unwatchers = [1, 2, 3, 4, 5, 6].map((number) =>
      app.stores.siteIcons.watchHost(`${number}.example.com`),
    );
    await flushPromises();
    return { ...app, resolvers, unwatchers };
  }

  test("four downloads run at a time", async () => {
    const { fetchIcon } = await watchSixHosts();

    expect(fetchIcon).toHaveBeenCalledTimes(4);
  });

  test("a row that is no longer visible is skipped", async () => {
    const { fetchIcon, resolvers, unwatchers } = await watchSixHosts();

    unwatchers[4]();
    resolvers[0](null);
    await flushPromises();

    expect(fetchIcon.mock.calls.slice(4).map(([host]) => host)).toEqual(["6.example.com"]);
  });

  test("the next download waits until the previous icon is stored", async () => {
    const { fetchIcon, resolvers, stores } = await watchSixHosts();
    void stores.session.getVault().runTransaction(() => new Promise(() => {}));

    resolvers[0](DATA_URI);
    await flushPromises();

    expect(fetchIcon).toHaveBeenCalledTimes(4);
  });

  test("locking aborts the downloads and discards a late result", async () => {
    const { fetchIcon, resolvers, stores } = await watchSixHosts();

    stores.session.lockVault();
    resolvers[0](DATA_URI);
    await flushPromises();

    expect(fetchIcon.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, true, true, true]);
    expect(stores.siteIcons.getState().iconsByHost.size).toBe(0);
  });
});

test("rows that scroll past queue no transactions ahead of a save", async () => {
  const { stores } = await createIconVault();
  await flushPromises();
  const runTransaction = jest.spyOn(stores.session.getVault(), "runTransaction");

  for (let hostIndex = 0; hostIndex < 400; hostIndex += 1) {
    const unwatchHost = stores.siteIcons.watchHost(`${hostIndex}.example.com`);
    unwatchHost();
  }
  await flushPromises();

  expect(runTransaction).toHaveBeenCalledTimes(1);
});

test("at most 200 icons stay in memory", async () => {
  const app = await createIconVault();

  for (let hostIndex = 0; hostIndex < 210; hostIndex += 1) await loadIcon(app, `${hostIndex}.example.com`);

  expect(app.stores.siteIcons.getState().iconsByHost.size).toBe(200);
});

test("nothing is requested while icons are turned off", async () => {
  const app = await createIconVault();
  await app.stores.settings.updateSettings({ showSiteIcons: false });

  expect(await loadIcon(app)).toBeNull();
  expect(app.fetchIcon).not.toHaveBeenCalled();
});

test("turning icons off deletes the cache", async () => {
  const app = await createIconVault();
  await loadIcon(app);

  await app.stores.settings.updateSettings({ showSiteIcons: false });
  await flushPromises();

  expect(countCachedIcons(app)).toBe(0);
});

test("permanently deleting an entry deletes its cached icon", async () => {
  const app = await createIconVault();
  const entry = buildEntry({ urls: [HOST] });
  await app.stores.vault.saveItems([entry]);
  await loadIcon(app);

  await app.stores.vault.deletePermanently([entry.id]);
  await flushPromises();

  expect(countCachedIcons(app)).toBe(0);
});
