"""HTTP conventions that every resource shares."""
