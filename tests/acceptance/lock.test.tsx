import { act, screen } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterNewPin, enterPin, pressDigits } from "@tests/support/enterPin";
import { fillField, pressButton, pressControl, renderApp, restartApp } from "@tests/support/renderApp";
import { setVisibility } from "@tests/support/setVisibility";
import { advanceClock, TEST_PIN } from "@tests/support/testVault";

const WRONG_PIN = "905172";
const NEW_PIN = "73920184";

function renderVault() {
  return renderApp({ items: [buildEntry({ title: "GitHub" })] });
}

async function renderWithAutoLock(optionLabel) {
  const app = await renderVault();
  await pressControl("tab", "Settings");
  await pressButton(/^Auto-lock/);
  await pressControl("radio", optionLabel);
  return app;
}

async function enableBiometrics({ services, stores }, showPrompt) {
  services.biometrics.showPrompt = jest.fn(showPrompt);
  await act(() => stores.session.enableBiometrics(""));
  return services.biometrics.showPrompt;
}

async function renderLockedOutApp() {
  const app = await renderVault();
  await pressButton("Lock now");
  advanceClock(0);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterPin(WRONG_PIN);
  await screen.findByText(/^Too many wrong PINs/);
  return app;
}

/** A system dialog that stays open until `closeDialog` gives its result. */
function createPendingDialog() {
  let resolveDialog;
  return {
    showDialog: () => new Promise((resolve) => (resolveDialog = resolve)),
    closeDialog: (result) => act(async () => resolveDialog(result)),
  };
}

describe("auto-lock", () => {
  test("acceptance 9: with auto-lock at 1 minute, 2 minutes in the background show the lock screen", async () => {
    const app = await renderWithAutoLock("After 1 minute");

    await setVisibility(app, "background");
    advanceClock(120_000);
    await setVisibility(app, "active");

    expect(screen.getByText("Keydue is locked")).toBeVisible();
    expect(screen.queryByText("GitHub", { includeHiddenElements: true })).toBeNull();
  });

  test("with auto-lock at 5 minutes, 2 minutes in the background leave the vault open", async () => {
    const app = await renderWithAutoLock("After 5 minutes");

    await setVisibility(app, "background");
    advanceClock(120_000);
    await setVisibility(app, "active");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
  });

  test("unlocking after an immediate lock returns to the last tab", async () => {
    const app = await renderWithAutoLock("Immediately");
    await setVisibility(app, "background");
    await setVisibility(app, "active");

    await enterPin();

    expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
  });

  test("a file picker does not trigger an immediate lock", async () => {
    const app = await renderWithAutoLock("Immediately");
    const { showDialog, closeDialog } = createPendingDialog();
    app.services.files.pickFile = showDialog;
    await pressButton("Restore a backup");

    await pressButton(/^Choose backup file/);
    await setVisibility(app, "background");
    await closeDialog({ status: "cancelled" });
    await setVisibility(app, "active");

    expect(screen.getByRole("button", { name: /^Choose backup file/ })).toBeVisible();
  });

  test("a biometric prompt does not trigger an immediate lock", async () => {
    const app = await renderWithAutoLock("Immediately");
    const { showDialog, closeDialog } = createPendingDialog();
    await enableBiometrics(app, showDialog);

    await pressButton("Change PIN");
    await setVisibility(app, "background");
    await closeDialog(true);
    await setVisibility(app, "active");

    expect(screen.getByRole("heading", { name: "Choose a new PIN" })).toBeVisible();
  });

  test("the app switcher shows an opaque cover over the whole screen", async () => {
    const app = await renderVault();

    await setVisibility(app, "inactive");

    expect(screen.getByLabelText("Keydue is hidden")).toHaveStyle({
      position: "absolute",
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: "#F4F2EE",
    });
  });
});

test("digits that were not submitted are cleared in the background", async () => {
  const app = await renderVault();
  await pressButton("Lock now");
  await pressDigits(TEST_PIN);

  await setVisibility(app, "background");
  await setVisibility(app, "active");

  expect(screen.getByLabelText("0 digits entered")).toBeVisible();
});

describe("wrong PINs", () => {
  test("a wrong PIN says how many tries are left", async () => {
    await renderVault();
    await pressButton("Lock now");

    await enterPin(WRONG_PIN);

    expect(await screen.findByText("Wrong PIN. 4 tries left before you have to wait.")).toBeVisible();
  });

  test("the lockout countdown continues after a restart", async () => {
    const app = await renderLockedOutApp();

    advanceClock(10_000);
    await restartApp(app);

    expect(screen.getByText("Too many wrong PINs. Try again in 0:20.")).toBeVisible();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  test("a clock that moves back does not lengthen the countdown", async () => {
    const app = await renderLockedOutApp();

    await setVisibility(app, "background");
    advanceClock(-3_600_000);
    await setVisibility(app, "active");
    advanceClock(10_000);

    expect(await screen.findByText("Too many wrong PINs. Try again in 0:20.")).toBeVisible();
  });

  test("the PIN unlocks once the lockout ends", async () => {
    await renderLockedOutApp();

    advanceClock(30_000);
    await enterPin();

    expect(await screen.findByText("GitHub")).toBeVisible();
  });
});

describe("biometrics", () => {
  test("Lock now shows no prompt", async () => {
    const showPrompt = await enableBiometrics(await renderVault(), async () => true);

    await pressButton("Lock now");

    expect(await screen.findByRole("button", { name: "Use Face ID" })).toBeVisible();
    expect(showPrompt).not.toHaveBeenCalled();
  });

  test("returning to a locked app prompts only once it is active", async () => {
    const app = await renderVault();
    const showPrompt = await enableBiometrics(app, async () => true);
    await pressButton("Lock now");

    await setVisibility(app, "background");
    expect(showPrompt).not.toHaveBeenCalled();
    await setVisibility(app, "active");

    expect(await screen.findByText("GitHub")).toBeVisible();
  });

  test("a cancelled prompt that paused the app does not open again", async () => {
    const firstLaunch = await renderVault();
    const { showDialog, closeDialog } = createPendingDialog();
    const showPrompt = await enableBiometrics(firstLaunch, showDialog);
    const app = await restartApp(firstLaunch);

    await setVisibility(app, "background");
    await closeDialog(false);
    await setVisibility(app, "active");

    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test("changed enrollment falls back to the PIN and says why", async () => {
    const app = await renderVault();
    await enableBiometrics(app, async () => true);
    await app.services.biometrics.deleteSecret();

    await restartApp(app);

    expect(await screen.findByText(/^This phone's biometrics changed/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Use Face ID" })).toBeNull();
  });
});

describe("recovery", () => {
  test("biometrics replace a forgotten PIN", async () => {
    await enableBiometrics(await renderVault(), async () => true);
    await pressButton("Lock now");

    await pressButton("Forgot PIN?");
    await pressButton(/^Use Face ID/);
    await screen.findByText("Choose a new PIN");
    await enterNewPin(NEW_PIN);
    await pressButton("Lock now");
    await enterPin(NEW_PIN);

    expect(await screen.findByText("GitHub")).toBeVisible();
  });

  test("the recovery key replaces a forgotten PIN", async () => {
    const { stores } = await renderVault();
    const recoveryKey = await act(() => stores.recovery.createRecoveryKey());
    await pressButton("Lock now");

    await pressButton("Forgot PIN?");
    await pressButton(/^Use your recovery key/);
    await fillField("Recovery key", recoveryKey);
    await pressButton("Continue");
    await enterNewPin(NEW_PIN);

    expect(await screen.findByText("GitHub")).toBeVisible();
  });

  test("biometrics set a new PIN for a vault whose PIN slot is missing", async () => {
    const app = await renderVault();
    await enableBiometrics(app, async () => true);
    await app.services.keychain.removeItem("vaultMeta");
    await restartApp(app);

    await pressButton(/^Use Face ID/);
    await screen.findByText("Choose a new PIN");
    await enterNewPin(NEW_PIN);
    await pressButton("Lock now");
    await enterPin(NEW_PIN);

    expect(await screen.findByText("GitHub")).toBeVisible();
  });

  test("a vault whose keychain item is missing can be erased to start again", async () => {
    const app = await renderVault();
    app.services.keychain.values.clear();
    await restartApp(app);
    expect(screen.getByText("Your PIN can't open this vault")).toBeVisible();

    await pressButton(/^Erase and start again/);
    await pressControl("switch", /^I understand/);
    await pressButton("Erase vault");

    expect(await screen.findByText("Welcome to Keydue")).toBeVisible();
  });

  test("a failed keychain read can be retried and loses nothing", async () => {
    const app = await renderVault();
    const getItem = jest.spyOn(app.services.keychain, "getItem").mockRejectedValue(new Error("read failed"));
    await restartApp(app);
    expect(screen.getByText("Couldn't read your vault")).toBeVisible();

    getItem.mockRestore();
    await pressButton("Try again");
    await enterPin();

    expect(await screen.findByText("GitHub")).toBeVisible();
  });
});
