import { buildEntry } from "@tests/support/builders";

import { isBackupReminderDue } from "./backupReminder";

const DAY_MS = 86_400_000;
const NO_TIMES = { lastBackupAt: null, lastSyncAt: null, reminderDismissedAt: null };

test.each([
  ["29 days after a change", 129, {}, false],
  ["30 days after a change", 130, {}, true],
  ["when the last backup precedes the change", 130, { lastBackupAt: 99 * DAY_MS }, true],
  ["when an old backup holds the change", 400, { lastBackupAt: 101 * DAY_MS }, false],
  ["when the change was synced", 400, { lastSyncAt: 101 * DAY_MS }, false],
  ["29 days after a dismissal", 159, { reminderDismissedAt: 130 * DAY_MS }, false],
  ["30 days after a dismissal", 160, { reminderDismissedAt: 130 * DAY_MS }, true],
])("the reminder %s", (_situation, dayNumber, times, isExpected) => {
  const items = [buildEntry({ updatedAt: 100 * DAY_MS })];

  expect(isBackupReminderDue(items, { ...NO_TIMES, ...times }, dayNumber * DAY_MS)).toBe(isExpected);
});
