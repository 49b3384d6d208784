"""The changes that a user makes to whole trips and bookings."""

import uuid

from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from farewing.context import Context
from farewing.errors import InvalidInputError
from farewing.trips.changes import change_trips
from farewing.trips.duplicates import record_deleted_booking
from farewing.trips.grouping import assign_trip, refresh_trip
from farewing.trips.models import Booking, Segment
from farewing.trips.queries import get_trip, require_booking, require_trip
from farewing.trips.responses import build_saved_booking
from farewing.trips.schemas import SavedBooking, TripDetail, TripUpdate


def update_trip(context: Context, user_id: uuid.UUID, trip_id: uuid.UUID, changes: TripUpdate) -> TripDetail:
    with change_trips(context, user_id) as session:
        trip = require_trip(session, user_id, trip_id)
        if changes.title is not None:
            trip.title = changes.title
            trip.is_renamed = True
        if changes.is_merge_suggestion_dismissed is not None:
            trip.is_merge_suggestion_dismissed = changes.is_merge_suggestion_dismissed
    return get_trip(context, user_id, trip_id)


def merge_trips(
    context: Context, user_id: uuid.UUID, trip_id: uuid.UUID, other_trip_id: uuid.UUID
) -> TripDetail:
    """The other trip's share link ends, because its viewers were never given the remaining trip."""
    with change_trips(context, user_id) as session:
        trip = require_trip(session, user_id, trip_id)
        other_trip = require_trip(session, user_id, other_trip_id)
        if trip is other_trip:
            raise InvalidInputError({"otherTripId": "Choose a different trip to merge with."})
        if other_trip.is_renamed and not trip.is_renamed:
            trip.title = other_trip.title
            trip.is_renamed = True
        session.execute(update(Booking).where(Booking.trip_id == other_trip_id).values(trip_id=trip_id))
        session.execute(update(Segment).where(Segment.trip_id == other_trip_id).values(trip_id=trip_id))
        refresh_trip(session, trip_id)
        refresh_trip(session, other_trip_id)
    return get_trip(context, user_id, trip_id)


def delete_trip(context: Context, user_id: uuid.UUID, trip_id: uuid.UUID) -> None:
    with change_trips(context, user_id) as session:
        trip = require_trip(session, user_id, trip_id)
        bookings = select(Booking).where(Booking.trip_id == trip_id).options(selectinload(Booking.segments))
        for booking in session.scalars(bookings).all():
            record_deleted_booking(session, booking)
        session.delete(trip)


def move_booking(
    context: Context, user_id: uuid.UUID, booking_id: uuid.UUID, trip_id: uuid.UUID | None
) -> SavedBooking:
    with change_trips(context, user_id) as session:
        booking = require_booking(session, user_id, booking_id)
        assign_trip(session, booking, require_trip(session, user_id, trip_id) if trip_id else None)
    return build_saved_booking(booking)


def delete_booking(context: Context, user_id: uuid.UUID, booking_id: uuid.UUID) -> None:
    with change_trips(context, user_id) as session:
        booking = require_booking(session, user_id, booking_id)
        trip_id = booking.segments[0].trip_id
        record_deleted_booking(session, booking)
        session.delete(booking)
        refresh_trip(session, trip_id)
