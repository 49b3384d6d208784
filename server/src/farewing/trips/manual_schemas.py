"""A booking as the user types it."""

import re
import uuid
from contextlib import suppress
from datetime import datetime
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field

from farewing.schemas import ApiModel, LocationCode, RequiredUserText, UserText

MAX_SEGMENT_COUNT = 16
SUPPORTED_YEARS = range(1970, 2100)
LOCAL_TIME_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?")


def parse_local_time(value: object) -> datetime:
    text = str(value).strip()
    local_time = None
    if LOCAL_TIME_PATTERN.fullmatch(text):
        with suppress(ValueError):
            local_time = datetime.fromisoformat(text).replace(second=0, microsecond=0)
    if local_time is None:
        raise ValueError("Enter a real local date and time with no time zone, like 2027-03-09T18:05.")
    if local_time.year not in SUPPORTED_YEARS:
        raise ValueError(f"Choose a year from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return local_time


LocalTime = Annotated[
    datetime, BeforeValidator(parse_local_time), Field(description="Wall-clock time, without a UTC offset.")
]
ShortUserText = Annotated[UserText, Field(max_length=40)]


class ManualSegment(ApiModel):
    id: uuid.UUID | None = Field(default=None, description="In an edit, the segment that this one replaces.")


class ManualFlight(ManualSegment):
    flight_number: ShortUserText
    origin: LocationCode
    destination: LocationCode
    departure_local: LocalTime
    arrival_local: LocalTime
    confirmation_code: ShortUserText | None = Field(default=None, description="If not the booking's own.")
    seat: ShortUserText | None = None


class ManualHotel(ManualSegment):
    name: RequiredUserText
    location: LocationCode
    address: UserText | None = None
    check_in_local: LocalTime
    check_out_local: LocalTime
    room: UserText | None = None
    phone: ShortUserText | None = None


class ManualCar(ManualSegment):
    name: RequiredUserText
    pickup_location: LocationCode
    pickup_address: UserText | None = None
    pickup_local: LocalTime
    drop_off_location: LocationCode | None = Field(default=None, description="Null for the pick-up location.")
    drop_off_local: LocalTime
    vehicle: UserText | None = None
    phone: ShortUserText | None = None


class ManualBookingFields(ApiModel):
    confirmation_code: ShortUserText | None = None
    traveller_names: list[RequiredUserText] = Field(default=[], max_length=20)
    notes: UserText | None = None


class ManualFlightBooking(ManualBookingFields):
    kind: Literal["flight"]
    segments: list[ManualFlight] = Field(min_length=1, max_length=MAX_SEGMENT_COUNT)


class ManualHotelBooking(ManualBookingFields):
    kind: Literal["hotel"]
    segments: list[ManualHotel] = Field(min_length=1, max_length=MAX_SEGMENT_COUNT)


class ManualCarBooking(ManualBookingFields):
    kind: Literal["car"]
    segments: list[ManualCar] = Field(min_length=1, max_length=MAX_SEGMENT_COUNT)


ManualBooking = Annotated[
    ManualFlightBooking | ManualHotelBooking | ManualCarBooking, Field(discriminator="kind")
]
