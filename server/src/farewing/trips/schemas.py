import uuid
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from farewing.locations.schemas import Airline
from farewing.schemas import ApiModel, ProductKind, RequiredUserText
from farewing.trips.drafts import (
    BookingSource,
    BookingStatus,
    CarFields,
    FlightFields,
    HotelFields,
    PrivateFields,
    SegmentLocation,
)


class StoredFields(ApiModel):
    id: uuid.UUID
    tz_start: str
    tz_end: str
    is_cancelled: bool
    traveller_indexes: list[int] = Field(
        description="Numbers the distinct travellers of a trip without naming them. Empty when unknown."
    )


class SharedFlightSegment(FlightFields, StoredFields):
    flight_key: str
    airline: Airline


class SharedHotelSegment(HotelFields, StoredFields):
    pass


class SharedCarSegment(CarFields, StoredFields):
    pass


class OwnerFields(PrivateFields):
    trip_id: uuid.UUID
    booking_id: uuid.UUID


class FlightSegment(SharedFlightSegment, OwnerFields):
    pass


class HotelSegment(SharedHotelSegment, OwnerFields):
    pass


class CarSegment(SharedCarSegment, OwnerFields):
    pass


SharedSegment = Annotated[
    SharedFlightSegment | SharedHotelSegment | SharedCarSegment, Field(discriminator="kind")
]
OwnedSegment = Annotated[FlightSegment | HotelSegment | CarSegment, Field(discriminator="kind")]


class TripBooking(ApiModel):
    id: uuid.UUID
    trip_id: uuid.UUID
    kind: ProductKind
    source: BookingSource
    status: BookingStatus
    confirmation_code: str | None
    provider_name: str | None
    amount: Decimal | None
    currency: str | None
    raw_ref: str | None


class SavedBooking(TripBooking):
    segments: list[OwnedSegment]


class TripFields(ApiModel):
    title: str
    start_date: date
    end_date: date
    destination: SegmentLocation


class SharedTrip(TripFields):
    """Everything that a share link reveals."""

    segments: list[SharedSegment]


class SegmentCounts(ApiModel):
    """Excludes cancelled segments."""

    flight: int = 0
    hotel: int = 0
    car: int = 0


class TripSummary(TripFields):
    id: uuid.UUID
    start_at: datetime
    end_at: datetime
    segment_counts: SegmentCounts
    share_token: str | None


class TripDetail(TripSummary):
    share_url: str | None
    bookings: list[TripBooking]
    segments: list[OwnedSegment]


class MergeSuggestion(ApiModel):
    trip_id: uuid.UUID
    other_trip_id: uuid.UUID


class TripList(ApiModel):
    trips: list[TripSummary] = Field(description="Earliest first.")
    upcoming_trips: list[TripDetail] = Field(description="The trips that the app keeps for offline use.")
    merge_suggestions: list[MergeSuggestion]


class TripUpdate(ApiModel):
    title: Annotated[RequiredUserText, Field(max_length=80)] | None = None
    is_merge_suggestion_dismissed: bool | None = None


class TripMerge(ApiModel):
    other_trip_id: uuid.UUID


class BookingMove(ApiModel):
    trip_id: uuid.UUID | None = Field(description="Null moves the booking to a new trip.")
