import type * as NodeCrypto from "node:crypto";

import { concatBytes } from "@noble/hashes/utils.js";

import { KEY_LENGTH, TAG_LENGTH } from "@/crypto/envelope";
import type { Cryptography } from "@/services/cryptography";

const ALGORITHM = "aes-256-gcm";

/** The part of Node's crypto API that react-native-quick-crypto provides on the phone. */
export type CipherModule = Pick<typeof NodeCrypto, "createCipheriv" | "createDecipheriv" | "pbkdf2">;

export function createNativeCiphers(
  cipherModule: CipherModule,
): Pick<Cryptography, "derivePbkdf2Key" | "createAesGcm"> {
  return {
    derivePbkdf2Key: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        cipherModule.pbkdf2(password, salt, iterationCount, KEY_LENGTH, "sha256", (error, key) =>
          error ? reject(error) : resolve(new Uint8Array(key)),
        );
      }),

    createAesGcm: (key) => ({
      encrypt(nonce, plaintext, associatedData) {
        const cipher = cipherModule.createCipheriv(ALGORITHM, key, nonce);
        cipher.setAAD(associatedData);
        return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
      },
      decrypt(nonce, ciphertext, associatedData) {
        const decipher = cipherModule.createDecipheriv(ALGORITHM, key, nonce);
        decipher.setAAD(associatedData);
        decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
        const plaintext = decipher.update(ciphertext.subarray(0, -TAG_LENGTH));
        // GCM buffers nothing, so final() only verifies the tag.
        decipher.final();
        return plaintext;
      },
    }),
  };
}
