"""Sleep and readiness calculations. docs/recovery.md states the rules."""
