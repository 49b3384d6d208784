"""Public photos. They are the only objects that the API serves without authorization."""

from farewing.storage.object_store import ObjectStore, StoredObject

PHOTO_PREFIX = "photos/"
PHOTO_NAME_PATTERN = r"^([a-z0-9_-]+/)*[a-z0-9_-]+\.(jpg|png|webp)$"
CONTENT_TYPES = {"jpg": "image/jpeg", "png": "image/png", "webp": "image/webp"}


def build_photo_url(name: str) -> str:
    """Return the URL, relative to the API's address, of a `name` such as `hotels/lobby.jpg`."""
    return f"/{PHOTO_PREFIX}{name}"


def get_photo_content_type(name: str) -> str:
    return CONTENT_TYPES[name.rpartition(".")[2]]


def save_photo(store: ObjectStore, name: str, body: bytes) -> None:
    store.put_object(PHOTO_PREFIX + name, body, get_photo_content_type(name))


def find_photo(store: ObjectStore, name: str) -> StoredObject | None:
    return store.get_object(PHOTO_PREFIX + name)
