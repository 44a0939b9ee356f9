"""Create flyovers and hidden zone offsets."""

import sqlalchemy as sa
from alembic import op

revision = "0011_sharing"
down_revision = "0010_lights"


def upgrade() -> None:
    op.create_table(
        "hidden_zone_offsets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("east_m", sa.Double(), nullable=False),
        sa.Column("north_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_hidden_zone_offsets_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_hidden_zone_offsets")),
    )
    op.create_table(
        "flyovers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("units", sa.Text(), nullable=False),
        sa.Column("are_ends_hidden", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_flyovers_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_flyovers_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flyovers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flyovers")),
        sa.UniqueConstraint("ride_id", name=op.f("uq_flyovers_ride_id")),
    )
    op.create_index(
        op.f("ix_flyovers_created_at"),
        "flyovers",
        ["created_at"],
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("ix_flyovers_media_id"), "flyovers", ["media_id"])
    op.create_index(op.f("ix_flyovers_user_id"), "flyovers", ["user_id"])


def downgrade() -> None:
    op.drop_table("flyovers")
    op.drop_table("hidden_zone_offsets")
