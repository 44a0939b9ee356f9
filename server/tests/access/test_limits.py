from tests.support.operations import OPERATIONS

BOUNDED_FORMATS = {"uuid", "date", "date-time", "binary"}


def list_input_schemas(schema_type):
    return [
        (f"{operation} {name}", schema)
        for operation in OPERATIONS
        for name, schema in operation.list_body_schemas()
        if schema_type in schema.get("type", "")
    ]


def test_every_list_in_a_body_has_a_stated_limit():
    assert [name for name, schema in list_input_schemas("array") if "maxItems" not in schema] == []


def test_every_text_in_a_body_has_a_stated_limit():
    assert [
        name
        for name, schema in list_input_schemas("string")
        if schema.keys().isdisjoint({"maxLength", "enum", "pattern"})
        and schema.get("format") not in BOUNDED_FORMATS
    ] == []
