"""Create media and pending file deletions."""

import sqlalchemy as sa
from alembic import op

revision = "0003_media"
down_revision = "0002_rides"


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_file_deletions")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_media_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_ride_id"), "media", ["ride_id"], unique=False)
    op.create_index(op.f("ix_media_user_id"), "media", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_user_id"), table_name="media")
    op.drop_index(op.f("ix_media_ride_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("file_deletions")
