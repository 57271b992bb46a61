import { buildSubscription } from "@tests/support/builders";

import { calculateForecast } from "./forecast";

function calculateTestForecast(...valuesList) {
  return calculateForecast(
    valuesList.map(buildSubscription),
    { homeCurrency: "USD", rates: { EUR: 0.8 } },
    "2027-01-08",
  );
}

function listMonthTotals(values) {
  return calculateTestForecast(values).months.map((month) => month.total.toNumber());
}

test("a yearly charge falls in one month, converted", () => {
  const totals = listMonthTotals({
    amount: "120",
    currency: "EUR",
    cycle: "yearly",
    nextRenewal: "2027-12-31",
  });

  expect(totals).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 150]);
});

test("a weekly subscription is charged four or five times a month, from today", () => {
  const totals = listMonthTotals({
    amount: "1",
    cycle: "weekly",
    startDate: "2027-01-01",
    nextRenewal: "2027-01-01",
  });

  expect(totals).toEqual([4, 4, 4, 5, 4, 4, 5, 4, 4, 5, 4, 5]);
});

test("the forecast follows a trial, a price change and an end date", () => {
  const totals = listMonthTotals({
    trialEndDate: "2027-03-15",
    priceChanges: [{ effectiveDate: "2027-05-15", amount: "12" }],
    endDate: "2027-08-01",
  });

  expect(totals).toEqual([0, 0, 10, 10, 12, 12, 12, 0, 0, 0, 0, 0]);
});

test("a month's charges are in date order", () => {
  const { months } = calculateTestForecast({ nextRenewal: "2027-01-20" }, { nextRenewal: "2027-01-16" });

  expect(months[0].charges.map((charge) => charge.date)).toEqual(["2027-01-16", "2027-01-20"]);
});

test("a charge without a rate is listed but not added", () => {
  const { months, unconvertedCount } = calculateTestForecast(
    { amount: "4" },
    { amount: "900", currency: "JPY" },
  );

  expect([months[0].charges.length, months[0].total.toString(), unconvertedCount]).toEqual([2, "4", 1]);
});
