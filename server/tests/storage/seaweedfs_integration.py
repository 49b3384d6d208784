"""The object store contract against SeaweedFS. It needs `weed`, so pytest collects it only by name."""

import os
import secrets
import socket
import subprocess
import time
from contextlib import ExitStack

import pytest
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from farewing.storage.s3 import S3ObjectStore
from tests.storage.object_store_contract import ObjectStoreContract

START_TIMEOUT_SECONDS = 120
PORT_OPTIONS = [
    f"{service}.port{suffix}" for service in ("master", "volume", "filer", "s3") for suffix in ("", ".grpc")
]
SERVER_COMMAND = [
    *["weed", "server", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-disableHttp"],
    *["-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=64"],
    *["-volume.max=100", "-filer.localSocket=filer.sock"],
    *["-s3", "-s3.port.iceberg=0", "-s3.localSocket=s3.sock"],
]


def find_free_ports():
    with ExitStack() as stack:
        listeners = {
            option: stack.enter_context(socket.create_server(("127.0.0.1", 0))) for option in PORT_OPTIONS
        }
        return {option: listener.getsockname()[1] for option, listener in listeners.items()}


def wait_until_writable(store):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while True:
        try:
            if not store.client.list_buckets()["Buckets"]:
                store.client.create_bucket(Bucket=store.bucket)
            store.client.put_object(Bucket=store.bucket, Key="ready", Body=b"ready")
            return
        except (BotoCoreError, ClientError):
            if time.monotonic() > deadline:
                raise
            time.sleep(0.5)


@pytest.fixture(scope="module")
def seaweedfs_store(instance_settings, tmp_path_factory):
    ports = find_free_ports()
    access_key, secret_key = secrets.token_hex(8), secrets.token_hex(16)
    s3_settings = {
        "s3_endpoint_url": f"http://127.0.0.1:{ports['s3.port']}",
        "s3_access_key": access_key,
        "s3_secret_key": SecretStr(secret_key),
    }
    with subprocess.Popen(
        [*SERVER_COMMAND, *(f"-{option}={port}" for option, port in ports.items())],
        cwd=tmp_path_factory.mktemp("seaweedfs"),
        env=os.environ | {"AWS_ACCESS_KEY_ID": access_key, "AWS_SECRET_ACCESS_KEY": secret_key},
    ) as process:
        try:
            store = S3ObjectStore(instance_settings.model_copy(update=s3_settings))
            wait_until_writable(store)
            yield store
        finally:
            # A graceful shutdown can take half a minute, and the data is temporary.
            process.kill()


@pytest.fixture
def store(seaweedfs_store):
    seaweedfs_store.delete_objects("")
    return seaweedfs_store


class TestS3ObjectStore(ObjectStoreContract):
    pass
