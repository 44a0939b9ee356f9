"""Fills the tables of bundled foods and products with COPY."""

from collections.abc import Iterable, Sequence
from dataclasses import astuple
from itertools import chain
from typing import cast

import orjson
from psycopg import Connection, sql
from sqlalchemy import delete, text

from chainring.database import acquire_lock, db
from chainring.foods.catalog import get_everyday_entries, read_usda_entries
from chainring.foods.models import BundledFood
from chainring.foods.terms import extract_terms
from chainring.foods.types import Food

FOOD_COLUMNS = ("name", "kcal", "carb_g", "protein_g", "fat_g", "portions", "terms")


def load_bundled_foods() -> int:
    """Replace the table's rows in one transaction, and return their count."""
    rows = [
        (
            entry.food.id,
            entry.food.source,
            entry.phrases,
            entry.prior,
            *_format_food(entry.food, " ".join(entry.names)),
        )
        for entry in chain(get_everyday_entries(), read_usda_entries())
    ]
    acquire_lock("bundled_foods")
    db.session.execute(delete(BundledFood))
    _copy_rows("bundled_foods", ("id", "source", "phrases", "prior", *FOOD_COLUMNS), rows)
    _prepare_for_search("bundled_foods")
    return len(rows)


def upsert_products(products: Iterable[Food]) -> None:
    """Stream `products` into the table in one transaction. The last row of a barcode wins."""
    columns = ("barcode", "brand", *FOOD_COLUMNS)
    rows = (
        (food.barcode, food.brand, *_format_food(food, f"{food.name} {food.brand or ''}"))
        for food in products
    )
    acquire_lock("products")
    db.session.execute(
        text("CREATE TEMP TABLE new_products (LIKE products, position bigserial) ON COMMIT DROP")
    )
    _copy_rows("new_products", columns, rows)
    new_values = ", ".join(f"excluded.{column}" for column in columns)
    db.session.execute(
        text(f"""
            INSERT INTO products ({", ".join(columns)})
            SELECT DISTINCT ON (barcode) {", ".join(columns)} FROM new_products
            ORDER BY barcode, position DESC
            ON CONFLICT (barcode) DO UPDATE SET ({", ".join(columns)}) = ({new_values})
            WHERE products IS DISTINCT FROM excluded
        """)
    )
    _prepare_for_search("products")


def _format_food(food: Food, search_text: str) -> tuple[object, ...]:
    portions = orjson.dumps([(portion.label, portion.grams) for portion in food.portions]).decode()
    return (food.name, *astuple(food.per_100g), portions, " ".join(extract_terms(search_text)))


def _copy_rows(table_name: str, columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def _prepare_for_search(table_name: str) -> None:
    """Do now what autovacuum would do later, and commit."""
    db.session.execute(text(f"SELECT gin_clean_pending_list('ix_{table_name}_terms')"))
    db.session.execute(text(f"ANALYZE {table_name}"))
    db.session.commit()
