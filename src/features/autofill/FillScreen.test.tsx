import { act, screen, waitFor } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { fillField, pressButton } from "@tests/support/renderApp";
import { isPickerOpen, renderPicker } from "@tests/support/renderPicker";
import { advanceClock, createTestVault, startStores } from "@tests/support/testVault";

import { createChromeCaller, SHOP_APP_CALLER } from "../../../dev/sampleAutofillCallers";

const mailCaller = createChromeCaller("https://mail.example.com");
const mailEntry = buildEntry({
  title: "Mail",
  username: "alex",
  password: "mail-secret",
  urls: ["https://example.com"],
  totpSecret: "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ",
});
const bankEntry = buildEntry({
  title: "Bank",
  username: "morgan",
  password: "bank-secret",
  urls: ["https://example.net"],
});
const trashedEntry = buildEntry({ title: "Retired", urls: ["https://example.com"], deletedAt: Date.now() });
const items = [mailEntry, bankEntry, trashedEntry, buildEntry({ title: "Bank card", type: "card" })];

async function openPicker(caller) {
  return renderPicker(await createTestVault({ items }), caller);
}

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

describe("a locked vault", () => {
  async function openLockedPicker(app) {
    app.stores.session.lockVault();
    // The user leaves the app for the browser, which opens the picker.
    app.services.appLifecycle.setVisibility("background");
    app.services.appLifecycle.setVisibility("active");
    return renderPicker(app, mailCaller);
  }

  test("names the site and shows no login", async () => {
    await openLockedPicker(await createTestVault({ items }));

    expect(await screen.findByText("mail.example.com")).toBeOnTheScreen();
    expect(queryButton(/Mail/)).toBeNull();
  });

  test("shows the matches after the PIN", async () => {
    await openLockedPicker(await createTestVault({ items }));

    await enterPin();

    expect(await screen.findByRole("button", { name: /Mail/ })).toBeOnTheScreen();
  });

  test("unlocks by biometrics without a tap", async () => {
    const app = await createTestVault({ items });
    await app.stores.session.enableBiometrics("Enable");

    await openLockedPicker(app);

    expect(await screen.findByRole("button", { name: /Mail/ })).toBeOnTheScreen();
  });

  test("counts wrong PINs together with the app", async () => {
    const app = await createTestVault({ items });
    for (let attempt = 0; attempt < 4; attempt += 1) await app.stores.session.submitPin("000001");
    await openLockedPicker(app);

    await enterPin("000001");

    await waitFor(() => expect(app.stores.session.getState().lockoutUntil).not.toBeNull());
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });
});

test("a vault whose auto-lock time has passed is locked first", async () => {
  const app = await createTestVault({ items });
  app.services.appLifecycle.setVisibility("background");
  advanceClock(120_000);

  await renderPicker(app, mailCaller);

  expect(app.stores.session.getState().status).toBe("locked");
  await act(async () => app.services.appLifecycle.setVisibility("active"));
});

describe("a saved site", () => {
  test("lists only its own logins", async () => {
    await openPicker(mailCaller);

    expect(await screen.findByRole("button", { name: /Mail/ })).toBeOnTheScreen();
    expect(queryButton(/Bank|Retired/)).toBeNull();
  });

  test("is filled with one tap", async () => {
    const { services } = await openPicker(mailCaller);

    await pressButton(/Mail/);

    expect(services.autofill.filledCredentials).toEqual([{ username: "alex", password: "mail-secret" }]);
  });

  test("gets its two-factor code on the clipboard", async () => {
    const { services } = await openPicker(mailCaller);
    const copySecret = jest.spyOn(services.clipboard, "copySecret").mockResolvedValue();
    jest.spyOn(Date, "now").mockReturnValue(59_000);

    await pressButton(/Mail/);

    expect(copySecret).toHaveBeenCalledWith("287082", 60_000);
  });

  test("is filled even when the clipboard fails", async () => {
    const { services } = await openPicker(mailCaller);
    jest.spyOn(services.clipboard, "copySecret").mockRejectedValue(new Error("clipboard is unavailable"));

    await pressButton(/Mail/);

    expect(services.autofill.filledCredentials).toHaveLength(1);
  });
});

describe("another site", () => {
  test("has no matches", async () => {
    await openPicker(createChromeCaller("https://myexample.com"));

    expect(await screen.findByText("No login is saved for myexample.com.")).toBeOnTheScreen();
  });

  test("is not filled before a confirmation", async () => {
    const { services } = await openPicker(createChromeCaller("https://myexample.com"));

    await pressButton(/Bank/);

    expect(screen.getByText(/a look-alike site could steal your password/)).toBeOnTheScreen();
    expect(services.autofill.filledCredentials).toEqual([]);
  });

  test("can be filled without being remembered", async () => {
    const { services, stores } = await openPicker(createChromeCaller("https://myexample.com"));

    await pressButton(/Bank/);
    await pressButton("Fill this time only");

    expect(services.autofill.filledCredentials).toEqual([{ username: "morgan", password: "bank-secret" }]);
    expect(stores.vault.getItem(bankEntry.id).urls).toEqual(["https://example.net"]);
  });
});

describe("search", () => {
  test("finds the logins of other sites, and no other template", async () => {
    await openPicker(mailCaller);

    await fillField("Search logins", "bank");

    expect(await screen.findByRole("button", { name: /morgan/ })).toBeOnTheScreen();
    expect(queryButton(/Bank card|Mail/)).toBeNull();
  });

  test("does not find a trashed login", async () => {
    await openPicker(mailCaller);

    await fillField("Search logins", "retired");

    expect(await screen.findByText("No login matches “retired”.")).toBeOnTheScreen();
  });
});

describe("an unknown app", () => {
  async function linkBankToApp() {
    const app = await openPicker(SHOP_APP_CALLER);
    await pressButton(/Bank/);
    await pressButton("Fill and remember");
    return app;
  }

  test("is remembered with its certificate", async () => {
    const { stores } = await linkBankToApp();

    expect(stores.vault.getItem(bankEntry.id).urls).toEqual([
      "https://example.net",
      "android://QUJDRA==@com.example.shop/",
    ]);
  });

  test("needs no confirmation the next time", async () => {
    const app = await linkBankToApp();
    screen.unmount();
    await renderPicker(app, SHOP_APP_CALLER);

    await pressButton(/Bank/);

    expect(app.services.autofill.filledCredentials).toHaveLength(2);
  });
});

test.each([
  ["a web view that claims the saved site", { ...SHOP_APP_CALLER, webOrigin: "https://example.net" }],
  ["the saved site over http", createChromeCaller("http://example.net")],
])("%s needs a confirmation and cannot be remembered", async (_description, caller) => {
  await openPicker(caller);

  await pressButton(/Bank/);

  expect(queryButton("Fill this time only")).toBeOnTheScreen();
  expect(queryButton("Fill and remember")).toBeNull();
});

test("the Back button closes the picker", async () => {
  const { services } = await openPicker(mailCaller);

  await act(async () => services.autofill.pressBackButton());

  expect(isPickerOpen(services)).toBe(false);
});

test("a phone without a vault is sent to the app", async () => {
  await renderPicker(await startStores(), mailCaller);

  expect(await screen.findByRole("heading", { name: "Open Keydue first" })).toBeOnTheScreen();
});
