from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.realtime import invalidate_after_commit
from chainring.users import history
from chainring.users.defaults import estimate_ftp_w, estimate_max_hr
from chainring.users.locking import lock_user
from chainring.users.models import HistoryEntry, HistoryKind, User
from chainring.users.signals import profile_changed, user_deleting


def get_or_create_user(email: str) -> User:
    """The caller holds a lock on `email`, and commits."""
    user = db.session.scalar(select(User).filter_by(email=email))
    if user is None:
        user = User(email=email)
        db.session.add(user)
        db.session.flush()
    return user


def update_user(user_id: UUID, changes: Mapping[str, Any]) -> User:
    user = lock_user(user_id)
    values = {**changes, **_estimate_missing_values(user, changes)}
    changed_values = {name: value for name, value in values.items() if value != getattr(user, name)}

    for name, value in changed_values.items():
        setattr(user, name, value)
    # Comes second, so that a timezone sent in the same request decides the entry's date.
    for kind in ("ftp_w", "weight_kg"):
        if kind in changed_values:
            history.set_current_value(user, kind, changed_values[kind])

    _commit_profile_change(user, set(changed_values))
    return user


def set_history_entry(user_id: UUID, kind: HistoryKind, day: date, value: float) -> HistoryEntry:
    user = lock_user(user_id)
    entry = history.set_entry(user, kind, day, value)
    _commit_profile_change(user, {kind})
    return entry


def delete_history_entry(user_id: UUID, kind: HistoryKind, day: date) -> None:
    user = lock_user(user_id)
    history.remove_entry(user, kind, day)
    _commit_profile_change(user, {kind})


def delete_user(user_id: UUID) -> None:
    user = lock_user(user_id)
    user_deleting.send(user)
    db.session.delete(user)
    db.session.commit()


def _estimate_missing_values(user: User, changes: Mapping[str, Any]) -> dict[str, int]:
    """Estimate FTP and max HR where they are null after `changes`."""
    estimates = {}
    weight_kg = changes.get("weight_kg", user.weight_kg)
    if changes.get("ftp_w", user.ftp_w) is None:
        if weight_kg is not None:
            estimates["ftp_w"] = estimate_ftp_w(weight_kg)
        elif user.ftp_w is not None:
            estimates["ftp_w"] = user.ftp_w
    birth_year = changes.get("birth_year", user.birth_year)
    if changes.get("max_hr", user.max_hr) is None and birth_year is not None:
        estimates["max_hr"] = estimate_max_hr(user.get_today().year - birth_year)
    return estimates


def _commit_profile_change(user: User, changed_fields: set[str]) -> None:
    if changed_fields:
        profile_changed.send(user, changed_fields=changed_fields)
        invalidate_after_commit(user.id, ["user"])
    db.session.commit()
