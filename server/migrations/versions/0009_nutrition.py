"""Create meals, their tombstones and saved meals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009_nutrition"
down_revision = "0008_plan"


def upgrade() -> None:
    op.create_table(
        "meals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("photo_ref", sa.Uuid(), nullable=True),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_ref"], ["media.id"], name=op.f("fk_meals_photo_ref"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_meals")),
    )
    op.create_index(op.f("ix_meals_photo_ref"), "meals", ["photo_ref"])
    op.create_index(op.f("ix_meals_user_id_local_date"), "meals", ["user_id", "local_date"])
    op.create_index(op.f("ix_meals_user_id_ts_id"), "meals", ["user_id", "ts", "id"])
    op.create_table(
        "deleted_meals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("meal_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "meal_id", name=op.f("pk_deleted_meals")),
    )
    op.create_table(
        "saved_meals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_saved_meals")),
    )


def downgrade() -> None:
    op.drop_table("saved_meals")
    op.drop_table("deleted_meals")
    op.drop_table("meals")
