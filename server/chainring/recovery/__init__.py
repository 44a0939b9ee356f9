"""Ring readings, sleep, and the readiness that follows from them."""
