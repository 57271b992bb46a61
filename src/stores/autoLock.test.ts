import { advanceClock, createTestVault, TEST_PIN } from "@tests/support/testVault";

afterEach(() => jest.useRealTimers());

async function createVaultWithAutoLock(autoLockSec) {
  let uptimeMs = 0;
  const { services, stores } = await createTestVault({ services: { getUptimeMs: () => uptimeMs } });
  await stores.session.setAutoLockSec(autoLockSec);
  return {
    ...stores.autoLock,
    setVisibility: services.appLifecycle.setVisibility,
    getStatus: () => stores.session.getState().status,
    simulateBackground: async (durationMs) => {
      services.appLifecycle.setVisibility("background");
      uptimeMs += durationMs;
      services.appLifecycle.setVisibility("active");
    },
  };
}

test.each([
  [60, 50_000, "unlocked"],
  [60, 60_000, "locked"],
  [900, 890_000, "unlocked"],
])(
  "with auto-lock at %i s, a background period of %i ms leaves the vault %s",
  async (autoLockSec, durationMs, expectedStatus) => {
    const app = await createVaultWithAutoLock(autoLockSec);

    await app.simulateBackground(durationMs);

    expect(app.getStatus()).toBe(expectedStatus);
  },
);

test.each([
  ["background", "locked"],
  ["inactive", "unlocked"],
])('with immediate auto-lock, "%s" leaves the vault %s', async (visibility, expectedStatus) => {
  const app = await createVaultWithAutoLock(0);

  app.setVisibility(visibility);

  expect(app.getStatus()).toBe(expectedStatus);
});

test.each([
  [30_000, "unlocked"],
  [120_000, "locked"],
])(
  "with immediate auto-lock, a system dialog of %i ms leaves the vault %s",
  async (durationMs, expectedStatus) => {
    const app = await createVaultWithAutoLock(0);

    await app.runWithSystemDialog(() => app.simulateBackground(durationMs));

    expect(app.getStatus()).toBe(expectedStatus);
  },
);

test("an unlock that completes in the background after the timeout locks again", async () => {
  const { services, stores } = await createTestVault();
  await stores.session.setAutoLockSec(0);
  services.appLifecycle.setVisibility("background");

  await stores.session.submitPin(TEST_PIN);

  expect(stores.session.getState().status).toBe("locked");
});

test("setting the wall clock back does not delay auto-lock", async () => {
  const app = await createVaultWithAutoLock(60);
  app.setVisibility("background");
  advanceClock(-3_600_000);

  await app.simulateBackground(60_000);

  expect(app.getStatus()).toBe("locked");
});

describe("the lock timer", () => {
  async function createBackgroundVault() {
    const { services, stores } = await createTestVault();
    await stores.session.setAutoLockSec(60);
    // Locked for the switch, because a fake clearTimeout cannot cancel the stores' real timers.
    stores.session.lockVault();
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    await stores.session.submitPin(TEST_PIN);
    services.appLifecycle.setVisibility("background");
    return stores;
  }

  test("locks the vault while the app stays in the background", async () => {
    const { session } = await createBackgroundVault();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(session.getState().status).toBe("locked");
  });

  test("is cancelled by a lock", async () => {
    const { session } = await createBackgroundVault();

    session.lockVault();

    expect(jest.getTimerCount()).toBe(0);
  });

  test("keeps its deadline when an unlock completes in the background", async () => {
    const { session } = await createBackgroundVault();
    session.lockVault();
    await jest.advanceTimersByTimeAsync(20_000);
    await session.submitPin(TEST_PIN);

    await jest.advanceTimersByTimeAsync(39_000);
    expect(session.getState().status).toBe("unlocked");

    await jest.advanceTimersByTimeAsync(1000);
    expect(session.getState().status).toBe("locked");
  });
});
