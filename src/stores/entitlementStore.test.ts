import { waitFor } from "@testing-library/react-native";
import { advanceClock, createTestVault, restartStores } from "@tests/support/testVault";

import { FREE_ENTITLEMENT } from "@/domain/entitlement";

const PRODUCT_ID = "app.keydue.premium.monthly";
const PREMIUM_ENTITLEMENT = { ...FREE_ENTITLEMENT, tier: "premium", productId: PRODUCT_ID };

/** Leaves the next call of `methodName` pending. Returns the function that resolves it. */
function deferNextCall(billing, methodName) {
  let resolveCall;
  jest.spyOn(billing, methodName).mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

describe("the cache", () => {
  test("records when the store answered", async () => {
    jest.spyOn(Date, "now").mockReturnValue(1_800_000_000_000);

    const { stores } = await createTestVault();

    expect(stores.entitlement.getState().lastVerifiedAt).toBe(1_800_000_000_000);
  });

  test("gives Premium at launch before the store answers", async () => {
    const app = await createTestVault({ tier: "premium" });
    deferNextCall(app.services.billing, "getEntitlement");

    const { stores } = await restartStores(app);

    expect(stores.entitlement.getState().tier).toBe("premium");
  });

  test("is unchanged by a failed verification", async () => {
    const { services, stores } = await createTestVault({ tier: "premium" });
    const expectedState = stores.entitlement.getState();
    services.billing.setMode("unreachable");
    advanceClock(400 * 86_400_000);

    await stores.entitlement.verifyEntitlement();

    expect(stores.entitlement.getState()).toEqual(expectedState);
  });

  test.each(["{", '{"tier":"premium"}'])("is ignored when it holds %s", async (json) => {
    const app = await createTestVault();
    await app.services.preferences.setItem("entitlement", json);
    app.services.billing.setMode("unreachable");

    const { stores } = await restartStores(app);

    expect(stores.entitlement.getState()).toMatchObject({ tier: "free", lastVerifiedAt: null });
  });

  test("can fail to save without failing a purchase", async () => {
    const { services, stores } = await createTestVault();
    jest.spyOn(services.preferences, "setItem").mockRejectedValue(new Error("disk is full"));

    await stores.entitlement.purchaseProduct(PRODUCT_ID);

    expect(stores.entitlement.getState().tier).toBe("premium");
  });
});

describe("verification runs", () => {
  test("at launch", async () => {
    const app = await createTestVault({ tier: "premium" });
    await app.services.billing.setTier("free");

    const { stores } = await restartStores(app);

    await waitFor(() => expect(stores.entitlement.getState().tier).toBe("free"));
  });

  test("on foreground", async () => {
    const { services, stores } = await createTestVault({ tier: "premium" });
    services.appLifecycle.setVisibility("background");
    await services.billing.setTier("free");

    services.appLifecycle.setVisibility("active");

    await waitFor(() => expect(stores.entitlement.getState().tier).toBe("free"));
  });

  test("on a purchase update", async () => {
    const { services, stores } = await createTestVault();

    await services.billing.updatePurchase("purchased");

    await waitFor(() => expect(stores.entitlement.getState().tier).toBe("premium"));
  });
});

describe("answers out of order", () => {
  test("an older verification does not replace a newer one", async () => {
    const { services, stores } = await createTestVault();
    const resolveVerification = deferNextCall(services.billing, "getEntitlement");
    const olderVerification = stores.entitlement.verifyEntitlement();
    await services.billing.setTier("premium");
    await stores.entitlement.verifyEntitlement();

    resolveVerification(FREE_ENTITLEMENT);
    await olderVerification;

    expect(stores.entitlement.getState().tier).toBe("premium");
  });

  test("a verification that started during a purchase does not undo it", async () => {
    const { services, stores } = await createTestVault();
    const resolveVerification = deferNextCall(services.billing, "getEntitlement");
    const purchase = stores.entitlement.purchaseProduct(PRODUCT_ID);
    const verification = stores.entitlement.verifyEntitlement();
    await purchase;

    resolveVerification(FREE_ENTITLEMENT);
    await verification;

    expect(stores.entitlement.getState().tier).toBe("premium");
  });

  test("a verification that finished during a restore does not discard it", async () => {
    const { services, stores } = await createTestVault();
    const resolveRestore = deferNextCall(services.billing, "restore");
    const restore = stores.entitlement.restorePurchases();
    await stores.entitlement.verifyEntitlement();

    resolveRestore(PREMIUM_ENTITLEMENT);
    await restore;

    expect(stores.entitlement.getState().tier).toBe("premium");
  });

  test("a restore that started before a purchase does not undo it", async () => {
    const { services, stores } = await createTestVault();
    const resolveRestore = deferNextCall(services.billing, "restore");
    const restore = stores.entitlement.restorePurchases();
    await stores.entitlement.purchaseProduct(PRODUCT_ID);

    resolveRestore(FREE_ENTITLEMENT);
    await restore;

    expect(stores.entitlement.getState().tier).toBe("premium");
  });
});

test.each([
  ["purchase", "purchaseProduct"],
  ["restore", "restorePurchases"],
])("the store's %s dialog does not trigger an immediate auto-lock", async (billingMethod, storeAction) => {
  const { services, stores } = await createTestVault();
  await stores.session.setAutoLockSec(0);
  deferNextCall(services.billing, billingMethod);
  void stores.entitlement[storeAction](PRODUCT_ID);

  services.appLifecycle.setVisibility("background");
  services.appLifecycle.setVisibility("active");

  expect(stores.session.getState().status).toBe("unlocked");
});
