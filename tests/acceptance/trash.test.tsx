import { act, screen } from "@testing-library/react-native";
import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import { pressButton, pressControl, renderApp } from "@tests/support/renderApp";

const TRASHED = { deletedAt: Date.UTC(2027, 0, 1) };

async function openTrash() {
  await pressControl("tab", "Settings");
  await pressButton(/^Trash/);
}

/** Saves `item`, applies each of `edits`, and opens its history. */
async function renderHistory(item, edits) {
  const { stores } = await renderApp({ items: [item] });
  await act(async () => {
    for (const changes of edits) await stores.vault.updateItems([item.id], changes);
    stores.routeRequests.requestRoute({ name: "History", params: { itemId: item.id } });
  });
  return stores;
}

describe("trash", () => {
  test("acceptance 6: a deleted entry shows 30 days left and is restored with its history", async () => {
    const entry = buildEntry({ title: "GitHub", password: "first-password" });
    const { stores } = await renderApp({ items: [entry] });
    await act(() => stores.vault.updateItems([entry.id], { password: "second-password" }));

    await pressButton(/GitHub/);
    await pressButton("Delete");
    await openTrash();
    expect(screen.getByText("30 days left")).toBeVisible();

    await pressButton("Restore GitHub");
    await pressButton("Back");
    await pressControl("tab", "Vault");
    await pressButton(/GitHub/);
    await pressButton("History");

    expect(await screen.findByText("Changed: Password")).toBeVisible();
    expect(screen.getByText("Created")).toBeVisible();
  });

  test("Restore all returns every item", async () => {
    const { stores } = await renderApp({ items: [buildEntry(TRASHED), buildSubscription(TRASHED)] });
    await openTrash();

    await pressButton("Restore all");

    const { entries, subscriptions, trashedItems } = stores.vault.getState();
    expect([entries.length, subscriptions.length, trashedItems.length]).toEqual([1, 1, 0]);
  });

  test("Restore all leaves one category of each name", async () => {
    const { stores } = await renderApp({
      items: [buildCategory({ name: "Work", ...TRASHED }), buildCategory({ name: "Work", ...TRASHED })],
    });
    await openTrash();

    await pressButton("Restore all");

    expect(stores.vault.getState().categories).toMatchObject([{ name: "Work" }]);
  });

  test("deleting a login names the subscription that is still billed", async () => {
    const entry = buildEntry({ title: "Netflix login" });
    await renderApp({
      items: [entry, buildSubscription({ name: "Netflix Standard", linkedEntryId: entry.id })],
    });

    await pressButton(/Netflix login/);
    await pressButton("Delete");

    expect(
      screen.getByText("“Netflix login” moved to trash. You still pay for Netflix Standard."),
    ).toBeOnTheScreen();
  });

  test("a subscription is restored although the free plan is full", async () => {
    const subscriptions = Array.from({ length: 3 }, () => buildSubscription());
    const { stores } = await renderApp({
      items: [...subscriptions, buildSubscription({ name: "Gym", ...TRASHED })],
    });
    await openTrash();

    await pressButton("Restore Gym");

    expect(stores.vault.getState().subscriptions).toHaveLength(4);
  });

  test("a trashed category is hidden while another one has its name", async () => {
    await renderApp({
      items: [buildCategory({ name: "Work" }), buildCategory({ name: "work", ...TRASHED })],
    });

    await openTrash();

    expect(screen.getByText("The trash is empty")).toBeVisible();
  });

  test("permanent deletion asks first and removes the history", async () => {
    const entry = buildEntry({ title: "GitHub", ...TRASHED });
    const { stores } = await renderApp({ items: [entry] });
    await openTrash();

    await pressButton("Delete GitHub permanently");
    expect(screen.getByText("Delete “GitHub” permanently?")).toBeVisible();
    await pressButton("Delete permanently");

    expect(await stores.vault.listVersions(entry.id)).toEqual([]);
  });

  test("emptying the trash deletes only trashed items", async () => {
    const { stores } = await renderApp({
      items: [buildEntry({ title: "GitHub" }), buildEntry(TRASHED), buildSubscription(TRASHED)],
    });
    await openTrash();

    await pressButton("Empty trash");
    await pressButton("Delete permanently");

    expect(screen.getByText("The trash is empty")).toBeVisible();
    expect(stores.vault.getState().entries).toMatchObject([{ title: "GitHub" }]);
  });
});

describe("history", () => {
  test("a subscription's history names the changed fields", async () => {
    await renderHistory(buildSubscription({ amount: "10" }), [{ amount: "120", cycle: "yearly" }]);

    expect(await screen.findByText("Changed: Amount, Billing cycle")).toBeVisible();
  });

  test("a preview shows the earlier value and names what differs", async () => {
    await renderHistory(buildEntry({ username: "first-user" }), [{ username: "second-user" }]);

    await pressButton(/^Created/);

    expect(await screen.findByText("first-user")).toBeVisible();
    expect(screen.getByText("Different from the current version: Username")).toBeVisible();
  });

  test("restoring a version adds it as the newest one", async () => {
    const entry = buildEntry({ password: "first" });
    const { vault } = await renderHistory(entry, [{ password: "second" }]);

    await pressButton(/^Created/);
    await pressButton("Restore this version");

    const records = await vault.listVersions(entry.id);
    expect(records.map((record) => record.item.password)).toEqual(["first", "second", "first"]);
    expect(screen.getAllByText("Changed: Password")).toHaveLength(2);
  });

  test("Undo reverts a restored version", async () => {
    const entry = buildEntry({ password: "first" });
    const { vault } = await renderHistory(entry, [{ password: "second" }]);
    await pressButton(/^Created/);
    await pressButton("Restore this version");

    await pressButton("Undo");

    expect(vault.getItem(entry.id).password).toBe("second");
  });

  test("restoring a version that was in the trash does not trash the entry", async () => {
    const entry = buildEntry({ notes: "first" });
    const { vault } = await renderHistory(entry, [TRASHED, { deletedAt: null }, { notes: "second" }]);

    await pressButton(/^Moved to trash/);
    await pressButton("Restore this version");

    expect(vault.getItem(entry.id)).toMatchObject({ notes: "first", deletedAt: null });
  });

  test("opening a history dismisses the item's sync conflict", async () => {
    const entry = buildEntry({ title: "GitHub" });
    const { stores } = await renderApp({ items: [entry] });
    const dismissConflict = jest.spyOn(stores.sync, "dismissConflict");

    await pressButton(/GitHub/);
    await pressButton("History");

    expect(dismissConflict.mock.calls).toEqual([[entry.id]]);
  });

  test("an open history says when its item is deleted permanently", async () => {
    const entry = buildEntry();
    const { vault } = await renderHistory(entry, []);

    await act(() => vault.deletePermanently([entry.id]));

    expect(await screen.findByText("This item was deleted permanently")).toBeVisible();
  });
});
