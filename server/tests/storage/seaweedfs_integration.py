"""The object store contract against SeaweedFS. It needs `weed`, so pytest collects it only by name."""

import pytest

from benchmarks.deployment.seaweedfs import run_seaweedfs, wait_until_writable
from tests.storage.object_store_contract import ObjectStoreContract


@pytest.fixture(scope="module")
def seaweedfs_store(instance_settings, tmp_path_factory):
    with run_seaweedfs(instance_settings, tmp_path_factory.mktemp("seaweedfs")) as store:
        wait_until_writable(store)
        yield store


@pytest.fixture
def store(seaweedfs_store):
    seaweedfs_store.delete_objects("")
    return seaweedfs_store


class TestS3ObjectStore(ObjectStoreContract):
    pass
