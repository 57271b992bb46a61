import { nodeCryptography } from "../../dev/node/nodeCryptography";
import { createEnvelopeCipher, DecryptionError } from "./envelope";
import { createNobleAesGcm } from "./keyWrapping";

const { createAesGcm, getRandomBytes } = nodeCryptography;
const key = getRandomBytes(32);
const cipher = createEnvelopeCipher(createAesGcm(key), "record", getRandomBytes);
const nobleCipher = createEnvelopeCipher(createNobleAesGcm(key), "record", getRandomBytes);

test("@noble decrypts an envelope of the native cipher", () => {
  expect(nobleCipher.decryptJson("id", cipher.encryptJson("id", { title: "Bücher" }))).toEqual({
    title: "Bücher",
  });
});

test("the native cipher decrypts an envelope of @noble", () => {
  expect(cipher.decryptJson("id", nobleCipher.encryptJson("id", ["日本語"]))).toEqual(["日本語"]);
});

test("equal plaintexts give different envelopes", () => {
  expect(cipher.encryptJson("id", "value")).not.toEqual(cipher.encryptJson("id", "value"));
});

test("an envelope is bound to its id", () => {
  expect(() => cipher.decryptJson("second", cipher.encryptJson("first", 1))).toThrow(DecryptionError);
});

test("an envelope is bound to its purpose", () => {
  const otherCipher = createEnvelopeCipher(createAesGcm(key), "localData", getRandomBytes);

  expect(() => otherCipher.decryptJson("id", cipher.encryptJson("id", 1))).toThrow(DecryptionError);
});

test("a change to any byte fails decryption", () => {
  const envelope = cipher.encryptJson("id", "value");

  for (const byteIndex of envelope.keys()) {
    const alteredEnvelope = envelope.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
    expect(() => cipher.decryptJson("id", alteredEnvelope)).toThrow(DecryptionError);
  }
});

test("truncation to any length fails decryption", () => {
  const envelope = cipher.encryptJson("id", "value");

  for (const length of envelope.keys()) {
    expect(() => cipher.decryptJson("id", envelope.subarray(0, length))).toThrow(DecryptionError);
  }
});
