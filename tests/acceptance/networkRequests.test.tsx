import { screen, waitFor } from "@testing-library/react-native";
import { breachRanges } from "@tests/support/breachRanges";
import { enterNewPin, enterPin } from "@tests/support/enterPin";
import { CHROME_HEADER, encodeLines } from "@tests/support/importFiles";
import { fillField, pressButton, pressControl, renderFreshApp, restartApp } from "@tests/support/renderApp";
import { isPickerOpen, renderPicker } from "@tests/support/renderPicker";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { ads } from "@/adapters/ads";
import { createAnalytics } from "@/adapters/analytics";
import { liveUpdates } from "@/adapters/liveUpdates";
import { siteIcons } from "@/adapters/siteIcons";

import { createRangeBody } from "../../dev/fakeBreachRanges";
import { createChromeCaller } from "../../dev/sampleAutofillCallers";

const API_URL = "https://api.example.test";
const BACKUP_PASSWORD = "maple orbit cactus lantern";

/** The release's network adapters. Billing stays a stand-in, since the store's native client makes its requests. */
const NETWORK_SERVICES = {
  apiUrl: API_URL,
  ads,
  analytics: createAnalytics(API_URL),
  breachRanges,
  liveUpdates,
  siteIcons,
};

const server = setupServer(
  http.get("https://api.pwnedpasswords.com/range/:prefix", ({ params }) =>
    HttpResponse.text(createRangeBody(params.prefix)),
  ),
  http.get(`${API_URL}/rates`, () =>
    HttpResponse.json({ base: "USD", rates: { EUR: 0.8 }, fetchedAt: new Date().toISOString() }),
  ),
  http.get("*/favicon.ico", () => new HttpResponse(new Uint8Array([0, 0, 1, 0, 1, 0]))),
  // An unexpected request is answered too, so that none reaches the network.
  http.all("*", () => HttpResponse.error()),
);
const requests: Request[] = [];
server.events.on("request:start", ({ request }) => requests.push(request));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterAll(() => server.close());

async function completeSetup() {
  await pressButton("Get started");
  await enterNewPin();
  await pressButton("Finish setup");
}

async function importLogin({ services }) {
  const lines = [CHROME_HEADER, "Shop,https://shop.example.com/account?user=alex,alex,letmein,"];
  services.files.fileToPick = { name: "passwords.csv", bytes: encodeLines(lines) };
  await pressButton("Import CSV");
  await pressButton("Choose a file");
  await pressButton("Add 1 entry");
  await pressButton("Done");
}

async function addAndOpenLogin() {
  await pressButton("Add entry");
  await pressButton("Login");
  await fillField("Title", "Forum");
  await fillField("Username", "alex");
  await fillField("Password", "password");
  await fillField("Website", "https://forum.example.org/login");
  await pressButton("Save");
  await pressButton(/^Forum/);
  await screen.findByText("Breached password");
  await pressButton("Back");
}

async function addSubscriptionInEuros() {
  await pressControl("tab", "Subscriptions");
  await pressButton("Add subscription");
  await fillField("Name", "Netflix");
  await fillField("Amount", "8");
  await pressButton(/^Currency/);
  await pressControl("radio", /^EUR/);
  await pressButton("Save");
  await screen.findByLabelText("Per month, $10.00");
}

async function checkAllForBreaches() {
  await pressControl("tab", "Security");
  await pressButton("Check all for breaches");
  await screen.findByLabelText("Breached: 2");
}

async function purchasePremium() {
  await pressControl("tab", "Settings");
  await pressButton(/^Keydue Premium/);
  await pressButton(/^Subscribe/);
  await pressButton("Done");
}

async function createBackup() {
  await pressControl("tab", "Settings");
  await pressButton(/^Back up/);
  await fillField("Backup password", BACKUP_PASSWORD);
  await fillField("Repeat backup password", BACKUP_PASSWORD);
  await pressButton("Create backup");
  await enterPin();
  await screen.findByText("Backup created and checked");
}

async function restartAndUnlock(app) {
  const restartedApp = await restartApp(app);
  await enterPin();
  await screen.findByText("Forum");
  return restartedApp;
}

async function fillLogin(app) {
  screen.unmount();
  await renderPicker(app, createChromeCaller("https://login.example.org"));
  await pressButton(/^Forum/);
  await waitFor(() => expect(isPickerOpen(app.services)).toBe(false));
}

test("with default settings, the main flows request only breach prefixes, rates and saved sites' icons", async () => {
  const openSocket = jest.spyOn(liveUpdates, "subscribe");
  const app = await renderFreshApp(NETWORK_SERVICES);

  await completeSetup();
  await importLogin(app);
  await addAndOpenLogin();
  await addSubscriptionInEuros();
  await checkAllForBreaches();
  await purchasePremium();
  await createBackup();
  await fillLogin(await restartAndUnlock(app));

  expect(new Set(requests.map(({ method, url }) => `${method} ${url}`))).toEqual(
    new Set([
      "GET https://api.pwnedpasswords.com/range/5BAA6",
      "GET https://api.pwnedpasswords.com/range/B7A87",
      "GET https://api.example.test/rates",
      "GET https://forum.example.org/favicon.ico",
      "GET https://shop.example.com/favicon.ico",
    ]),
  );
  expect(new Set(requests.flatMap(({ headers }) => [...headers].map((header) => header.join(": "))))).toEqual(
    new Set(["add-padding: true", "cache-control: no-store", "user-agent: Keydue"]),
  );
  expect(new Set(requests.map(({ credentials }) => credentials))).toEqual(new Set(["omit"]));
  expect(openSocket).not.toHaveBeenCalled();
});
