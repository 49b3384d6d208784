"""A booking and its segments as every source (checkout, mail, manual entry) hands them to `add_booking`."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import Field, TypeAdapter, model_validator

from farewing.locations.flight_numbers import FlightKey
from farewing.locations.schemas import Location
from farewing.schemas import ApiModel, Cabin

BookingSource = Literal["inApp", "email", "gmail", "manual"]
BookingStatus = Literal["pending", "confirmed", "cancelled", "failed"]


class SegmentLocation(ApiModel):
    """A copy of the location's data, so that a trip outlives a retired airport code."""

    code: str | None = Field(default=None, description="Airport, city or town code. Always set for flights.")
    name: str = Field(default="", description="The airport, town or rental station.")
    city: str = ""
    country_code: str | None = None
    address: str | None = None
    lat: float | None = None
    lon: float | None = None
    tz: str = "UTC"


def build_segment_location(
    location: Location, *, name: str | None = None, address: str | None = None
) -> SegmentLocation:
    return SegmentLocation(
        code=location.code,
        name=name or location.name,
        city=location.city,
        country_code=location.country_code,
        address=address,
        lat=location.lat,
        lon=location.lon,
        tz=location.tz,
    )


def localize_time(value: datetime, tz: str) -> datetime:
    """Return `value` with the UTC offset of `tz`. A naive `value` is a wall-clock time in `tz`.

    The offset is fixed, because Python subtracts two times of one ZoneInfo without regard to DST.
    """
    zone = ZoneInfo(tz)
    local_time = value.astimezone(zone) if value.tzinfo else value.replace(tzinfo=zone)
    return datetime.fromisoformat(local_time.isoformat())


class ScheduleFields(ApiModel):
    start_at: datetime = Field(description="With the UTC offset of `startLocation`.")
    end_at: datetime = Field(description="With the UTC offset of `endLocation`.")
    start_location: SegmentLocation
    end_location: SegmentLocation


# Anyone with a trip's share link can read ScheduleFields and its three subclasses below.
class FlightFields(ScheduleFields):
    kind: Literal["flight"] = "flight"
    carrier: str
    number: int
    operating_carrier: str | None = None
    operating_number: int | None = None
    departure_terminal: str | None = None
    arrival_terminal: str | None = None
    aircraft: str | None = None


class HotelFields(ScheduleFields):
    kind: Literal["hotel"] = "hotel"
    name: str
    photo_url: str | None = None


class CarFields(ScheduleFields):
    kind: Literal["car"] = "car"
    name: str = Field(description="The rental company.")
    vehicle: str | None = None
    photo_url: str | None = None


class PrivateFields(ApiModel):
    """The fields that only the owner of a trip can read."""

    confirmation_code: str | None = None
    traveller_names: list[str] = []
    seat: str | None = None
    cabin: Cabin | None = None
    room: str | None = None
    phone: str | None = None
    notes: str | None = None
    free_cancellation_until: datetime | None = None


class DraftFields(ScheduleFields, PrivateFields):
    @model_validator(mode="after")
    def localize_times(self) -> Self:
        self.start_at = localize_time(self.start_at, self.start_location.tz)
        self.end_at = localize_time(self.end_at, self.end_location.tz)
        if self.free_cancellation_until:
            self.free_cancellation_until = localize_time(self.free_cancellation_until, self.start_location.tz)
        return self


class FlightDraft(FlightFields, DraftFields):
    # On a separate ticket from the previous flight of the same booking.
    is_self_transfer: bool = False

    def list_flight_keys(self) -> list[str]:
        """Return the key of the operating flight, if it is known, then the key of the flight as sold."""
        numbers = [(self.operating_carrier, self.operating_number), (self.carrier, self.number)]
        return [
            str(FlightKey(carrier, number, self.start_at.date(), self.start_location.code or ""))
            for carrier, number in numbers
            if carrier and number
        ]


class HotelDraft(HotelFields, DraftFields):
    pass


class CarDraft(CarFields, DraftFields):
    pass


SegmentDraft = FlightDraft | HotelDraft | CarDraft
segment_draft_adapter: TypeAdapter[SegmentDraft] = TypeAdapter(
    Annotated[SegmentDraft, Field(discriminator="kind")]
)


@dataclass(frozen=True)
class BookingDraft:
    source: BookingSource
    # All of one kind. Empty only for a cancellation that names nothing but `confirmation_code`.
    segments: list[SegmentDraft]
    # Applies to each segment that has no confirmation code of its own.
    confirmation_code: str | None = None
    provider_name: str | None = None
    is_cancelled: bool = False
    amount: Decimal | None = None
    currency: str | None = None
    # Identifies the origin, such as the id of a stored message.
    raw_ref: str | None = None
    # When the provider sent the original message, not when it was forwarded. The newest one wins.
    issued_at: datetime = field(default_factory=lambda: datetime.now(UTC))

    def __post_init__(self) -> None:
        if len({segment.kind for segment in self.segments}) > 1:
            raise ValueError("segments must all be of one kind")
        if not self.segments and not (self.is_cancelled and self.confirmation_code):
            raise ValueError("segments may be empty only when is_cancelled and confirmation_code are set")
