import { equalBytes } from "@noble/ciphers/utils.js";
import { concatBytes, createView, utf8ToBytes } from "@noble/hashes/utils.js";

import type { Cryptography } from "@/services/cryptography";

import { createEnvelopeCipher, DecryptionError, type EnvelopeCipher } from "./envelope";
import { derivePasswordKey, PBKDF2_ITERATION_COUNT, SALT_LENGTH } from "./keyDerivation";

// The layout is `magic | formatVersion (1) | iterationCount (4) | salt | frames`; see docs/formats.md.
const MAGIC = utf8ToBytes("KEYDUEBK");
const FORMAT_VERSION = 1;
const UINT32_LENGTH = 4;
const ITERATION_COUNT_OFFSET = MAGIC.length + 1;
const SALT_OFFSET = ITERATION_COUNT_OFFSET + UINT32_LENGTH;
const HEADER_LENGTH = SALT_OFFSET + SALT_LENGTH;
/** The header is read before it can be authenticated, so it must not be able to demand minutes of work. */
const MAX_ITERATION_COUNT = 10_000_000;

/** Reports progress. It is awaited between frames, which lets the UI render. */
export type FrameListener = (completedCount: number, frameCount: number) => Promise<void>;

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_LENGTH);
  createView(bytes).setUint32(0, value);
  return bytes;
}

/** Binds a frame to its index and to the frame count, so that none can be moved, dropped or added. */
function getFrameId(frameIndex: number, frameCount: number): string {
  return `${frameIndex}/${frameCount}`;
}

async function createFrameCipher(
  cryptography: Cryptography,
  password: string,
  header: Uint8Array,
): Promise<EnvelopeCipher> {
  if (header.length < HEADER_LENGTH || !equalBytes(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new DecryptionError("backup file does not start with a KEYDUEBK header");
  }
  if (header[MAGIC.length] !== FORMAT_VERSION) {
    throw new DecryptionError(`backup formatVersion ${header[MAGIC.length]} is not ${FORMAT_VERSION}`);
  }
  const iterationCount = createView(header).getUint32(ITERATION_COUNT_OFFSET);
  if (iterationCount < PBKDF2_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT) {
    throw new DecryptionError(
      `backup iterationCount ${iterationCount} is outside ${PBKDF2_ITERATION_COUNT} to ${MAX_ITERATION_COUNT}`,
    );
  }
  const key = await derivePasswordKey(cryptography, password, header.slice(SALT_OFFSET), iterationCount);
  return createEnvelopeCipher(cryptography.createAesGcm(key), "backup", cryptography.getRandomBytes);
}

function splitEnvelopes(file: Uint8Array): Uint8Array[] {
  const view = createView(file);
  const envelopes: Uint8Array[] = [];
  let offset = HEADER_LENGTH;
  do {
    const startOffset = offset + UINT32_LENGTH;
    const envelopeLength = startOffset <= file.length ? view.getUint32(offset) : 0;
    if (envelopeLength === 0 || startOffset + envelopeLength > file.length) {
      throw new DecryptionError(`backup frame at offset ${offset} is empty or truncated`);
    }
    offset = startOffset + envelopeLength;
    envelopes.push(file.subarray(startOffset, offset));
  } while (offset < file.length);
  return envelopes;
}

/** Encrypts each of `frames` as JSON. Frames keep every string and cipher call small for a vault of any size. */
export async function encryptBackupFile(
  cryptography: Cryptography,
  password: string,
  frames: unknown[],
  onFrame: FrameListener,
): Promise<Uint8Array> {
  const header = concatBytes(
    MAGIC,
    Uint8Array.of(FORMAT_VERSION),
    encodeUint32(PBKDF2_ITERATION_COUNT),
    cryptography.getRandomBytes(SALT_LENGTH),
  );
  const cipher = await createFrameCipher(cryptography, password, header);
  const parts: Uint8Array[] = [header];
  for (const [frameIndex, frame] of frames.entries()) {
    const envelope = cipher.encryptJson(getFrameId(frameIndex, frames.length), frame);
    parts.push(encodeUint32(envelope.length), envelope);
    await onFrame(frameIndex + 1, frames.length);
  }
  return concatBytes(...parts);
}

/** Throws DecryptionError for a wrong password and for any change to `file`. */
export async function decryptBackupFile(
  cryptography: Cryptography,
  password: string,
  file: Uint8Array,
  onFrame: FrameListener,
): Promise<unknown[]> {
  const cipher = await createFrameCipher(cryptography, password, file.subarray(0, HEADER_LENGTH));
  const envelopes = splitEnvelopes(file);
  const frames: unknown[] = [];
  for (const [frameIndex, envelope] of envelopes.entries()) {
    frames.push(cipher.decryptJson(getFrameId(frameIndex, envelopes.length), envelope));
    await onFrame(frameIndex + 1, envelopes.length);
  }
  return frames;
}
