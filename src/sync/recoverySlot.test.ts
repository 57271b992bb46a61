import { nodeCryptography } from "../../dev/node/nodeCryptography";
import { createRecoverySlot, isAuthenticSlot, openRecoverySlot } from "./recoverySlot";

const RECOVERY_KEY = Uint8Array.from({ length: 20 }, (_, index) => index);
const VAULT_KEY = new Uint8Array(32).fill(9);
/** Computed with Python's cryptography package, with a nonce of twelve 0x07 bytes. */
const SLOT = {
  recoveryTokenHash: "vgIEKgwbm_n4U065mZCRPtxSxl-kdFBy0nHI4rjZxj0",
  updatedAt: 1_800_000_000_000,
  wrappedKey:
    "AQcHBwcHBwcHBwcHB4lctd3uB1VFACG2PUus2Jb6WpS/GtUpGJAy10Fbeh2VpExqG8Omvk9oEuTT843npLhpBwgwUDEstfBufX6FO0Ahjv7rto4qlxKShwG5z9Lb",
};

test("a new slot has the documented format", () => {
  const cryptography = { ...nodeCryptography, getRandomBytes: (length) => new Uint8Array(length).fill(7) };

  const slot = createRecoverySlot(cryptography, {
    recoveryKey: RECOVERY_KEY,
    vaultKey: VAULT_KEY,
    updatedAt: SLOT.updatedAt,
  });

  expect(slot).toEqual(SLOT);
});

test("the recovery key unwraps the vault key", () => {
  expect(openRecoverySlot(nodeCryptography, SLOT, RECOVERY_KEY)).toEqual(VAULT_KEY);
});

test.each([
  [{}, true],
  [{ updatedAt: 1_800_000_000_001 }, false],
  [{ recoveryTokenHash: "A".repeat(43) }, false],
  [{ wrappedKey: SLOT.wrappedKey.replace("AQ", "Ag") }, false],
  [{ wrappedKey: "not base64" }, false],
])("isAuthenticSlot with the changes %j is %s", (changes, expected) => {
  expect(isAuthenticSlot({ ...SLOT, ...changes }, VAULT_KEY)).toBe(expected);
});
