import datetime as dt
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.coach.replies import Link, Row
from chainring.database import Base, UserId
from chainring.plan.models import Proposal

Role = Literal["user", "coach"]
MessageKind = Literal["chat", "briefing", "review", "reminder"]


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "ts", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    ts: Mapped[dt.datetime]
    role: Mapped[Role] = mapped_column(Text)
    kind: Mapped[MessageKind] = mapped_column(Text, default="chat")
    text: Mapped[str]
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), unique=True
    )
    # A proposal appears on one message at a time: the latest that offered it.
    proposal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("proposals.id", ondelete="SET NULL"), index=True
    )
    proposal: Mapped[Proposal | None] = relationship(lazy="selectin")
    quick_replies: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    rows: Mapped[list[Row]] = mapped_column(JSONB, default=list)
    link: Mapped[Link | None] = mapped_column(JSONB(none_as_null=True))
    # The fields of routing.planning.RouteDraft.
    route: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class Conversation(Base):
    __tablename__ = "conversations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # In the format of `state.DialogueStateSchema`.
    state: Mapped[dict[str, Any]] = mapped_column(JSONB)
    briefing_date: Mapped[dt.date | None]
