import { buildCategory, buildSubscription } from "@tests/support/builders";

import { convertAmount } from "./exchangeRates";
import { calculateTotals } from "./totals";

const NO_RATES = { homeCurrency: "USD", rates: {} };

function calculateTestTotals(valuesList, { today = "2027-01-08", categories = [] } = {}) {
  return calculateTotals(valuesList.map(buildSubscription), categories, NO_RATES, today);
}

test.each([
  ["weekly", "433.33", "5200"],
  ["monthly", "100.00", "1200"],
  ["quarterly", "33.33", "400"],
  ["yearly", "8.33", "100"],
])("100 %s is %s a month and exactly %s a year", (cycle, expectedMonthly, expectedYearly) => {
  const { monthlyCost, yearlyCost } = calculateTestTotals([{ amount: "100", cycle }]);

  expect([monthlyCost.toFixed(2), yearlyCost.toString()]).toEqual([expectedMonthly, expectedYearly]);
});

test("amounts add up as exact decimals", () => {
  expect(calculateTestTotals([{ amount: "0.1" }, { amount: "0.2" }]).monthlyCost.toString()).toBe("0.3");
});

test("an amount without a rate is left out and counted", () => {
  const totals = calculateTestTotals([{ amount: "4" }, { amount: "900", currency: "JPY" }]);

  expect([totals.monthlyCost.toString(), totals.unconvertedCount]).toEqual(["4", 1]);
});

test.each([
  ["EUR", "5"],
  ["GBP", "8"],
  ["USD", "4"],
])("8 %s is %s GBP when the rates have no USD key", (currency, expectedAmount) => {
  const conversion = { homeCurrency: "GBP", rates: { EUR: 0.8, GBP: 0.5 } };

  expect(convertAmount("8", currency, conversion).toString()).toBe(expectedAmount);
});

test("a conversion has no floating-point error", () => {
  const conversion = { homeCurrency: "GBP", rates: { EUR: 0.1, GBP: 0.3 } };

  expect(convertAmount("0.335", "EUR", conversion).toString()).toBe("1.005");
});

test.each([
  ["2027-01-14", "0", "10"],
  ["2027-01-15", "10", "0"],
])(
  "on %s a trial that ends on January 15 costs %s and will add %s",
  (today, expectedCost, expectedAddition) => {
    const totals = calculateTestTotals([{ trialEndDate: "2027-01-15" }], { today });

    expect([totals.monthlyCost.toString(), totals.trialMonthlyCost.toString()]).toEqual([
      expectedCost,
      expectedAddition,
    ]);
  },
);

test.each([
  ["2027-02-28", "10"],
  ["2027-03-01", "12"],
])("on %s a price that changes on March 1 is %s", (today, expectedCost) => {
  const priceChanges = [{ effectiveDate: "2027-03-01", amount: "12" }];

  expect(calculateTestTotals([{ priceChanges }], { today }).monthlyCost.toString()).toBe(expectedCost);
});

test("subscriptions that are never charged again cost nothing", () => {
  expect(calculateTestTotals([{ active: false }, { endDate: "2027-01-10" }]).yearlyCost.toString()).toBe("0");
});

test("a deleted category counts as no category", () => {
  const category = buildCategory({ name: "Video" });

  const { categoryCosts } = calculateTestTotals(
    [{ categoryId: category.id }, { categoryId: "deleted" }, { amount: "20" }],
    { categories: [category] },
  );

  expect(categoryCosts).toMatchObject([
    { category: undefined, share: 0.75 },
    { category, share: 0.25 },
  ]);
});

test("free subscriptions have no share of the chart", () => {
  expect(calculateTestTotals([{ amount: "0" }]).categoryCosts).toEqual([]);
});
