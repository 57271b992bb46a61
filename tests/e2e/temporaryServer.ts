import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");

/** Starts the real server on its own MySQL database. `stopServer` drops the database. */
export async function startTemporaryServer() {
  const python = spawn(path.join(SERVER_DIRECTORY, ".venv/bin/python"), ["-m", "dev.temporary_server"], {
    cwd: SERVER_DIRECTORY,
  });
  await once(python, "spawn");
  const exit = once(python, "exit");
  const errorOutput = text(python.stderr);
  const lines = createInterface({ input: python.stdout })[Symbol.asyncIterator]();

  async function readLine(): Promise<string> {
    const { value, done } = await lines.next();
    if (done) throw new Error(`dev.temporary_server exited early:\n${await errorOutput}`);
    return value;
  }

  return {
    apiUrl: await readLine(),
    async dumpTables(): Promise<Record<string, string[][]>> {
      python.stdin.write("dump\n");
      return JSON.parse(await readLine());
    },
    async stopServer() {
      python.stdin.end();
      await exit;
    },
  };
}
