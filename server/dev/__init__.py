"""Development tooling. A deployment works without this package."""
