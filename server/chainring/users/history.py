"""Dated FTP and weight."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from datetime import date

from sqlalchemy import select

from chainring.database import db
from chainring.errors import ConflictError, InvalidFieldsError, NotFoundError
from chainring.users.models import HistoryEntry, HistoryKind, User


def list_entries(user: User, kind: HistoryKind) -> Sequence[HistoryEntry]:
    """Return the entries of `kind`, newest first."""
    statement = select(HistoryEntry).filter_by(user_id=user.id, kind=kind)
    return db.session.scalars(statement.order_by(HistoryEntry.date.desc())).all()


def get_values(user: User, kind: HistoryKind, days: Iterable[date]) -> dict[date, float | None]:
    """Return the value on each of `days`. The earliest entry covers older days."""
    entries = list_entries(user, kind)[::-1]
    change_dates = [entry.date for entry in entries[1:]]
    values: list[float | None] = [entry.value for entry in entries] or [None]
    return {day: values[bisect_right(change_dates, day)] for day in days}


def set_current_value(user: User, kind: HistoryKind, value: float) -> None:
    # After a move to a timezone further west, the newest entry can be dated tomorrow.
    entry_dates = [entry.date for entry in list_entries(user, kind)]
    _store_entry(user, kind, max([user.get_today(), *entry_dates]), value)


def set_entry(user: User, kind: HistoryKind, day: date, value: float) -> HistoryEntry:
    if day > user.get_today():
        raise InvalidFieldsError({"date": [f"must not be in the future, got {day}"]})
    return _store_entry(user, kind, day, value)


def remove_entry(user: User, kind: HistoryKind, day: date) -> None:
    entry = db.session.get(HistoryEntry, (user.id, kind, day))
    if entry is None:
        raise NotFoundError("History entry", day)
    if len(list_entries(user, kind)) == 1:
        raise ConflictError("last_history_entry", f"The only entry, of {day}, cannot be deleted")
    db.session.delete(entry)
    _copy_latest_value(user, kind)


def _store_entry(user: User, kind: HistoryKind, day: date, value: float) -> HistoryEntry:
    entry = db.session.merge(HistoryEntry(user_id=user.id, kind=kind, date=day, value=value))
    _copy_latest_value(user, kind)
    return entry


def _copy_latest_value(user: User, kind: HistoryKind) -> None:
    latest_value = list_entries(user, kind)[0].value
    if kind == "ftp_w":
        user.ftp_w = round(latest_value)
    else:
        user.weight_kg = latest_value
