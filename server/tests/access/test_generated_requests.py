"""Schemathesis's valid and invalid requests, with a fixed seed, on an account that has data."""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.operations import OPERATIONS, SPECIFICATION
from tests.support.resources import create_resources

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "4"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SESSION_ENDING_OPERATIONS = {"POST /auth/logout", "DELETE /users/me"}


def check_operation(schema, operation, token, ids):
    api_operation = schema[operation.path][operation.method]
    strategies = [api_operation.as_strategy(generation_mode=schemathesis.GenerationMode.POSITIVE)]
    if operation.parameters or operation.body_content:
        strategies.append(
            api_operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)
        )

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(strategies))
    def check_case(case):
        if operation.has_path_id:
            case.path_parameters["id"] = ids[operation.collection_path]
        case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)

    check_case()


def test_no_server_error_or_schema_violation(app, client, run_tasks, subtests, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_USER", "100000 per minute")
    ids = create_resources(client, run_tasks, "Text")
    schema = schemathesis.openapi.from_dict(SPECIFICATION)
    schema.app = app

    for operation in OPERATIONS:
        if str(operation) not in SESSION_ENDING_OPERATIONS:
            with subtests.test(str(operation)):
                check_operation(schema, operation, client.token, ids)
