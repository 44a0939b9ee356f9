import math


def round_half_up(value: float) -> int:
    """Round like the app's Math.round; the built-in round() rounds half to even."""
    return math.floor(value + 0.5)
