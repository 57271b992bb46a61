import { SyncError } from "./syncError";
import { createSyncScheduler } from "./syncScheduler";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startScheduler({ error = null, random = 1 } = {}) {
  jest.spyOn(Math, "random").mockReturnValue(random);
  const controller = new AbortController();
  const runTimes = [];
  const scheduler = createSyncScheduler(async () => {
    runTimes.push(Date.now());
    if (error) throw error;
  }, controller.signal);
  scheduler.requestRun();
  return { scheduler, controller, runTimes };
}

test("a burst of requests causes one more run, a second later", async () => {
  const { scheduler, runTimes } = startScheduler();

  for (let index = 0; index < 100; index += 1) scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimes).toEqual([0, 1000]);
});

test("the backoff doubles up to two minutes", async () => {
  const { runTimes } = startScheduler({ error: new SyncError("unreachable") });

  await jest.advanceTimersByTimeAsync(400_000);

  expect(runTimes).toEqual([0, 2000, 6000, 14_000, 30_000, 62_000, 126_000, 246_000, 366_000]);
});

test("jitter shortens the backoff by at most half", async () => {
  const { runTimes } = startScheduler({ error: new SyncError("unreachable"), random: 0 });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(runTimes).toEqual([0, 1000, 3000, 7000]);
});

test("runNow skips the backoff", async () => {
  const { scheduler, runTimes } = startScheduler({ error: new SyncError("unreachable") });

  await scheduler.runNow();

  expect(runTimes).toEqual([0, 0]);
});

test("nothing runs before Retry-After has passed", async () => {
  const { scheduler, runTimes } = startScheduler({ error: new SyncError("rateLimited", 30_000) });

  await scheduler.runNow();
  await jest.advanceTimersByTimeAsync(40_000);

  expect(runTimes).toEqual([0, 32_000]);
});

test("a revoked token is not retried", async () => {
  const { runTimes } = startScheduler({ error: new SyncError("unauthorized") });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(runTimes).toEqual([0]);
});

test("aborting cancels the retry", async () => {
  const { controller } = startScheduler({ error: new SyncError("unreachable") });
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
