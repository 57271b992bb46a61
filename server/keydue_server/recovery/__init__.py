"""Adding a device to a vault with the recovery key."""
