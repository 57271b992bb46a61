import { act, screen } from "@testing-library/react-native";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { buildChromeLines, CHROME_HEADER, encodeLines } from "@tests/support/importFiles";
import { pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { simulateFullDisk } from "@tests/support/testVault";

async function pickFile(app, lines) {
  app.services.files.fileToPick = { name: "passwords.csv", bytes: encodeLines(lines) };
  await pressButton("Choose a file");
}

async function startImport(lines) {
  const app = await renderApp();
  await pressButton("Import CSV");
  await pickFile(app, lines);
  return app;
}

describe("import", () => {
  test("acceptance 12: a browser CSV of 10 rows creates 10 entries in an empty free vault", async () => {
    const { stores } = await startImport(buildChromeLines(10));

    await pressButton("Add 10 entries");
    await pressButton("Done");

    expect(await screen.findByText("Site 1")).toBeOnTheScreen();
    expect(stores.vault.getState().entries).toHaveLength(10);
    expect(stores.vault.getState().entries[0]).toMatchObject({
      username: "user1",
      password: "pw-1",
      urls: ["https://site1.example/"],
    });
  });

  test("a complete import reminds the user to delete the original", async () => {
    await startImport(buildChromeLines(1));

    await pressButton("Add 1 entry");

    expect(await screen.findByText(/Now delete the file/)).toBeOnTheScreen();
  });

  test("rows over the free limit are counted, and the user is told to keep the original", async () => {
    await startImport(buildChromeLines(53));

    await pressButton("Add 50 entries");

    expect(await screen.findByText(/Keep the file/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Over the free limit, 3")).toBeOnTheScreen();
    expect(screen.queryByText(/delete the file/)).toBeNull();
  });

  test("after an upgrade, only the skipped rows are added", async () => {
    const { services, stores } = await startImport(buildChromeLines(53));
    await pressButton("Add 50 entries");
    await screen.findByText("50 entries added");

    await services.billing.setTier("premium");
    await act(() => stores.entitlement.verifyEntitlement());
    await pressButton("Import the rest");
    await pressButton("Add 3 entries");

    await screen.findByText("3 entries added");
    expect(stores.vault.getState().entries).toHaveLength(53);
  });

  test("a malformed row is listed with its number and reason", async () => {
    await startImport([CHROME_HEADER, 'Broken,,mia,"pw,', "Birch,,noah,pw,"]);

    await pressButton("Couldn't be read, 1");

    expect(screen.getByText("Row 2")).toBeOnTheScreen();
    expect(screen.getByText("A quotation mark is missing or misplaced.")).toBeOnTheScreen();
  });

  test("the preview says that an invalid two-factor key is kept as a custom field", async () => {
    await startImport(["name,username,password,totp", "Alder,mia,pw,0189"]);

    await pressButton("To check, 1");

    expect(screen.getByText(/two-factor key isn't valid/)).toBeOnTheScreen();
  });

  test("Undo removes the imported entries", async () => {
    const { stores } = await startImport(buildChromeLines(2));
    await pressButton("Add 2 entries");

    await pressButton("Undo import");

    expect(await screen.findByText("Import undone.")).toBeOnTheScreen();
    expect(stores.vault.getState().entries).toEqual([]);
  });

  test("a full disk imports nothing and keeps the preview", async () => {
    const { services, stores } = await startImport(buildChromeLines(50));
    await screen.findByText("50 new entries");
    await simulateFullDisk({ services, stores });

    await pressButton("Add 50 entries");

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add 50 entries" })).toBeOnTheScreen();
    expect(stores.vault.getState().entries).toEqual([]);
  });

  test("a Windows-1252 file gets a message that says how to save it as UTF-8", async () => {
    const { services } = await renderApp();
    services.files.fileToPick = { name: "passwords.csv", bytes: Uint8Array.of(0x70, 0x77, 0xfc) };
    await pressButton("Import CSV");

    await pressButton("Choose a file");

    expect(await screen.findByText(/Windows-1252.*CSV UTF-8/)).toBeOnTheScreen();
  });

  test("the user maps an ambiguous column", async () => {
    const { stores } = await startImport(["Title,Username,Geheimnis", "Alder,mia,pw-1"]);

    await pressButton(/^Password\b/);
    await pressControl("radio", /Geheimnis/);
    await pressButton("Continue");
    await pressButton("Add 1 entry");

    await screen.findByText("1 entry added");
    expect(stores.vault.getState().entries).toMatchObject([
      { title: "Alder", username: "mia", password: "pw-1" },
    ]);
  });

  test("an ambiguous day and month is asked once", async () => {
    const { stores } = await startImport([
      "Name;Price;Next payment",
      "Alder;9,99;03/10/2027",
      "Birch;5;04/11/2027",
    ]);

    await pressButton(/Day first/);
    await pressButton("Add 2 subscriptions");

    await screen.findByText("2 subscriptions added");
    expect(stores.vault.getState().subscriptions).toMatchObject([
      { nextRenewal: "2027-10-03" },
      { nextRenewal: "2027-11-04" },
    ]);
  });
});

describe("export", () => {
  async function openExport(options) {
    const app = await renderApp({
      tier: "premium",
      items: [buildEntry({ password: "pw-1" }), buildSubscription()],
      ...options,
    });
    await pressControl("tab", "Settings");
    await pressButton(/^Export/);
    return app.services.files;
  }

  test("entries are exported after the PIN", async () => {
    const files = await openExport();

    await pressButton("Export entries");
    await enterPin();

    await screen.findByText(/^keydue-entries-.*\.csv saved\.$/);
    expect(new TextDecoder().decode(files.savedFiles[0].bytes)).toContain("\r\nExample,,,pw-1,");
  });

  test("subscriptions are exported to their own file", async () => {
    const files = await openExport();

    await pressControl("radio", "Subscriptions");
    await pressButton("Export subscriptions");
    await enterPin();

    await screen.findByText(/^keydue-subscriptions-.*\.csv saved\.$/);
    expect(new TextDecoder().decode(files.savedFiles[0].bytes)).toContain("\r\nExample Plus,10,USD,monthly,");
  });

  test("a wrong PIN exports nothing", async () => {
    const files = await openExport();

    await pressButton("Export entries");
    await enterPin("908172");

    await screen.findByText(/Wrong PIN/);
    expect(files.savedFiles).toEqual([]);
  });

  test("export is disabled on the free plan", async () => {
    await openExport({ tier: "free" });

    expect(await screen.findByRole("button", { name: "Export entries" })).toBeDisabled();
  });

  test("the screen warns about a password that a spreadsheet would run", async () => {
    await openExport({ items: [buildEntry({ password: "=1+1" })] });

    expect(
      await screen.findByText(/^1 entry has a username or password that a spreadsheet/),
    ).toBeOnTheScreen();
  });
});
