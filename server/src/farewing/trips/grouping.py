"""Which trip a booking belongs to, and what a trip derives from its segments."""

import uuid
from collections.abc import Sequence
from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from farewing.trips.drafts import SegmentDraft, SegmentLocation
from farewing.trips.matching import split_journeys
from farewing.trips.models import Booking, Segment, Trip
from farewing.trips.schemas import SharedSegment

GROUPING_MARGIN = timedelta(days=1)


def get_date_range(segments: Sequence[SegmentDraft | SharedSegment]) -> tuple[date, date]:
    # A flight across the date line can land on the day before its departure.
    dates = [time.date() for segment in segments for time in (segment.start_at, segment.end_at)]
    return min(dates), max(dates)


def get_booking_dates(booking: Booking) -> tuple[date, date]:
    return get_date_range([segment.read_draft() for segment in booking.segments])


def measure_overlap(trip: Trip, start_date: date, end_date: date) -> timedelta:
    """The result is negative when there is a gap between the trip and the dates."""
    return min(trip.end_date, end_date) - max(trip.start_date, start_date)


def select_destination(segments: Sequence[SegmentDraft]) -> SegmentLocation:
    """Return the location of the longest stay, or where a one-way trip ends."""
    journeys = split_journeys(segments)
    stays = [
        (following[0].start_at - journey[-1].end_at, journey[-1].end_location)
        for journey, following in pairwise(journeys)
    ]
    if not stays and journeys:
        return journeys[0][-1].end_location
    if not stays:
        stays = [(segment.end_at - segment.start_at, segment.start_location) for segment in segments]
    return max(stays, key=lambda stay: (bool(stay[1].city), stay[0]))[1]


def derive_trip_fields(trip: Trip, segments: Sequence[Segment]) -> None:
    active_segments = [segment for segment in segments if not segment.is_cancelled] or segments
    drafts = [segment.read_draft() for segment in active_segments]
    destination = select_destination(drafts)
    trip.start_date, trip.end_date = get_date_range(drafts)
    trip.start_at = min(draft.start_at for draft in drafts)
    trip.end_at = max(draft.end_at for draft in drafts)
    trip.destination = destination.model_dump(mode="json")
    if not trip.is_renamed:
        trip.title = destination.city or next(
            (draft.name for draft in drafts if draft.kind != "flight"), "Trip"
        )


def refresh_trip(session: Session, trip_id: uuid.UUID) -> None:
    """Update a trip after a change to its segments, or delete it if it has none left."""
    segments = session.scalars(select(Segment).where(Segment.trip_id == trip_id)).all()
    if segments:
        derive_trip_fields(session.get_one(Trip, trip_id), segments)
    else:
        session.execute(delete(Trip).where(Trip.id == trip_id))


def find_overlapping_trip(session: Session, booking: Booking) -> Trip | None:
    """Return the trip, other than the booking's own, with the largest overlap within GROUPING_MARGIN."""
    start_date, end_date = get_booking_dates(booking)
    with session.no_autoflush:
        trips = session.scalars(
            select(Trip)
            .where(
                Trip.user_id == booking.user_id,
                Trip.id != booking.trip_id,
                Trip.start_date <= end_date + GROUPING_MARGIN,
                Trip.end_date >= start_date - GROUPING_MARGIN,
            )
            .order_by(Trip.start_at)
        )
        return max(trips, key=lambda trip: measure_overlap(trip, start_date, end_date), default=None)


def assign_trip(session: Session, booking: Booking, trip: Trip | None) -> None:
    """Move `booking` to `trip`, or to a new trip if `trip` is None."""
    previous_trip_id = booking.trip_id
    if trip is None:
        trip = Trip(id=uuid.uuid4(), user_id=booking.user_id)
        derive_trip_fields(trip, booking.segments)
    booking.trip = trip
    for segment in booking.segments:
        segment.trip_id = trip.id
    session.add(booking)
    refresh_trip(session, trip.id)
    if previous_trip_id:
        refresh_trip(session, previous_trip_id)


def regroup_booking(session: Session, booking: Booking, previous_dates: tuple[date, date]) -> None:
    """Update the trip of a changed booking. The booking leaves it when its new dates lie outside the trip."""
    trip = session.get_one(Trip, booking.trip_id)
    dates = get_booking_dates(booking)
    if dates != previous_dates and measure_overlap(trip, *dates) < -GROUPING_MARGIN:
        overlapping_trip = find_overlapping_trip(session, booking)
        has_other_bookings = session.scalar(
            select(exists().where(Booking.trip_id == trip.id, Booking.id != booking.id))
        )
        is_customized = trip.is_renamed or trip.share_token is not None
        if has_other_bookings or (overlapping_trip and not is_customized):
            assign_trip(session, booking, overlapping_trip)
            return
    refresh_trip(session, trip.id)
