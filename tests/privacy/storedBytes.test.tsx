import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { act, screen, waitFor } from "@testing-library/react-native";
import { enterNewPin } from "@tests/support/enterPin";
import { CHROME_HEADER, encodeLines } from "@tests/support/importFiles";
import { fillField, pressButton, pressControl, renderFreshApp } from "@tests/support/renderApp";

import { createFakeAutofill, createFakeAutofillExtension } from "../../dev/fakeAutofill";
import { createNodeServices } from "../../dev/node/nodeServices";

const SECRETS = {
  pin: "739201846550",
  title: "Northwind Bank",
  username: "alex.morgan@example.com",
  host: "northwind.example.com",
  password: "first-G6tM1aZp8vL3q",
  editedPassword: "second-Hq4wE9rT2yU7",
  notes: "The branch is in Leeds",
  subscriptionName: "Fabrikam Gym",
  amount: "4871.53",
  draftName: "Unsaved Magazine",
};

const directory = mkdtempSync(join(tmpdir(), "keydue-bytes-"));
const services = {
  ...createNodeServices(join(directory, "vault.db")),
  autofill: createFakeAutofill(createFakeAutofillExtension()),
};
let storedBytes: Buffer;

async function completeSetup() {
  await pressButton("Get started");
  await enterNewPin(SECRETS.pin);
  await pressButton("Finish setup");
}

async function importLogin() {
  const { title, host, username, password, notes } = SECRETS;
  const row = [title, `https://${host}/`, username, password, notes].join();
  services.files.fileToPick = { name: "passwords.csv", bytes: encodeLines([CHROME_HEADER, row]) };
  await pressButton("Import CSV");
  await pressButton("Choose a file");
  await pressButton("Add 1 entry");
  await pressButton("Done");
}

async function editLogin() {
  await pressButton(new RegExp(SECRETS.title));
  await pressButton("Edit");
  await fillField("Password", SECRETS.editedPassword);
  await pressButton("Save");
  await pressButton("Back");
}

async function addSubscription() {
  await pressControl("tab", "Subscriptions");
  await pressButton("Add subscription");
  await fillField("Name", SECRETS.subscriptionName);
  await fillField("Amount", SECRETS.amount);
  await pressButton("Save");
  await screen.findByText(SECRETS.subscriptionName);
  await waitFor(async () => expect(await services.notifications.listScheduled()).not.toEqual([]));
}

async function readStoredBytes() {
  const { autofill, keychain, notifications, preferences } = services;
  const { snapshot, configurationJson, identities } = autofill.extension;
  const values = [...keychain.values, ...preferences.values, identities, await notifications.listScheduled()];
  return Buffer.concat([
    ...readdirSync(directory).map((fileName) => readFileSync(join(directory, fileName))),
    snapshot,
    Buffer.from(configurationJson + JSON.stringify(values)),
  ]);
}

/** UTF-8, UTF-16, hex, and base64 at each of its three alignments. */
function listEncodings(text: string) {
  const bytes = Buffer.from(text);
  const base64Texts = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString("base64").replace(/.=+$/, ""),
  );
  return [text, text.toLowerCase(), Buffer.from(text, "utf16le"), bytes.toString("hex"), ...base64Texts];
}

beforeAll(async () => {
  const { stores } = await renderFreshApp(services);
  await completeSetup();
  await importLogin();
  await editLogin();
  await act(async () => {
    await stores.audit.runAudit();
    await stores.audit.checkAllPasswords();
  });
  await addSubscription();
  await pressButton("Add subscription");
  await fillField("Name", SECRETS.draftName);
  await act(async () => stores.session.lockVault());
  // Transactions run in order, so this one follows the write of the draft.
  await stores.database.runTransaction(async () => undefined);
  storedBytes = await readStoredBytes();
});

afterAll(() => rmSync(directory, { recursive: true }));

test("the scan includes the database file", () => {
  expect(storedBytes.includes("CREATE TABLE records")).toBe(true);
});

test.each(Object.entries(SECRETS))("after a full flow, nothing stored contains the %s", (_name, secret) => {
  expect(listEncodings(secret).filter((encoding) => storedBytes.includes(encoding))).toEqual([]);
});
