import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { pressButton, pressControl, renderApp, restartApp } from "@tests/support/renderApp";

import { createFakeAutofill, createFakeAutofillExtension } from "../../../dev/fakeAutofill";

function createAutofill(status, extension = null) {
  const autofill = createFakeAutofill(extension);
  Object.assign(autofill.status, status);
  return autofill;
}

async function openSetup(autofill) {
  const app = await renderApp({ services: { autofill } });
  await act(async () => app.stores.routeRequests.requestRoute({ name: "AutofillSetup" }));
  return app;
}

describe("the setup screen", () => {
  test("opens the system setting", async () => {
    await openSetup(createAutofill({ isEnabled: false }));

    await pressButton("Turn on autofill");

    expect(await screen.findByRole("heading", { name: "Autofill is on" })).toBeOnTheScreen();
  });

  test("says when the system setting cannot be opened", async () => {
    const { services } = await openSetup(createAutofill({ isEnabled: false }));
    jest
      .spyOn(services.autofill, "openSystemSettings")
      .mockRejectedValue(new Error("ActivityNotFoundException"));

    await pressButton("Turn on autofill");

    expect(await screen.findByText(/Couldn't open the setting/)).toBeOnTheScreen();
  });

  test("reads the status again when the app returns", async () => {
    const { services } = await openSetup(createAutofill({ isEnabled: true }));

    await act(async () => services.appLifecycle.setVisibility("background"));
    services.autofill.status.isEnabled = false;
    await act(async () => services.appLifecycle.setVisibility("active"));

    expect(await screen.findByRole("heading", { name: "Autofill is off" })).toBeOnTheScreen();
  });

  test("opens Chrome's own setting", async () => {
    await openSetup(createAutofill({ isEnabled: true }));

    await pressButton(/Autofill in Chrome/);

    expect(screen.getByRole("button", { name: /Autofill in Chrome/ })).toHaveTextContent(/On$/);
  });

  test("turns on keyboard suggestions on iOS", async () => {
    const { stores } = await openSetup(createAutofill({ isEnabled: true }, createFakeAutofillExtension()));

    await pressControl("switch", "Suggest logins above the keyboard");

    expect(stores.settings.getState().showQuickTypeSuggestions).toBe(true);
  });

  test("says when the phone allows no autofill service", async () => {
    await openSetup(createAutofill({ isSupported: false }));

    expect(await screen.findByRole("heading", { name: "Autofill isn't available" })).toBeOnTheScreen();
  });
});

describe("the prompt", () => {
  const queryPrompt = () => screen.queryByRole("button", { name: "Set up autofill" });

  /** The offer of a recovery key comes first, in the same banner position. */
  async function renderVault(options) {
    const app = await renderApp(options);
    await act(() => app.stores.recovery.dismissPrompt());
    return app;
  }

  test("appears with the first login and leads to the setup screen", async () => {
    const { stores } = await renderVault({ items: [buildEntry({ type: "note" })] });
    expect(queryPrompt()).toBeNull();

    await act(() => stores.vault.saveItems([buildEntry()]));
    await pressButton("Set up autofill");

    expect(await screen.findByRole("heading", { name: "Autofill is off" })).toBeOnTheScreen();
  });

  test("is not offered again after a restart", async () => {
    const app = await renderVault({ items: [buildEntry()] });
    await pressButton("Set up autofill");

    await restartApp(app);
    await enterPin();

    await screen.findByRole("button", { name: /Example/ });
    expect(queryPrompt()).toBeNull();
  });

  test("is not offered while autofill is on", async () => {
    await renderVault({ items: [buildEntry()], services: { autofill: createAutofill({ isEnabled: true }) } });

    await screen.findByRole("button", { name: /Example/ });
    expect(queryPrompt()).toBeNull();
  });
});
