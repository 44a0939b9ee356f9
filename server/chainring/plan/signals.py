"""Sent inside the transaction, with the user locked. Receivers must not commit."""

from blinker import Signal

sessions_changed = Signal(
    "`(user, *, dates: set[date])`: a session on these dates was added, changed or removed."
)
