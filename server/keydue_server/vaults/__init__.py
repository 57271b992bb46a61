"""The unit of isolation and of locking."""
