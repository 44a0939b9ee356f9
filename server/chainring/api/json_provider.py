from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class OrjsonProvider(DefaultJSONProvider):
    """Writes responses with orjson, which takes dataclasses and writes dates in ISO 8601."""

    def response(self, *args: Any, **kwargs: Any) -> Response:
        [body] = args
        return Response(orjson.dumps(body), mimetype=self.mimetype)
