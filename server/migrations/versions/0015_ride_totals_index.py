"""Include the summed figures in the index of rides by date."""

from alembic import op

revision = "0015_ride_totals_index"
down_revision = "0014_analyzed_photos"

INDEX_NAME = "ix_rides_user_id_local_date"


def upgrade() -> None:
    op.drop_index(INDEX_NAME, table_name="rides")
    op.create_index(
        INDEX_NAME,
        "rides",
        ["user_id", "local_date"],
        postgresql_include=["tss", "duration_s", "distance_m", "elev_gain_m", "work_kj", "z2_min"],
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME, table_name="rides")
    op.create_index(INDEX_NAME, "rides", ["user_id", "local_date"])
