"""Read-only links to a trip."""

import re
import secrets
import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.trips.changes import change_trips
from farewing.trips.layovers import Layover, find_layovers
from farewing.trips.live_trips import load_live_trips
from farewing.trips.models import Segment, Trip
from farewing.trips.queries import get_trip, require_trip
from farewing.trips.responses import build_shared_trip
from farewing.trips.schemas import SharedTrip, TripDetail

SHARE_TOKEN_BYTES = 24
SHARE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")


def share_trip(context: Context, user_id: uuid.UUID, trip_id: uuid.UUID) -> TripDetail:
    with change_trips(context, user_id) as session:
        trip = require_trip(session, user_id, trip_id)
        trip.share_token = trip.share_token or secrets.token_urlsafe(SHARE_TOKEN_BYTES)
    return get_trip(context, user_id, trip_id)


def revoke_share_link(context: Context, user_id: uuid.UUID, trip_id: uuid.UUID) -> TripDetail:
    with change_trips(context, user_id) as session:
        require_trip(session, user_id, trip_id).share_token = None
    return get_trip(context, user_id, trip_id)


def find_trip_by_token(session: Session, token: str) -> Trip | None:
    if not SHARE_TOKEN_PATTERN.fullmatch(token):
        return None
    return session.scalar(select(Trip).where(Trip.share_token == token))


def get_shared_trip(context: Context, token: str) -> SharedTrip:
    with context.database() as session:
        trip = find_trip_by_token(session, token)
        if trip is None:
            raise NotFoundError("Ask the traveller for a new link.")
        segments = select(Segment).where(Segment.trip_id == trip.id).order_by(Segment.start_at, Segment.id)
        return build_shared_trip(trip, session.scalars(segments).all())


def list_shared_layovers(context: Context, token: str) -> list[Layover]:
    with context.database() as session:
        trips = load_live_trips(session, Trip.share_token == token)
    return [layover for trip in trips for layover in find_layovers(trip.flights)]
