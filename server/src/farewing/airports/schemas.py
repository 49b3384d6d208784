from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from farewing.airports.map_schemas import MapPoint
from farewing.providers.security_waits import CheckpointWait
from farewing.schemas import ApiModel

VenueType = Literal["shop", "food", "lounge", "other"]
IataCode = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")]


class AirportVenue(ApiModel):
    id: UUID
    iata: str
    name: str
    type: VenueType
    category: str | None
    terminal: str | None
    airside: bool | None = Field(description="Null when the side of security is unknown.")
    photo_urls: list[str] = Field(description="Relative to the API's address.")
    weekly_hours: list[tuple[int, int]] | None = Field(
        description="Open intervals in minutes from Monday 00:00 at the airport. Each starts within the "
        "week and can end in the next. Null when unknown."
    )
    point: MapPoint
    node_index: int | None


class AirportGuide(ApiModel):
    iata: str
    name: str
    city: str
    tz: str
    map_version: str | None = Field(description="Null when the airport has no map.")
    is_sample: bool = Field(description="True for invented data; otherwise it comes from OpenStreetMap.")
    venues: list[AirportVenue]


class SecurityWait(CheckpointWait):
    iata: str


class GateWalk(ApiModel):
    walk_minutes: int
    checkpoint: str | None = Field(description="The security checkpoint on the way, if there is one.")
