import { randomUUID } from "node:crypto";

import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import { CHROME_HEADER, parseLines } from "@tests/support/importFiles";

import { selectNewRows } from "./duplicates";
import { createImportItems } from "./importItems";

const EMPTY_VAULT = { entries: [], subscriptions: [], categories: [] };
const ALDER_ROW = "Alder,https://alder.example/,mia,pw,";
const alderEntry = buildEntry({
  title: "My Alder",
  urls: ["https://www.alder.example/login"],
  username: "mia",
  password: "pw",
});

async function importItems(lines, vaultItems = {}) {
  const vault = { ...EMPTY_VAULT, ...vaultItems };
  const { rows } = await parseLines(lines);
  return createImportItems(await selectNewRows(rows, vault), vault, randomUUID, Date.now());
}

test("the same file a second time adds nothing", async () => {
  const lines = [CHROME_HEADER, ALDER_ROW, "Garage,,,,Gate 4821", "Title only,,,,"];
  const entries = await importItems(lines);

  expect(entries).toHaveLength(3);
  expect(await importItems(lines, { entries })).toEqual([]);
});

test("a second import adds a skipped row even when it resembles an imported one", async () => {
  const lines = [CHROME_HEADER, ALDER_ROW, "Alder admin,https://alder.example/admin,mia,pw,"];
  const [firstEntry] = await importItems(lines);

  expect(await importItems(lines, { entries: [firstEntry] })).toMatchObject([{ title: "Alder admin" }]);
});

test("a row that the file repeats is added once", async () => {
  expect(await importItems([CHROME_HEADER, ALDER_ROW, ALDER_ROW])).toHaveLength(1);
});

test("a saved login under another title and path is a duplicate", async () => {
  expect(await importItems([CHROME_HEADER, ALDER_ROW], { entries: [alderEntry] })).toEqual([]);
});

test("the same site and username with a different password is kept", async () => {
  const items = await importItems([CHROME_HEADER, "Alder,https://alder.example/,mia,other,"], {
    entries: [alderEntry],
  });

  expect(items).toMatchObject([{ password: "other" }]);
});

test("a saved login is imported again when the row has a note that it lacks", async () => {
  const items = await importItems([CHROME_HEADER, `${ALDER_ROW}recovery code`], { entries: [alderEntry] });

  expect(items).toMatchObject([{ notes: "recovery code" }]);
});

test("a subscription with the same name, price and cycle is a duplicate", async () => {
  const subscriptions = [buildSubscription({ name: "Alder TV", amount: "9.9" })];

  expect(await importItems(["Name,Price", "ALDER TV,9.90"], { subscriptions })).toEqual([]);
});

test("a folder uses the category of the same name", async () => {
  const category = buildCategory({ name: "Work" });

  const items = await importItems(["name,password,folder", "Alder,pw,WORK"], { categories: [category] });

  expect(items).toMatchObject([{ kind: "entry", categoryId: category.id }]);
});

test("a long folder path keeps its end", async () => {
  const [category] = await importItems([
    "name,password,folder",
    "Alder,pw,Company/Infrastructure/Production/Databases",
  ]);

  expect(category.name).toBe("…tructure/Production/Databases");
});

test("the same credentials on another port of a host are kept", async () => {
  const entries = [{ ...alderEntry, urls: ["http://192.168.1.10:32400"] }];

  const items = await importItems([CHROME_HEADER, "Birch,http://192.168.1.10:9000,mia,pw,"], { entries });

  expect(items).toMatchObject([{ title: "Birch" }]);
});

test("a card title that two cards share links neither", async () => {
  const entries = [buildEntry({ type: "card", title: "Visa" }), buildEntry({ type: "card", title: "Visa" })];

  const items = await importItems(["Name,Price,Linked card", "Alder,5,Visa"], { entries });

  expect(items).toMatchObject([{ paymentCardId: null }]);
});
