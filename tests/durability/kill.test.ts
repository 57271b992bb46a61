import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { faker } from "@faker-js/faker/locale/base";
import { readVaultContents, startStores, TEST_PIN } from "@tests/support/testVault";
import { dequal } from "dequal";

import { isTrashed } from "@/domain/itemBase";
import { countOutboxRows } from "@/storage/outbox";
import { readConnection } from "@/sync/connection";

import { createDiskServices } from "./diskServices";
import { NEW_PIN, OPERATIONS } from "./operations";

const OPERATION_NAMES = Object.keys(OPERATIONS);
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 56);
const KILL_COUNT_PER_OPERATION = Math.ceil(KILL_COUNT / OPERATION_NAMES.length);
const KILL_SEED = Number(process.env.KILL_SEED ?? 1);
const KILL_TIMEOUT_MS = 30_000;
const CHILD_BUNDLE_PATH = "build/durabilityChild.cjs";

/** Launches the app on `directory` and returns its state, without the random ids. */
async function readStoredState(directory) {
  const { services, stores } = await startStores(createDiskServices(directory));
  const acceptedPins = [];
  for (const pin of [TEST_PIN, NEW_PIN]) {
    if ((await stores.session.submitPin(pin)).status === "accepted") acceptedPins.push(pin);
  }
  const vault = stores.session.getVault();
  const describeItem = (item) => `${item.title}, ${item.password}, ${isTrashed(item)}`;
  const state = {
    acceptedPins,
    damagedRecordCount: vault.countDamagedRecords(),
    items: vault.listItems().map(describeItem).sort(),
    versions: (await readVaultContents(stores)).records.map(({ item }) => describeItem(item)).sort(),
    outboxRowCount: await vault.runTransaction(({ sql }) => countOutboxRows(sql)),
    isPaired: (await vault.runTransaction(readConnection)) !== null,
    integrity: services.sqlite.pragma("integrity_check", { simple: true }),
  };
  stores.session.lockVault();
  return state;
}

/** `stepCount` is null when the signal arrived before the operation resolved. */
async function killOperation(operationName, killPoint) {
  const directory = mkdtempSync(join(tmpdir(), "keydue-kill-"));
  const { signal, stdout, stderr } = spawnSync(
    process.execPath,
    [CHILD_BUNDLE_PATH, JSON.stringify({ operationName, directory, killPoint })],
    { encoding: "utf8", timeout: KILL_TIMEOUT_MS },
  );
  if (signal !== "SIGKILL") throw new Error(`child signal is ${signal}, expected SIGKILL:\n${stderr}`);
  const state = await readStoredState(directory);
  rmSync(directory, { recursive: true });
  return { state, stepCount: stdout ? Number(stdout) : null };
}

function generateKillPoint(stepCount) {
  return {
    stepIndex: faker.number.int(stepCount - 1),
    delayMs: faker.number.float() * faker.helpers.arrayElement([0, 0.1, 1, 5]),
  };
}

beforeAll(() => {
  execFileSync("node_modules/.bin/esbuild", [
    "tests/durability/childProcess.ts",
    "--bundle",
    "--platform=node",
    "--external:better-sqlite3",
    "--log-level=error",
    `--outfile=${CHILD_BUNDLE_PATH}`,
  ]);
});

test.each(OPERATION_NAMES)(
  "after SIGKILL during %s, the vault opens in the state before or after it",
  async (operationName) => {
    const before = await killOperation(operationName, { stepIndex: 0, delayMs: 0 });
    const after = await killOperation(operationName, null);
    expect(after.state).not.toEqual(before.state);
    expect([before.state, after.state]).toMatchObject(
      Array(2).fill({ damagedRecordCount: 0, integrity: "ok" }),
    );

    faker.seed(KILL_SEED);
    let interruptedCount = 0;
    while (interruptedCount < KILL_COUNT_PER_OPERATION) {
      const killPoint = generateKillPoint(after.stepCount);
      const { state, stepCount } = await killOperation(operationName, killPoint);

      const isInterrupted = stepCount === null;
      const expectedState = isInterrupted && dequal(state, before.state) ? before.state : after.state;
      expect({ killPoint, state }).toEqual({ killPoint, state: expectedState });
      if (isInterrupted) interruptedCount += 1;
    }
  },
  KILL_COUNT_PER_OPERATION * KILL_TIMEOUT_MS,
);
