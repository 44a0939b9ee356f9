"""Creates or removes the database and the Redis keys that the environment names.

Usage: datastores.py create | remove
"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 5


def connect_postgres(**overrides: str) -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"], autocommit=True, connect_timeout=CONNECT_TIMEOUT_S, **overrides
    )


def connect_redis() -> redis.Redis:
    return redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_S)


def get_database_name() -> str:
    return str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"])


def create_database_if_missing() -> None:
    name = get_database_name()
    with connect_postgres(dbname="postgres") as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]


def create_datastores() -> None:
    problems = []
    try:
        create_database_if_missing()
    except psycopg.Error as error:
        problems.append(
            f"PostgreSQL is not usable. Start it, or set DATABASE_URL ({get_first_line(error)})"
        )
    try:
        connect_redis().ping()
    except (redis.RedisError, ValueError) as error:
        problems.append(
            f"Redis is not usable. Start it, or set REDIS_URL ({get_first_line(error)})"
        )
    if problems:
        sys.exit("\n".join(problems))


def remove_datastores() -> None:
    name = sql.Identifier(get_database_name())
    with connect_postgres(dbname="postgres") as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    client = connect_redis()
    if keys := list(client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000)):
        client.delete(*keys)


if __name__ == "__main__":
    {"create": create_datastores, "remove": remove_datastores}[sys.argv[1]]()
