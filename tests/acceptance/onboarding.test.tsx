import { screen } from "@testing-library/react-native";
import { enterNewPin, enterPin, pressDigits } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl, renderFreshApp, restartApp } from "@tests/support/renderApp";

afterEach(() => jest.restoreAllMocks());

async function renderPinStep() {
  const app = await renderFreshApp();
  await pressButton("Get started");
  return app;
}

async function renderOptionsStep() {
  const app = await renderPinStep();
  await enterNewPin();
  return app;
}

async function finishSetup() {
  await pressButton("Finish setup");
  await screen.findByText("Add your first password");
}

test("acceptance 1: a fresh install without a network completes setup and lists a new login", async () => {
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await renderOptionsStep();
  await finishSetup();

  await pressButton("Add entry");
  await pressButton(/^Login/);
  await fillField("Title", "Northwind Bank");
  await fillField("Username", "alex@example.com");
  await fillField("Password", "G6%tM1#aZp8!vL3q");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Northwind Bank/ })).toHaveTextContent(
    /alex@example\.com/,
  );
});

test("the PIN from setup unlocks the vault after a restart", async () => {
  const app = await renderPinStep();
  await enterNewPin("739201846550");
  await finishSetup();

  await restartApp(app);
  await enterPin("739201846550");

  expect(await screen.findByText("Add your first password")).toBeVisible();
});

test("a PIN of five digits cannot be submitted", async () => {
  await renderPinStep();

  await pressDigits("48291");

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("the keypad ignores a thirteenth digit", async () => {
  await renderPinStep();

  await pressDigits("7502647502647");

  expect(screen.getByLabelText("12 digits entered")).toBeVisible();
});

test("a different second PIN restarts the step", async () => {
  await renderPinStep();

  await enterPin("750264");
  await enterPin("482914");

  expect(screen.getByText("The PINs didn't match. Start again.")).toBeVisible();
});

test("a predictable PIN is accepted only after a warning", async () => {
  await renderPinStep();

  await enterPin("123456");
  expect(screen.getByText("This PIN is easy to guess")).toBeVisible();
  await pressButton("Use it anyway");

  expect(screen.getByText("Enter the same PIN again")).toBeVisible();
});

test("biometrics and analytics are off by default", async () => {
  const { services, stores } = await renderOptionsStep();

  await finishSetup();

  expect(stores.session.getState().biometricEnabled).toBe(false);
  expect(stores.settings.getState().analyticsConsent).toBe(false);
  expect(services.analytics.sentEvents).toEqual([]);
});

test("analytics consent sends the setup event", async () => {
  const { services } = await renderOptionsStep();

  await pressControl("switch", "Share usage analytics");
  await finishSetup();

  expect(services.analytics.sentEvents).toEqual(["onboarding_completed"]);
});

test("the biometric opt-in unlocks the vault after a restart", async () => {
  const app = await renderOptionsStep();
  await pressControl("switch", "Use Face ID");
  await finishSetup();

  await restartApp(app);

  expect(await screen.findByText("Add your first password")).toBeVisible();
});

test("a phone without enrolled biometrics is not offered them", async () => {
  const { services } = await renderPinStep();
  services.biometrics.enrolledType = null;

  await enterNewPin();

  expect(screen.getByRole("switch")).toHaveAccessibleName("Share usage analytics");
});

test("setup can be repeated after a failed keychain write", async () => {
  const { services, stores } = await renderOptionsStep();
  jest.spyOn(services.keychain, "setItem").mockRejectedValueOnce(new Error("keychain write failed"));

  await pressButton("Finish setup");
  await screen.findByText(/^Couldn't save/);
  await finishSetup();

  expect(stores.session.getState().status).toBe("unlocked");
});

test.each([
  [/^Restore a backup/, "Restore"],
  [/^Join another phone/, "Join another phone"],
  [/^Restore from the cloud/, "Restore from the cloud"],
])("%s sets a PIN and then opens the screen %s", async (label, expectedTitle) => {
  await renderFreshApp();

  await pressButton("I already have a vault");
  await pressButton(label);
  await enterNewPin();
  await pressButton("Finish setup");

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeVisible();
});
