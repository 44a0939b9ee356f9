"""The training calendar, workouts, interval reports, blocks and proposals."""
