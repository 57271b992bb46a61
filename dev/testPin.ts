/** The PIN of vaults that the development controls, tests and benchmarks create. */
export const TEST_PIN = "750264";
export const TEST_BACKUP_PASSWORD = "fjörd-mosaic-tandem-quiver";
