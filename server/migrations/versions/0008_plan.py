"""Create planned sessions, interval reports and proposals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008_plan"
down_revision = "0007_routes"


def upgrade() -> None:
    op.create_table(
        "proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("trigger_key", sa.Text(), nullable=True),
        sa.Column("stored_changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_proposals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
    )
    op.create_index(
        op.f("ix_proposals_user_id_state"), "proposals", ["user_id", "state"], unique=False
    )
    op.create_index(
        op.f("ix_proposals_user_id_trigger_key"),
        "proposals",
        ["user_id", "trigger_key"],
        unique=False,
    )
    op.create_table(
        "interval_reports",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=True),
        sa.Column("ftp_w", sa.Double(), nullable=False),
        sa.Column("workout", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("samples", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_interval_reports_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_interval_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_interval_reports")),
    )
    op.create_index(
        op.f("ix_interval_reports_user_id_purpose_ride_start"),
        "interval_reports",
        ["user_id", "purpose", "ride_start"],
        unique=False,
    )
    op.create_table(
        "planned_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("marked_state", sa.Text(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("target_tss", sa.Double(), nullable=True),
        sa.Column("purpose", sa.Text(), nullable=True),
        sa.Column("workout_key", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("intervals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("exercises", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_planned_sessions_ride_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_planned_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_sessions")),
    )
    op.create_index(
        op.f("ix_planned_sessions_ride_id"), "planned_sessions", ["ride_id"], unique=False
    )
    op.create_index(
        op.f("ix_planned_sessions_user_id_date"),
        "planned_sessions",
        ["user_id", "date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_planned_sessions_user_id_date"), table_name="planned_sessions")
    op.drop_index(op.f("ix_planned_sessions_ride_id"), table_name="planned_sessions")
    op.drop_table("planned_sessions")
    op.drop_index(
        op.f("ix_interval_reports_user_id_purpose_ride_start"), table_name="interval_reports"
    )
    op.drop_table("interval_reports")
    op.drop_index(op.f("ix_proposals_user_id_trigger_key"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_user_id_state"), table_name="proposals")
    op.drop_table("proposals")
