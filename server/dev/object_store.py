import shutil
import uuid
from pathlib import Path
from urllib.parse import quote, unquote

from farewing.settings import Settings
from farewing.storage.object_store import ObjectStore, StoredObject
from farewing.storage.s3 import S3ObjectStore

ROOT_DIRECTORY = Path(__file__).parents[1] / "build" / "objects"


class FakeObjectStore:
    """One file per object, named after its percent-encoded key. The first line is the content type."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def put_object(self, key: str, body: bytes, content_type: str) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        # Renamed into place, so that another process never reads a partial file.
        temporary_path = self._directory / f"{uuid.uuid4()}.tmp"
        temporary_path.write_bytes(content_type.encode() + b"\n" + body)
        temporary_path.replace(self._get_path(key))

    def get_object(self, key: str) -> StoredObject | None:
        try:
            content_type, _, body = self._get_path(key).read_bytes().partition(b"\n")
        except FileNotFoundError:
            return None
        return StoredObject(body, content_type.decode())

    def delete_object(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def delete_objects(self, prefix: str) -> None:
        for key in self.list_keys():
            if key.startswith(prefix):
                self.delete_object(key)

    def list_keys(self) -> list[str]:
        return sorted(unquote(path.stem.replace("+", "/")) for path in self._directory.glob("*.object"))

    def _get_path(self, key: str) -> Path:
        return self._directory / f"{quote(key).replace('/', '+')}.object"


def get_object_directory(settings: Settings) -> Path:
    return ROOT_DIRECTORY / settings.redis_key_prefix


def build_dev_object_store(settings: Settings) -> ObjectStore:
    if settings.s3_endpoint_url:
        return S3ObjectStore(settings)
    return FakeObjectStore(get_object_directory(settings))


def delete_object_directory(settings: Settings) -> None:
    shutil.rmtree(get_object_directory(settings), ignore_errors=True)
