"""Create the coach's thread and conversation state."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012_coach"
down_revision = "0011_sharing"


def upgrade() -> None:
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "reply_to_id",
            sa.Uuid(),
            sa.ForeignKey("chat_messages.id", ondelete="CASCADE"),
            unique=True,
        ),
        sa.Column(
            "proposal_id", sa.Uuid(), sa.ForeignKey("proposals.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("quick_replies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("rows", postgresql.JSONB(), nullable=False),
        sa.Column("link", postgresql.JSONB()),
        sa.Column("route", postgresql.JSONB()),
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_ts_id"), "chat_messages", ["user_id", "ts", "id"]
    )
    op.create_table(
        "conversations",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("state", postgresql.JSONB(), nullable=False),
        sa.Column("briefing_date", sa.Date()),
    )


def downgrade() -> None:
    op.drop_table("conversations")
    op.drop_table("chat_messages")
