import uuid
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from farewing.locations.schemas import Location
from farewing.schemas import ApiModel


class CheckFields(ApiModel):
    key: str = Field(description="Unique within a trip. It changes with the booked facts behind the check.")
    segment_id: uuid.UUID = Field(description="The segment that the check is about.")
    expires_at: datetime = Field(description="When it is too late to act on the check.")


class MissingHotelCheck(CheckFields):
    kind: Literal["missingHotel"] = "missingHotel"
    check_in_date: date
    check_out_date: date
    destination: Location | None = Field(description="Null when no hotel search can cover these nights.")
    guest_count: int


class UnusedHotelNightCheck(CheckFields):
    kind: Literal["unusedHotelNight"] = "unusedHotelNight"
    name: str
    check_in_date: date
    arrival_at: datetime


class EarlyCarPickupCheck(CheckFields):
    kind: Literal["earlyCarPickup"] = "earlyCarPickup"
    pickup_at: datetime
    arrival_at: datetime


class OverlapCheck(CheckFields):
    kind: Literal["overlap"] = "overlap"
    name: str
    other_name: str
    start_date: date


class AirportChangeCheck(CheckFields):
    kind: Literal["airportChange"] = "airportChange"
    arrival_airport: str
    departure_airport: str


class PassportExpiryCheck(CheckFields):
    kind: Literal["passportExpiry"] = "passportExpiry"
    traveller_id: uuid.UUID
    first_name: str
    expiry_date: date
    is_valid_for_trip: bool = Field(description="False if the passport expires before the trip ends.")


class CancellationDeadlineCheck(CheckFields):
    """`expiresAt` is the deadline, with the UTC offset of the booking's location."""

    kind: Literal["cancellationDeadline"] = "cancellationDeadline"
    name: str


TripCheck = Annotated[
    MissingHotelCheck
    | UnusedHotelNightCheck
    | EarlyCarPickupCheck
    | OverlapCheck
    | AirportChangeCheck
    | PassportExpiryCheck
    | CancellationDeadlineCheck,
    Field(discriminator="kind"),
]


class CheckedTrip(ApiModel):
    trip_id: uuid.UUID
    checks: list[TripCheck] = Field(description="Most serious first, without the dismissed ones.")


class CheckDismissal(ApiModel):
    key: str = Field(max_length=200)
