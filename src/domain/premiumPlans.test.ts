import { calculateYearlySavingPercent, listPlans } from "./premiumPlans";

function buildProduct(period, price = 1) {
  return { productId: `app.keydue.premium.${period}`, price, displayPrice: `$${price}` };
}

test("the yearly plan is listed first", () => {
  const plans = listPlans([buildProduct("monthly"), buildProduct("yearly")]);

  expect(plans.map(({ period }) => period)).toEqual(["yearly", "monthly"]);
});

test("an unknown product is not a plan", () => {
  expect(listPlans([buildProduct("weekly")])).toEqual([]);
});

test.each([
  { monthlyPrice: 10, yearlyPrice: 96, expectedPercent: 20 },
  { monthlyPrice: 1, yearlyPrice: 10, expectedPercent: 16 },
  { monthlyPrice: 1, yearlyPrice: 13, expectedPercent: 0 },
])(
  "$yearlyPrice a year saves $expectedPercent percent against $monthlyPrice a month",
  ({ monthlyPrice, yearlyPrice, expectedPercent }) => {
    const plans = listPlans([buildProduct("monthly", monthlyPrice), buildProduct("yearly", yearlyPrice)]);

    expect(calculateYearlySavingPercent(plans)).toBe(expectedPercent);
  },
);

test("there is no saving without a monthly plan", () => {
  expect(calculateYearlySavingPercent(listPlans([buildProduct("yearly")]))).toBe(0);
});
