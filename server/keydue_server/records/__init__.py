"""Encrypted records and tombstones."""
