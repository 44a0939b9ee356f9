"""Sent inside the transaction, with the user locked. Receivers must not commit."""

from blinker import Signal

profile_changed = Signal(
    "`(user, *, changed_fields: set[str])`: User attributes changed. "
    "`ftp_w` and `weight_kg` also stand for a change to their history."
)
user_deleting = Signal("`(user)`: the user and every row that they own are about to be deleted.")
