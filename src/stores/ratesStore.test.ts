import { waitFor } from "@testing-library/react-native";
import { buildSubscription } from "@tests/support/builders";
import { advanceClock, createTestVault, restartStores, TEST_PIN } from "@tests/support/testVault";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

const API_URL = "https://api.example.test";
const HOUR_MS = 3_600_000;
const RATES = { base: "USD", rates: { EUR: 0.8 }, fetchedAt: "2027-01-08T00:00:00Z" };

const handleRequest = jest.fn();
const server = setupServer(http.get(`${API_URL}/rates`, handleRequest));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
beforeEach(() => handleRequest.mockReset().mockImplementation(() => HttpResponse.json(RATES)));
afterAll(() => server.close());

async function waitUntilIdle({ rates }) {
  await new Promise((resolve) => setTimeout(resolve));
  await waitFor(() => expect(rates.getState().isRefreshing).toBe(false), { timeout: 15_000 });
}

async function createVaultWithCurrency(currency, apiUrl = API_URL) {
  const app = await createTestVault({ items: [buildSubscription({ currency })], services: { apiUrl } });
  await waitUntilIdle(app.stores);
  return app;
}

async function unlockAfter(app, durationMs) {
  advanceClock(durationMs);
  const { stores } = await restartStores(app);
  await stores.session.submitPin(TEST_PIN);
  await waitUntilIdle(stores);
  return stores;
}

test("no rates are requested while every subscription is in the home currency", async () => {
  await createVaultWithCurrency("USD");

  expect(handleRequest).not.toHaveBeenCalled();
});

test("a build without a server has no rates", async () => {
  const { stores } = await createVaultWithCurrency("EUR", null);

  expect(stores.rates.getState().cache).toBeNull();
});

test("changing the home currency requests rates", async () => {
  const { stores } = await createVaultWithCurrency("USD");

  await stores.settings.updateSettings({ homeCurrency: "EUR" });
  await waitUntilIdle(stores);

  expect(stores.rates.getState().cache).toMatchObject(RATES);
});

test.each([
  [23, 1],
  [25, 2],
  [-1, 2],
])("a restart %i hours later brings the request count to %i", async (hourCount, expectedCount) => {
  await unlockAfter(await createVaultWithCurrency("EUR"), hourCount * HOUR_MS);

  expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ["a network failure", () => HttpResponse.error()],
  ["a 503", () => HttpResponse.json({}, { status: 503 })],
  ["a captive portal's page", () => HttpResponse.html("<h1>Sign in</h1>")],
  ["a zero rate", () => HttpResponse.json({ ...RATES, rates: { EUR: 0 } })],
  ["a rate too small to divide by", () => HttpResponse.json({ ...RATES, rates: { EUR: 5e-324 } })],
  ["a rate that is text", () => HttpResponse.json({ ...RATES, rates: { EUR: "0.9" } })],
  ["an empty rate table", () => HttpResponse.json({ ...RATES, rates: {} })],
  ["another base currency", () => HttpResponse.json({ ...RATES, base: "EUR" })],
  ["a malformed date", () => HttpResponse.json({ ...RATES, fetchedAt: "recently" })],
])("%s leaves the stale cache in use", async (_description, createResponse) => {
  const app = await createVaultWithCurrency("EUR");
  handleRequest.mockImplementation(createResponse);

  const stores = await unlockAfter(app, 25 * HOUR_MS);

  expect(handleRequest).toHaveBeenCalledTimes(2);
  expect(stores.rates.getState().cache).toMatchObject(RATES);
});
