import { act, screen } from "@testing-library/react-native";
import { buildCategory, buildEntry } from "@tests/support/builders";
import { enterNewPin, enterPin } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl, renderApp, restartApp } from "@tests/support/renderApp";
import { advanceClock } from "@tests/support/testVault";
import { millisecondsInDay } from "date-fns/constants";

async function renderSettings(items = []) {
  const app = await renderApp({ items });
  await pressControl("tab", "Settings");
  return app;
}

async function selectOption(rowLabel, optionLabel) {
  await pressButton(rowLabel);
  await pressControl("radio", optionLabel);
}

describe("preferences", () => {
  test("the dark theme applies at once", async () => {
    await renderSettings();

    await selectOption(/^Theme/, "Dark");

    expect(screen.getByText("Theme")).toHaveStyle({ color: "#F2EFEA" });
  });

  test("the text size applies at once", async () => {
    await renderSettings();

    await selectOption(/^Text size/, "140%");

    expect(screen.getByText("Text size")).toHaveStyle({ fontSize: 22.4 });
  });

  test("a language is chosen by its native name", async () => {
    const { stores } = await renderSettings();

    await selectOption(/^Language/, "Deutsch");

    expect(stores.locale.i18n.language).toBe("de");
  });

  test("the home currency survives a restart", async () => {
    const app = await renderSettings();

    await selectOption(/^Home currency/, /EUR/);
    const { stores } = await restartApp(app);

    expect(stores.settings.getState().homeCurrency).toBe("EUR");
  });

  test.each([
    ["Details in reminders", { showReminderDetails: true }],
    ["Website icons", { showSiteIcons: false }],
    ["Automatic breach check", { checkBreachesAutomatically: false }],
    ["Share usage analytics", { analyticsConsent: true }],
  ])("the switch %s sets %j", async (label, expectedSettings) => {
    const { stores } = await renderSettings();

    await pressControl("switch", label);

    expect(stores.settings.getState()).toMatchObject(expectedSettings);
  });

  test("a setting that cannot be saved is reverted with a message", async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.preferences, "setItem").mockRejectedValue(new Error("disk is full"));

    await pressControl("switch", "Website icons");

    expect(screen.getByRole("switch", { name: "Website icons" })).toBeChecked();
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});

describe("security", () => {
  test("a changed PIN unlocks the vault", async () => {
    await renderSettings();

    await pressButton("Change PIN");
    await enterPin();
    await screen.findByText("Choose a new PIN");
    await enterNewPin("73920184");
    await pressButton("Lock now");
    await enterPin("73920184");

    expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
  });

  test("a wrong current PIN does not lead to a new one", async () => {
    await renderSettings();

    await pressButton("Change PIN");
    await enterPin("905172");

    expect(await screen.findByText(/^Wrong PIN/)).toBeVisible();
    expect(screen.queryByText("Choose a new PIN")).toBeNull();
  });

  test("biometrics are enabled only after the PIN is confirmed", async () => {
    const { stores } = await renderSettings();

    await selectOption(/^Lock method/, "Face ID or PIN");
    expect(stores.session.getState().biometricEnabled).toBe(false);
    await enterPin();

    expect(await screen.findByText("Face ID or PIN")).toBeVisible();
  });

  test("PIN only deletes the biometric secret", async () => {
    const { services, stores } = await renderSettings();
    await act(() => stores.session.enableBiometrics(""));

    await selectOption(/^Lock method/, "PIN only");

    expect(await services.biometrics.readSecret("")).toEqual({ status: "invalidated" });
  });

  test("erasing needs an acknowledgement and deletes every record", async () => {
    const { services } = await renderSettings([buildEntry()]);

    await pressButton("Erase this phone's vault");
    expect(screen.getByRole("button", { name: "Erase vault" })).toBeDisabled();
    await pressControl("switch", /^I understand/);
    await pressButton("Erase vault");

    expect(await screen.findByText("Welcome to Keydue")).toBeVisible();
    expect(services.sqlite.prepare("SELECT id FROM records").all()).toEqual([]);
  });

  test("a failed erase is reported on the lock screen", async () => {
    const { services } = await renderSettings([buildEntry()]);
    await pressButton("Erase this phone's vault");
    await pressControl("switch", /^I understand/);
    services.sqlite.pragma("query_only = ON");

    await pressButton("Erase vault");

    expect(await screen.findByText("Couldn't erase the vault. Try again.")).toBeVisible();
  });
});

describe("categories", () => {
  async function renderCategories(items = []) {
    const { stores } = await renderSettings(items);
    await pressButton("Categories");
    return stores.vault;
  }

  test("a new category belongs to the selected kind, whose names are separate", async () => {
    const vault = await renderCategories([buildCategory({ name: "Work", itemKind: "entry" })]);

    await pressControl("radio", "Subscriptions");
    await pressButton("New category");
    await fillField("Category name", " Work ");
    await pressButton("Save category");

    expect(vault.getState().categories).toContainEqual(
      expect.objectContaining({ name: "Work", itemKind: "subscription" }),
    );
  });

  test("editing a category saves its name and color", async () => {
    const vault = await renderCategories([buildCategory({ name: "Work" })]);

    await pressButton(/^Work/);
    await fillField("Category name", "WORK");
    await pressControl("radio", "Pink");
    await pressButton("Save category");

    expect(vault.getState().categories).toMatchObject([{ name: "WORK", color: "#D462B2" }]);
  });

  test.each([
    ["  ", "Enter a name."],
    ["x".repeat(31), "Use 30 characters or fewer."],
    ["cafe", "You already have a category with this name."],
  ])("the name %j is refused", async (name, expectedMessage) => {
    await renderCategories([buildCategory({ name: "Café" })]);

    await pressButton("New category");
    await fillField("Category name", name);
    await pressButton("Save category");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("Undo brings a deleted category back with its entries", async () => {
    const category = buildCategory({ name: "Work" });
    await renderCategories([category, buildEntry({ categoryId: category.id })]);

    await pressButton(/^Work/);
    await pressButton("Delete category");
    expect(screen.getByText("No categories yet")).toBeVisible();
    await pressButton("Undo");

    expect(screen.getByRole("button", { name: /^Work/ })).toHaveTextContent(/1 entry/);
  });
});

test("the backup row shows the age of the last backup", async () => {
  const { stores } = await renderApp();
  await act(() => stores.backup.recordBackup());

  advanceClock(3 * millisecondsInDay);
  await pressControl("tab", "Settings");

  expect(screen.getByText("Last backup 3 days ago")).toBeVisible();
});

test("a package in the license list opens its license text", async () => {
  await renderSettings();

  await pressButton("Open-source licenses");
  await pressButton(/^@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
