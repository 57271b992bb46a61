"""The phones that sync a vault."""
