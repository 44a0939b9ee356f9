"""Registers blueprints and describes them in OpenAPI."""

from collections.abc import Iterable

from flask import Flask, Response
from flask_smorest import Api

from chainring.api.blueprint import Blueprint, DateConverter
from chainring.api.error_handlers import ErrorSchema, register_error_handlers
from chainring.api.json_provider import OrjsonProvider


def register_api(app: Flask, blueprints: Iterable[Blueprint]) -> Api:
    app.config.update(API_TITLE="Chainring", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    app.json = OrjsonProvider(app)
    app.url_map.converters["date"] = DateConverter

    api = Api()
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app, spec_kwargs={"security": [{"bearerAuth": []}]})
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    api.register_converter(DateConverter, lambda _: {"type": "string", "format": "date"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)

    # Comes after Api.init_app, in order to replace flask-smorest's handler.
    register_error_handlers(app)
    app.after_request(_forbid_caching)
    return api


def _forbid_caching(response: Response) -> Response:
    """iOS would otherwise write responses to a cache on disk, which outlives a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
