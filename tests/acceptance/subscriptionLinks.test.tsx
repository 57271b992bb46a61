import { act, screen } from "@testing-library/react-native";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { enterPin } from "@tests/support/enterPin";
import { openSubscriptions } from "@tests/support/openSubscriptions";
import { fillField, pressButton, renderApp } from "@tests/support/renderApp";
import { setClock } from "@tests/support/setClock";
import { Linking } from "react-native";

const login = buildEntry({
  title: "Family account",
  username: "alex@example.com",
  password: "harbor-lantern-2291",
  totpSecret: "JBSWY3DPEHPK3PXP",
  urls: ["netflix.com"],
});
const netflix = buildSubscription({ name: "Netflix", amount: "17.99", linkedEntryId: login.id });

beforeEach(() => setClock("2027-01-08T12:00"));

describe("links", () => {
  test("a login leads to its subscription", async () => {
    await renderApp({ items: [login, netflix] });

    await pressButton(/Family account/);
    await pressButton(/Renews in 7 days/);

    expect(screen.getByRole("heading", { name: "Netflix" })).toBeOnTheScreen();
  });

  test("the link names the login's account", async () => {
    await openSubscriptions([login, netflix]);

    await pressButton(/Netflix/);

    expect(screen.getByRole("button", { name: /Linked login/ })).toHaveTextContent(/alex@example.com/);
  });

  test("the login picker lists the logins that match the name first", async () => {
    await openSubscriptions([
      login,
      buildEntry({ title: "Bank account" }),
      buildSubscription({ name: "Netflix" }),
    ]);
    await pressButton(/Renews in/);
    await pressButton("Edit");

    await pressButton(/Linked login/);

    const titles = screen.getAllByText(/^\w+ account$/).map((element) => element.props.children);
    expect(titles).toEqual(["Family account", "Bank account"]);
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

  test.each([/^Copy username/i, /^Copy password/i, /^Copy.* code/i])("it has the button %s", async (name) => {
    await openCancellation();

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("the screen reopens after a lock", async () => {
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

    expect(stores.vault.getState().subscriptions).toMatchObject([
      { name: "Netflix", linkedEntryId: login.id },
    ]);
  });

  test("a dismissed one stays hidden after a lock", async () => {
    const { stores } = await openSubscriptions([login, buildEntry({ urls: ["spotify.com"] })]);
    await pressButton("Dismiss Netflix");

    await act(async () => stores.session.lockVault());
    await enterPin();

    expect(await screen.findByRole("button", { name: "Add Spotify" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add Netflix" })).toBeNull();
  });
});
