import { buildEntry, buildSubscription } from "@tests/support/builders";

import { findRenewalAfterCardExpiry, listStillBilledSubscriptions } from "./links";

const TODAY = "2027-01-08";

test("only a linked subscription with a future charge is still billed", () => {
  const billedSubscription = buildSubscription({ linkedEntryId: "login" });
  const subscriptions = [
    billedSubscription,
    buildSubscription({ linkedEntryId: "login", active: false }),
    buildSubscription({ linkedEntryId: "login", endDate: "2027-01-15" }),
    buildSubscription({ linkedEntryId: "other login" }),
  ];

  expect(listStillBilledSubscriptions(subscriptions, ["login"], TODAY)).toEqual([billedSubscription]);
});

test.each([
  { expiry: "12/2026", cycle: "monthly", nextRenewal: "2027-01-15", expectedDate: "2027-01-15" },
  { expiry: "01/2027", cycle: "monthly", nextRenewal: "2027-01-31", expectedDate: "2027-02-28" },
  { expiry: "08/2027", cycle: "yearly", nextRenewal: "2027-09-01", expectedDate: "2027-09-01" },
  { expiry: "08/2027", cycle: "yearly", nextRenewal: "2027-08-31", expectedDate: null },
  { expiry: "08/2027", cycle: "monthly", nextRenewal: "2027-01-15", expectedDate: null },
  { expiry: "soon", cycle: "monthly", nextRenewal: "2027-01-15", expectedDate: null },
])(
  "a card with expiry $expiry, charged $cycle from $nextRenewal, warns of $expectedDate",
  ({ expiry, expectedDate, ...values }) => {
    const card = buildEntry({ type: "card", fields: { expiry } });
    const subscription = buildSubscription({ ...values, paymentCardId: card.id });

    expect(findRenewalAfterCardExpiry(subscription, card, TODAY)).toBe(expectedDate);
  },
);
