"""Keyset paging, newest first, whose cost does not depend on the page's position."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import ValidationError, fields
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from chainring.api.schema import MIN_INSTANT, Schema, require_range
from chainring.database import db

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MICROSECOND = timedelta(microseconds=1)


class Cursor(NamedTuple):
    instant: datetime
    id: UUID

    def encode(self) -> str:
        return f"{(self.instant - MIN_INSTANT) // MICROSECOND}_{self.id.hex}"


@dataclass(frozen=True)
class Page[Item]:
    items: Sequence[Item]
    next_cursor: str | None = None


class CursorField(fields.Field[Cursor]):
    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string"}, **options)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any
    ) -> Cursor:
        try:
            microseconds, row_id = value.split("_")
            return Cursor(MIN_INSTANT + int(microseconds) * MICROSECOND, UUID(row_id))
        except (ValueError, OverflowError) as error:
            raise ValidationError("must be the nextCursor of an earlier page") from error


class PageQuerySchema(Schema):
    cursor = CursorField()
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=require_range(1, MAX_PAGE_SIZE))


class PageSchema(Schema):
    """The base of every list response; a subclass adds `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


def fetch_page[Item](
    statement: Select[Item],
    instant_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    *,
    limit: int,
    cursor: Cursor | None = None,
) -> Page[Item]:
    if cursor is not None:
        statement = statement.where(tuple_(instant_column, id_column) < cursor)
    statement = statement.order_by(instant_column.desc(), id_column.desc()).limit(limit + 1)
    rows = db.session.scalars(statement).all()
    if len(rows) <= limit:
        return Page(rows)
    last_row = rows[limit - 1]
    next_cursor = Cursor(getattr(last_row, instant_column.key), getattr(last_row, id_column.key))
    return Page(rows[:limit], next_cursor.encode())
