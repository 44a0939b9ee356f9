"""flask-smorest's Blueprint, with type annotations and this API's conventions."""

from collections.abc import Callable
from datetime import date
from functools import wraps
from typing import Any, cast

import flask_smorest
from flask import request
from marshmallow import ValidationError
from werkzeug import routing

from chainring.api.parser import RequestParser
from chainring.api.schema import LocalDate

type Decorator = Callable[[Callable[..., Any]], Callable[..., Any]]


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]  # flask-smorest has no types.
    """Views require a session token unless they are marked with `public`."""

    ARGUMENTS_PARSER = RequestParser()

    def route(self, rule: str, **options: Any) -> Decorator:
        return cast(Decorator, super().route(rule, **options))

    def get(self, rule: str) -> Decorator:
        return self.route(rule, methods=["GET"])

    def post(self, rule: str) -> Decorator:
        return self.route(rule, methods=["POST"])

    def put(self, rule: str) -> Decorator:
        return self.route(rule, methods=["PUT"])

    def patch(self, rule: str) -> Decorator:
        return self.route(rule, methods=["PATCH"])

    def delete(self, rule: str) -> Decorator:
        return self.route(rule, methods=["DELETE"])

    def arguments(self, schema: object, **options: Any) -> Decorator:
        return cast(Decorator, super().arguments(schema, **options))

    def response(self, status_code: int, schema: object = None, **options: Any) -> Decorator:
        return cast(Decorator, super().response(status_code, schema, **options))

    def alt_response(self, status_code: int, **options: Any) -> Decorator:
        return cast(Decorator, super().alt_response(status_code, **options))

    def public(self, view: Callable[..., Any]) -> Callable[..., Any]:
        """Serve `view` without a token. Goes directly below the route decorator."""
        public_view = self.doc(security=[])(view)
        public_view.is_public = True
        return cast(Callable[..., Any], public_view)


def allow_body_size(max_bytes: int) -> Decorator:
    """Raise the body limit of an upload view. Goes above `arguments`."""

    def decorate(view: Callable[..., Any]) -> Callable[..., Any]:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate


class DateConverter(routing.BaseConverter):
    """`<date:name>` in a URL rule."""

    regex = r"\d{4}-\d{2}-\d{2}"

    def to_python(self, value: str) -> date:
        try:
            return LocalDate().deserialize(value)
        except ValidationError as error:
            raise routing.ValidationError from error
