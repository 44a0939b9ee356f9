"""Errors that services raise. Each becomes a `{code, message, fields?}` response."""

from http import HTTPStatus


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        fields: dict[str, list[str]] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields
        self.headers = headers or {}


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another user."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} {resource_id} does not exist"
        )


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldsError(ApiError):
    """`fields` maps each invalid field's JSON path to its messages."""

    def __init__(self, fields: dict[str, list[str]]) -> None:
        path, messages = next(iter(fields.items()))
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            f"{path}: {messages[0]}",
            fields=fields,
        )


class TooManyRequestsError(ApiError):
    def __init__(self, code: str, message: str, retry_after_s: int) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS, code, message, headers={"Retry-After": str(retry_after_s)}
        )


class UnavailableError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, code, message)
