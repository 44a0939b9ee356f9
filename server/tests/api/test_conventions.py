import re
from uuid import uuid4

import pytest

from chainring.extensions import limiter
from chainring.openapi import build_openapi_document

HTTP_METHODS = ("get", "post", "put", "patch", "delete")


def create_url(path_template):
    return re.sub(r"{\w+}", str(uuid4()), path_template.replace("{date}", "2026-06-01"))


def test_only_sign_in_and_health_are_public(anonymous_client):
    public_paths = {
        path
        for path, operations in build_openapi_document()["paths"].items()
        for method in HTTP_METHODS
        if method in operations
        and anonymous_client.open(create_url(path), method=method).status_code != 401
    }

    assert public_paths == {"/auth/code", "/auth/verify", "/health"}


def test_unknown_path_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.get("/auth/code")

    assert (response.status_code, set(response.allow)) == (405, {"OPTIONS", "POST"})


@pytest.mark.parametrize(
    "body",
    [b"{", b'{"weightKg": NaN}', b'{"displayName": "\\ud800"}', b"\xff", b"[" * 100_000],
    ids=["incomplete", "nan", "surrogate", "not_utf8", "deep_nesting"],
)
def test_invalid_json_is_refused(client, body):
    response = client.patch("/users/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_json")


def test_body_that_is_not_an_object_is_refused(client):
    assert client.patch("/users/me", json=[]).status_code == 422


def test_body_over_the_limit_is_refused(client):
    response = client.patch("/users/me", json={"displayName": "a" * 2 * 1024 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_rate_limit_is_per_user(app, client, other_client, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_USER", "1 per minute")
    client.get("/users/me")

    assert client.get("/users/me").status_code == 429
    assert other_client.get("/users/me").status_code == 200


def test_health_reports_the_dependencies(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok", "database": "ok", "redis": "ok"}


def test_health_fails_without_redis(anonymous_client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "check", lambda: False)

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json["redis"]) == (503, "unavailable")


def test_response_is_not_cached(client):
    assert client.get("/users/me").headers["Cache-Control"] == "no-store"
