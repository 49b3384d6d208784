import uuid

import pytest
from alembic import command
from sqlalchemy import inspect, select, text

from dev.data_stores import build_alembic_config, use_temporary_data_stores
from dev.settings import build_dev_settings
from farewing.database import create_database_engine
from farewing.fares.models import DailyFare


@pytest.fixture
def migrated_database():
    settings = build_dev_settings(f"test_{uuid.uuid4().hex[:8]}")
    with use_temporary_data_stores(settings):
        engine = create_database_engine(settings.database_url)
        yield build_alembic_config(settings), engine
        engine.dispose()


def test_downgrading_every_migration_leaves_no_table(migrated_database):
    config, engine = migrated_database

    command.downgrade(config, "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_fare_stored_at_revision_0013_keeps_its_price(migrated_database):
    config, engine = migrated_database
    command.downgrade(config, "0013")
    with engine.begin() as connection:
        connection.execute(
            text("""
                INSERT INTO daily_fares (origin, destination, cabin, trip_days, departure_date, observed_date,
                                         lowest_price_usd, latest_price, latest_currency, latest_observed_at)
                VALUES ('BOS', 'ROM', 'economy', 7, '2027-03-03', '2027-01-09', 455, 460, 'USD', now())
            """)
        )

    command.upgrade(config, "head")

    with engine.connect() as connection:
        fare = connection.execute(select(DailyFare)).one()
    assert (fare.latest_price, fare.latest_stop_count) == (460, None)
