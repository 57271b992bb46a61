import { screen } from "@testing-library/react-native";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { pressButton, pressControl, renderApp } from "@tests/support/renderApp";

import { createFakeAds } from "../../../dev/fakeAds";

const items = [buildEntry({ title: "Mail", totpSecret: "JBSWY3DPEHPK3PXP" }), buildSubscription()];

describe.each(["Vault", "Subscriptions"])("the %s tab", (tabName) => {
  test("shows a labelled banner on the free plan", async () => {
    await renderApp({ items });

    await pressControl("tab", tabName);

    expect(await screen.findByText("Ad")).toBeVisible();
  });

  test("shows no banner on Premium", async () => {
    await renderApp({ items, tier: "premium" });

    await pressControl("tab", tabName);

    expect(screen.queryByText("Ad")).toBeNull();
  });
});

test("a banner that fails to load renders nothing", async () => {
  const ads = createFakeAds();
  ads.setIsFailing(true);

  await renderApp({ items, services: { ads } });

  expect(screen.getByText("Mail")).toBeVisible();
  expect(screen.queryByText("Ad")).toBeNull();
});

test("the Codes filter shows no banner", async () => {
  await renderApp({ items });

  await pressControl("radio", "Codes");

  expect(screen.queryByText("Ad")).toBeNull();
});

test("an entry's detail shows no banner", async () => {
  await renderApp({ items });

  await pressButton(/^Mail/);

  expect(screen.queryByText("Ad")).toBeNull();
});

test("a banner opens the Premium sheet", async () => {
  await renderApp({ items });

  await pressButton(/^Room for everything/);

  expect(screen.getByRole("heading", { name: "Keydue Premium" })).toBeVisible();
});
