const REPEATED_GROUP_PATTERN = /^(\d{1,3})\1+$/;
const DIGIT_SEQUENCES = ["0123456789".repeat(3), "9876543210".repeat(3)];

/** True for a repeated group of up to three digits, or consecutive digits. These are guessed first. */
export function isPredictablePin(pin: string): boolean {
  return REPEATED_GROUP_PATTERN.test(pin) || DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin));
}
