"""Checks, creates and removes the database, Redis keys and files of a development or test instance."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.object_store import delete_object_directory
from farewing.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


class DataStoreError(SystemExit):
    def __init__(self, variable: str, url: str, cause: Exception) -> None:
        address = make_url(url).render_as_string(hide_password=True)
        super().__init__(f"Cannot use {variable} ({address}): {str(cause).splitlines()[0]}")


@contextmanager
def connect_to_maintenance_database(settings: Settings) -> Iterator[psycopg.Connection]:
    url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    try:
        with psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        ) as connection:
            yield connection
    except psycopg.Error as error:
        raise DataStoreError("DATABASE_URL", settings.database_url, error) from None


@contextmanager
def connect_to_redis(settings: Settings) -> Iterator[Redis]:
    try:
        with Redis.from_url(settings.redis_url) as redis:
            yield redis
    except RedisError as error:
        raise DataStoreError("REDIS_URL", settings.redis_url, error) from None


def get_database_name(settings: Settings) -> str:
    return make_url(settings.database_url).database or ""


def build_alembic_config(settings: Settings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": settings.database_url})


def create_database(settings: Settings) -> None:
    name = get_database_name(settings)
    with connect_to_maintenance_database(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(
                SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(Identifier(name))
            )


def prepare_data_stores(settings: Settings) -> None:
    with connect_to_redis(settings) as redis:
        redis.ping()
    create_database(settings)
    command.upgrade(build_alembic_config(settings), "head")


def delete_redis_keys(settings: Settings) -> None:
    with connect_to_redis(settings) as redis:
        if keys := list(redis.scan_iter(f"{settings.redis_key_prefix}:*", count=5000)):
            redis.unlink(*keys)


def drop_data_stores(settings: Settings) -> None:
    delete_redis_keys(settings)
    delete_object_directory(settings)
    with connect_to_maintenance_database(settings) as connection:
        connection.execute(
            SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(get_database_name(settings)))
        )


@contextmanager
def use_temporary_data_stores(settings: Settings) -> Iterator[None]:
    prepare_data_stores(settings)
    try:
        yield
    finally:
        drop_data_stores(settings)
