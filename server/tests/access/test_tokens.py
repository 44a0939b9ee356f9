from uuid import uuid4

import pytest

from tests.support.operations import OPERATIONS

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]


def list_unguarded_operations(client):
    return [
        str(operation)
        for operation in PRIVATE_OPERATIONS
        if client.open(operation.format_path(uuid4()), method=operation.method).status_code != 401
    ]


def test_only_sign_in_and_health_are_public():
    public_paths = {operation.path for operation in OPERATIONS if operation.is_public}

    assert public_paths == {"/auth/code", "/auth/verify", "/health"}


def test_every_route_is_in_the_openapi_file(app):
    methods = [rule.methods - {"HEAD", "OPTIONS"} for rule in app.url_map.iter_rules()]

    assert sum(map(len, methods)) == len(OPERATIONS)


def test_every_operation_refuses_a_missing_token(anonymous_client):
    assert list_unguarded_operations(anonymous_client) == []


def test_every_operation_refuses_a_token_with_another_signature(client, other_client):
    token = client.token.rpartition(".")[0] + "." + other_client.token.rpartition(".")[2]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    assert list_unguarded_operations(client) == []


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/users/me")])
def test_every_operation_refuses_a_revoked_token(client, method, path):
    client.open(path, method=method)

    assert list_unguarded_operations(client) == []
