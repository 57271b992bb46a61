import { buildSubscription } from "@tests/support/builders";

import { getFormChanges, getFormValues, suggestNextRenewal } from "./subscriptionForm";
import { createSubscriptionSchema } from "./subscriptionSchema";

const TODAY = "2027-02-20";
const NOW = Date.parse("2027-02-20T12:00Z");

function getChanges(editedValues, storedValues = {}, today = TODAY) {
  const subscription = buildSubscription(storedValues);
  const initialValues = getFormValues(subscription, today, "de");
  return getFormChanges(subscription, { ...initialValues, ...editedValues, initialValues }, "de", NOW);
}

test("a renewal that has advanced is not an edit", () => {
  expect(getChanges({}, { amount: "9.99", nextRenewal: "2027-01-31" })).toEqual({});
});

test("an edit keeps the date of a finished trial", () => {
  expect(getChanges({ amount: "1.299,00" }, { trialEndDate: "2027-01-15" })).toEqual({ amount: "1299.00" });
});

test("a new cycle starts from the renewal that the form shows", () => {
  expect(getChanges({ cycle: "yearly" })).toEqual({ cycle: "yearly", nextRenewal: "2027-03-15" });
});

test("a new reminder period records the time of the edit", () => {
  expect(getChanges({ remindDaysBefore: 30 })).toEqual({ remindDaysBefore: 30, rescheduledAt: NOW });
});

test("moving the end of a trial moves the first charge", () => {
  const changes = getChanges(
    { nextRenewal: "2027-02-25" },
    { nextRenewal: "2027-03-01", trialEndDate: "2027-03-01" },
  );

  expect(changes).toEqual({ nextRenewal: "2027-02-25", trialEndDate: "2027-02-25", rescheduledAt: NOW });
});

test("activating a cancelled subscription clears its cancellation", () => {
  const changes = getChanges({ active: true }, { active: false, cancellationDate: "2027-02-01" });

  expect(changes).toEqual({ active: true, cancellationDate: null });
});

test("price changes are stored oldest first", () => {
  const priceChanges = [
    { effectiveDate: "2027-09-01", amount: "14" },
    { effectiveDate: "2027-03-01", amount: "12,50" },
  ];

  expect(getChanges({ priceChanges }).priceChanges.map((change) => change.amount)).toEqual(["12.50", "14"]);
});

test.each([
  ["2025-05-31", "2027-02-28"],
  ["2027-02-20", "2027-03-20"],
  ["2027-04-02", "2027-04-02"],
])("a monthly subscription that starts on %s is next charged on %s", (startDate, expectedDate) => {
  expect(suggestNextRenewal({ startDate, cycle: "monthly" }, TODAY)).toBe(expectedDate);
});

test("a yearly subscription's trial is suggested to end after a week", () => {
  expect(suggestNextRenewal({ startDate: TODAY, cycle: "yearly", isInTrial: true }, TODAY)).toBe(
    "2027-02-27",
  );
});

const priceChange = { effectiveDate: "2027-03-01", amount: "12" };

test.each([
  [{ name: "  " }, "nameRequired"],
  [{ amount: "-5" }, "amountInvalid"],
  [{ amount: "9.999" }, "amountTooPrecise"],
  [{ amount: "15.000", currency: "EUR" }, "amountTooPrecise"],
  [{ amount: "1.000", currency: "JPY" }, "amountHasDecimals"],
  [{ amount: "9.5", currency: "JPY" }, "amountHasDecimals"],
  [{ nextRenewal: "2027-01-14" }, "dateBeforeStart"],
  [{ endDate: "2027-01-14" }, "dateBeforeStart"],
  [{ priceChanges: [{ ...priceChange, amount: "" }] }, "amountRequired"],
  [{ priceChanges: [priceChange, priceChange] }, "dateDuplicated"],
])("%j is rejected with %s", (values, expectedCode) => {
  const initialValues = getFormValues(buildSubscription(), TODAY, "en");
  const form = { ...initialValues, ...values, initialValues };

  expect(() => createSubscriptionSchema("en").validateSync(form)).toThrow(expectedCode);
});

test("a new start date keeps a month-end renewal", () => {
  const changes = getChanges({ startDate: "2026-06-05" }, { nextRenewal: "2027-01-31" });

  expect(changes).toEqual({ startDate: "2026-06-05" });
});

test("replacing a start date that was the anchor keeps the renewal that the form shows", () => {
  const storedValues = { startDate: "2027-01-31", nextRenewal: "2027-02-28" };

  const changes = getChanges({ startDate: "2026-06-05" }, storedValues, "2027-05-10");

  expect(changes).toEqual({ startDate: "2026-06-05", nextRenewal: "2027-05-31" });
});
