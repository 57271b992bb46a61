import { screen } from "@testing-library/react-native";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { renderPicker } from "@tests/support/renderPicker";
import { setVisibility } from "@tests/support/setVisibility";
import { createTestVault } from "@tests/support/testVault";

import { createChromeCaller } from "../../dev/sampleAutofillCallers";

/** Logins "Site 01" to "Site `loginCount`". */
function buildLogins(loginCount) {
  return Array.from({ length: loginCount }, (_, index) => {
    const number = String(index + 1).padStart(2, "0");
    return buildEntry({
      title: `Site ${number}`,
      username: `user${number}`,
      password: `secret-${number}`,
      urls: [`https://site${number}.example`],
    });
  });
}

function buildSubscriptions(subscriptionCount) {
  return Array.from({ length: subscriptionCount }, (_, index) =>
    buildSubscription({ name: `Service ${index + 1}` }),
  );
}

/** Premium expires in the store while the app is in the app switcher. */
async function expirePremium(app) {
  await setVisibility(app, "inactive");
  await app.services.billing.setTier("free");
  await setVisibility(app, "active");
  expect(app.stores.entitlement.getState().tier).toBe("free");
  return app;
}

async function renderExpiredApp(items) {
  return expirePremium(await renderApp({ tier: "premium", items }));
}

async function openEntry(title) {
  await fillField("Search vault", title);
  await pressButton(new RegExp(`^${title}`));
}

async function purchasePremium() {
  await pressButton(/^Subscribe/);
  await pressButton("Done");
}

describe("the free plan's limits", () => {
  test("acceptance 2: adding to a free vault with 50 entries shows the upgrade sheet and no editor", async () => {
    await renderApp({ items: buildLogins(50) });

    await pressButton("Add entry");

    expect(screen.getByRole("heading", { name: "Keydue Premium" })).toBeVisible();
    expect(screen.getByText(/^The free plan holds 50 entries/)).toBeVisible();
    expect(screen.queryByLabelText("Title", { includeHiddenElements: true })).toBeNull();
  });

  test("an entry in the trash does not count", async () => {
    await renderApp({ items: [...buildLogins(49), buildEntry({ deletedAt: Date.now() })] });

    await pressButton("Add entry");
    await pressButton("Login");

    expect(screen.getByLabelText("Title")).toBeVisible();
  });

  test("adding a fourth subscription shows the upgrade sheet", async () => {
    await renderApp({ items: buildSubscriptions(3) });
    await pressControl("tab", "Subscriptions");

    await pressButton("Add subscription");

    expect(screen.getByText(/^The free plan holds 3 subscriptions/)).toBeVisible();
  });

  test("a purchase allows the 51st entry", async () => {
    const { stores } = await renderApp({ items: buildLogins(50) });
    await pressButton("Add entry");
    await purchasePremium();

    await pressButton("Add entry");
    await pressButton("Login");
    await fillField("Title", "Site 51");
    await pressButton("Save");

    expect(stores.vault.getState().entries).toHaveLength(51);
  });

  test("a purchase in the autofill picker keeps the login that is being saved", async () => {
    const app = await createTestVault({ items: buildLogins(50) });
    const credentials = { username: "sam", password: "new secret" };
    await renderPicker(app, createChromeCaller("https://example.com"), credentials);
    await pressButton("Upgrade to Premium");
    await purchasePremium();

    await pressButton("Save");

    expect(app.stores.vault.getState().entries).toContainEqual(expect.objectContaining(credentials));
  });
});

describe("after Premium expires", () => {
  test("acceptance 10: all 60 entries can be viewed and edited, adding is blocked and export is disabled", async () => {
    const logins = buildLogins(60);
    const { stores } = await renderExpiredApp(logins);
    expect(screen.getByText("60 entries")).toBeVisible();
    for (const { title } of logins) {
      await fillField("Search vault", title);
      expect(await screen.findByText(title)).toBeVisible();
    }

    await openEntry("Site 60");
    await pressButton("Edit");
    await fillField("Password", "changed secret");
    await pressButton("Save");
    expect(stores.vault.getItem(logins[59].id).password).toBe("changed secret");
    await pressButton("Back");

    await pressButton("Add entry");
    expect(screen.getByText(/^The free plan holds 50 entries/)).toBeVisible();
    await pressButton("Close");

    await pressControl("tab", "Settings");
    await pressButton(/^Export CSV/);
    expect(screen.getByRole("button", { name: "Export entries" })).toBeDisabled();
  });

  test("the password of the 60th entry can be copied", async () => {
    const { services } = await renderExpiredApp(buildLogins(60));
    await openEntry("Site 60");

    await pressButton("Copy Password");

    expect(await services.clipboard.readText()).toBe("secret-60");
  });

  test("the 60th entry can be filled", async () => {
    const app = await expirePremium(await createTestVault({ tier: "premium", items: buildLogins(60) }));
    const completeFill = jest.spyOn(app.services.autofill, "completeFill");
    await renderPicker(app, createChromeCaller("https://site60.example"));

    await pressButton(/^Site 60/);

    expect(completeFill.mock.lastCall[1]).toMatchObject({ username: "user60", password: "secret-60" });
  });

  test("a fourth subscription can be edited", async () => {
    const subscriptions = buildSubscriptions(4);
    const { stores } = await renderExpiredApp(subscriptions);
    await pressControl("tab", "Subscriptions");
    await pressButton(/^Service 4/);

    await pressButton("Edit");
    await fillField("Name", "Renamed");
    await pressButton("Save");

    expect(stores.vault.getItem(subscriptions[3].id).name).toBe("Renamed");
  });
});
