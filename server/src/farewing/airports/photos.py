"""Venue photos that operators upload."""

import io
import uuid
from typing import BinaryIO

from PIL import Image, ImageOps
from sqlalchemy.orm import Session

from farewing.airports.models import Venue
from farewing.context import Context
from farewing.errors import ConflictError, InvalidInputError, NotConfiguredError, NotFoundError
from farewing.storage.photos import PHOTO_PREFIX, save_photo

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UPLOAD_PIXELS = 50_000_000
MAX_STORED_EDGE_PIXELS = 1600
MAX_PHOTOS_PER_VENUE = 10


def convert_photo(file: BinaryIO) -> bytes:
    """Return an upright, downscaled JPEG without metadata. The type is read from the content."""
    size_error = InvalidInputError(
        {"file": f"Use a photo of at most {MAX_UPLOAD_PIXELS // 10**6} megapixels."}
    )
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_PIXELS:
                raise size_error
            image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise size_error from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError({"file": "Use a complete JPEG, PNG or WebP file."}) from None
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    output = io.BytesIO()
    opaque_image.save(output, "JPEG", quality=82, optimize=True)
    return output.getvalue()


def lock_venue(session: Session, venue_id: uuid.UUID) -> Venue:
    venue = session.get(Venue, venue_id, with_for_update=True)
    if venue is None:
        raise NotFoundError("This venue doesn't exist.")
    return venue


def build_photo_name(photo_id: uuid.UUID) -> str:
    return f"venues/{photo_id}.jpg"


def add_venue_photo(context: Context, venue_id: uuid.UUID, file: BinaryIO) -> Venue:
    store = context.adapters.object_store
    if store is None:
        raise NotConfiguredError("Photo storage isn't set up.")
    body = convert_photo(file)
    name = build_photo_name(uuid.uuid4())
    with context.database.begin() as session:
        venue = lock_venue(session, venue_id)
        if len(venue.photo_names) >= MAX_PHOTOS_PER_VENUE:
            raise ConflictError(f"A venue can have at most {MAX_PHOTOS_PER_VENUE} photos.")
        save_photo(store, name, body)
        venue.photo_names = [*venue.photo_names, name]
    return venue


def remove_venue_photo(context: Context, venue_id: uuid.UUID, photo_id: uuid.UUID) -> None:
    name = build_photo_name(photo_id)
    with context.database.begin() as session:
        venue = lock_venue(session, venue_id)
        if name not in venue.photo_names:
            raise NotFoundError("This venue has no such photo.")
        venue.photo_names = [other_name for other_name in venue.photo_names if other_name != name]
    delete_photo_objects(context, [name])


def delete_photo_objects(context: Context, names: list[str]) -> None:
    if store := context.adapters.object_store:
        for name in names:
            store.delete_object(PHOTO_PREFIX + name)
