"""Reads of a user's trips. Each makes a constant number of queries."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.schemas import ProductKind
from farewing.trips.merge_suggestions import list_merge_suggestions
from farewing.trips.models import Booking, Segment, Trip
from farewing.trips.responses import build_trip_detail, build_trip_summary
from farewing.trips.schemas import TripDetail, TripList

# Covers a delayed last flight.
OFFLINE_RETENTION = timedelta(days=1)


def require_trip(session: Session, user_id: uuid.UUID, trip_id: uuid.UUID) -> Trip:
    trip = session.scalar(select(Trip).where(Trip.id == trip_id, Trip.user_id == user_id))
    if trip is None:
        raise NotFoundError("This trip was deleted or merged into another one.")
    return trip


def require_booking(session: Session, user_id: uuid.UUID, booking_id: uuid.UUID) -> Booking:
    """Return a booking that is part of a trip, with its segments."""
    booking = session.scalar(
        select(Booking)
        .where(Booking.id == booking_id, Booking.user_id == user_id, Booking.trip_id.is_not(None))
        .options(selectinload(Booking.segments))
    )
    if booking is None:
        raise NotFoundError("This booking is no longer in your trips.")
    return booking


def load_trip_details(context: Context, session: Session, trips: Sequence[Trip]) -> list[TripDetail]:
    trip_ids = [trip.id for trip in trips]
    bookings_by_trip = defaultdict(list)
    for booking in session.scalars(select(Booking).where(Booking.trip_id.in_(trip_ids)).order_by(Booking.id)):
        bookings_by_trip[booking.trip_id].append(booking)
    segments_by_trip = defaultdict(list)
    for segment in session.scalars(
        select(Segment).where(Segment.trip_id.in_(trip_ids)).order_by(Segment.start_at, Segment.id)
    ):
        segments_by_trip[segment.trip_id].append(segment)
    return [
        build_trip_detail(context.settings, trip, bookings_by_trip[trip.id], segments_by_trip[trip.id])
        for trip in trips
    ]


def load_user_trips(session: Session, user_id: uuid.UUID) -> Sequence[Trip]:
    return session.scalars(select(Trip).where(Trip.user_id == user_id).order_by(Trip.start_at, Trip.id)).all()


def get_trip(context: Context, user_id: uuid.UUID, trip_id: uuid.UUID) -> TripDetail:
    with context.database() as session:
        return load_trip_details(context, session, [require_trip(session, user_id, trip_id)])[0]


def list_trips(context: Context, user_id: uuid.UUID) -> TripList:
    min_end_at = datetime.now(UTC) - OFFLINE_RETENTION
    counts_by_trip: dict[uuid.UUID, dict[ProductKind, int]] = defaultdict(dict)
    with context.database() as session:
        trips = load_user_trips(session, user_id)
        upcoming_trips = load_trip_details(
            context, session, [trip for trip in trips if trip.end_at > min_end_at]
        )
        for trip_id, kind, count in session.execute(
            select(Segment.trip_id, Segment.kind, func.count())
            .join(Trip)
            .where(Trip.user_id == user_id, ~Segment.is_cancelled)
            .group_by(Segment.trip_id, Segment.kind)
        ):
            counts_by_trip[trip_id][kind] = count

    dismissed_ids = {trip.id for trip in trips if trip.is_merge_suggestion_dismissed}
    return TripList(
        trips=[build_trip_summary(trip, counts_by_trip[trip.id]) for trip in trips],
        upcoming_trips=upcoming_trips,
        merge_suggestions=[
            suggestion
            for suggestion in list_merge_suggestions(upcoming_trips)
            if suggestion.trip_id not in dismissed_ids
        ],
    )
