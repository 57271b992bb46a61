"""Adding a device to a vault from a device that is already in it."""
