"""Sent inside the transaction, with the user locked. Receivers must not commit."""

from blinker import Signal

readiness_changed = Signal(
    "`(user, *, day: date, score: int | None)`: the readiness score of `day` is now `score`. "
    "One upload can change up to 30 later days, so receivers filter on `day`."
)
