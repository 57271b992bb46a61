/** AES-256-GCM under one key. A ciphertext ends with its 16-byte tag. */
export interface AesGcm {
  encrypt: (nonce: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array) => Uint8Array;
  /** Throws when authentication fails. */
  decrypt: (nonce: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array) => Uint8Array;
}

export interface Cryptography {
  getRandomBytes: (length: number) => Uint8Array;
  /** Returns a random (version 4) UUID in lowercase. */
  createUuid: () => string;
  /** Returns the SHA-1 of the UTF-8 bytes of `text` in lowercase hex. */
  hashSha1: (text: string) => Promise<string>;
  /** Returns 32 bytes of PBKDF2-HMAC-SHA256. */
  derivePbkdf2Key: (password: Uint8Array, salt: Uint8Array, iterationCount: number) => Promise<Uint8Array>;
  createAesGcm: (key: Uint8Array) => AesGcm;
}
