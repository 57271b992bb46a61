/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildCategory, buildSubscription } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { openSubscriptions } from "@tests/support/openSubscriptions";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { setClock } from "@tests/support/setClock";
import { setVisibility } from "@tests/support/setVisibility";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { createFakeNotifications } from "../../dev/fakeNotifications";

const API_URL = "https://api.example.test";

const server = setupServer(
  http.get(`${API_URL}/rates`, () =>
    HttpResponse.json({ base: "USD", rates: { EUR: 0.8 }, fetchedAt: "2027-01-08T00:00:00Z" }),
  ),
);
const netflix = buildSubscription({ name: "Netflix", amount: "17.99" });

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
beforeEach(() => {
  setTimeZone("Europe/Berlin");
  setClock("2027-01-08T12:00Z");
});
afterAll(() => server.close());

describe("the tab", () => {
  test("acceptance 7: 120 EUR a year shows as 10 EUR a month, converted to USD", async () => {
    await openSubscriptions([buildSubscription({ amount: "120", currency: "EUR", cycle: "yearly" })], {
      apiUrl: API_URL,
    });

    expect(await screen.findByLabelText("Per month, $12.50")).toBeOnTheScreen();
  });

  test("without rates a foreign amount is left out, with a notice", async () => {
    await openSubscriptions([
      buildSubscription({ amount: "4" }),
      buildSubscription({ amount: "900", currency: "JPY" }),
    ]);

    expect(screen.getByLabelText("Per month, $4.00")).toBeOnTheScreen();
    expect(screen.getByText(/^Rate unavailable: 1 subscription/)).toBeOnTheScreen();
  });

  test("the legend gives each category's share and amount", async () => {
    const category = buildCategory({ name: "Video", itemKind: "subscription" });

    await openSubscriptions([
      category,
      buildSubscription({ amount: "30", categoryId: category.id }),
      buildSubscription(),
    ]);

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
    setTimeZone("Asia/Tokyo");
    setClock("2027-05-09T16:30Z");

    await openSubscriptions([buildSubscription({ nextRenewal: "2027-05-15" })]);

    expect(screen.getByText(/Renews in 5 days/)).toBeOnTheScreen();
  });

  test("in New York a renewal on January 31 is shown as that day", async () => {
    setTimeZone("America/New_York");
    await openSubscriptions([buildSubscription({ nextRenewal: "2027-01-31" })]);

    await pressButton(/Example Plus/);

    expect(screen.getByText("Jan 31, 2027")).toBeOnTheScreen();
  });

  test("the countdown is updated when the app returns on another day", async () => {
    const app = await openSubscriptions([netflix]);

    await setVisibility(app, "inactive");
    setClock("2027-01-14T12:00Z");
    await setVisibility(app, "active");

    expect(screen.getByText(/Renews tomorrow/)).toBeOnTheScreen();
  });

  test("the countdown follows a new time zone that Date does not know yet", async () => {
    const app = await openSubscriptions([netflix]);

    await setVisibility(app, "inactive");
    app.services.notifications.timeZone = "Pacific/Auckland";
    await setVisibility(app, "active");

    expect(screen.getByText(/Renews in 6 days/)).toBeOnTheScreen();
  });

  test("after three months without use the next renewal is not in the past", async () => {
    const { stores } = await openSubscriptions([netflix]);

    await act(async () => stores.session.lockVault());
    setClock("2027-04-10T12:00Z");
    await enterPin();

    expect(await screen.findByText(/Renews in 5 days/)).toBeOnTheScreen();
  });

  test("the forecast lists the selected month's charges", async () => {
    await openSubscriptions([netflix]);

    await pressButton("12-month forecast");
    await pressButton("Next month");

    expect(screen.getByText("Feb 15, 2027")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  test("a new subscription's renewal follows its start date and cycle", async () => {
    const { stores } = await openSubscriptions([]);
    await fillNewSubscription();

    await pickDate("Start date", "2025-06-30");
    await pressControl("radio", "Yearly");
    await pressButton("Save");

    expect(stores.vault.getState().subscriptions).toMatchObject([
      { cycle: "yearly", nextRenewal: "2027-06-30" },
    ]);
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

  test("a draft that is restored after a lock keeps a change that sync brought in", async () => {
    const { stores } = await openSubscriptions([netflix]);
    await pressButton(/Netflix/);
    await pressButton("Edit");
    await fillField("Notes", "Shared with Sam");

    await act(() => stores.vault.updateItems([netflix.id], { amount: "19.99" }));
    await act(async () => stores.session.lockVault());
    await enterPin();
    await pressButton("Save");

    expect(stores.vault.getItem(netflix.id)).toMatchObject({ amount: "19.99", notes: "Shared with Sam" });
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

    await openSubscriptions([netflix], { notifications });

    expect(screen.getByText(/^Notifications are off for Keydue/)).toBeOnTheScreen();
  });

  test("a tap opens the subscription after unlocking", async () => {
    const { services, stores } = await renderApp({ items: [netflix] });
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
