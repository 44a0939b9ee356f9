import re
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from chainring.auth.models import SignInCode
from chainring.database import db
from tests.support.accounts import PROFILE
from tests.support.background import run_in_parallel

EMAIL = "rider@chainring.test"


@pytest.fixture
def request_code(anonymous_client, mailbox):
    def request(email=EMAIL):
        assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 204
        return re.search(r"\d{6}", mailbox[-1].get_content())[0]

    return request


@pytest.fixture
def verify_code(app):
    return lambda code: app.test_client().post("/auth/verify", json={"email": EMAIL, "code": code})


@pytest.fixture
def clock(time_machine):
    time_machine.move_to("2026-06-01T08:00:00+00:00")
    return time_machine


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def create_headers(response):
    return {"Authorization": f"Bearer {response.json['token']}"}


def test_emailed_code_gives_a_token(anonymous_client, request_code, verify_code):
    response = verify_code(request_code())

    user = anonymous_client.get("/users/me", headers=create_headers(response)).json
    assert user["email"] == EMAIL


def test_email_is_trimmed_and_case_insensitive(request_code, verify_code):
    assert verify_code(request_code(" Rider@Chainring.TEST ")).status_code == 200


def test_user_is_new_until_onboarded(anonymous_client, request_code, verify_code):
    first = verify_code(request_code())
    second = verify_code(request_code())
    anonymous_client.patch("/users/me", json=PROFILE, headers=create_headers(second))
    third = verify_code(request_code())

    assert [r.json["isNewUser"] for r in (first, second, third)] == [True, True, False]


def test_code_is_stored_as_a_hash(app, request_code):
    code = request_code()

    with app.app_context():
        code_hash = db.session.scalar(select(SignInCode.code_hash))
    assert len(code_hash) == 64
    assert code_hash != code


def test_code_works_once_under_parallel_attempts(request_code, verify_code):
    responses = run_in_parallel(verify_code, [request_code()] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 3}


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    clock, request_code, verify_code, elapsed_minutes, expected_status
):
    code = request_code()
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert verify_code(code).status_code == expected_status


def test_four_wrong_codes_do_not_lock(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code(create_wrong_code(code))

    assert verify_code(code).status_code == 200


def test_five_wrong_codes_lock_out_the_right_code(clock, request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(create_wrong_code(code))

    response = verify_code(code)

    assert (response.status_code, response.json["code"]) == (429, "email_locked")
    assert int(response.headers["Retry-After"]) == pytest.approx(900, abs=30)


def test_new_code_does_not_reset_failures(request_code, verify_code):
    for _ in range(5):
        code = request_code()
        verify_code(create_wrong_code(code))

    assert verify_code(code).status_code == 429


def test_parallel_wrong_codes_get_five_attempts(request_code, verify_code):
    responses = run_in_parallel(verify_code, [create_wrong_code(request_code())] * 16)

    # The fifth failure already reports the lock.
    assert Counter(response.status_code for response in responses) == {400: 4, 429: 12}


def test_lock_ends_after_fifteen_minutes(clock, request_code, verify_code):
    for _ in range(5):
        verify_code("000000")
    clock.shift(timedelta(minutes=15, seconds=1))

    assert verify_code(request_code()).status_code == 200


def test_wrong_code_does_not_reveal_an_account(request_code, verify_code):
    unregistered = verify_code("000000")
    verify_code(request_code())

    registered = verify_code("000000")

    assert (registered.status_code, registered.json) == (400, unregistered.json)


def test_sixth_code_request_is_rate_limited(anonymous_client, request_code):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_sign_in_is_rate_limited_by_address(app, anonymous_client, request_code, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_SIGN_IN_IP", "1 per hour")
    request_code()

    response = anonymous_client.post("/auth/code", json={"email": "other@chainring.test"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    "email", ["rider", "a@b.test\nBcc: c@d.test", '"a,b"@c.test', "a\0@b.test"]
)
def test_invalid_email_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_smtp_refusal_is_reported(anonymous_client, smtp_server, monkeypatch):
    async def refuse_message(server, session, envelope):
        return "451 Try again later"

    monkeypatch.setattr(smtp_server.handler, "handle_DATA", refuse_message)

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
