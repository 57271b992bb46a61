import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { singleIterationCryptography } from "../../dev/node/nodeCryptography";
import { createNodeServices } from "../../dev/node/nodeServices";

/** Each item is replaced atomically, as in the phone's keychain. */
function createFileKeychain(directory: string) {
  const getPath = (key: string) => join(directory, key);
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), "utf8") : null),
    async setItem(key, value) {
      writeFileSync(getPath("pending"), value);
      renameSync(getPath("pending"), getPath(key));
    },
    removeItem: async (key) => rmSync(getPath(key), { force: true }),
  };
}

/** Services whose database and keychain are files in `directory`, so that they outlive the process. */
export function createDiskServices(directory: string) {
  return {
    ...createNodeServices(join(directory, "vault.db")),
    cryptography: singleIterationCryptography,
    keychain: createFileKeychain(directory),
  };
}
