import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { Linking } from "react-native";

function openPremium({ stores }, params?) {
  return act(async () => stores.routeRequests.requestRoute({ name: "Premium", params }));
}

async function renderPremium({ tier = "free", mode = "normal" } = {}) {
  const app = await renderApp({ tier });
  app.services.billing.setMode(mode);
  await openPremium(app);
  return app;
}

function querySubscribeButton() {
  return screen.queryByRole("button", { name: /^Subscribe/ });
}

describe("the offer", () => {
  test.each([
    ["sync", "Cloud sync needs Premium on each phone."],
    ["export", "CSV export needs Premium. Encrypted backups are always free."],
  ])("explains the reason %s", async (reason, expectedMessage) => {
    await openPremium(await renderApp(), { reason });

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test("lists both plans with the store's prices", async () => {
    await renderPremium();

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Yearly.*Save 33%.*\$23\.99 a year/,
    );
    expect(screen.getByRole("radio", { checked: false })).toHaveTextContent(/Monthly.*\$2\.99 a month/);
  });

  test("states the renewal terms of the selected plan", async () => {
    await renderPremium();

    await pressControl("radio", /Monthly/);

    expect(
      screen.getByText(/charged \$2\.99 now, and the plan renews automatically every month/),
    ).toBeVisible();
  });

  test("shows progress until the store answers", async () => {
    const app = await renderApp();
    jest.spyOn(app.services.billing, "getProducts").mockReturnValue(new Promise(() => {}));

    await openPremium(app);

    expect(screen.getByText("Getting prices from the store…")).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });

  test("shows no price while the store is unreachable", async () => {
    await renderPremium({ mode: "unreachable" });

    expect(screen.getByText(/^Couldn't get prices/)).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });

  test("loads the prices again on request", async () => {
    const { services } = await renderPremium({ mode: "unreachable" });
    services.billing.setMode("normal");

    await pressButton("Try again");

    expect(querySubscribeButton()).toBeEnabled();
  });

  test.each([
    ["Privacy policy", "https://example.com/privacy"],
    ["Terms of use", "https://example.com/terms"],
  ])("links %s to %s", async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderPremium();

    await pressControl("link", name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe("a purchase", () => {
  test("activates the selected plan", async () => {
    await renderPremium();

    await pressControl("radio", /Monthly/);
    await pressButton("Subscribe for $2.99 a month");

    expect(screen.getByText(/^You have the monthly plan/)).toBeVisible();
  });

  test("completes on a slow store", async () => {
    const { services } = await renderPremium();
    services.billing.setMode("slow");

    await pressButton(/^Subscribe/);

    expect(await screen.findByText("Premium is active")).toBeVisible();
  });

  test("starts once after a double tap", async () => {
    const { services } = await renderPremium();
    const purchase = jest.spyOn(services.billing, "purchase");
    const button = querySubscribeButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase.mock.calls).toEqual([["app.keydue.premium.yearly"]]);
  });

  test.each([
    ["refusing", /^Purchase canceled/],
    ["unreachable", /^Couldn't complete the purchase/],
  ])("can be repeated when the store is %s", async (mode, expectedMessage) => {
    const { services } = await renderPremium();
    services.billing.setMode(mode);

    await pressButton(/^Subscribe/);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(querySubscribeButton()).toBeEnabled();
  });

  test("that is pending grants nothing", async () => {
    const { stores } = await renderPremium({ mode: "pending" });

    await pressButton(/^Subscribe/);

    expect(screen.getByText("Your purchase is pending")).toBeVisible();
    expect(stores.entitlement.getState().tier).toBe("free");
  });

  test("that is pending activates on approval", async () => {
    const { services } = await renderPremium({ mode: "pending" });
    await pressButton(/^Subscribe/);

    await act(() => services.billing.updatePurchase("purchased"));

    expect(await screen.findByText("Premium is active")).toBeVisible();
  });

  test("is recorded with analytics consent", async () => {
    const app = await renderApp();
    await act(() => app.stores.settings.updateSettings({ analyticsConsent: true }));
    await openPremium(app);

    await pressButton(/^Subscribe/);

    expect(app.services.analytics.sentEvents).toEqual(["premium_viewed", "premium_purchased"]);
  });
});

describe("restore", () => {
  test("activates a subscription of the store account", async () => {
    const { services } = await renderPremium();
    await services.billing.setTier("premium");

    await pressButton("Restore purchases");

    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  test("says when the account has no subscription", async () => {
    await renderPremium();

    await pressButton("Restore purchases");

    expect(screen.getByText("This store account has no active Premium.")).toBeVisible();
  });

  test("says when the store is unreachable", async () => {
    await renderPremium({ mode: "unreachable" });

    await pressButton("Restore purchases");

    expect(screen.getByText(/^Couldn't restore purchases/)).toBeVisible();
  });
});

describe("an existing subscription", () => {
  test("is managed in the store", async () => {
    const { services } = await renderPremium({ tier: "premium" });
    const openSubscriptionSettings = jest.spyOn(services.billing, "openSubscriptionSettings");

    await pressButton("Manage subscription");

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test("that is suspended cannot be bought a second time", async () => {
    const { services } = await renderPremium({ tier: "premium" });

    await act(() => services.billing.updatePurchase("suspended"));

    expect(await screen.findByText("Premium is on hold")).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  });
});
