/** Must be cryptographically secure. */
export type GetRandomBytes = (length: number) => Uint8Array;

const SAMPLE_RANGE = 2 ** 16;

/** Picks each of `elements` with equal probability. */
export function pickRandomElement<Element>(
  elements: ArrayLike<Element>,
  getRandomBytes: GetRandomBytes,
): Element {
  if (elements.length < 1 || elements.length > SAMPLE_RANGE) {
    throw new RangeError(`elements.length ${elements.length} is not between 1 and ${SAMPLE_RANGE}`);
  }
  // Samples at or above the last multiple of the length would favor the first elements.
  const sampleLimit = SAMPLE_RANGE - (SAMPLE_RANGE % elements.length);
  for (;;) {
    const bytes = getRandomBytes(2);
    const sample = new DataView(bytes.buffer, bytes.byteOffset).getUint16(0);
    if (sample < sampleLimit) return elements[sample % elements.length] as Element;
  }
}
