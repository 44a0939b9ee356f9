"""The base schema, and fields that refuse what PostgreSQL or a calculation cannot take.

`fields.Float` refuses NaN and infinity by default.
"""

import re
from collections.abc import Mapping
from datetime import UTC, date, datetime
from typing import Any, get_args

import marshmallow
from flask_smorest.fields import Upload
from marshmallow import fields, validate
from werkzeug.datastructures import FileStorage

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)
# PostgreSQL stores neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class Schema(marshmallow.Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


def require_range(minimum: float, maximum: float) -> validate.Range:
    return validate.Range(minimum, maximum, error="must be between {min} and {max}, got {input}")


class Text(fields.String):
    """User-written text, trimmed, with a required length limit."""

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        super().__init__(**options)
        self.validators.insert(0, validate.Length(min_length, max_length))

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any
    ) -> str:
        text = super()._deserialize(value, attr, data, **options)
        if UNSTORABLE_CHARACTER.search(text):
            raise marshmallow.ValidationError("must not contain NUL or an unpaired surrogate")
        return text.strip()


class Choice(fields.String):
    """One of the values of a `Literal` type."""

    def __init__(self, literal_type: object, **options: Any) -> None:
        super().__init__(validate=validate.OneOf(get_args(literal_type)), **options)


class Instant(fields.AwareDateTime):
    """ISO 8601 with an offset."""

    def __init__(self, **options: Any) -> None:
        super().__init__(validate=_validate_instant, **options)


class LocalDate(fields.Date):
    """A calendar date in the user's timezone."""

    def __init__(self, **options: Any) -> None:
        super().__init__(validate=_validate_year, **options)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so that a long one is refused quickly."""

    def __init__(self, item_field: fields.Field[Any], *, max_length: int, **options: Any) -> None:
        self.length_validator = validate.Length(max=max_length)
        super().__init__(item_field, validate=self.length_validator, **options)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any
    ) -> list[Any]:
        if isinstance(value, list):
            self.length_validator(value)
        return super()._deserialize(value, attr, data, **options)


def create_file_field() -> Any:
    """The required file of a multipart schema, which is parsed with `location="files"`."""
    return Upload(required=True, validate=_validate_file)


def _validate_file(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise marshmallow.ValidationError("must be a file part with a filename")


def _validate_instant(value: datetime) -> None:
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise _create_year_error(value)


def _validate_year(value: date) -> None:
    if not MIN_INSTANT.year <= value.year < MAX_INSTANT.year:
        raise _create_year_error(value)


def _create_year_error(value: date) -> marshmallow.ValidationError:
    return marshmallow.ValidationError(
        f"must be from {MIN_INSTANT.year} and before {MAX_INSTANT.year}, got {value.isoformat()}"
    )
