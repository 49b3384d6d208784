"""Tests run on a migrated PostgreSQL database and a Redis key prefix of their own."""

import socket
import uuid
from contextlib import ExitStack, closing
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.adapters import build_fake_adapters
from dev.app import create_dev_app
from dev.data_stores import delete_redis_keys, use_temporary_data_stores
from dev.object_store import delete_object_directory
from dev.provider_api import create_provider_api
from dev.settings import build_dev_settings
from farewing.context import create_context
from farewing.database import create_database_engine
from farewing.models import load_metadata
from farewing.worker import TaskRunner
from tests.fake_worker import FakeTaskQueue, FakeWorker
from tests.live_server import run_live_server


@pytest.fixture(scope="session")
def instance_settings():
    settings = build_dev_settings(f"test_{uuid.uuid4().hex[:8]}")
    with use_temporary_data_stores(settings):
        yield settings


@pytest.fixture(scope="session")
def cleanup_engine(instance_settings):
    engine = create_database_engine(instance_settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(instance_settings, cleanup_engine):
    """Settings whose database, Redis keys and files are emptied after the test."""
    yield instance_settings
    delete_redis_keys(instance_settings)
    delete_object_directory(instance_settings)
    with cleanup_engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def adapters(settings):
    return replace(build_fake_adapters(settings, has_delays=False), task_queue=FakeTaskQueue())


@pytest.fixture
def create_worker(settings, adapters):
    """Return a function that starts one more worker, with some adapters or settings replaced."""
    with ExitStack() as stack:

        def start_worker(settings_overrides=None, **adapter_overrides):
            context = create_context(
                settings.model_copy(update=settings_overrides), replace(adapters, **adapter_overrides)
            )
            return FakeWorker(context, stack.enter_context(closing(TaskRunner(context))))

        yield start_worker


@pytest.fixture
def worker(create_worker):
    return create_worker()


@pytest.fixture
def context(worker):
    return worker.context


@pytest.fixture
def create_client(settings, adapters):
    """Return a function that starts one more API instance, with some adapters or settings replaced."""
    with ExitStack() as stack:

        def start_client(settings_overrides=None, **adapter_overrides):
            app = create_dev_app(
                settings.model_copy(update=settings_overrides), replace(adapters, **adapter_overrides)
            )
            return stack.enter_context(TestClient(app))

        yield start_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def provider_api_url(settings, adapters):
    """The fakes served over HTTP. A provider's base address is this URL plus `/{provider_code}`."""
    with run_live_server(create_provider_api(settings, adapters)) as url:
        yield url


@pytest.fixture
def refusing_port():
    """A loopback port that this test holds without listening, so that connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
