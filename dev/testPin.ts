/** The PIN of vaults that the development controls, tests and benchmarks create. */
export const TEST_PIN = "482913";
export const TEST_BACKUP_PASSWORD = "fjörd-mosaic-tandem-quiver";
