"""Create best efforts, the heat map and imports, and the ride columns that they need."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004_training"
down_revision = "0003_media"


def upgrade() -> None:
    op.create_table(
        "heat_map_tiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tile_id", sa.BigInteger(), nullable=False),
        sa.Column("cells", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_heat_map_tiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "tile_id", name=op.f("pk_heat_map_tiles")),
    )
    # Each ride rewrites many tiles, and compressing them would take most of that time.
    op.execute("ALTER TABLE heat_map_tiles ALTER COLUMN cells SET STORAGE EXTERNAL")
    op.create_table(
        "best_efforts",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("power_w", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_best_efforts_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_best_efforts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", "duration_s", name=op.f("pk_best_efforts")),
    )
    op.create_index(
        "ix_best_efforts_ranking",
        "best_efforts",
        [
            "user_id",
            "duration_s",
            sa.literal_column("source DESC"),
            sa.literal_column("power_w DESC"),
            "ride_start",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_best_efforts_user_id_ride_start"),
        "best_efforts",
        ["user_id", "ride_start"],
        unique=False,
    )
    op.create_table(
        "heat_map_paths",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("wkb", sa.LargeBinary(), nullable=False),
        sa.Column("bounds", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_heat_map_paths_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_heat_map_paths_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", name=op.f("pk_heat_map_paths")),
    )
    op.create_index(op.f("ix_heat_map_paths_user_id"), "heat_map_paths", ["user_id"], unique=False)
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_count", sa.Integer(), nullable=False),
        sa.Column("refused_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_imports_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
    )
    op.create_index(
        op.f("ix_imports_created_at"),
        "imports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("ix_imports_media_id"), "imports", ["media_id"], unique=False)
    op.create_index(
        op.f("ix_imports_user_id_created_at_id"),
        "imports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "import_results",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_results_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_import_results_ride_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("import_id", "index", name=op.f("pk_import_results")),
    )
    op.create_index(op.f("ix_import_results_ride_id"), "import_results", ["ride_id"], unique=False)
    op.add_column("rides", sa.Column("last_point_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "rides",
        sa.Column("is_trimmed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "rides",
        sa.Column("is_virtual", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("rides", sa.Column("effort", sa.Integer(), nullable=True))
    op.create_index(
        "ix_rides_distance_ranking",
        "rides",
        ["user_id", sa.literal_column("distance_m DESC"), "start"],
        unique=False,
    )
    op.create_index(
        "ix_rides_elevation_ranking",
        "rides",
        ["user_id", sa.literal_column("elev_gain_m DESC"), "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_user_id_last_point_at"), "rides", ["user_id", "last_point_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_rides_user_id_last_point_at"), table_name="rides")
    op.drop_index("ix_rides_elevation_ranking", table_name="rides")
    op.drop_index("ix_rides_distance_ranking", table_name="rides")
    op.drop_column("rides", "effort")
    op.drop_column("rides", "is_virtual")
    op.drop_column("rides", "is_trimmed")
    op.drop_column("rides", "last_point_at")
    op.drop_index(op.f("ix_import_results_ride_id"), table_name="import_results")
    op.drop_table("import_results")
    op.drop_index(op.f("ix_imports_user_id_created_at_id"), table_name="imports")
    op.drop_index(op.f("ix_imports_media_id"), table_name="imports")
    op.drop_index(
        op.f("ix_imports_created_at"),
        table_name="imports",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_table("imports")
    op.drop_index(op.f("ix_heat_map_paths_user_id"), table_name="heat_map_paths")
    op.drop_table("heat_map_paths")
    op.drop_index(op.f("ix_best_efforts_user_id_ride_start"), table_name="best_efforts")
    op.drop_index("ix_best_efforts_ranking", table_name="best_efforts")
    op.drop_table("best_efforts")
    op.drop_table("heat_map_tiles")
