import pytest
from pydantic import SecretStr

from dev.object_store import FakeObjectStore
from farewing.settings import load_settings
from farewing.storage.object_store import ObjectStoreError
from farewing.storage.s3 import S3ObjectStore
from tests.storage.object_store_contract import ObjectStoreContract


@pytest.fixture
def store(tmp_path):
    return FakeObjectStore(tmp_path / "objects")


class TestFakeObjectStore(ObjectStoreContract):
    pass


def test_unreachable_s3_endpoint_raises_object_store_error(settings, refusing_port):
    s3_settings = {
        "s3_endpoint_url": f"http://127.0.0.1:{refusing_port}",
        "s3_access_key": "test",
        "s3_secret_key": SecretStr("test"),
    }

    with pytest.raises(ObjectStoreError):
        S3ObjectStore(settings.model_copy(update=s3_settings)).get_object("note")


def test_s3_endpoint_without_a_key_stops_start_up(monkeypatch):
    monkeypatch.setenv("S3_ENDPOINT_URL", "https://files.test")
    monkeypatch.delenv("S3_ACCESS_KEY", raising=False)

    with pytest.raises(SystemExit, match=r"Setting S3_ACCESS_KEY: .*required when S3_ENDPOINT_URL is set"):
        load_settings()
