import { buildSubscription } from "@tests/support/builders";

import { getSubscriptionStatus } from "./status";

test.each([
  [{ nextRenewal: "2027-01-15" }, { state: "billed", remainingDayCount: 7, isRenewingSoon: true }],
  [{ nextRenewal: "2027-01-16", remindDaysBefore: 30 }, { isRenewingSoon: false }],
  [{ nextRenewal: "2027-02-07", remindDaysBefore: 30, cycle: "yearly" }, { isRenewingSoon: true }],
  [{ endDate: "2027-01-15" }, { state: "ending", date: "2027-01-15" }],
  [{ endDate: "2027-01-08" }, { state: "ended", date: "2027-01-08" }],
  [
    { active: false, cancellationDate: "2027-01-02" },
    { state: "cancelled", date: "2027-01-02" },
  ],
  [{ active: false }, { state: "inactive" }],
])("on January 8 the status of %j is %j", (values, expectedStatus) => {
  expect(getSubscriptionStatus(buildSubscription(values), "2027-01-08")).toMatchObject(expectedStatus);
});
