import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterNewPin, enterPin } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl, renderApp, renderFreshApp } from "@tests/support/renderApp";
import { createTestVault, readVaultContents } from "@tests/support/testVault";

import { createSampleItems } from "../../dev/sampleVault";

const PASSWORD = "maple orbit cactus lantern";

async function submitBackupPassword(password) {
  await pressControl("tab", "Settings");
  await pressButton(/^Back up/);
  await fillField("Backup password", password);
  await fillField("Repeat backup password", password);
  await pressButton("Create backup");
}

async function exportBackup() {
  const { services, stores } = await renderApp({ items: createSampleItems(randomUUID) });
  await act(() =>
    stores.vault.updateItems([stores.vault.getState().entries[0].id], { password: "second version" }),
  );
  await act(() => stores.settings.updateSettings({ theme: "dark", homeCurrency: "EUR" }));
  await submitBackupPassword(PASSWORD);
  await enterPin();
  await screen.findByText("Backup created and checked");
  const contents = await readVaultContents(stores);
  screen.unmount();
  return { file: services.files.sharedFiles[0], contents };
}

async function openPickedBackup(password) {
  await pressButton("Choose backup file");
  await fillField("Backup password", password);
  await pressButton("Open backup");
}

async function reinstallAndOpenBackup(file, password) {
  const { services, stores } = await renderFreshApp();
  services.files.fileToPick = file;
  await pressButton("I already have a vault");
  await pressButton(/^Restore a backup/);
  await enterNewPin();
  await pressButton("Finish setup");
  await openPickedBackup(password);
  return stores;
}

test("acceptance 11: a backup restored after a reinstall gives back every item, version and setting", async () => {
  const { file, contents } = await exportBackup();
  const stores = await reinstallAndOpenBackup(file, PASSWORD);

  await pressButton("Restore backup");
  await screen.findByText("Backup restored");

  const { entries, subscriptions, categories, trashedItems } = stores.vault.getState();
  expect([entries, subscriptions, categories, trashedItems].map((items) => items.length)).toEqual([
    11, 3, 5, 1,
  ]);
  expect(await readVaultContents(stores)).toEqual(contents);
});

test("acceptance 11: a wrong backup password gives an error and an empty vault", async () => {
  const stores = await reinstallAndOpenBackup((await exportBackup()).file, "wrong password");

  expect(await screen.findByText(/^Can't open backup/)).toBeOnTheScreen();
  expect((await readVaultContents(stores)).records).toEqual([]);
});

test("the preview of a merge counts a differing copy but not an identical one", async () => {
  const [identical, differing, missing] = ["Bank", "Mail", "Shop"].map((title) =>
    buildEntry({ title, password: title }),
  );
  const otherPhone = await createTestVault({ items: [identical, differing, missing] });
  const bytes = await otherPhone.stores.backup.createBackup(PASSWORD);
  const { services, stores } = await renderApp({
    items: [
      { ...identical, id: randomUUID() },
      { ...differing, id: randomUUID(), notes: "Edited" },
    ],
  });
  services.files.fileToPick = { name: "other.keydue", bytes };
  await act(async () => stores.routeRequests.requestRoute({ name: "RestoreBackup" }));

  await openPickedBackup(PASSWORD);

  await screen.findByText("New to this vault");
  expect(screen.root).toHaveTextContent(/New to this vault1Will be in this vault twice1/);
});

test("a weak backup password is refused", async () => {
  await renderApp();

  await submitBackupPassword("P@ssw0rd123");

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
});

test.each([
  ["I've saved the file", "Last backup today"],
  ["Back", "No backup yet"],
])("after sharing a backup, %s leaves Settings at %s", async (buttonName, expectedText) => {
  await renderApp();
  await submitBackupPassword(PASSWORD);
  await enterPin();
  await screen.findByText("Backup created and checked");

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
