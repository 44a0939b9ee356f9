"""Turns every exception into the one error body."""

import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any

import redis
from flask import Flask, Response, jsonify, request
from marshmallow import fields
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from chainring.api.schema import Schema
from chainring.errors import ApiError, InvalidFieldsError, UnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20
DEPENDENCY_ERRORS = (exc.OperationalError, exc.TimeoutError, redis.RedisError)


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    invalid_fields = fields.Dict(fields.String(), fields.List(fields.String()), data_key="fields")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, _handle_large_body)
    for error_type in DEPENDENCY_ERRORS:
        app.register_error_handler(error_type, _handle_dependency_error)


def render_error(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(body)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    # webargs attaches {location: messages} to the exception that it raises.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location:
        [(location, messages)] = messages_by_location.items()
        invalid_fields = islice(_flatten_messages(messages, ()), MAX_REPORTED_FIELDS)
        return render_error(
            InvalidFieldsError({path or location: texts for path, texts in invalid_fields})
        )

    status = error.code or 500
    code = error.name.lower().replace(" ", "_")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return render_error(ApiError(status, code, error.description or error.name, headers=headers))


def _flatten_messages(
    messages: dict[Any, Any] | list[str], path: tuple[str, ...]
) -> Iterator[tuple[str, list[str]]]:
    if isinstance(messages, list):
        yield ".".join(path), messages
        return
    for key, nested_messages in messages.items():
        yield from _flatten_messages(
            nested_messages, path if key == "_schema" else (*path, str(key))
        )


def _handle_large_body(error: RequestEntityTooLarge) -> Response:
    message = f"The request body must be at most {request.max_content_length} bytes"
    return render_error(ApiError(413, "payload_too_large", message))


def _handle_dependency_error(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
    return render_error(UnavailableError("unavailable", "PostgreSQL or Redis is unavailable"))
