"""Keydue's server: end-to-end encrypted sync, exchange rates and usage counts."""
