"""Create rides, their tracks and tombstones."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002_rides"
down_revision = "0001_accounts"


def upgrade() -> None:
    op.create_table(
        "deleted_rides",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_rides_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ride_id", name=op.f("pk_deleted_rides")),
    )
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("workout_id", sa.Uuid(), nullable=True),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("power_source", sa.Text(), nullable=False),
        sa.Column("altitude_source", sa.Text(), nullable=False),
        sa.Column("analysis_state", sa.Text(), nullable=False),
        sa.Column("analysis_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ftp_w", sa.Integer(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("rider_max_hr", sa.Integer(), nullable=True),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("elev_gain_m", sa.Double(), nullable=True),
        sa.Column("avg_speed_ms", sa.Double(), nullable=True),
        sa.Column("max_speed_ms", sa.Double(), nullable=True),
        sa.Column("avg_power_w", sa.Double(), nullable=True),
        sa.Column("max_power_w", sa.Double(), nullable=True),
        sa.Column("np_w", sa.Double(), nullable=True),
        sa.Column("intensity_factor", sa.Double(), nullable=True),
        sa.Column("tss", sa.Double(), nullable=True),
        sa.Column("work_kj", sa.Double(), nullable=True),
        sa.Column("watts_per_kg", sa.Double(), nullable=True),
        sa.Column("avg_hr", sa.Double(), nullable=True),
        sa.Column("max_hr", sa.Double(), nullable=True),
        sa.Column("avg_cadence", sa.Double(), nullable=True),
        sa.Column("zone_seconds_power", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("zone_seconds_hr", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("z2_min", sa.Integer(), nullable=True),
        sa.Column("thumbnail_polylines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("polylines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("laps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("events", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rides_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(
        op.f("ix_rides_analysis_requested_at"),
        "rides",
        ["analysis_requested_at"],
        unique=False,
        postgresql_where=sa.text("state = 'saved' AND analysis_state = 'pending'"),
    )
    op.create_index(
        op.f("ix_rides_user_id_local_date"), "rides", ["user_id", "local_date"], unique=False
    )
    op.create_index(
        op.f("ix_rides_user_id_start_id"), "rides", ["user_id", "start", "id"], unique=False
    )
    op.create_table(
        "ride_tracks",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_ride_tracks_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_ride_tracks")),
    )


def downgrade() -> None:
    op.drop_table("ride_tracks")
    op.drop_index(op.f("ix_rides_user_id_start_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_user_id_local_date"), table_name="rides")
    op.drop_index(
        op.f("ix_rides_analysis_requested_at"),
        table_name="rides",
        postgresql_where=sa.text("state = 'saved' AND analysis_state = 'pending'"),
    )
    op.drop_table("rides")
    op.drop_table("deleted_rides")
