import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl } from "@tests/support/renderApp";
import { isPickerOpen, renderPicker } from "@tests/support/renderPicker";
import { createTestVault, simulateFullDisk } from "@tests/support/testVault";

import { createChromeCaller } from "../../../dev/sampleAutofillCallers";

const caller = createChromeCaller("https://www.example.com");
const credentials = { username: "alex", password: " new secret " };
const savedEntry = buildEntry({ username: "alex", password: "old", urls: ["https://example.com"] });

async function openPicker(items, submittedCredentials = credentials) {
  return renderPicker(await createTestVault({ items }), caller, submittedCredentials);
}

describe("a new login", () => {
  test("is saved with its site and edited title", async () => {
    const { services, stores } = await openPicker([]);

    await fillField("Title", "Shop");
    await pressButton("Save");

    expect(stores.vault.getState().entries).toMatchObject([
      { title: "Shop", username: "alex", password: " new secret ", urls: ["https://www.example.com/"] },
    ]);
    expect(isPickerOpen(services)).toBe(false);
  });

  test("is saved once when Save is pressed again while the picker closes", async () => {
    const { stores } = await openPicker([]);

    await pressButton("Save");
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

    expect(stores.vault.getState().entries).toHaveLength(1);
  });

  test("is kept while the vault is being unlocked", async () => {
    const { stores } = await openPicker([]);
    await act(async () => stores.session.lockVault());

    await enterPin();
    await pressButton("Save");

    expect(stores.vault.getState().entries).toMatchObject([
      { title: "example.com", password: " new secret " },
    ]);
  });

  test("stays on screen when the disk is full", async () => {
    const { services, stores } = await openPicker([], { username: "alex", password: "x".repeat(10_000) });
    await simulateFullDisk({ services, stores });

    await pressButton("Save");

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(isPickerOpen(services)).toBe(true);
  });
});

describe("a changed password", () => {
  test("replaces the old one, which stays in history", async () => {
    const { stores } = await openPicker([savedEntry]);

    await pressButton("Update password");

    const versions = await stores.vault.listVersions(savedEntry.id);
    expect(versions.map(({ item }) => item.password)).toEqual([" new secret ", "old"]);
  });

  test("can be saved as a second login", async () => {
    const { stores } = await openPicker([savedEntry]);

    await pressButton("Save as a new login");
    await pressButton("Save");

    expect(stores.vault.getState().entries.map((entry) => entry.password)).toEqual(["old", " new secret "]);
  });

  test("without a username goes to the login that the user chooses", async () => {
    const otherEntry = buildEntry({
      title: "Work",
      username: "sam",
      password: "other",
      urls: savedEntry.urls,
    });
    const { stores } = await openPicker([savedEntry, otherEntry], { username: "", password: "new" });
    expect(await screen.findByRole("button", { name: "Update password" })).toBeDisabled();

    await pressControl("radio", /Work/);
    await pressButton("Update password");

    expect(stores.vault.getState().entries.map((entry) => entry.password)).toEqual(["old", "new"]);
  });
});

test("a login that is already saved is not offered again", async () => {
  await openPicker([savedEntry], { username: "alex", password: "old" });

  expect(await screen.findByRole("heading", { name: "Already in your vault" })).toBeOnTheScreen();
});

test("an expired request says so", async () => {
  const app = await createTestVault();
  jest.spyOn(app.services.autofill, "getRequest").mockReturnValue(null);

  await renderPicker(app, caller, credentials);

  expect(await screen.findByRole("heading", { name: "This request has expired" })).toBeOnTheScreen();
});

describe("at the free limit", () => {
  const fullVaultItems = [savedEntry, ...Array.from({ length: 49 }, () => buildEntry())];
  const newCredentials = { username: "sam", password: "new" };

  test("a new password can be copied", async () => {
    const { services } = await openPicker(fullVaultItems, newCredentials);

    await pressButton("Copy Password");

    expect(await services.clipboard.readText()).toBe("new");
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  test("a new login can be saved after upgrading", async () => {
    const { services, stores } = await openPicker(fullVaultItems, newCredentials);
    await screen.findByRole("button", { name: "Upgrade to Premium" });

    await services.billing.setTier("premium");
    await act(() => stores.entitlement.verifyEntitlement());
    await pressButton("Save");

    expect(stores.vault.getState().entries).toHaveLength(51);
  });

  test("a changed password is still updated", async () => {
    const { stores } = await openPicker(fullVaultItems);

    await pressButton("Update password");

    expect(stores.vault.getItem(savedEntry.id).password).toBe(" new secret ");
  });
});
