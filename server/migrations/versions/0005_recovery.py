"""Create ring readings, sleep sessions, nights and sleep settings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005_recovery"
down_revision = "0004_training"


def upgrade() -> None:
    _create_user_table(
        "ring_readings",
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        primary_key=("user_id", "ts", "kind"),
    )
    _create_user_table(
        "sleep_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("segments", JSONB(), nullable=False),
        primary_key=("id",),
    )
    op.create_index(op.f("ix_sleep_sessions_user_id_date"), "sleep_sessions", ["user_id", "date"])
    _create_user_table(
        "nights",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("asleep_minutes", sa.Integer(), nullable=False),
        sa.Column("sleep_score", sa.Integer(), nullable=False),
        sa.Column("hrv_ms", sa.Double(), nullable=True),
        sa.Column("rhr", sa.Double(), nullable=True),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("spo2_pct", sa.Double(), nullable=True),
        sa.Column("baseline_night_count", sa.Integer(), nullable=False),
        sa.Column("readiness_score", sa.Integer(), nullable=True),
        sa.Column("temp_deviation_c", sa.Double(), nullable=True),
        sa.Column("contributors", JSONB(), nullable=False),
        sa.Column("normal_ranges", JSONB(), nullable=False),
        primary_key=("user_id", "date"),
    )
    _create_user_table(
        "sleep_settings",
        sa.Column("need_minutes", sa.Integer(), nullable=False),
        sa.Column("target_wake_minute", sa.Integer(), nullable=False),
        primary_key=("user_id",),
    )


def downgrade() -> None:
    for table_name in ("sleep_settings", "nights", "sleep_sessions", "ring_readings"):
        op.drop_table(table_name)


def _create_user_table(name: str, *columns: sa.Column, primary_key: tuple[str, ...]) -> None:
    op.create_table(
        name,
        sa.Column("user_id", sa.Uuid(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f(f"fk_{name}_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(*primary_key, name=op.f(f"pk_{name}")),
    )
