import { buildEntry } from "@tests/support/builders";
import { advanceClock, createTestVault, restartStores, TEST_PIN } from "@tests/support/testVault";

const WRONG_PIN = "000000";

async function createLockedVault() {
  const app = await createTestVault({ items: [buildEntry({ title: "Bank" })] });
  app.stores.session.lockVault();
  return app;
}

async function submitWrongPins(session, attemptCount) {
  const results = await Promise.all(Array.from({ length: attemptCount }, () => session.submitPin(WRONG_PIN)));
  return results.at(-1);
}

function listTitles(stores) {
  return stores.vault.getState().entries.map((entry) => entry.title);
}

describe("locking", () => {
  test("the PIN opens the vault after a restart", async () => {
    const { stores } = await restartStores(await createLockedVault());

    await stores.session.submitPin(TEST_PIN);

    expect(listTitles(stores)).toEqual(["Bank"]);
  });

  test("locking drops the decrypted items", async () => {
    const { stores } = await createLockedVault();

    expect(listTitles(stores)).toEqual([]);
  });

  test("locking zeroes the keys", async () => {
    const { stores } = await createTestVault();
    const { masterKey, vaultKey } = stores.session.getVault().getKeys();

    stores.session.lockVault();
    await stores.database.runTransaction(async () => undefined);

    expect([...masterKey, ...vaultKey]).toEqual(Array(64).fill(0));
  });

  test("a save that starts just before a lock is kept", async () => {
    const { stores } = await createTestVault();

    const save = stores.vault.saveItems([buildEntry({ title: "Late" })]);
    stores.session.lockVault();
    await save;
    await stores.session.submitPin(TEST_PIN);

    expect(listTitles(stores)).toEqual(["Late"]);
  });
});

describe("wrong PINs", () => {
  beforeEach(() => void jest.spyOn(Date, "now").mockReturnValue(1_000_000));

  test("the first leaves four attempts", async () => {
    const { stores } = await createLockedVault();

    expect(await stores.session.submitPin(WRONG_PIN)).toEqual({
      status: "wrongPin",
      remainingAttemptCount: 4,
    });
  });

  test("the fifth starts a lockout of 30 seconds", async () => {
    const { stores } = await createLockedVault();

    expect(await submitWrongPins(stores.session, 5)).toEqual({
      status: "lockedOut",
      lockoutUntil: 1_030_000,
    });
  });

  test("the sixth doubles the lockout", async () => {
    const { stores } = await createLockedVault();
    await submitWrongPins(stores.session, 5);
    advanceClock(30_000);

    expect(await stores.session.submitPin(WRONG_PIN)).toEqual({
      status: "lockedOut",
      lockoutUntil: 1_090_000,
    });
  });

  test("the lockout refuses the right PIN after a restart", async () => {
    const app = await createLockedVault();
    await submitWrongPins(app.stores.session, 5);

    const { stores } = await restartStores(app);

    expect(await stores.session.submitPin(TEST_PIN)).toEqual({
      status: "lockedOut",
      lockoutUntil: 1_030_000,
    });
  });

  test("a clock that moves back does not lengthen the lockout", async () => {
    const { stores } = await createLockedVault();
    await submitWrongPins(stores.session, 5);
    advanceClock(-500_000);

    expect(await stores.session.submitPin(TEST_PIN)).toEqual({ status: "lockedOut", lockoutUntil: 530_000 });
  });

  test("an attempt counts when the derivation is interrupted", async () => {
    const { services, stores } = await createLockedVault();
    jest.spyOn(services.cryptography, "derivePbkdf2Key").mockRejectedValueOnce(new Error("interrupted"));
    await stores.session.submitPin(WRONG_PIN).catch(() => undefined);

    expect(await stores.session.submitPin(WRONG_PIN)).toEqual({
      status: "wrongPin",
      remainingAttemptCount: 3,
    });
  });

  test("the right PIN resets the count", async () => {
    const { stores } = await createLockedVault();
    await submitWrongPins(stores.session, 4);
    await stores.session.submitPin(TEST_PIN);

    expect(await stores.session.submitPin(WRONG_PIN)).toEqual({
      status: "wrongPin",
      remainingAttemptCount: 4,
    });
  });
});

describe("changing the PIN", () => {
  test("the old PIN stops working", async () => {
    const { stores } = await createTestVault();

    await stores.session.changePin("135790");

    expect(await stores.session.submitPin(TEST_PIN)).toMatchObject({ status: "wrongPin" });
  });

  test("a lock during the derivation leaves a working new PIN", async () => {
    const { stores } = await createTestVault({ items: [buildEntry({ title: "Bank" })] });

    const change = stores.session.changePin("135790");
    await Promise.resolve();
    stores.session.lockVault();
    await change;
    await stores.session.submitPin("135790");

    expect(listTitles(stores)).toEqual(["Bank"]);
  });
});

describe("biometrics", () => {
  async function createBiometricVault() {
    const app = await createTestVault();
    await app.stores.session.enableBiometrics("prompt");
    app.stores.session.lockVault();
    return app;
  }

  test("a passed prompt unlocks", async () => {
    const { stores } = await createBiometricVault();

    await stores.session.submitBiometrics("prompt");

    expect(stores.session.getState().status).toBe("unlocked");
  });

  test("a cancelled prompt stays locked", async () => {
    const { services, stores } = await createBiometricVault();
    services.biometrics.showPrompt = async () => false;

    await stores.session.submitBiometrics("prompt");

    expect(stores.session.getState()).toMatchObject({ status: "locked", biometricEnabled: true });
  });

  test("a changed enrolment turns biometrics off", async () => {
    const { services, stores } = await createBiometricVault();
    await services.biometrics.deleteSecret();

    await stores.session.submitBiometrics("prompt");

    expect(stores.session.getState()).toMatchObject({ status: "locked", biometricEnabled: false });
  });
});

describe("stored state at launch", () => {
  test("keychain items without a database lead to onboarding", async () => {
    const app = await createLockedVault();
    app.services.sqlite.exec("DELETE FROM key_slots");

    const { stores } = await restartStores(app);

    expect(stores.session.getState().status).toBe("onboarding");
  });

  test("a database without keychain items reports unavailable keys", async () => {
    const app = await createLockedVault();
    app.services.keychain.values.clear();

    const { stores } = await restartStores(app);

    expect(stores.session.getState().status).toBe("keysUnavailable");
  });

  test("a damaged key slot is not reported as a wrong PIN", async () => {
    const { services, stores } = await createLockedVault();
    services.sqlite.exec("UPDATE key_slots SET envelope = zeroblob(61)");

    expect(await stores.session.submitPin(TEST_PIN)).toEqual({ status: "keysUnavailable" });
  });

  test("a keychain read error is reported", async () => {
    const app = await createLockedVault();
    jest.spyOn(app.services.keychain, "getItem").mockRejectedValue(new Error("keychain unavailable"));

    const { stores } = await restartStores(app);

    expect(stores.session.getState().status).toBe("readFailed");
  });

  test("createVault refuses to overwrite a vault", async () => {
    const { stores } = await createLockedVault();

    await expect(stores.session.createVault("135790")).rejects.toThrow("would overwrite");
  });
});

test("erasing leaves no row", async () => {
  const { services, stores } = await createLockedVault();

  await stores.session.eraseVault();

  const tableNames = services.sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all();
  expect(
    tableNames.flatMap((tableName) => services.sqlite.prepare(`SELECT * FROM ${String(tableName)}`).all()),
  ).toEqual([]);
});
