"""Creation and removal of the databases that development, tests and benchmarks use."""

import shutil
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import redis
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import BACKEND_DIRECTORY, load_settings
from kinspoon.database import CONNECT_TIMEOUT_SECONDS
from kinspoon.settings import Settings


def get_database_name(settings: Settings) -> str:
    return str(make_url(settings.database_url).database)


def connect_to_server(settings: Settings) -> psycopg.Connection:
    """Connect to the server's maintenance database, from which others can be created and dropped."""
    url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    connection_string = url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def exit_if_unreachable(settings: Settings) -> None:
    try:
        connect_to_server(settings).close()
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot reach PostgreSQL. Start it or set DATABASE_URL. ({str(error).splitlines()[0]})")
    try:
        with redis.Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot reach Redis. Start it or set REDIS_URL. ({error})")


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": settings.database_url})


def prepare_database(settings: Settings) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(settings)
    with connect_to_server(settings) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(settings), "head")


def drop_database(settings: Settings) -> None:
    """Drop the database together with its Redis keys and media directory."""
    with connect_to_server(settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(settings))))
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
            client.delete(key)
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[Settings]:
    """Yield the settings of a new, migrated database, and drop it afterwards."""
    settings = load_settings(f"{name_prefix}_{uuid4().hex[:8]}")
    exit_if_unreachable(settings)
    try:
        prepare_database(settings)
        yield settings
    finally:
        drop_database(settings)
