"""The SQLAlchemy session, the model base class and transaction helpers."""

import logging
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from psycopg import DatabaseError
from sqlalchemy import DateTime, Double, Engine, ForeignKey, MetaData, Text, event, func, select
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""The owner column of a table with a user's data: `user_id: Mapped[UserId]`."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def acquire_lock(key: str) -> None:
    """Block until no other transaction holds `key`, then hold it until commit or rollback."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback drops it.

    `callback` cannot use the session. Its failure is logged and not raised, because the data
    is already stored.
    """
    db.session.connection()  # Begins the transaction whose end clears the callbacks.
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


@event.listens_for(db.session, "after_transaction_end")
def _drop_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)


@event.listens_for(Engine, "handle_error")
def _remove_error_detail(context: ExceptionContext) -> None:
    """PostgreSQL's DETAIL and CONTEXT lines quote the failing row, which must not be logged."""
    error = context.original_exception
    if isinstance(error, DatabaseError) and error.sqlstate and context.sqlalchemy_exception:
        error.args = context.sqlalchemy_exception.args = (error.diag.message_primary,)
