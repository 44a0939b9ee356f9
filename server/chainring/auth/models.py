from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.database import Base, UserId
from chainring.users.models import User


class SignInCode(Base):
    """An email's one valid code. Both are keyed hashes: the address may have no account."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """A signed-in phone. Its id is the subject of the token; deleting it revokes the token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    # The session's latest Socket.IO connection, which may have ended.
    socket_id: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
