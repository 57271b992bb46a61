import fc from "fast-check";

import { nodeCryptography } from "../../dev/node/nodeCryptography";
import { decryptBackupFile, encryptBackupFile } from "./backupFile";
import { DecryptionError } from "./envelope";

const PASSWORD = "maple orbit café lantern";
const FRAMES = [{ createdAt: 1 }, ["first"], ["other"]];

// The key still depends on the iteration count, but hundreds of derivations fit in a test.
const cryptography = {
  ...nodeCryptography,
  derivePbkdf2Key: (password, salt, iterationCount) =>
    nodeCryptography.derivePbkdf2Key(password, Buffer.concat([salt, Buffer.from(String(iterationCount))]), 1),
};

function encryptFrames() {
  return encryptBackupFile(cryptography, PASSWORD, FRAMES, async () => {});
}

function decryptFrames(file, password = PASSWORD) {
  return decryptBackupFile(cryptography, password, file, async () => {});
}

test("a password with decomposed accents opens the file", async () => {
  expect(await decryptFrames(await encryptFrames(), PASSWORD.normalize("NFD"))).toEqual(FRAMES);
});

test("a wrong password fails", async () => {
  await expect(decryptFrames(await encryptFrames(), "wrong")).rejects.toThrow(DecryptionError);
});

test("truncation to any length fails", async () => {
  const file = await encryptFrames();

  for (const length of file.keys())
    await expect(decryptFrames(file.subarray(0, length))).rejects.toThrow(DecryptionError);
});

test("a change to any byte fails", async () => {
  const file = await encryptFrames();

  for (const byteIndex of file.keys()) {
    await expect(decryptFrames(file.with(byteIndex, file[byteIndex] ^ 1))).rejects.toThrow(DecryptionError);
  }
});

test.each([0, 599_999, 4_000_000_000])("an iteration count of %i is refused", async (iterationCount) => {
  const file = await encryptFrames();
  new DataView(file.buffer).setUint32(9, iterationCount);

  await expect(decryptFrames(file)).rejects.toThrow(`iterationCount ${iterationCount} is outside`);
});

test("arbitrary bytes after any prefix of a backup fail", async () => {
  const file = await encryptFrames();

  await fc.assert(
    fc.asyncProperty(
      fc.nat(file.length),
      fc.uint8Array({ minLength: 2, maxLength: 200, size: "max" }),
      async (prefixLength, bytes) => {
        await expect(
          decryptFrames(Uint8Array.of(...file.subarray(0, prefixLength), ...bytes)),
        ).rejects.toThrow(DecryptionError);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
