"""Create bundled foods, products, users' own foods and meal photos."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006_foods"
down_revision = "0005_recovery"


def create_food_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("carb_g", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("portions", postgresql.JSONB(), nullable=False),
        sa.Column("terms", postgresql.TSVECTOR(), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "bundled_foods",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("phrases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("prior", sa.Double(), nullable=False),
        *create_food_columns(),
    )
    op.create_index("ix_bundled_foods_terms", "bundled_foods", ["terms"], postgresql_using="gin")
    op.create_table(
        "products",
        sa.Column("barcode", sa.Text(), primary_key=True),
        sa.Column("brand", sa.Text()),
        *create_food_columns(),
    )
    op.create_index("ix_products_terms", "products", ["terms"], postgresql_using="gin")
    op.create_table(
        "user_foods",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid()),
        sa.Column("brand", sa.Text()),
        sa.Column("barcode", sa.Text()),
        *create_food_columns(),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.UniqueConstraint("user_id", "barcode"),
    )
    op.create_table(
        "meal_photos",
        sa.Column("media_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("embedding", sa.LargeBinary()),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column(
            "confirmed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index(
        "ix_meal_photos_user_id_confirmed_at", "meal_photos", ["user_id", "confirmed_at"]
    )
    op.create_index(
        "ix_meal_photos_confirmed_at",
        "meal_photos",
        ["confirmed_at"],
        postgresql_where="embedding IS NULL",
    )


def downgrade() -> None:
    for table_name in ("meal_photos", "user_foods", "products", "bundled_foods"):
        op.drop_table(table_name)
