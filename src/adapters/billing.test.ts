import { Linking, Platform } from "react-native";

import { KeydueBilling } from "../../modules/keydue-billing";
import { billing } from "./billing";

jest.mock("../../modules/keydue-billing", () => ({ KeydueBilling: {} }));

const PRODUCT_ID = "app.keydue.premium.yearly";

function buildPurchase(values = {}) {
  return { productId: PRODUCT_ID, state: "purchased", expiresAt: null, unacknowledgedToken: null, ...values };
}

function purchaseWithResult(status, purchases = []) {
  KeydueBilling.purchaseProduct.mockResolvedValue({ status, purchases });
  return billing.purchase(PRODUCT_ID);
}

beforeEach(() => {
  Object.assign(KeydueBilling, {
    acknowledgePurchase: jest.fn(async () => {}),
    getPurchases: jest.fn(async () => []),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(async () => {}),
  });
});

describe("purchase", () => {
  test("a completed purchase grants Premium before the store lists it", async () => {
    const result = await purchaseWithResult("completed", [buildPurchase()]);

    expect(result).toMatchObject({ status: "purchased", entitlement: { tier: "premium" } });
  });

  test.each(["cancelled", "pending"])("the native status %s is passed on", async (status) => {
    expect(await purchaseWithResult(status)).toEqual({ status });
  });

  test("an unpaid Google Play purchase is pending", async () => {
    const result = await purchaseWithResult("completed", [buildPurchase({ state: "pending" })]);

    expect(result).toEqual({ status: "pending" });
  });

  test("a product that the account already owns grants Premium", async () => {
    KeydueBilling.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await purchaseWithResult("alreadyOwned")).toMatchObject({ status: "purchased" });
  });

  test("a completed flow without a purchase rejects", async () => {
    await expect(purchaseWithResult("completed")).rejects.toThrow("grants no entitlement");
  });
});

describe("acknowledgement", () => {
  const newPurchase = buildPurchase({ unacknowledgedToken: "token-1" });

  test("follows a purchase", async () => {
    await purchaseWithResult("completed", [newPurchase]);

    expect(KeydueBilling.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("follows a verification that finds an unacknowledged purchase", async () => {
    KeydueBilling.getPurchases.mockResolvedValue([newPurchase, buildPurchase()]);

    await billing.getEntitlement();

    expect(KeydueBilling.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("is not sent for a pending purchase", async () => {
    await purchaseWithResult("completed", [{ ...newPurchase, state: "pending" }]);

    expect(KeydueBilling.acknowledgePurchase.mock.calls).toEqual([]);
  });

  test("can fail without failing the purchase", async () => {
    KeydueBilling.acknowledgePurchase.mockRejectedValue(new Error("responseCode is 2"));

    expect(await purchaseWithResult("completed", [newPurchase])).toMatchObject({ status: "purchased" });
  });
});

test("a failed query rejects instead of answering free", async () => {
  KeydueBilling.getPurchases.mockRejectedValue(new Error("responseCode is 2"));

  await expect(billing.getEntitlement()).rejects.toThrow("responseCode is 2");
});

test.each([
  ["ios", 1],
  ["android", 0],
])("restore on %s calls syncPurchases %i times", async (platform, expectedCallCount) => {
  jest.replaceProperty(Platform, "OS", platform);

  await billing.restore();

  expect(KeydueBilling.syncPurchases.mock.calls).toHaveLength(expectedCallCount);
});

test.each([
  ["ios", "https://apps.apple.com/account/subscriptions"],
  ["android", "https://play.google.com/store/account/subscriptions"],
])("the subscription settings on %s are at %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await billing.openSubscriptionSettings();

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
