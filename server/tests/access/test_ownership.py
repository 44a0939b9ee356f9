"""Each operation of openapi.json, called with the ids of another user's real resources.

A new collection, body or id field fails with a KeyError until `tests.support.resources` or
`COLLECTION_BY_ID_FIELD` knows it.
"""

from uuid import uuid4

import pytest

from tests.support.operations import OPERATIONS
from tests.support.resources import create_bodies, create_resources
from tests.support.rows import find_missing_rows, read_rows

OWNER_TEXT = "Owner-only text"
PATH_ID_OPERATIONS = [operation for operation in OPERATIONS if operation.has_path_id]
COLLECTION_BY_ID_FIELD = {
    "mediaId": "/media",
    "photoRef": "/media",
    "rideId": "/rides",
    "workoutId": "/planned-sessions",
}
BODY_ID_FIELDS = [
    (operation, name, operation.path if name == "id" else COLLECTION_BY_ID_FIELD[name])
    for operation in OPERATIONS
    for name, schema in operation.list_body_schemas()
    if schema.get("format") == "uuid"
]
# Their ids are unique per user, so the same id names the caller's own resource.
PER_USER_ID_OPERATIONS = {
    f"{method} {path}/{{id}}"
    for method in ("PUT", "DELETE")
    for path in ("/food/mine", "/lights", "/meals", "/saved-meals")
}
# A ride must sync even if its session was deleted, so an unknown workoutId is kept and ignored.
UNCHECKED_ID_FIELDS = {("PUT /rides/{id}", "workoutId")}


@pytest.fixture
def owner_ids(client, run_tasks, take_task_message):
    ids = create_resources(client, run_tasks, OWNER_TEXT)
    # The flyover would take seconds to render.
    while take_task_message():
        pass
    return ids


def send_request(client, operation, resource_id, **fields):
    options = {}
    if operation.body_content:
        body = {**create_bodies("Other text")[str(operation)], **fields}
        options["json" if "application/json" in operation.body_content else "data"] = body
    return client.open(operation.format_path(resource_id), method=operation.method, **options)


def send_path_ids(client, ids):
    return {
        str(operation): send_request(client, operation, ids[operation.collection_path])
        for operation in PATH_ID_OPERATIONS
    }


def send_body_ids(client, ids):
    return {
        (str(operation), name): send_request(
            client, operation, uuid4(), **{name: ids[collection_path]}
        )
        for operation, name, collection_path in BODY_ID_FIELDS
    }


def test_requests_are_valid_for_the_owner(client, owner_ids):
    responses = send_path_ids(client, owner_ids)

    assert {
        name: response.json
        for name, response in responses.items()
        if response.status_code in (404, 422)
    } == {}


def test_other_users_id_in_a_path_is_not_found(other_client, owner_ids):
    responses = send_path_ids(other_client, owner_ids)

    found_names = {name for name, response in responses.items() if response.status_code != 404}
    assert found_names - PER_USER_ID_OPERATIONS == set()


def test_other_users_id_in_a_body_is_not_found(other_client, owner_ids):
    responses = send_body_ids(other_client, owner_ids)

    found_fields = {key for key, response in responses.items() if response.status_code != 404}
    assert found_fields == UNCHECKED_ID_FIELDS


def test_other_user_changes_no_row(app, create_client, owner_ids, run_tasks):
    owner_rows = read_rows(app)
    other_client = create_client()

    send_path_ids(other_client, owner_ids)
    send_body_ids(other_client, owner_ids)
    run_tasks()

    assert find_missing_rows(owner_rows, read_rows(app)) == []


def test_other_user_reads_no_text(other_client, owner_ids, run_tasks):
    responses = send_path_ids(other_client, owner_ids) | send_body_ids(other_client, owner_ids)
    run_tasks()
    query = {"from": "2026-06-01", "to": "2026-06-02", "q": "owner"}
    for operation in OPERATIONS:
        if operation.method == "get" and "{id}" not in operation.path:
            path = operation.format_path(None)
            responses[path] = other_client.get(path, query_string=query)

    assert [key for key, each in responses.items() if OWNER_TEXT.encode() in each.data] == []
