from collections.abc import Mapping
from typing import Any

from marshmallow import fields, validate

from chainring.api.schema import Schema, Text
from chainring.auth.service import CODE_DIGIT_COUNT

MAX_EMAIL_LENGTH = 254
# Printable ASCII without the quotes and separators of an address header.
PLAIN_ADDRESS = validate.Regexp(
    r"[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9.-]+$", error="Not a valid email address."
)


class EmailAddress(Text):
    """Trimmed and lower-cased."""

    def __init__(self, **options: Any) -> None:
        super().__init__(
            max_length=MAX_EMAIL_LENGTH,
            validate=validate.And(PLAIN_ADDRESS, validate.Email()),
            metadata={"format": "email"},
            **options,
        )

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any
    ) -> str:
        return super()._deserialize(value, attr, data, **options).lower()


class CodeRequestSchema(Schema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(
        required=True,
        min_length=CODE_DIGIT_COUNT,
        max_length=CODE_DIGIT_COUNT,
        validate=validate.Regexp("^[0-9]+$", error="must contain only digits"),
    )


class SignInSchema(Schema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True)
    is_new_user = fields.Boolean(
        required=True, metadata={"description": "True until onboarding is complete."}
    )
