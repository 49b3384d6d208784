"""Files, in an S3-compatible store. Every call blocks, so async code uses `asyncio.to_thread`."""

from dataclasses import dataclass
from typing import Protocol

from farewing.errors import UnavailableError


@dataclass(frozen=True)
class StoredObject:
    body: bytes
    content_type: str


class ObjectStoreError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("Files are briefly unavailable. Please try again.")


class ObjectStore(Protocol):
    """Each method raises ObjectStoreError when the store is unreachable or refuses the request."""

    def put_object(self, key: str, body: bytes, content_type: str) -> None: ...

    def get_object(self, key: str) -> StoredObject | None: ...

    def delete_object(self, key: str) -> None:
        """A missing `key` is not an error."""

    def delete_objects(self, prefix: str) -> None:
        """Delete every object whose key starts with `prefix`."""
