from typing import Annotated

from fastapi import APIRouter, Path, Response

from farewing.context import AppContext
from farewing.errors import NotFoundError
from farewing.storage.photos import PHOTO_NAME_PATTERN, find_photo, get_photo_content_type

PHOTO_HEADERS = {"Cache-Control": "public, max-age=2592000", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["photos"])


@router.get("/photos/{name:path}", response_class=Response, responses={200: {"content": {"image/*": {}}}})
def get_photo(
    name: Annotated[str, Path(max_length=200, pattern=PHOTO_NAME_PATTERN)], context: AppContext
) -> Response:
    """A public photo of a hotel or a venue. Clients may cache it for 30 days."""
    store = context.adapters.object_store
    photo = find_photo(store, name) if store else None
    if photo is None:
        raise NotFoundError("We couldn't find that photo.")
    return Response(photo.body, headers=PHOTO_HEADERS, media_type=get_photo_content_type(name))
