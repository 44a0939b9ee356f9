"""Session tokens: a signed session id, valid while its row exists and has not expired."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, delete, update

from chainring.auth.models import UserSession
from chainring.database import db
from chainring.errors import ApiError
from chainring.realtime import disconnect_after_commit
from chainring.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Limits the extension of a session to one write a day.
SESSION_EXTENSION_INTERVAL = timedelta(days=1)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The Bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def create_session_token(user: User) -> str:
    """The caller commits."""
    session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id))
    return token


def authenticate_token(token: str) -> UserSession:
    """Return the session of `token` and extend it, or raise UnauthorizedError."""
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError) as error:
        raise UnauthorizedError from error

    now = datetime.now(UTC)
    session = db.session.get(UserSession, session_id)
    if session is None or session.expires_at <= now:
        raise UnauthorizedError

    expires_at = now + SESSION_IDLE_TIMEOUT
    if expires_at - session.expires_at > SESSION_EXTENSION_INTERVAL:
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(expires_at=expires_at)
        )
        db.session.commit()
    return session


def attach_socket(session_id: UUID, socket_id: str) -> None:
    """Record the session's one socket, and close its predecessor."""
    session = db.session.get(
        UserSession, session_id, with_for_update={"of": UserSession}, populate_existing=True
    )
    if session is None:
        raise UnauthorizedError
    if session.socket_id is not None:
        disconnect_after_commit(session.socket_id)
    session.socket_id = socket_id
    db.session.commit()


def revoke_session(session_id: UUID) -> None:
    remove_sessions(UserSession.id == session_id)
    db.session.commit()


def remove_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions, and close their sockets once the caller has committed."""
    statement = delete(UserSession).where(condition).returning(UserSession.socket_id)
    for socket_id in filter(None, db.session.scalars(statement).all()):
        disconnect_after_commit(socket_id)
