"""How webargs reads JSON and multipart bodies."""

from http import HTTPStatus
from typing import Any

import orjson
from flask import Request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser
from webargs.multidictproxy import MultiDictProxy
from werkzeug.datastructures import CombinedMultiDict

from chainring.errors import ApiError


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """orjson refuses NaN, Infinity, invalid Unicode and excessive nesting."""
        body = req.get_data()
        try:
            return orjson.loads(body) if body else missing
        except orjson.JSONDecodeError as error:
            message = f"The request body is not valid JSON: {error}"
            raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_json", message) from error

    def load_files(self, req: Request, schema: Schema) -> Any:
        """Include the text parts, so that one schema describes the whole multipart body."""
        return MultiDictProxy(CombinedMultiDict[str, Any]([req.files, req.form]), schema)
