"""The coach: a dialogue system that reads every other domain."""
