"""API and background workers of Kinspoon."""
