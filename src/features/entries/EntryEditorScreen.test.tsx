import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { fillField, pressButton, pressControl, renderApp, restartApp } from "@tests/support/renderApp";
import { setVisibility } from "@tests/support/setVisibility";
import { advanceClock, simulateFullDisk, TEST_PIN } from "@tests/support/testVault";

const login = buildEntry({ title: "Mail", username: "alex", password: "old password" });

async function openNewEntry(templateName) {
  const app = await renderApp();
  await pressButton("Add entry");
  await pressButton(templateName);
  await fillField("Title", "New title");
  return app;
}

function requestEditor({ stores }, params) {
  return act(async () => stores.routeRequests.requestRoute({ name: "EntryEditor", params }));
}

async function openEditor(entry, params = {}) {
  const app = await renderApp({ items: [entry] });
  await requestEditor(app, { entryId: entry.id, ...params });
  return app;
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

async function saveEntry({ stores }) {
  await pressButton("Save");
  return stores.vault.getState().entries[0];
}

function unlockVault({ stores }) {
  return act(() => stores.session.submitPin(TEST_PIN));
}

describe("templates", () => {
  test("a login saves its credentials and several websites", async () => {
    const app = await openNewEntry("Login");
    await pressButton("Add website");
    await fillFields({
      Username: "alex",
      Password: " pass word ",
      Website: "example.com",
      "Website 2": "example.org",
    });

    expect(await saveEntry(app)).toMatchObject({
      type: "login",
      title: "New title",
      username: "alex",
      password: " pass word ",
      urls: ["example.com", "example.org"],
    });
  });

  test("a card saves its fields", async () => {
    const app = await openNewEntry("Card");
    await fillFields({
      "Name on card": "Alex Morgan",
      "Card number": "4111111111111111",
      "Expiration date": "0329",
      "Security code": "007",
      "Card PIN": "0420",
    });

    expect((await saveEntry(app)).fields).toEqual({
      cardholderName: "Alex Morgan",
      cardNumber: "4111111111111111",
      expiry: "03/2029",
      securityCode: "007",
      cardPin: "0420",
    });
  });

  test("a Wi-Fi network saves its fields", async () => {
    const app = await openNewEntry("Wi-Fi");
    await fillFields({ "Network name": "Morgan-5G", Password: "maple-orbit" });
    await pressButton("Security type");
    await pressControl("radio", "WPA3");

    expect(await saveEntry(app)).toMatchObject({
      type: "wifi",
      password: "maple-orbit",
      fields: { ssid: "Morgan-5G", securityType: "WPA3" },
    });
  });

  test("a secure note saves its text exactly", async () => {
    const app = await openNewEntry("Secure note");
    await fillField("Notes", "  first\nsecond\n");

    expect(await saveEntry(app)).toMatchObject({ type: "note", notes: "  first\nsecond\n" });
  });

  test("an identity saves its fields", async () => {
    const app = await openNewEntry("Identity");
    await fillFields({
      "Full name": "Alex Morgan",
      Email: "alex@example.com",
      "Phone number": "+1 555 0100",
      Address: "1 Main St\nSpringfield",
      Company: "Northwind",
      "ID or passport number": "X1234567",
    });
    await pressButton("Date of birth");
    await fillField("Date (YYYY-MM-DD)", "1991-04-12");
    await pressButton("Set date");

    expect((await saveEntry(app)).fields).toEqual({
      fullName: "Alex Morgan",
      email: "alex@example.com",
      phone: "+1 555 0100",
      address: "1 Main St\nSpringfield",
      company: "Northwind",
      birthDate: "1991-04-12",
      documentNumber: "X1234567",
    });
  });
});

describe("fields", () => {
  test("a custom field can be hidden", async () => {
    const app = await openEditor(login);
    await pressButton("Add custom field");
    await fillFields({ "Field 1 name": "Support PIN", "Field 1 value": "4821" });
    await pressControl("switch", "Keep hidden");

    expect((await saveEntry(app)).customFields).toEqual([
      { name: "Support PIN", value: "4821", isHidden: true },
    ]);
  });

  test("a revealed password keeps a keyboard that does not learn", async () => {
    await openEditor(login);

    await pressButton("Show Password");

    expect(screen.getByLabelText("Password")).toHaveProp("keyboardType", "visible-password");
  });

  test("removing a website keeps the others", async () => {
    const app = await openEditor(buildEntry({ urls: ["a.example", "b.example", "c.example"] }));

    await pressButton("Remove Website 2");

    expect((await saveEntry(app)).urls).toEqual(["a.example", "c.example"]);
  });

  test("editing an existing website is saved", async () => {
    const app = await openEditor(buildEntry({ urls: ["a.example"] }));

    await fillField("Website", "b.example");

    expect((await saveEntry(app)).urls).toEqual(["b.example"]);
  });

  test("a missing title is reported and nothing is saved", async () => {
    const app = await openNewEntry("Login");
    await fillField("Title", " ");

    expect(await saveEntry(app)).toBeUndefined();
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a title.");
  });

  test("shouldOpenGenerator offers a generated password", async () => {
    const app = await openEditor(login, { shouldOpenGenerator: true });

    await pressButton(/^Use/);

    expect((await saveEntry(app)).password).toHaveLength(20);
  });

  test("an imported card keeps its odd expiry when its password is edited", async () => {
    const app = await openEditor(
      buildEntry({ type: "card", password: "old", fields: { expiry: "Dec 2029" } }),
    );

    await fillField("Password", "new");

    expect(await saveEntry(app)).toMatchObject({ password: "new", fields: { expiry: "Dec 2029" } });
  });
});

describe("saving", () => {
  test("a double tap saves once", async () => {
    const { stores } = await openNewEntry("Login");
    const recordEvent = jest.spyOn(stores.usageEvents, "recordEvent");
    const saveButton = screen.getByRole("button", { name: "Save" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(stores.vault.getState().entries).toHaveLength(1);
    expect(recordEvent.mock.calls).toEqual([["entry_created"]]);
  });

  test("saving without a change adds no version", async () => {
    const app = await openEditor(login);

    await saveEntry(app);

    expect(await app.stores.vault.listVersions(login.id)).toHaveLength(1);
  });

  test("a failed write shows an error and keeps both the form and the vault", async () => {
    const longNotes = "n".repeat(19_000);
    const app = await openEditor(login);
    await fillField("Notes", longNotes);
    await act(() => simulateFullDisk(app));

    expect((await saveEntry(app)).notes).toBe("");
    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn't save/);
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue(longNotes);
  });

  test("an edit that arrives while the form is open survives the save", async () => {
    const app = await openEditor(login);
    await fillField("Username", "sam");

    await act(() => app.stores.vault.updateItems([login.id], { password: "synced password" }));

    expect(await saveEntry(app)).toMatchObject({ username: "sam", password: "synced password" });
  });

  test.each(["moveToTrash", "deletePermanently"])(
    "a save after %s brings the entry back",
    async (actionName) => {
      const app = await openEditor(login);
      await fillField("Username", "sam");

      await act(() => app.stores.vault[actionName]([login.id]));

      expect(await saveEntry(app)).toMatchObject({
        title: "Mail",
        username: "sam",
        password: "old password",
      });
    },
  );
});

describe("drafts", () => {
  test("a draft survives auto-lock", async () => {
    const app = await openNewEntry("Login");
    await fillField("Password", "unsaved password");

    await setVisibility(app, "background");
    advanceClock(120_000);
    await setVisibility(app, "active");
    expect(screen.queryByLabelText("Password")).toBeNull();
    await unlockVault(app);

    expect(await screen.findByLabelText("Password")).toHaveDisplayValue("unsaved password");
  });

  test("a draft survives a restart, with the fields that were added", async () => {
    const app = await openNewEntry("Login");
    await pressButton("Add website");
    await fillFields({ Website: "example.com", "Website 2": "example.org" });

    const restartedApp = await restartApp(app);
    await unlockVault(restartedApp);

    expect(await screen.findByLabelText("Website 2")).toHaveDisplayValue("example.org");
    expect(await saveEntry(restartedApp)).toMatchObject({
      title: "New title",
      urls: ["example.com", "example.org"],
    });
  });

  test("a restored draft does not revert an edit that arrived before the lock", async () => {
    const app = await openEditor(login);
    await fillField("Username", "sam");
    await act(() => app.stores.vault.updateItems([login.id], { password: "synced password" }));

    const restartedApp = await restartApp(app);
    await unlockVault(restartedApp);

    expect(await saveEntry(restartedApp)).toMatchObject({ username: "sam", password: "synced password" });
  });

  test("a lock during the save leaves no draft", async () => {
    const app = await openNewEntry("Login");
    const { session } = app.stores;
    session.getVault().addChangeListener(session.lockVault);
    await pressButton("Save");

    await unlockVault(await restartApp(app));

    expect(await screen.findByText("New title")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
  });

  test("a draft survives a second request for its editor", async () => {
    const app = await openEditor(login);
    await fillField("Username", "sam");
    await requestEditor(app, { entryId: login.id });

    await unlockVault(await restartApp(app));

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("sam");
  });

  test("a draft survives another editor that opened and closed above it", async () => {
    const app = await openEditor(login);
    await fillField("Username", "sam");
    await act(async () => app.stores.routeRequests.requestRoute({ name: "SubscriptionEditor", params: {} }));
    await pressButton("Close");

    await unlockVault(await restartApp(app));

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("sam");
  });

  test("a generated password that was only copied is in the draft", async () => {
    const app = await openEditor(login, { shouldOpenGenerator: true });
    await pressButton("Copy");
    const copiedPassword = await app.services.clipboard.readText();

    const restartedApp = await restartApp(app);
    await unlockVault(restartedApp);

    expect((await saveEntry(restartedApp)).password).toBe(copiedPassword);
  });

  test("discarded changes do not return after a lock", async () => {
    const app = await openNewEntry("Login");
    await setVisibility(app, "inactive");
    await setVisibility(app, "active");
    await pressButton("Close");
    await pressButton("Discard changes");

    await unlockVault(await restartApp(app));

    expect(await screen.findByText("Add your first password")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
  });

  test("closing a changed form asks first", async () => {
    await openNewEntry("Login");

    await pressButton("Close");

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });

  test("closing an unchanged form does not ask", async () => {
    await openEditor(login);

    await pressButton("Close");

    expect(screen.queryByLabelText("Title")).toBeNull();
  });
});
