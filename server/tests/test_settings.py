import pytest

from dev.data_stores import prepare_data_stores
from farewing.settings import load_settings


def test_missing_setting_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="Setting DATABASE_URL: Field required"):
        load_settings()


def test_placeholder_secret_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.setenv("EXCHANGE_RATE_PROVIDER", '{"url": "https://rates.test", "key": "changeme-changeme"}')

    with pytest.raises(SystemExit, match=r"Setting EXCHANGE_RATE_PROVIDER\.KEY: .* placeholder"):
        load_settings()


def test_unreachable_database_is_reported_in_one_line_without_its_password(settings, refusing_port):
    database_url = f"postgresql://app:s3cret@127.0.0.1:{refusing_port}/farewing"

    with pytest.raises(SystemExit, match=r"^Cannot use DATABASE_URL \(postgresql://app:\*\*\*@127.*refused$"):
        prepare_data_stores(settings.model_copy(update={"database_url": database_url}))
