"""Converts rows to API responses."""

from collections import Counter
from collections.abc import Mapping, Sequence

from farewing.locations.airlines import get_airline
from farewing.schemas import ProductKind
from farewing.settings import Settings
from farewing.trips.matching import is_same_traveller
from farewing.trips.models import Booking, Segment, Trip
from farewing.trips.schemas import SavedBooking, SharedTrip, TripBooking, TripDetail, TripSummary
from farewing.web.pages import build_public_url


def build_share_url(settings: Settings, share_token: str) -> str:
    return build_public_url(settings, f"/t/{share_token}")


def assign_traveller_index(known_names: list[str], name: str) -> int:
    for index, known_name in enumerate(known_names):
        if name == known_name or is_same_traveller(name, known_name):
            return index
    known_names.append(name)
    return len(known_names) - 1


def list_segment_values(segments: Sequence[Segment]) -> list[dict[str, object]]:
    """Return every field of each segment. A response model keeps only the fields that it declares."""
    known_names: list[str] = []
    return [
        {
            **segment.details,
            "id": segment.id,
            "trip_id": segment.trip_id,
            "booking_id": segment.booking_id,
            "tz_start": segment.tz_start,
            "tz_end": segment.tz_end,
            "is_cancelled": segment.is_cancelled,
            "flight_key": segment.flight_key,
            "airline": get_airline(segment.details["carrier"]) if segment.kind == "flight" else None,
            "traveller_indexes": [
                assign_traveller_index(known_names, name) for name in segment.details["travellerNames"]
            ],
        }
        for segment in segments
    ]


def get_trip_values(trip: Trip) -> dict[str, object]:
    return {name: getattr(trip, name) for name in TripSummary.model_fields if name != "segment_counts"}


def build_trip_summary(trip: Trip, segment_counts: Mapping[ProductKind, int]) -> TripSummary:
    return TripSummary.model_validate({**get_trip_values(trip), "segment_counts": segment_counts})


def build_trip_detail(
    settings: Settings, trip: Trip, bookings: Sequence[Booking], segments: Sequence[Segment]
) -> TripDetail:
    return TripDetail.model_validate(
        {
            **get_trip_values(trip),
            "segment_counts": Counter(segment.kind for segment in segments if not segment.is_cancelled),
            "share_url": trip.share_token and build_share_url(settings, trip.share_token),
            "bookings": [TripBooking.model_validate(booking, from_attributes=True) for booking in bookings],
            "segments": list_segment_values(segments),
        }
    )


def build_shared_trip(trip: Trip, segments: Sequence[Segment]) -> SharedTrip:
    return SharedTrip.model_validate({**get_trip_values(trip), "segments": list_segment_values(segments)})


def build_saved_booking(booking: Booking) -> SavedBooking:
    values = dict(TripBooking.model_validate(booking, from_attributes=True))
    return SavedBooking.model_validate({**values, "segments": list_segment_values(booking.segments)})
