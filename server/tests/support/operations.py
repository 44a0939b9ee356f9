"""The operations of openapi.json."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
# A client retries or reads a resource before it deletes it.
METHODS = ("get", "put", "post", "patch", "delete")


def resolve_schema(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return SPECIFICATION["components"]["schemas"][name] if name else schema


def list_nested_schemas(schema, name=""):
    """Yields (property name, schema) for `schema` and everything within it."""
    schema = resolve_schema(schema)
    yield name, schema
    for property_name, child in schema.get("properties", {}).items():
        yield from list_nested_schemas(child, property_name)
    for child in (*schema.get("anyOf", []), *schema.get("allOf", [])):
        yield from list_nested_schemas(child, name)
    if "items" in schema:
        yield from list_nested_schemas(schema["items"], name)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def definition(self):
        return SPECIFICATION["paths"][self.path][self.method]

    @property
    def is_public(self):
        return self.definition.get("security") == []

    @property
    def parameters(self):
        path_parameters = SPECIFICATION["paths"][self.path].get("parameters", [])
        return [*path_parameters, *self.definition.get("parameters", [])]

    @property
    def has_path_id(self):
        return any(
            each["in"] == "path" and each["schema"].get("format") == "uuid"
            for each in self.parameters
        )

    @property
    def collection_path(self):
        """`/rides` for `/rides/{id}/points`."""
        return self.path.partition("/{")[0]

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    def list_body_schemas(self):
        return [
            pair
            for content in self.body_content.values()
            for pair in list_nested_schemas(content["schema"])
        ]

    def format_path(self, resource_id):
        values = {"id": resource_id, "date": "2026-06-01"}
        return re.sub(r"{(\w+)}", lambda match: str(values.get(match[1], "12345670")), self.path)


OPERATIONS = [
    Operation(method, path)
    for method in METHODS
    for path, definitions in SPECIFICATION["paths"].items()
    if method in definitions
]
