"""Add the rides that were unlinked from a planned session."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013_unlinked_rides"
down_revision = "0012_coach"


def upgrade() -> None:
    op.add_column(
        "planned_sessions",
        sa.Column(
            "unlinked_ride_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("planned_sessions", "unlinked_ride_ids")
