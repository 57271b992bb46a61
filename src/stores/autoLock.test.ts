import { advanceClock, createTestVault, TEST_PIN } from "@tests/support/testVault";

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
