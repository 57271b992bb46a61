"""Readiness check."""
