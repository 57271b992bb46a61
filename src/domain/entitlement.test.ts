import { deriveEntitlement } from "./entitlement";

function buildPurchase(values = {}) {
  return { productId: "app.keydue.premium.monthly", state: "purchased", expiresAt: null, ...values };
}

test("an account without purchases is free", () => {
  expect(deriveEntitlement([])).toEqual({
    tier: "free",
    productId: null,
    expiresAt: null,
    inactiveReason: null,
  });
});

test.each(["app.keydue.premium.monthly", "app.keydue.premium.yearly"])("%s grants Premium", (productId) => {
  const entitlement = deriveEntitlement([buildPurchase({ productId, expiresAt: 1_900_000_000_000 })]);

  expect(entitlement).toEqual({
    tier: "premium",
    productId,
    expiresAt: 1_900_000_000_000,
    inactiveReason: null,
  });
});

test("a purchase in its grace period grants Premium after expiresAt", () => {
  expect(deriveEntitlement([buildPurchase({ expiresAt: 1 })]).tier).toBe("premium");
});

test("an unknown product grants nothing", () => {
  expect(deriveEntitlement([buildPurchase({ productId: "app.keydue.other" })]).tier).toBe("free");
});

test.each(["pending", "suspended"])("a %s purchase is free and gives the reason", (state) => {
  expect(deriveEntitlement([buildPurchase({ state })])).toMatchObject({
    tier: "free",
    inactiveReason: state,
  });
});

test.each(["pending", "suspended", "unverified"])(
  "an active purchase takes precedence over a %s one",
  (state) => {
    expect(deriveEntitlement([buildPurchase({ state }), buildPurchase()]).tier).toBe("premium");
  },
);

test("an unverified purchase fails the verification", () => {
  expect(() => deriveEntitlement([buildPurchase({ state: "unverified" })])).toThrow("is unverified");
});
