// Runs one of OPERATIONS and receives SIGKILL at `killPoint`. A step is one call to SQLite or the keychain.
// If the operation resolves first, the process prints its step count and is killed then.
import { once } from "node:events";
import { writeSync } from "node:fs";
import { Worker } from "node:worker_threads";

import { createDiskServices } from "./diskServices";
import { buildEntries, createUnlockedStores, OPERATIONS } from "./operations";

/** A second thread sends the signal, so that it can arrive inside a synchronous SQLite call. */
const KILL_THREAD_SOURCE = `
  const { parentPort, workerData } = require("node:worker_threads");
  parentPort.postMessage("ready");
  Atomics.wait(workerData.trigger, 0, 0);
  Atomics.wait(workerData.trigger, 0, 1, workerData.delayMs);
  process.kill(process.pid, "SIGKILL");
`;

const { operationName, directory, killPoint } = JSON.parse(process.argv[2]);
const trigger = new Int32Array(new SharedArrayBuffer(4));
let stepCount: number | null = null;

function killProcess() {
  process.kill(process.pid, "SIGKILL");
}

function countStep() {
  if (stepCount === null) return;
  if (stepCount === killPoint?.stepIndex) {
    if (killPoint.delayMs === 0) killProcess();
    Atomics.store(trigger, 0, 1);
    Atomics.notify(trigger, 0);
  }
  stepCount += 1;
}

function addStepCounting(service: Record<string, Function>) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...args) => {
        countStep();
        return method(...args);
      },
    ]),
  );
}

async function runUntilKilled() {
  const killThread = new Worker(KILL_THREAD_SOURCE, { eval: true, workerData: { trigger, ...killPoint } });
  await once(killThread, "message");

  const services = createDiskServices(directory);
  // A small cache makes SQLite write uncommitted pages to the file, as a large transaction does.
  services.sqlite.pragma("cache_size = 10");
  const stores = await createUnlockedStores(buildEntries("Existing"), {
    ...services,
    keychain: addStepCounting(services.keychain),
    openSqlConnection: async () => addStepCounting(await services.openSqlConnection()),
  });
  const runOperation = await OPERATIONS[operationName](stores);

  stepCount = 0;
  await runOperation();
  writeSync(process.stdout.fd, String(stepCount));
  killProcess();
}

void runUntilKilled();
