/** The PIN of vaults that the development controls, tests and benchmarks create. */
export const TEST_PIN = "482913";
