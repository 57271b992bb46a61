import { buildSubscription } from "@tests/support/builders";
import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  scheduleArbitrary,
  timeZoneArbitrary,
} from "@tests/support/scheduleArbitraries";
import fc from "fast-check";

import { addCalendarDays } from "./calendarDate";
import { planReminders } from "./reminderPlan";
import { listRenewalDates } from "./renewals";

const NOW = Date.parse("2027-01-08T12:00Z");

function buildMonthlySubscriptions(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSubscription({ createdAt: NOW, nextRenewal: `2027-01-${15 + (index % 15)}` }),
  );
}

function planFirstReminder(values, now, timeZone = "UTC") {
  const [reminder] = planReminders([buildSubscription({ createdAt: NOW, ...values })], now, timeZone);
  return new Date(reminder.triggerAt).toISOString();
}

test("in Tokyo a reminder is at 09:00 local time", () => {
  const triggerTime = planFirstReminder(
    { nextRenewal: "2027-05-15" },
    Date.parse("2027-05-09T16:30Z"),
    "Asia/Tokyo",
  );

  expect(triggerTime).toBe("2027-05-12T00:00:00.000Z");
});

test.each([
  ["2027-01-12T08:59Z", "2027-01-12T09:00:00.000Z"],
  ["2027-01-12T09:00Z", "2027-02-12T09:00:00.000Z"],
])("at %s the next reminder is at %s", (now, expectedTime) => {
  expect(planFirstReminder({}, Date.parse(now))).toBe(expectedTime);
});

test("a trial is announced before its first charge", () => {
  expect(planFirstReminder({ trialEndDate: "2027-01-22" }, NOW)).toBe("2027-01-19T09:00:00.000Z");
});

test("a trial shorter than its reminder period is announced the next morning", () => {
  expect(planFirstReminder({ trialEndDate: "2027-01-15", remindDaysBefore: 7 }, NOW)).toBe(
    "2027-01-09T09:00:00.000Z",
  );
});

test("a subscription added after its reminder time is announced the next morning", () => {
  const values = { cycle: "yearly", nextRenewal: "2027-01-28", remindDaysBefore: 30 };

  expect(planFirstReminder(values, NOW)).toBe("2027-01-09T09:00:00.000Z");
});

test("an edit that moves the reminder into the past is announced the next morning", () => {
  const values = { createdAt: 0, rescheduledAt: NOW, remindDaysBefore: 14 };

  expect(planFirstReminder(values, NOW)).toBe("2027-01-09T09:00:00.000Z");
});

test("an edit of another field does not repeat a trial's reminder", () => {
  const editedAt = Date.parse("2027-01-19T10:00Z");

  expect(planFirstReminder({ trialEndDate: "2027-01-22", updatedAt: editedAt }, editedAt)).toBe(
    "2027-02-19T09:00:00.000Z",
  );
});

test("a late reminder and a regular one on the same day are one reminder", () => {
  const subscription = buildSubscription({ createdAt: NOW, cycle: "weekly", remindDaysBefore: 13 });

  const reminders = planReminders([subscription], NOW, "UTC");

  expect(reminders.slice(0, 2)).toMatchObject([
    { reminderDate: "2027-01-09", renewalDate: "2027-01-15" },
    { reminderDate: "2027-01-16" },
  ]);
});

test("a reminder period can be longer than the cycle", () => {
  const [reminder] = planReminders(
    [buildSubscription({ createdAt: 0, cycle: "weekly", remindDaysBefore: 30 })],
    NOW,
    "UTC",
  );

  expect(reminder).toMatchObject({ reminderDate: "2027-01-13", renewalDate: "2027-02-12" });
});

test("15 monthly subscriptions have a reminder for each of their next four renewals", () => {
  const subscriptions = buildMonthlySubscriptions(15);

  const reminders = planReminders(subscriptions, NOW, "UTC");

  for (const subscription of subscriptions) {
    const ownReminders = reminders.filter((reminder) => reminder.subscription === subscription);
    expect(ownReminders.map((reminder) => reminder.renewalDate)).toEqual(
      listRenewalDates(subscription, "2027-01-08", "2027-04-30"),
    );
  }
});

test("at most 60 reminders are planned", () => {
  expect(planReminders(buildMonthlySubscriptions(100), NOW, "UTC")).toHaveLength(60);
});

test("a distant next reminder is chosen before the later ones of other subscriptions", () => {
  const yearlySubscription = buildSubscription({
    createdAt: NOW,
    cycle: "yearly",
    nextRenewal: "2027-12-20",
  });

  const reminders = planReminders([...buildMonthlySubscriptions(40), yearlySubscription], NOW, "UTC");

  expect(reminders.at(-1)).toMatchObject({ subscription: yearlySubscription, reminderDate: "2027-12-17" });
});

test("only the last reminder asks the user to open the app", () => {
  const reminders = planReminders(buildMonthlySubscriptions(15), NOW, "UTC");

  expect(reminders.filter((reminder) => reminder.asksToOpenApp)).toEqual([reminders[59]]);
});

test("the last reminder before an omitted one also asks the user to open the app", () => {
  const yearlySubscription = buildSubscription({
    createdAt: NOW,
    cycle: "yearly",
    nextRenewal: "2027-12-20",
  });

  const reminders = planReminders([...buildMonthlySubscriptions(15), yearlySubscription], NOW, "UTC");

  const askingReminders = reminders.filter((reminder) => reminder.asksToOpenApp);
  expect(askingReminders.map((reminder) => reminder.reminderDate)).toEqual(["2027-04-25", "2027-12-17"]);
});

describe("in every time zone", () => {
  const planArbitrary = fc
    .tuple(scheduleArbitrary, fc.nat(30), dateArbitrary, fc.nat(86_399_999), timeZoneArbitrary)
    .map(([schedule, remindDaysBefore, date, timeOfDayMs, timeZone]) => {
      const now = Date.parse(date) + timeOfDayMs;
      const subscription = buildSubscription({ ...schedule, remindDaysBefore, createdAt: 0 });
      // Swedish prints "2027-01-31 09:00".
      const localFormat = new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "short" });
      return { subscription, now, localFormat, reminders: planReminders([subscription], now, timeZone) };
    });

  test("each reminder is at 09:00, remindDaysBefore its renewal", () => {
    fc.assert(
      fc.property(planArbitrary, ({ subscription, reminders, localFormat }) => {
        expect(reminders.map(({ triggerAt }) => localFormat.format(triggerAt))).toEqual(
          reminders.map(
            ({ renewalDate }) => `${addCalendarDays(renewalDate, -subscription.remindDaysBefore)} 09:00`,
          ),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("the plan starts with the first reminder that is in the future", () => {
    fc.assert(
      fc.property(planArbitrary, ({ subscription, reminders, now, localFormat }) => {
        const expectedRenewal = listRenewalDates(subscription, "2022-01-01", "2035-01-01").find(
          (date) =>
            `${addCalendarDays(date, -subscription.remindDaysBefore)} 09:00` > localFormat.format(now),
        );

        expect(reminders[0].renewalDate).toBe(expectedRenewal);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test("tomorrow's renewal that is entered before 09:00 is announced today", () => {
  const now = Date.parse("2027-05-10T06:00Z");

  expect(planFirstReminder({ createdAt: now, nextRenewal: "2027-05-11" }, now)).toBe(
    "2027-05-10T09:00:00.000Z",
  );
});
