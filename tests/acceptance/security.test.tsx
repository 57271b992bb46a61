import { act, fireEvent, screen } from "@testing-library/react-native";
import { breachRanges } from "@tests/support/breachRanges";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { delay, http, HttpResponse } from "msw";
import { setupServer } from "msw/node";
import { Linking } from "react-native";

import { createRangeBody } from "../../dev/fakeBreachRanges";

const STRONG_PASSWORD = "wF3#hZc8-jD5nYs2Gq6u";

const requestUrls: string[] = [];
const server = setupServer(
  http.all("*", ({ request }) => {
    requestUrls.push(request.url);
    return HttpResponse.text(createRangeBody(request.url.slice(-5)));
  }),
);
beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterAll(() => server.close());
afterEach(() => {
  server.resetHandlers();
  requestUrls.length = 0;
});

function disconnectNetwork() {
  server.use(http.all("*", () => HttpResponse.error()));
}

function renderVault(items) {
  return renderApp({ items, services: { breachRanges } });
}

function renderForumLogin(password) {
  return renderVault([buildEntry({ title: "Forum", password, urls: ["https://forum.example.org/login"] })]);
}

describe("breach check", () => {
  test("acceptance 3: opening an entry with the password 'password' marks it breached and sends only a prefix", async () => {
    await renderForumLogin("password");

    await pressButton(/Forum/);

    expect(await screen.findByText("Breached password")).toBeOnTheScreen();
    expect(requestUrls).toEqual(["https://api.pwnedpasswords.com/range/5BAA6"]);
  });

  test("with automatic checks off, an entry is not checked until the user asks", async () => {
    const { stores } = await renderForumLogin(STRONG_PASSWORD);
    await act(() => stores.settings.updateSettings({ checkBreachesAutomatically: false }));

    await pressButton(/Forum/);
    expect(await screen.findByText("Not checked for breaches")).toBeOnTheScreen();
    expect(requestUrls).toEqual([]);

    await pressButton("Check for breaches");
    expect(await screen.findByText("No breaches found")).toBeOnTheScreen();
  });

  test("offline, an entry says that it cannot be checked and stays breached", async () => {
    await renderForumLogin("password");
    await pressButton(/Forum/);
    await screen.findByText("Breached password");
    disconnectNetwork();

    await pressButton("Check for breaches");

    expect(await screen.findByText("Can't check now")).toBeOnTheScreen();
    expect(screen.getByText("Seen 10,400,000 times in data breaches")).toBeOnTheScreen();
  });

  test("offline, Check all leaves the Breached tile not checked", async () => {
    await renderForumLogin("password");
    await pressControl("tab", "Security");
    disconnectNetwork();

    await pressButton("Check all for breaches");

    expect(await screen.findByText("Can't check now")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Breached: Not checked" })).toBeOnTheScreen();
  });

  test("Cancel stops Check all and leaves the password not checked", async () => {
    await renderForumLogin("password");
    await pressControl("tab", "Security");
    server.use(http.all("*", () => delay("infinite")));
    await pressButton("Check all for breaches");

    await pressButton("Cancel");

    expect(await screen.findByText("1 password not checked for breaches")).toBeOnTheScreen();
  });

  test("Check all puts a badge on the Vault list", async () => {
    await renderForumLogin("password");
    await pressControl("tab", "Security");

    await pressButton("Check all for breaches");
    await screen.findByRole("button", { name: "Breached: 1" });
    await pressControl("tab", "Vault");

    expect(screen.getByRole("button", { name: /Forum/ })).toHaveTextContent(/Breached/);
  });
});

describe("Security tab", () => {
  test("acceptance 4: two entries that share a password are both under Reused", async () => {
    await renderVault([
      buildEntry({ title: "Bank", password: "y8!Fz3@hWq5^cD1m" }),
      buildEntry({ title: "Netflix", password: STRONG_PASSWORD }),
      buildEntry({ title: "Spotify", password: STRONG_PASSWORD }),
    ]);

    await pressControl("tab", "Security");

    expect(await screen.findByRole("heading", { name: "Reused" })).toBeOnTheScreen();
    expect(screen.getByText("2 entries share a password")).toBeOnTheScreen();
    expect(screen.getAllByText(/Bank|Netflix|Spotify/).map((title) => title.props.children)).toEqual([
      "Netflix",
      "Spotify",
    ]);
  });

  test("a tile narrows the list to its finding", async () => {
    await renderVault([
      buildEntry({
        title: "Bank",
        password: STRONG_PASSWORD,
        passwordChangedAt: Date.now() - 366 * 86_400_000,
      }),
      buildEntry({ title: "Forum", password: "P@ssw0rd123" }),
    ]);
    await pressControl("tab", "Security");

    await pressButton("Old: 1");

    expect(screen.getByRole("button", { name: /Bank|Forum/ })).toHaveTextContent(/Bank/);
  });

  test("a login with an active subscription is listed before one with an inactive subscription", async () => {
    const audible = buildEntry({ title: "Audible", password: "letmein" });
    const netflix = buildEntry({ title: "Netflix", password: "qwerty" });
    await renderVault([
      audible,
      netflix,
      buildSubscription({ linkedEntryId: audible.id, active: false }),
      buildSubscription({ linkedEntryId: netflix.id }),
    ]);

    await pressControl("tab", "Security");

    const titles = await screen.findAllByText(/Audible|Netflix/);
    expect(titles.map((title) => title.props.children)).toEqual(["Netflix", "Audible"]);
  });

  test("a row leads to the site's change-password page", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderForumLogin("letmein");
    await pressControl("tab", "Security");

    await pressButton(/Forum/);
    await pressControl("link", /Change password on website/);

    expect(openUrl).toHaveBeenCalledWith("https://forum.example.org/.well-known/change-password");
  });

  test("saving a generated password from a row removes its finding", async () => {
    await renderForumLogin("letmein");
    await pressControl("tab", "Security");

    await pressButton(/Forum/);
    await pressButton("Generate a new password");
    await pressButton("Use");
    await pressButton("Save");

    expect(await screen.findByText("No reused, weak or old passwords")).toBeOnTheScreen();
  });
});

describe("generator", () => {
  async function openGenerator() {
    const { services } = await renderVault([]);
    await pressControl("tab", "Security");
    await pressButton("Password generator");
    return jest.spyOn(services.clipboard, "copySecret").mockResolvedValue();
  }

  test("the length and character options apply to the copied password", async () => {
    const copySecret = await openGenerator();

    await act(async () => fireEvent(screen.getByLabelText("Length"), "valueChange", 32));
    await pressControl("switch", "Symbols");
    await pressButton("Copy");

    expect(copySecret).toHaveBeenCalledWith(expect.stringMatching(/^[A-Za-z\d]{32}$/), 60_000);
  });

  test("the last character class cannot be turned off", async () => {
    await openGenerator();

    for (const name of ["Uppercase letters", "Lowercase letters", "Symbols", "Digits"]) {
      await pressControl("switch", name);
    }

    expect(screen.getByRole("switch", { name: "Digits" })).toBeChecked();
  });

  test("passphrase mode shows six words", async () => {
    await openGenerator();

    await pressControl("radio", "Passphrase");

    expect(screen.getByText(/^[a-z]+(-[a-z]+){5}$/)).toBeOnTheScreen();
  });

  test("the generator opens with the options of the last copied password", async () => {
    await openGenerator();
    await pressControl("switch", "Symbols");
    await pressButton("Copy");
    await pressButton("Close");

    await pressButton("Password generator");

    expect(screen.getByRole("switch", { name: "Symbols" })).not.toBeChecked();
  });

  test("the last copied password can be copied again", async () => {
    const copySecret = await openGenerator();
    await pressButton("Copy");
    await pressButton("Generate another");

    await pressButton("Copy Last copied");

    expect(copySecret).toHaveBeenNthCalledWith(2, ...copySecret.mock.calls[0]);
  });

  test("the strength meter follows the typed password", async () => {
    await renderVault([]);
    await pressControl("tab", "Security");
    await pressButton("Add a login");

    await fillField("Password", "P@ssw0rd123");
    expect(screen.getByLabelText("Password strength: Weak")).toBeOnTheScreen();

    await fillField("Password", "".padEnd(10_000, STRONG_PASSWORD));
    expect(screen.getByLabelText("Password strength: Very strong")).toBeOnTheScreen();
  });
});
