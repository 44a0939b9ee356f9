"""Finds a user's rows from the schema, so that a new table is exported without a change here."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import Column, ColumnElement, Select, Table, select

from chainring.database import Base

# Credentials and internal addresses, matched against `table.column`.
SECRET_COLUMN = re.compile(r"(token|secret|password|hash|storage_key)$|^sessions\.(socket_)?id$")


def create_owner_condition(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    """Match the rows that deleting the user deletes; None for a table without users' data."""
    if table.name == "users":
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id
    for column in table.c:
        for foreign_key in column.foreign_keys:
            parent = foreign_key.column.table
            if foreign_key.ondelete == "CASCADE" and parent is not table:
                condition = create_owner_condition(parent, user_id)
                if condition is not None:
                    return column.in_(select(foreign_key.column).where(condition))
    return None


def select_user_rows(user_id: UUID) -> dict[str, Select[Any]]:
    """Return a statement for each table with users' data, by table name."""
    return {
        table.name: select(*_list_public_columns(table))
        .where(condition)
        .order_by(*table.primary_key)
        for table in Base.metadata.tables.values()
        if (condition := create_owner_condition(table, user_id)) is not None
    }


def _list_public_columns(table: Table) -> list[Column[Any]]:
    return [column for column in table.c if not SECRET_COLUMN.search(f"{table.name}.{column.name}")]
