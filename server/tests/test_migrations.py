import uuid

from alembic import command
from sqlalchemy import inspect

from dev.data_stores import build_alembic_config, use_temporary_data_stores
from dev.settings import build_dev_settings
from farewing.database import create_database_engine


def test_downgrading_every_migration_leaves_no_table():
    settings = build_dev_settings(f"test_{uuid.uuid4().hex[:8]}")

    with use_temporary_data_stores(settings):
        command.downgrade(build_alembic_config(settings), "base")
        engine = create_database_engine(settings.database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
