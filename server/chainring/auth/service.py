"""Sign-in by a one-time code. Nothing here depends on whether an email has an account."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from flask import current_app

from chainring.auth import lockout
from chainring.auth.code_email import send_code_email
from chainring.auth.models import SignInCode
from chainring.auth.sessions import create_session_token
from chainring.database import acquire_lock, db
from chainring.errors import ApiError
from chainring.rate_limits import enforce_rate_limit
from chainring.users.service import get_or_create_user

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class SignIn:
    token: str
    user_id: UUID
    is_new_user: bool


def send_code(email: str) -> None:
    email_hash = hash_email(email)
    acquire_lock(email_hash)
    lockout.ensure_unlocked(email_hash)
    enforce_rate_limit("RATE_LIMIT_CODE_EMAIL", email_hash)

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    db.session.merge(
        SignInCode(
            email_hash=email_hash,
            code_hash=_calculate_hash("code", email, code),
            expires_at=datetime.now(UTC) + CODE_LIFETIME,
        )
    )
    db.session.commit()
    # Sent in the request, not by a task: the code stays out of Redis, and a failure is reported.
    send_code_email(email, code, CODE_LIFETIME)


def verify_code(email: str, code: str) -> SignIn:
    email_hash = hash_email(email)
    acquire_lock(email_hash)
    lockout.ensure_unlocked(email_hash)

    stored_code = db.session.get(SignInCode, email_hash)
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or not hmac.compare_digest(stored_code.code_hash, _calculate_hash("code", email, code))
    ):
        lockout.record_failure(email_hash)
        lockout.ensure_unlocked(email_hash)
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_code", "code is wrong, used or expired")

    lockout.clear_failures(email_hash)
    db.session.delete(stored_code)
    user = get_or_create_user(email)
    token = create_session_token(user)
    db.session.commit()
    return SignIn(token=token, user_id=user.id, is_new_user=not user.is_onboarded)


def hash_email(email: str) -> str:
    return _calculate_hash("email", email)


def _calculate_hash(*parts: str) -> str:
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256").hex()
