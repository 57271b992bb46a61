import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { buildTransferCode } from "@tests/support/transferCodes";

import * as textModule from "@/ui/Text";

const SECRET = "JBSWY3DPEHPK3PXP";
/** Starts a period. For SECRET, oathtool gives 309848, then 489290, then 260565. */
const PERIOD_START = 1_800_000_000_000;

async function scanCode(text) {
  await fillField("QR code content", text);
  await pressButton("Simulate scan");
}

function listSecrets({ vault }) {
  return vault.getState().entries.map(({ title, totpSecret }) => [title, totpSecret]);
}

describe("live code", () => {
  afterEach(() => jest.useRealTimers());

  function advanceTimers(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  /** renderApp waits for a real animation frame, so the fake timers start after it. */
  async function renderLogins() {
    const app = await renderApp({
      items: [buildEntry({ title: "GitHub", totpSecret: SECRET }), buildEntry({ title: "Forum" })],
    });
    jest.useFakeTimers({ now: PERIOD_START, doNotFake: ["nextTick", "setImmediate"] });
    return app;
  }

  test("acceptance 5: the detail shows the reference authenticator's code and refreshes it every 30 seconds", async () => {
    await renderLogins();
    await pressButton(/GitHub/);

    await advanceTimers(29_000);
    expect(screen.getByText("309 848")).toBeOnTheScreen();
    expect(screen.getByRole("timer", { name: "1 second left" })).toBeOnTheScreen();

    await advanceTimers(1000);
    expect(screen.getByText("489 290")).toBeOnTheScreen();

    await advanceTimers(30_000);
    expect(screen.getByText("260 565")).toBeOnTheScreen();
  });

  test("the code is right as soon as the app resumes", async () => {
    const { services } = await renderLogins();
    await pressButton(/GitHub/);
    await act(async () => services.appLifecycle.setVisibility("background"));
    jest.setSystemTime(PERIOD_START + 45_000);

    await act(async () => services.appLifecycle.setVisibility("active"));

    expect(screen.getByText("489 290")).toBeOnTheScreen();
  });

  test("Copy takes the current code when the screen is a tick behind", async () => {
    const { services } = await renderLogins();
    await pressButton(/GitHub/);
    jest.setSystemTime(PERIOD_START + 30_000);

    await pressButton("Copy two-factor code");

    expect(await services.clipboard.readText()).toBe("489290");
  });

  test("the Codes filter copies a code from the list", async () => {
    const { services } = await renderLogins();

    await pressControl("radio", "Codes");
    await pressButton("Copy code 309 848 for GitHub");

    expect(await services.clipboard.readText()).toBe("309848");
  });

  test.each([
    ["detail", "button", /GitHub/, [28, "Two-factor code", "309 848"]],
    ["Codes list", "radio", "Codes", [28, "309 848"]],
  ])(
    "a tick on the %s renders the code once and no other text",
    async (_screen, role, name, expectedTexts) => {
      const renderText = jest.spyOn(textModule, "Text");
      await renderLogins();
      await pressControl(role, name);
      await advanceTimers(1000);
      renderText.mockClear();

      await advanceTimers(1000);

      expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(expectedTexts);
    },
  );
});

describe("adding a code", () => {
  async function openEditor() {
    const { stores } = await renderApp({ items: [buildEntry({ title: "GitHub" })] });
    await pressButton(/GitHub/);
    await pressButton("Edit");
    return stores;
  }

  test.each([
    ["A", /too short/],
    ["0189", /only the letters A to Z/],
    ["otpauth://totp/u?secret=", /no setup key/],
    [`otpauth://hotp/u?secret=${SECRET}&counter=1`, /counter-based/],
  ])("%s is rejected at save with its cause", async (text, expectedMessage) => {
    const stores = await openEditor();

    await fillField("Two-factor setup key", text);
    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
    expect(listSecrets(stores)).toEqual([["GitHub", null]]);
  });

  test("a scanned code is saved with its parameters", async () => {
    const stores = await openEditor();

    await pressButton("Scan QR code");
    await scanCode(`otpauth://totp/GitHub:alex?secret=${SECRET}&algorithm=SHA512&digits=8&period=45`);
    await pressButton("Save");

    expect(stores.vault.getState().entries).toMatchObject([
      { totpSecret: SECRET, totpAlgorithm: "SHA512", totpDigits: 8, totpPeriod: 45 },
    ]);
  });

  test("a QR code with ordinary words is not taken for a secret", async () => {
    await openEditor();

    await pressButton("Scan QR code");
    await scanCode("Scan for the lunch menu");

    expect(screen.getByRole("alert", { name: /isn't a two-factor setup key/ })).toBeOnTheScreen();
  });
});

describe("Google Authenticator import", () => {
  async function scanTwoPartExport(otherEntries = []) {
    const { stores } = await renderApp({
      items: [buildEntry({ title: "GitHub", username: "alex" }), ...otherEntries],
    });
    await pressControl("tab", "Security");
    await pressButton("Import from Google Authenticator");
    const lastAccounts = [
      { label: "Fastmail:alex", secret: "abcdefghij" },
      { issuer: "VPN", type: 1 },
    ];
    await scanCode(buildTransferCode(lastAccounts, { partIndex: 1, partCount: 2 }));
    await scanCode(
      buildTransferCode([{ issuer: "GitHub", label: "alex", secret: "1234567890" }], { partCount: 2 }),
    );
    return stores;
  }

  test("the preview names each outcome and saves nothing", async () => {
    const stores = await scanTwoPartExport();

    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "Review codes",
      "Add to existing logins",
      "Add as new logins",
      "Skipped: counter-based (HOTP)",
    ]);
    expect(listSecrets(stores)).toEqual([["GitHub", null]]);
  });

  test("importing attaches one code and creates a login for the other", async () => {
    const stores = await scanTwoPartExport();

    await pressButton("Import 2 codes");

    expect(listSecrets(stores)).toEqual([
      ["Fastmail", "MFRGGZDFMZTWQ2LK"],
      ["GitHub", "GEZDGNBVGY3TQOJQ"],
    ]);
  });

  test("Undo reverts the import", async () => {
    const stores = await scanTwoPartExport();
    await pressButton("Import 2 codes");

    await pressButton("Undo");

    expect(listSecrets(stores)).toEqual([["GitHub", null]]);
  });

  test("the preview counts the accounts that a full free vault skips", async () => {
    await scanTwoPartExport(Array.from({ length: 49 }, () => buildEntry()));

    expect(screen.getByText("1 account doesn't fit in the free plan.")).toBeOnTheScreen();
  });
});
