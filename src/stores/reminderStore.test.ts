import { waitFor } from "@testing-library/react-native";
import { buildSubscription } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import { setClock } from "@tests/support/setClock";
import { createPairedPhone, createSyncedPhone, syncPhones } from "@tests/support/syncPhones";
import { createTestVault } from "@tests/support/testVault";

import { createFakeNotifications } from "../../dev/fakeNotifications";

async function createScheduledVault() {
  setClock("2027-01-08T12:00Z");
  const notifications = Object.assign(createFakeNotifications(), { timeZone: "UTC" });
  const subscription = buildSubscription({ name: "Netflix", amount: "17.99" });
  const app = await createTestVault({ items: [subscription], services: { notifications } });
  await app.stores.reminders.reconcileReminders();
  return { ...app, notifications, subscriptionId: subscription.id };
}

/** `expectedTime` is undefined for no reminder. */
function expectFirstTrigger(notifications, expectedTime) {
  return waitFor(
    async () => {
      const [request] = await notifications.listScheduled();
      expect(request?.triggerAt).toBe(expectedTime && Date.parse(expectedTime));
    },
    { timeout: 15_000 },
  );
}

test("by default a reminder holds no name or amount", async () => {
  const { notifications } = await createScheduledVault();

  const requests = await notifications.listScheduled();

  expect(requests[0]).toMatchObject({
    title: "A subscription renews in 3 days",
    body: "Tap to see which one.",
  });
  expect(JSON.stringify(requests)).not.toMatch(/Netflix|17\.99/);
});

test("the last reminder asks the user to open the app", async () => {
  const { notifications } = await createScheduledVault();

  expect((await notifications.listScheduled()).at(-1).body).toBe(
    "Open Keydue to see which one and to keep getting reminders.",
  );
});

test("the details setting rewrites the scheduled text", async () => {
  const { stores, notifications } = await createScheduledVault();

  await stores.settings.updateSettings({ showReminderDetails: true });

  await waitFor(
    async () => {
      const [request] = await notifications.listScheduled();
      expect(request).toMatchObject({ title: "Netflix renews in 3 days", body: "You'll be charged $17.99." });
    },
    { timeout: 15_000 },
  );
});

test("a language change rewrites the scheduled text", async () => {
  const { stores, notifications } = await createScheduledVault();
  await stores.settings.updateSettings({ showReminderDetails: true });
  await stores.reminders.reconcileReminders();

  await stores.settings.updateSettings({ language: "de" });

  await waitFor(async () => expect((await notifications.listScheduled())[0].body).toContain("17,99"), {
    timeout: 15_000,
  });
});

test("an edit reschedules the reminder", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();

  await stores.vault.updateItems([subscriptionId], { remindDaysBefore: 1 });

  await expectFirstTrigger(notifications, "2027-01-14T09:00Z");
});

test("an edit just before a lock is still scheduled", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();

  await stores.vault.updateItems([subscriptionId], { remindDaysBefore: 1 });
  stores.session.lockVault();

  await expectFirstTrigger(notifications, "2027-01-14T09:00Z");
});

test.each([{ active: false }, { deletedAt: 1 }])("the change %j cancels the reminders", async (changes) => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();

  await stores.vault.updateItems([subscriptionId], changes);

  await expectFirstTrigger(notifications, undefined);
});

test("restoring from the trash schedules the reminders again", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();
  await stores.vault.moveToTrash([subscriptionId]);
  await stores.reminders.reconcileReminders();

  await stores.vault.restoreFromTrash([subscriptionId]);

  await expectFirstTrigger(notifications, "2027-01-12T09:00Z");
});

test("restoring a backup reschedules the reminder", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();
  const password = "maple orbit cactus lantern";
  const backup = await stores.backup.openBackup(await stores.backup.createBackup(password), password);
  await stores.vault.updateItems([subscriptionId], { remindDaysBefore: 1 });
  await stores.reminders.reconcileReminders();

  await stores.backup.restoreBackup(backup, "replace");

  await expectFirstTrigger(notifications, "2027-01-12T09:00Z");
});

describe("with sync", () => {
  setUpFakeServer();

  test("an edit on another phone reschedules the reminder", async () => {
    setClock("2027-01-08T12:00Z");
    const subscription = buildSubscription();
    const firstPhone = await createSyncedPhone({ items: [subscription] });
    const secondPhone = await createPairedPhone(firstPhone);
    secondPhone.services.notifications.timeZone = "UTC";
    await secondPhone.stores.reminders.reconcileReminders();

    await firstPhone.stores.vault.updateItems([subscription.id], { remindDaysBefore: 1 });
    await syncPhones(firstPhone, secondPhone);

    await expectFirstTrigger(secondPhone.services.notifications, "2027-01-14T09:00Z");
  });
});

test("returning to the app in another time zone moves the reminders", async () => {
  const { services, notifications } = await createScheduledVault();

  services.appLifecycle.setVisibility("background");
  notifications.timeZone = "Asia/Tokyo";
  services.appLifecycle.setVisibility("active");

  await expectFirstTrigger(notifications, "2027-01-12T09:00+09:00");
});

test("reminders stay scheduled while the vault is locked", async () => {
  const { stores, notifications } = await createScheduledVault();

  stores.session.lockVault();
  await stores.reminders.reconcileReminders();

  expect(await notifications.listScheduled()).toHaveLength(25);
});

test("erasing the vault removes the reminders, those of a pending edit included", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();
  const clearNotifications = jest.spyOn(notifications, "clearNotifications");

  await stores.vault.updateItems([subscriptionId], { remindDaysBefore: 1 });
  await stores.session.eraseVault();
  await waitFor(() => expect(clearNotifications).toHaveBeenCalled());

  expect(await notifications.listScheduled()).toEqual([]);
});

test("an unchanged plan schedules nothing again", async () => {
  const { stores, notifications } = await createScheduledVault();
  const scheduleNotification = jest.spyOn(notifications, "scheduleNotification");

  await stores.reminders.reconcileReminders();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test("a due reminder that the system has not yet delivered is kept", async () => {
  const { stores, notifications } = await createScheduledVault();

  setClock("2027-01-12T09:10Z");
  await stores.reminders.reconcileReminders();

  await expectFirstTrigger(notifications, "2027-01-12T09:00Z");
});

test("a reminder is kept when 09:00 has passed only in the new time zone", async () => {
  const { stores, notifications } = await createScheduledVault();

  setClock("2027-01-12T05:00Z");
  notifications.timeZone = "Asia/Tokyo";
  await stores.reminders.reconcileReminders();

  await expectFirstTrigger(notifications, "2027-01-12T09:00Z");
});

test("turning details off also removes the name from an undelivered reminder", async () => {
  const { stores, notifications } = await createScheduledVault();
  await stores.settings.updateSettings({ showReminderDetails: true });
  await stores.reminders.reconcileReminders();

  setClock("2027-01-12T09:10Z");
  await stores.settings.updateSettings({ showReminderDetails: false });
  await stores.reminders.reconcileReminders();

  expect(JSON.stringify(await notifications.listScheduled())).not.toContain("Netflix");
});

test("unlocking right after a yearly reminder schedules the next one in a full plan", async () => {
  const { stores, notifications, subscriptionId } = await createScheduledVault();
  await stores.vault.updateItems([subscriptionId], { cycle: "yearly" });
  await stores.vault.saveItems([
    buildSubscription({ cycle: "weekly" }),
    buildSubscription({ cycle: "weekly" }),
  ]);

  setClock("2027-01-12T09:10Z");
  await stores.reminders.reconcileReminders();

  expect((await notifications.listScheduled()).at(-1)).toMatchObject({
    itemId: subscriptionId,
    triggerAt: Date.parse("2028-01-12T09:00Z"),
  });
});

test("a delivered reminder is not scheduled again", async () => {
  const { stores, notifications } = await createScheduledVault();
  await notifications.cancelNotification((await notifications.listScheduled())[0].id);

  setClock("2027-01-12T09:10Z");
  await stores.reminders.reconcileReminders();

  await expectFirstTrigger(notifications, "2027-02-12T09:00Z");
});

test("a scheduling failure is reported", async () => {
  const { stores, notifications } = await createScheduledVault();
  jest.spyOn(notifications, "listScheduled").mockRejectedValueOnce(new Error("scheduler unavailable"));

  await stores.reminders.reconcileReminders();

  expect(stores.reminders.getState().hasSchedulingFailed).toBe(true);
});
