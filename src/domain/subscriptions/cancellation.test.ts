import { buildSubscription } from "@tests/support/builders";

import { getCancellationChanges, getYearlySaving, sumYearlySavings } from "./cancellation";

const TODAY = "2027-01-08";

function buildCancelledSubscription(values) {
  return buildSubscription({ ...getCancellationChanges(TODAY), ...values });
}

test("the saving is a year at the price of the next charge", () => {
  const subscription = buildCancelledSubscription({
    priceChanges: [{ effectiveDate: "2027-01-15", amount: "12" }],
  });

  expect(getYearlySaving(subscription, TODAY).toString()).toBe("144");
});

test("the saving counts no charge after the end date", () => {
  const subscription = buildCancelledSubscription({ endDate: "2027-03-01" });

  expect(getYearlySaving(subscription, TODAY).toString()).toBe("20");
});

test("the sum converts cancelled subscriptions and leaves out inactive ones", () => {
  const subscriptions = [
    buildCancelledSubscription({ currency: "EUR" }),
    buildSubscription({ active: false }),
  ];

  const saving = sumYearlySavings(subscriptions, { homeCurrency: "USD", rates: { EUR: 0.8 } }, TODAY);

  expect(saving.toString()).toBe("150");
});
