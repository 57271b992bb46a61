import { createStore } from "zustand/vanilla";

import { listOverdueReminders, planReminders } from "@/domain/subscriptions/reminderPlan";
import type { Subscription } from "@/domain/subscriptions/subscription";
import type { Services } from "@/services";
import type { NotificationPermission } from "@/services/notifications";
import { createTaskQueue } from "@/storage/taskQueue";

import type { CoreStores } from "./coreStores";
import { createReminderNotification, isNotificationOfReminder } from "./reminderNotification";
import { ignoreError, type ReadonlyStore } from "./store";

/** Keeps planning out of the frames that follow a save or an unlock, and merges a burst of changes. */
const RECONCILE_DELAY_MS = 300;

interface ReminderState {
  permission: NotificationPermission;
  hasSchedulingFailed: boolean;
}

/** Keeps the system's scheduled notifications equal to the reminder plan. They stay scheduled while locked. */
export interface ReminderStore extends ReadonlyStore<ReminderState> {
  /** Runs by itself after every relevant change. It never rejects; a failure sets `hasSchedulingFailed`. */
  reconcileReminders: () => Promise<void>;
  /** Shows the system's prompt, unless the user has already answered it. It never rejects. */
  requestPermission: () => Promise<void>;
}

export function createReminderStore(
  { appLifecycle, notifications }: Services,
  { autoLock, locale, routeRequests, session, settings, vault }: CoreStores,
): ReminderStore {
  // The permission is assumed until it is read, so that no warning flashes at unlock.
  const store = createStore<ReminderState>(() => ({ permission: "granted", hasSchedulingFailed: false }));
  const enqueueTask = createTaskQueue();
  let reconcileTimer: ReturnType<typeof setTimeout> | undefined;

  function registerChannel(): Promise<void> {
    return notifications.registerChannel(locale.i18n.t("subscriptions.reminders.channelName"));
  }

  async function replaceNotifications(subscriptions: Subscription[]): Promise<void> {
    const scheduledNotifications = await notifications.listScheduled();
    const now = Date.now();
    const timeZoneName = notifications.getTimeZone();
    const textOptions = {
      t: locale.i18n.t,
      formatLocale: locale.getState().formatLocale,
      showsDetails: settings.getState().showReminderDetails,
    };
    const overdueReminders = listOverdueReminders(subscriptions, now, timeZoneName);
    const requests = planReminders(subscriptions, now, timeZoneName).map((reminder) =>
      createReminderNotification(reminder, textOptions),
    );

    for (const scheduled of scheduledNotifications) {
      const isPlanned = requests.some((request) => request.id === scheduled.id);
      const isOverdue = overdueReminders.some((reminder) =>
        isNotificationOfReminder(scheduled, reminder, textOptions),
      );
      if (!isPlanned && !isOverdue) await notifications.cancelNotification(scheduled.id);
    }

    if (requests.length > 0) await registerChannel();
    for (const request of requests) {
      const scheduled = scheduledNotifications.find(({ id }) => id === request.id);
      const isCurrent = scheduled?.title === request.title && scheduled.body === request.body;
      if (!isCurrent) await notifications.scheduleNotification(request);
    }
  }

  function reconcileReminders(): Promise<void> {
    return session.getState().status === "unlocked" ? enqueueReconciliation() : Promise.resolve();
  }

  function enqueueReconciliation(): Promise<void> {
    clearTimeout(reconcileTimer);
    reconcileTimer = undefined;
    // Read now, because a lock empties the list, and an empty list would cancel every reminder.
    const { subscriptions } = vault.getState();
    return enqueueTask(async () => {
      const permission = await notifications.getPermission();
      store.setState({ permission });
      await replaceNotifications(permission === "granted" ? subscriptions : []);
    }).then(
      () => store.setState({ hasSchedulingFailed: false }),
      () => store.setState({ hasSchedulingFailed: true }),
    );
  }

  function scheduleReconciliation(): void {
    reconcileTimer ??= setTimeout(() => void enqueueReconciliation(), RECONCILE_DELAY_MS);
  }

  function flushReconciliation(): void {
    if (reconcileTimer !== undefined) void enqueueReconciliation();
  }

  async function promptForPermission(): Promise<void> {
    if ((await notifications.getPermission()) !== "undetermined") return;
    await registerChannel();
    await autoLock.runWithSystemDialog(notifications.requestPermission);
    await reconcileReminders();
  }

  session.addUnlockedEffect(() => {
    scheduleReconciliation();
    const unsubscribers = [
      vault.subscribe((state, previous) => {
        if (state.subscriptions !== previous.subscriptions) scheduleReconciliation();
      }),
      settings.subscribe((state, previous) => {
        if (state.showReminderDetails !== previous.showReminderDetails) scheduleReconciliation();
      }),
      locale.subscribe(scheduleReconciliation),
      // The permission and the time zone change outside the app, and timers stop in the background.
      appLifecycle.subscribe((visibility) =>
        visibility === "active" ? scheduleReconciliation() : flushReconciliation(),
      ),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      flushReconciliation();
    };
  });

  session.subscribe(({ status }, previous) => {
    const isErased = status === "onboarding" && previous.status !== "onboarding";
    if (isErased) enqueueTask(notifications.clearNotifications).catch(ignoreError);
  });

  notifications.addTapListener((subscriptionId) =>
    routeRequests.requestRoute({ name: "SubscriptionDetail", params: { subscriptionId } }),
  );

  return {
    ...store,
    reconcileReminders,
    requestPermission: () => promptForPermission().catch(ignoreError),
  };
}
