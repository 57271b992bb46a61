/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";
import { Linking } from "react-native";

import { createFakeNotifications } from "../../dev/fakeNotifications";

const API_URL = "https://api.example.test";

const server = setupServer(
  http.get(`${API_URL}/rates`, () =>
    HttpResponse.json({ base: "USD", rates: { EUR: 0.8 }, fetchedAt: "2027-01-08T00:00:00Z" }),
  ),
);
const login = buildEntry({ title: "Family account", username: "alex@example.com", urls: ["netflix.com"] });
const netflix = buildSubscription({ name: "Netflix", amount: "17.99", linkedEntryId: login.id });

function setClock(time, timeZone) {
  setTimeZone(timeZone);
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));
}

async function openSubscriptions(items, services = {}) {
  const app = await renderApp({ items, services });
  await pressControl("tab", "Subscriptions");
  await act(app.stores.reminders.reconcileReminders);
  return app;
}

async function pickDate(label, date) {
  await pressButton(label);
  await fillField("Date (YYYY-MM-DD)", date);
  await pressButton("Set date");
}

async function fillNewSubscription() {
  await pressButton("Add subscription");
  await fillField("Name", "Gym");
  await fillField("Amount", "30");
}

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
beforeEach(() => setClock("2027-01-08T12:00Z", "Europe/Berlin"));
afterAll(() => server.close());

describe("the tab", () => {
  test("acceptance 7: 120 EUR a year shows as 10 EUR a month, converted to USD", async () => {
    await openSubscriptions([buildSubscription({ amount: "120", currency: "EUR", cycle: "yearly" })], { apiUrl: API_URL });

    expect(await screen.findByLabelText("Per month, $12.50")).toBeOnTheScreen();
  });

  test("without rates a foreign amount is left out, with a notice", async () => {
    await openSubscriptions([buildSubscription({ amount: "4" }), buildSubscription({ amount: "900", currency: "JPY" })]);

    expect(screen.getByLabelText("Per month, $4.00")).toBeOnTheScreen();
    expect(screen.getByText(/^Rate unavailable: 1 subscription/)).toBeOnTheScreen();
  });

  test("the legend gives each category's share and amount", async () => {
    const category = buildCategory({ name: "Video", itemKind: "subscription" });

    await openSubscriptions([category, buildSubscription({ amount: "30", categoryId: category.id }), buildSubscription()]);

    expect(screen.getByLabelText("Video, 75%, $30.00")).toBeOnTheScreen();
  });

  test("the list is ordered by next renewal, with inactive subscriptions apart", async () => {
    await openSubscriptions([
      buildSubscription({ name: "Plan A", active: false }),
      buildSubscription({ name: "Plan B", startDate: "2026-10-02", nextRenewal: "2026-10-02" }),
      buildSubscription({ name: "Plan C" }),
    ]);

    const texts = screen.getAllByText(/^Plan |Not renewing|Renewing soon/).map((text) => text.props.children);

    expect(texts).toEqual(["Plan C", "Renewing soon", "Plan B", "Not renewing", "Plan A"]);
  });

  test("in Tokyo the countdown starts from the local date", async () => {
    setClock("2027-05-09T16:30Z", "Asia/Tokyo");

    await openSubscriptions([buildSubscription({ nextRenewal: "2027-05-15" })]);

    expect(screen.getByText(/Renews in 5 days/)).toBeOnTheScreen();
  });

  test("in New York a renewal on January 31 is shown as that day", async () => {
    setClock("2027-01-08T12:00Z", "America/New_York");
    await openSubscriptions([buildSubscription({ nextRenewal: "2027-01-31" })]);

    await pressButton(/Example Plus/);

    expect(screen.getByText("Jan 31, 2027")).toBeOnTheScreen();
  });

  test("the countdown moves on when the app returns on another day", async () => {
    const { services } = await openSubscriptions([login, netflix]);

    await act(async () => services.appLifecycle.setVisibility("inactive"));
    setClock("2027-01-14T12:00Z", "Europe/Berlin");
    await act(async () => services.appLifecycle.setVisibility("active"));

    expect(screen.getByText(/Renews tomorrow/)).toBeOnTheScreen();
  });

  test("tapping a month of the forecast lists its charges", async () => {
    await openSubscriptions([login, netflix]);

    await pressButton("12-month forecast");
    await pressControl("radio", "March 2027, $17.99");

    expect(screen.getByText("Mar 15, 2027")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  test("a new subscription's renewal follows its start date and cycle", async () => {
    const { stores } = await openSubscriptions([]);
    await fillNewSubscription();

    await pickDate("Start date", "2025-06-30");
    await pressControl("radio", "Yearly");
    await pressButton("Save");

    expect(stores.vault.getState().subscriptions).toMatchObject([{ cycle: "yearly", nextRenewal: "2027-06-30" }]);
  });

  test("a free trial is announced apart from the totals", async () => {
    await openSubscriptions([]);
    await fillNewSubscription();

    await pressControl("switch", "Free trial");
    await pickDate("Trial ends", "2027-01-22");
    await pressButton("Save");

    expect(await screen.findByText("Free trials will add $30.00 a month.")).toBeOnTheScreen();
  });

  test("a past price change shows the earlier price in the detail", async () => {
    await openSubscriptions([buildSubscription({ startDate: "2026-01-15" })]);
    await pressButton(/Example Plus/);
    await pressButton("Edit");

    await pressButton("Add a price change");
    await fillField("New amount", "12");
    await pickDate("Applies from", "2026-11-01");
    await pressButton("Save");

    expect(await screen.findByLabelText("Per year, $144.00")).toBeOnTheScreen();
    expect(screen.getByText("Earlier price")).toBeOnTheScreen();
  });

  test("an end date before the start date shows its error at once", async () => {
    await openSubscriptions([]);
    await fillNewSubscription();

    await pickDate("End date", "2026-12-31");

    expect(await screen.findByText("Choose a date on or after the start date.")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  test("acceptance 8: a renewal in 5 days with a 3-day reminder is announced in 2 days at 09:00", async () => {
    const notifications = Object.assign(createFakeNotifications(), { permission: "undetermined" });
    await openSubscriptions([], { notifications });

    await fillNewSubscription();
    await pickDate("Next renewal", "2027-01-13");
    await pressButton("Save");

    await waitFor(async () =>
      expect((await notifications.listScheduled())[0].triggerAt).toBe(Date.parse("2027-01-10T09:00+01:00")),
    );
  });

  test("a denied permission shows a banner", async () => {
    const notifications = Object.assign(createFakeNotifications(), { permission: "denied" });

    await openSubscriptions([login, netflix], { notifications });

    expect(screen.getByText(/^Notifications are off for Keydue/)).toBeOnTheScreen();
  });

  test("a tap opens the subscription after unlocking", async () => {
    const { services, stores } = await renderApp({ items: [login, netflix] });
    await act(async () => stores.session.lockVault());

    await act(async () => services.notifications.tapNotification(netflix.id));
    await enterPin();

    expect(await screen.findByRole("heading", { name: "Netflix" })).toBeOnTheScreen();
  });

  test("a tap for a deleted subscription returns to the tabs", async () => {
    const { services } = await openSubscriptions([]);

    await act(async () => services.notifications.tapNotification(netflix.id));

    expect(await screen.findByText("Know what you pay")).toBeOnTheScreen();
  });
});

describe("links", () => {
  test("a login leads to its subscription", async () => {
    await renderApp({ items: [login, netflix] });

    await pressButton(/Family account/);
    await pressButton(/Renews in 7 days/);

    expect(screen.getByRole("heading", { name: "Netflix" })).toBeOnTheScreen();
  });

  test("deleting a billed login says so and shows the link as removed", async () => {
    await openSubscriptions([login, netflix]);
    await pressButton(/Netflix/);
    await pressButton(/Linked login/);

    await pressButton("Delete");

    expect(await screen.findByText(/You still pay for Netflix/)).toBeOnTheScreen();
    expect(screen.getByText("Link removed")).toBeOnTheScreen();
  });

  test("restoring a login links it again", async () => {
    const { stores } = await openSubscriptions([{ ...login, deletedAt: Date.now() }, netflix]);
    await pressButton(/Netflix/);

    await act(() => stores.vault.restoreFromTrash([login.id]));

    expect(screen.getByRole("button", { name: /Family account/ })).toBeOnTheScreen();
  });

  test("a card warns when it expires before a renewal", async () => {
    const card = buildEntry({ type: "card", title: "Everyday card", fields: { expiry: "01/2027" } });
    await renderApp({ items: [card, login, { ...netflix, paymentCardId: card.id }] });

    await pressButton(/Everyday card/);

    expect(screen.getByText(/^This card expires before .* Netflix, on Feb 15, 2027/)).toBeOnTheScreen();
  });
});

describe("cancelling", () => {
  async function openCancellation() {
    const app = await openSubscriptions([login, netflix]);
    await pressButton(/Netflix/);
    await pressButton("Cancel subscription");
    return app;
  }

  test("it opens the linked login's site", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openCancellation();

    await pressButton("Cancel on netflix.com");

    expect(openUrl).toHaveBeenCalledWith("https://netflix.com/");
  });

  test("the login is at hand again after a lock", async () => {
    const { stores } = await openCancellation();

    await act(async () => stores.session.lockVault());
    await enterPin();

    expect(await screen.findByRole("button", { name: "Copy Username" })).toBeOnTheScreen();
  });

  test("marking it cancelled shows the yearly saving", async () => {
    await openCancellation();

    await pressButton("Mark as canceled");

    expect(await screen.findByText("You save $215.88 a year")).toBeOnTheScreen();
  });
});

describe("suggestions", () => {
  test("adding one needs only the price", async () => {
    const { stores } = await openSubscriptions([login]);

    await pressButton("Add Netflix");
    await fillField("Amount", "17.99");
    await pressButton("Save");

    expect(stores.vault.getState().subscriptions).toMatchObject([{ name: "Netflix", linkedEntryId: login.id }]);
  });

  test("a dismissed one stays away after a lock", async () => {
    const { stores } = await openSubscriptions([login, buildEntry({ urls: ["spotify.com"] })]);
    await pressButton("Dismiss Netflix");

    await act(async () => stores.session.lockVault());
    await enterPin();

    expect(await screen.findByRole("button", { name: "Add Spotify" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add Netflix" })).toBeNull();
  });
});
