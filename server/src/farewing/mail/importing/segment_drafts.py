"""Converts extracted segments to drafts. What a message omits comes from the stored segment, if any."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from farewing.locations.service import get_location
from farewing.mail.extraction.results import CarSegment, FlightSegment, HotelSegment, LocalTime, Segment
from farewing.mail.extraction.validation import get_duration_range
from farewing.trips.drafts import (
    CarDraft,
    FlightDraft,
    HotelDraft,
    SegmentDraft,
    SegmentLocation,
    build_segment_location,
    localize_time,
)
from farewing.trips.matching import is_similar_name, normalize_reference

DEFAULT_CHECK_IN_TIME = time(15)
DEFAULT_CHECK_OUT_TIME = time(11)
DEFAULT_PICKUP_TIME = time(10)
DEFAULT_DROP_OFF_TIME = time(18)
ESTIMATED_ARRIVAL_NOTE = "The e-mail gave no arrival time, so we estimated it."


def is_stored_segment(segment: Segment, stored: SegmentDraft) -> bool:
    if segment.kind == "flight":
        origin_codes = [segment.origin, *get_location(segment.origin).airport_codes]
        return (
            stored.kind == "flight"
            and (segment.carrier, int(segment.flight_number))
            in [(stored.carrier, stored.number), (stored.operating_carrier, stored.operating_number)]
            and stored.start_at.date() == segment.start.date
            and stored.start_location.code in origin_codes
        )
    if stored.kind == "flight" or stored.kind != segment.kind:
        return False
    name = segment.name if segment.kind == "hotel" else segment.company
    if name and not is_similar_name(name, stored.name):
        return False
    reference = normalize_reference(segment.confirmation_code)
    has_same_reference = bool(reference) and reference == normalize_reference(stored.confirmation_code)
    return has_same_reference or (bool(name) and stored.start_at.date() == segment.start.date)


def find_stored_segment(segment: Segment, stored_segments: Sequence[SegmentDraft]) -> SegmentDraft | None:
    return next((stored for stored in stored_segments if is_stored_segment(segment, stored)), None)


def resolve_airport(code: str, stored: SegmentLocation | None) -> SegmentLocation:
    """A city with several airports stays a city, because a guessed airport could be the wrong one."""
    location = get_location(code)
    if stored and stored.code in location.airport_codes:
        return stored
    if len(location.airport_codes) == 1:
        location = get_location(location.airport_codes[0])
    return build_segment_location(location)


def resolve_time(value: LocalTime, stored: datetime | None, default_time: time) -> datetime:
    return value.to_datetime(stored.time() if stored else default_time)


def build_flight_draft(flight: FlightSegment, stored: SegmentDraft | None) -> FlightDraft | None:
    """Return None if the departure time is unknown."""
    if flight.start.time is None and stored is None:
        return None
    origin = resolve_airport(flight.origin, stored.start_location if stored else None)
    destination = resolve_airport(flight.destination, stored.end_location if stored else None)
    start_at = localize_time(
        resolve_time(flight.start, stored.start_at if stored else None, time.min), origin.tz
    )
    notes = None
    if flight.end and flight.end.time:
        end_at = flight.end.to_datetime()
    elif stored and stored.end_location.code == destination.code:
        end_at, notes = start_at + (stored.end_at - stored.start_at), stored.notes
    elif duration_range := get_duration_range(flight.origin, flight.destination):
        end_at = start_at + timedelta(minutes=5 * round(duration_range.typical / 5))
        notes = ESTIMATED_ARRIVAL_NOTE
    else:
        return None
    return FlightDraft(
        carrier=flight.carrier,
        number=int(flight.flight_number),
        start_at=start_at,
        end_at=end_at,
        start_location=origin,
        end_location=destination,
        notes=notes,
    )


def build_stay_location(code: str | None, address: str | None, default_tz: str) -> SegmentLocation:
    """The catalog's coordinates are an airport's or a city centre's, so maps must use `address` instead."""
    if code is None:
        return SegmentLocation(address=address, tz=default_tz)
    location = get_location(code)
    return build_segment_location(location, name=location.city, address=address).model_copy(
        update={"lat": None, "lon": None}
    )


def select_stay_location(extracted: SegmentLocation, stored: SegmentLocation | None) -> SegmentLocation:
    """Keep a stored location that has coordinates, or an address that the message omits."""
    if stored and stored.code and stored.address and (stored.lat is not None or not extracted.address):
        return stored
    return extracted


def build_hotel_draft(hotel: HotelSegment, stored: SegmentDraft | None, default_tz: str) -> HotelDraft:
    location = select_stay_location(
        build_stay_location(hotel.location_code, hotel.address, default_tz),
        stored.start_location if stored else None,
    )
    return HotelDraft(
        name=hotel.name or (stored.name if isinstance(stored, HotelDraft) else "Hotel"),
        start_at=resolve_time(hotel.start, stored.start_at if stored else None, DEFAULT_CHECK_IN_TIME),
        end_at=resolve_time(hotel.end, stored.end_at if stored else None, DEFAULT_CHECK_OUT_TIME),
        start_location=location,
        end_location=location,
    )


def build_car_draft(car: CarSegment, stored: SegmentDraft | None, default_tz: str) -> CarDraft:
    pickup = build_stay_location(car.location_code, car.pickup_location, default_tz)
    drop_off = build_stay_location(car.location_code, car.dropoff_location or car.pickup_location, default_tz)
    return CarDraft(
        name=car.company or (stored.name if isinstance(stored, CarDraft) else "Rental car"),
        start_at=resolve_time(car.start, stored.start_at if stored else None, DEFAULT_PICKUP_TIME),
        end_at=resolve_time(car.end, stored.end_at if stored else None, DEFAULT_DROP_OFF_TIME),
        start_location=select_stay_location(pickup, stored.start_location if stored else None),
        end_location=select_stay_location(drop_off, stored.end_location if stored else None),
    )


def build_segment_draft(
    segment: Segment, stored: SegmentDraft | None, default_tz: str
) -> SegmentDraft | None:
    """Return None for a segment that the user must complete. `default_tz` is for a stay in no known city."""
    draft: SegmentDraft | None
    if segment.kind == "flight":
        draft = build_flight_draft(segment, stored)
    elif segment.kind == "hotel":
        draft = build_hotel_draft(segment, stored, default_tz)
    else:
        draft = build_car_draft(segment, stored, default_tz)
    return draft if draft and draft.start_at < draft.end_at else None
