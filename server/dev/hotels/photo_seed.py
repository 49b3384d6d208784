from pathlib import Path

from farewing.context import Context
from farewing.storage.photos import build_photo_url, save_photo

PHOTO_DIRECTORY = Path(__file__).with_name("photos")


def build_hotel_photo_url(stem: str) -> str:
    return build_photo_url(f"hotels/{stem}.jpg")


def seed_hotel_photos(context: Context) -> None:
    if store := context.adapters.object_store:
        for path in PHOTO_DIRECTORY.glob("*.jpg"):
            save_photo(store, f"hotels/{path.name}", path.read_bytes())
