import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { buildEntry } from "@tests/support/builders";
import { Secret } from "otpauth";

import { createEnvelopeCipher, DecryptionError } from "@/crypto/envelope";
import { openPinSlot } from "@/crypto/pinSlot";
import { findMatchingEntries } from "@/domain/autofill/matching";
import { createMatchRules, getMatchLevel, isFillableEntry } from "@/domain/autofill/matchRule";
import { createSnapshotLogin } from "@/domain/autofill/snapshot";
import { addFailedAttempt, clampLockout } from "@/domain/pin";
import { parseSiteUrl } from "@/domain/siteUrl";
import { generateTotpCode } from "@/domain/totp/totpCode";

import { nodeCryptography } from "../../dev/node/nodeCryptography";
import envelopeVectors from "./envelope.json";
import matchVectors from "./matchRules.json";
import pinVector from "./pinSlot.json";
import snapshotVector from "./snapshot.json";
import totpVectors from "./totp.json";

function createCipher(key, purpose) {
  const aesGcm = nodeCryptography.createAesGcm(fromBase64(key));
  return createEnvelopeCipher(aesGcm, purpose, nodeCryptography.getRandomBytes);
}

function decryptVector({ key, purpose, id, envelope }) {
  return toBase64(createCipher(key, purpose).decryptBytes(id, fromBase64(envelope)));
}

describe("envelope", () => {
  test.each(envelopeVectors.filter((vector) => vector.expectedPlaintext !== null))(
    "opens $name",
    (vector) => {
      expect(decryptVector(vector)).toBe(vector.expectedPlaintext);
    },
  );

  test.each(envelopeVectors.filter((vector) => vector.expectedPlaintext === null))(
    "rejects $name",
    (vector) => {
      expect(() => decryptVector(vector)).toThrow(DecryptionError);
    },
  );
});

describe("PIN slot", () => {
  test("the PIN unwraps the master key", async () => {
    const masterKey = await openPinSlot(nodeCryptography, pinVector.pin, pinVector.vaultMeta);

    expect(toBase64(masterKey)).toBe(pinVector.expectedMasterKey);
  });

  test("a wrong PIN unwraps nothing", async () => {
    expect(await openPinSlot(nodeCryptography, pinVector.wrongPin, pinVector.vaultMeta)).toBeNull();
  });

  test.each(pinVector.failedAttemptCases)(
    "counts a failure after $attempts.failedAttempts others",
    (vector) => {
      expect(addFailedAttempt(vector.attempts, vector.now)).toEqual(vector.expectedAttempts);
    },
  );

  test.each(pinVector.clampCases)(
    "limits a lockout until $attempts.lockoutUntil to its duration",
    (vector) => {
      expect(clampLockout(vector.attempts, vector.now)).toEqual(vector.expectedAttempts);
    },
  );
});

describe("snapshot", () => {
  test("the master key opens the envelope", () => {
    const cipher = createCipher(snapshotVector.masterKey, "autofill");

    expect(cipher.decryptJson("snapshot", fromBase64(snapshotVector.envelope))).toEqual(
      snapshotVector.expectedSnapshot,
    );
  });

  test("the entries convert to its logins", () => {
    const logins = snapshotVector.entries.map(buildEntry).filter(isFillableEntry).map(createSnapshotLogin);

    expect(logins).toEqual(snapshotVector.expectedSnapshot.logins);
  });
});

describe.each(matchVectors)("saved URL $savedUrl", ({ savedUrl, rules, requests }) => {
  test("converts to its rules", () => {
    expect(createMatchRules([savedUrl])).toEqual(rules);
  });

  test.each(requests)("has match level $expectedLevel for $url", ({ url, expectedLevel }) => {
    const site = parseSiteUrl(url);

    expect(site ? getMatchLevel(rules, site) : "none").toBe(expectedLevel);
    expect(findMatchingEntries([buildEntry({ urls: [savedUrl] })], url)).toHaveLength(
      expectedLevel === "none" ? 0 : 1,
    );
  });
});

test.each(totpVectors)("the TOTP code at $unixTime is $expectedCode", ({ totp, unixTime, expectedCode }) => {
  const entry = buildEntry({
    totpSecret: Secret.fromHex(Buffer.from(totp.key, "base64").toString("hex")).base32,
    totpAlgorithm: totp.algorithm,
    totpDigits: totp.digits,
    totpPeriod: totp.period,
    totpEncoder: totp.encoder,
  });

  expect(createSnapshotLogin(entry).totp).toEqual(totp);
  expect(generateTotpCode(entry, unixTime * 1000)).toBe(expectedCode);
});
