from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response, UploadFile

from farewing.airports import photos, security_waits, service
from farewing.airports.map_schemas import TerminalMap
from farewing.airports.operator_key import require_operator_key
from farewing.airports.schemas import AirportGuide, AirportVenue, IataCode, SecurityWait
from farewing.context import AppContext

VenueId = Annotated[UUID, Path(alias="venueId")]
PhotoId = Annotated[UUID, Path(alias="photoId")]

router = APIRouter(tags=["airports"])


@router.get("/airports/{iata}")
def get_airport_guide(context: AppContext, iata: IataCode) -> AirportGuide:
    """The airport's venues, and the version of its map if it has one."""
    return service.get_guide(context, iata)


@router.get("/airports/{iata}/map", response_model=TerminalMap)
def get_terminal_map(context: AppContext, iata: IataCode) -> Response:
    return Response(service.get_map_json(context, iata), media_type="application/json")


@router.get("/airports/{iata}/security-waits", dependencies=[Depends(security_waits.enforce_wait_rate_limit)])
async def list_security_waits(context: AppContext, iata: IataCode) -> list[SecurityWait]:
    return await security_waits.list_security_waits(context, iata)


@router.post(
    "/venues/{venueId}/photos",
    status_code=201,
    dependencies=[Depends(require_operator_key)],
    max_body_size=photos.MAX_UPLOAD_BYTES,
)
def upload_venue_photo(context: AppContext, venue_id: VenueId, file: UploadFile) -> AirportVenue:
    return service.serialize_venue(photos.add_venue_photo(context, venue_id, file.file))


@router.delete(
    "/venues/{venueId}/photos/{photoId}", status_code=204, dependencies=[Depends(require_operator_key)]
)
def delete_venue_photo(context: AppContext, venue_id: VenueId, photo_id: PhotoId) -> None:
    """`photoId` is the file name in the photo's URL, without its extension."""
    photos.remove_venue_photo(context, venue_id, photo_id)
