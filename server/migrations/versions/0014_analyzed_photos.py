"""Create analyzed photos."""

import sqlalchemy as sa
from alembic import op

revision = "0014_analyzed_photos"
down_revision = "0013_unlinked_rides"


def upgrade() -> None:
    op.create_table(
        "analyzed_photos",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "analyzed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_analyzed_photos_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_analyzed_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("media_id", name=op.f("pk_analyzed_photos")),
    )
    op.create_index(op.f("ix_analyzed_photos_user_id"), "analyzed_photos", ["user_id"])


def downgrade() -> None:
    op.drop_table("analyzed_photos")
