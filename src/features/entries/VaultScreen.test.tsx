import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildCategory, buildEntry } from "@tests/support/builders";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { TEST_PIN } from "@tests/support/testVault";

import * as entrySummaryModule from "@/domain/entries/entrySummary";

const category = buildCategory({ name: "Work" });
const bank = buildEntry({ title: "Bank", username: "alex", password: "G6%tM1#aZp8!vL3q" });
const cafe = buildEntry({ title: "Café", categoryId: category.id });
const router = buildEntry({ title: "Router", type: "wifi", favorite: true });
const items = [category, bank, cafe, router];

afterEach(() => jest.restoreAllMocks());

function listShownTitles() {
  return screen.queryAllByText(/^(Bank|Café|Router)$/).map((title) => title.props.children);
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

test("an empty vault offers to add or import", async () => {
  await renderApp();

  expect(screen.getByRole("heading", { name: "Add your first password" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import CSV" })).toBeOnTheScreen();
});

test("favorites come first, under their own heading", async () => {
  await renderApp({ items });

  expect(screen.getByRole("heading", { name: "Favorites" })).toBeOnTheScreen();
  expect(listShownTitles()).toEqual(["Router", "Bank", "Café"]);
});

test("Lock now removes every entry from the screen", async () => {
  const { stores } = await renderApp({ items });

  await pressButton("Lock now");

  expect(stores.session.getState().status).toBe("locked");
  expect(listShownTitles()).toEqual([]);
});

test("a damaged record is reported and the other entries are listed", async () => {
  const { services, stores } = await renderApp({ items });
  await pressButton("Lock now");
  services.sqlite.prepare("UPDATE records SET envelope = zeroblob(64) WHERE item_id = ?").run(bank.id);

  await act(() => stores.session.submitPin(TEST_PIN));

  expect(await screen.findByText(/^1 saved item is damaged/)).toBeOnTheScreen();
  expect(listShownTitles()).toEqual(["Router", "Café"]);
});

describe("search and filters", () => {
  test("search ignores case and accents", async () => {
    await renderApp({ items });

    await fillField("Search vault", "CAFE");

    expect(listShownTitles()).toEqual(["Café"]);
  });

  test("a search without matches names the query", async () => {
    await renderApp({ items });

    await fillField("Search vault", "xyz");

    expect(screen.getByText("Nothing matches “xyz”.")).toBeOnTheScreen();
  });

  test("a keystroke renders only the rows that it adds", async () => {
    await renderApp({ items: ["Mail", "Mainz", "Maps", "Zoo"].map((title) => buildEntry({ title })) });
    // EntryRow calls getEntrySummary once per render.
    const getEntrySummary = jest.spyOn(entrySummaryModule, "getEntrySummary");
    const listRenderedTitles = () => getEntrySummary.mock.calls.map(([entry]) => entry.title);

    for (const query of ["m", "ma", "mai"]) await fillField("Search vault", query);
    expect(listRenderedTitles()).toEqual([]);

    await fillField("Search vault", "ma");
    expect(listRenderedTitles()).toEqual(["Maps"]);
  });

  test.each([
    ["Work", ["Café"]],
    ["Wi-Fi networks", ["Router"]],
  ])("the chip %s lists %j", async (chipName, expectedTitles) => {
    await renderApp({ items });

    await pressControl("radio", chipName);

    expect(listShownTitles()).toEqual(expectedTitles);
  });

  test("a search without matches in a category can be widened to all entries", async () => {
    await renderApp({ items });
    await pressControl("radio", "Work");
    await fillField("Search vault", "bank");

    await pressButton("Search all entries");

    expect(listShownTitles()).toEqual(["Bank"]);
  });

  test("deleting the selected category returns to all entries", async () => {
    const { stores } = await renderApp({ items });
    await pressControl("radio", "Work");

    await act(() => stores.vault.moveToTrash([category.id]));

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  test("an entry added under a category chip gets that category", async () => {
    const { stores } = await renderApp({ items });
    await pressControl("radio", "Work");
    await pressButton("Add entry");
    await pressButton("Secure note");
    await fillField("Title", "Alarm code");

    await pressButton("Save");

    expect(stores.vault.getState().entries[0]).toMatchObject({
      title: "Alarm code",
      categoryId: category.id,
    });
  });

  test("the query is kept after returning from an entry", async () => {
    await renderApp({ items });
    await fillField("Search vault", "caf");
    await pressButton("Café");

    await pressButton("Back");

    expect(screen.getByLabelText("Search vault")).toHaveDisplayValue("caf");
  });
});

describe("row actions", () => {
  test.each([
    ["Copy username", { username: "alex" }, "alex"],
    ["Copy password", { password: " pass word " }, " pass word "],
    ["Copy two-factor code", { totpSecret: "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ" }, "287082"],
    ["Copy card number", { type: "card", fields: { cardNumber: "4111 1111 1111 1111" } }, "4111111111111111"],
    ["Copy security code", { type: "card", fields: { securityCode: "007" } }, "007"],
  ])("the long-press menu offers %s", async (actionLabel, values, expectedText) => {
    const { services } = await renderApp({ items: [buildEntry(values)] });
    const copySecret = jest.spyOn(services.clipboard, "copySecret").mockResolvedValue();
    fireEvent(getRow("Example"), "longPress");
    jest.spyOn(Date, "now").mockReturnValue(59_000);

    await pressButton(actionLabel);

    expect(copySecret).toHaveBeenCalledWith(expectedText, 60_000);
  });

  test("a screen reader can run a swipe action", async () => {
    const { stores } = await renderApp({ items });

    await act(async () =>
      fireEvent(getRow("Bank"), "accessibilityAction", { nativeEvent: { actionName: "Add to favorites" } }),
    );

    expect(stores.vault.getItem(bank.id).favorite).toBe(true);
  });
});

describe("selection", () => {
  async function selectBankAndCafe() {
    const { stores } = await renderApp({ items });
    await pressButton("Select entries");
    await pressControl("checkbox", "Bank");
    await pressControl("checkbox", "Café");
    return stores.vault;
  }

  async function moveSelectionToWork() {
    await pressButton("Move to category");
    // The first "Work" is the filter chip behind the sheet.
    await act(async () => fireEvent.press(screen.getAllByRole("radio", { name: "Work" })[1]));
  }

  test("the selected entries move to a category", async () => {
    const vault = await selectBankAndCafe();

    await moveSelectionToWork();

    expect(vault.getState().entries.map((entry) => entry.categoryId)).toEqual([
      category.id,
      category.id,
      null,
    ]);
  });

  test("Undo returns each moved entry to its own category", async () => {
    const vault = await selectBankAndCafe();
    await moveSelectionToWork();

    await pressButton("Undo");

    expect(vault.getState().entries.map((entry) => entry.categoryId)).toEqual([null, category.id, null]);
  });

  test("the selected entries are deleted together", async () => {
    await selectBankAndCafe();

    await pressButton("Delete");

    expect(listShownTitles()).toEqual(["Router"]);
  });

  test("the toolbar replaces the tab bar", async () => {
    await selectBankAndCafe();

    expect(screen.queryAllByRole("tab")).toEqual([]);
  });

  test("Cancel restores the tab bar", async () => {
    await selectBankAndCafe();

    await pressButton("Cancel");

    expect(screen.getAllByRole("tab")).toHaveLength(4);
  });

  test("Delete is disabled until an entry is selected", async () => {
    await renderApp({ items });

    await pressButton("Select entries");

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  test("Select all selects only the entries that match the search", async () => {
    await renderApp({ items });
    await fillField("Search vault", "bank");
    await pressButton("Select entries");

    await pressButton("Select all");

    expect(screen.getByText("1 selected")).toBeOnTheScreen();
  });
});
