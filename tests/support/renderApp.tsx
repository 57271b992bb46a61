import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../App";
import { FakeDatePicker, FakeQrScanner } from "../../dev/fakeViews";
import { createNodeServices } from "../../dev/node/nodeServices";
import { createTestVault, restartStores, startStores, type TestVaultOptions } from "./testVault";

// Key derivation and first imports take seconds on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

const FAKE_VIEWS = { DatePicker: FakeDatePicker, QrScanner: FakeQrScanner };

async function renderStartedApp<StartedApp extends Parameters<typeof App>[0]>(app: StartedApp) {
  render(<App {...app} />);
  await act(async () => {});
  // FlashList sets state in the frame after it mounts.
  await act(() => new Promise(requestAnimationFrame));
  return app;
}

/** Renders the app, unlocked, on the Vault tab. */
export async function renderApp(options: TestVaultOptions = {}) {
  return renderStartedApp(
    await createTestVault({ ...options, services: { ...FAKE_VIEWS, ...options.services } }),
  );
}

/** Renders a fresh install, at onboarding. */
export async function renderFreshApp(services: TestVaultOptions["services"] = {}) {
  return renderStartedApp(await startStores({ ...createNodeServices(), ...FAKE_VIEWS, ...services }));
}

export async function restartApp(app) {
  await act(async () => app.stores.session.lockVault());
  screen.unmount();
  return renderStartedApp(await restartStores(app));
}

/** Waits for the control, presses it, and lets the promises that the press started settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
