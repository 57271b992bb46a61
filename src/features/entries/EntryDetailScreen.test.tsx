import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { pressButton, renderApp } from "@tests/support/renderApp";
import { subDays } from "date-fns/subDays";
import { Linking } from "react-native";

const FAKE_TIMER_OPTIONS = { doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] };

afterEach(() => jest.useRealTimers());

async function openDetail(values) {
  const entry = buildEntry(values);
  const app = await renderApp({ items: [entry] });
  await pressButton("Example");
  return { ...app, entry };
}

test("a password is masked until it is revealed", async () => {
  await openDetail({ password: "lantern" });
  expect(screen.queryByText("lantern")).toBeNull();

  await pressButton("Show Password");

  expect(screen.getByText("lantern")).toBeOnTheScreen();
});

test("a hidden custom field is masked and a plain one is not", async () => {
  await openDetail({
    customFields: [
      { name: "Answer", value: "hidden value", isHidden: true },
      { name: "Member", value: "plain value", isHidden: false },
    ],
  });

  expect(screen.queryByText("hidden value")).toBeNull();
  expect(screen.getByText("plain value")).toBeOnTheScreen();
});

test("a copied password is cleared from the clipboard after 60 seconds", async () => {
  const { services } = await openDetail({ password: "lantern" });
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);

  await pressButton("Copy Password");
  await act(async () => jest.advanceTimersByTime(59_000));
  expect(await services.clipboard.readText()).toBe("lantern");

  await act(async () => jest.advanceTimersByTime(1_000));
  expect(await services.clipboard.readText()).toBe("");
});

test("a card number is copied without spaces", async () => {
  const { services } = await openDetail({ type: "card", fields: { cardNumber: "4111 1111 1111 1111" } });
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);

  await pressButton("Copy Card number");

  expect(await services.clipboard.readText()).toBe("4111111111111111");
});

test("the password's age is shown", async () => {
  await openDetail({ password: "lantern", passwordChangedAt: subDays(Date.now(), 12).getTime() });

  expect(screen.getByText("Changed 12 days ago")).toBeOnTheScreen();
});

test("a password that was never changed shows when it was added", async () => {
  const createdAt = new Date(2026, 2, 5).getTime();

  await openDetail({ password: "lantern", createdAt, passwordChangedAt: createdAt });

  expect(screen.getByText("Added Mar 5, 2026")).toBeOnTheScreen();
});

test("a website without a scheme opens over HTTPS", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openDetail({ urls: ["example.com/login"] });

  await pressButton("Open example.com");

  expect(openUrl).toHaveBeenCalledWith("https://example.com/login");
});

test("a URL that is not a website cannot be opened", async () => {
  await openDetail({ urls: ["javascript:alert(1)"] });

  expect(screen.getByText("javascript:alert(1)")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Open / })).toBeNull();
});

test("imported values in another format are shown as they are", async () => {
  await openDetail({ type: "card", fields: { expiry: "Dec 2029", birthDate: "spring 1990" } });

  expect(screen.getByText("Dec 2029")).toBeOnTheScreen();
  expect(screen.getByText("spring 1990")).toBeOnTheScreen();
});

test("the star makes the entry a favorite", async () => {
  const { stores, entry } = await openDetail({});

  await pressButton("Add to favorites");

  expect(stores.vault.getItem(entry.id).favorite).toBe(true);
});

test("Delete returns to the list, and Undo brings the entry back", async () => {
  await openDetail({});

  await pressButton("Delete");
  expect(screen.getByRole("heading", { name: "Add your first password" })).toBeOnTheScreen();

  await pressButton("Undo");
  expect(screen.getByRole("button", { name: "Example" })).toBeOnTheScreen();
});

test("the screen closes when its entry is deleted permanently elsewhere", async () => {
  const { stores, entry } = await openDetail({});

  await act(() => stores.vault.deletePermanently([entry.id]));

  expect(screen.getByRole("heading", { name: "Vault" })).toBeOnTheScreen();
});
