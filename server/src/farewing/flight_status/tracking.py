"""The flights that a user follows outside any trip."""

import asyncio
import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from farewing.auth.users import serialize_user_changes
from farewing.context import Context
from farewing.errors import ConflictError, NotFoundError
from farewing.flight_status.models import StoredTrackedFlight
from farewing.flight_status.schemas import FlightStatus, TrackedFlight, TrackFlightRequest
from farewing.flight_status.service import get_current_statuses, load_statuses
from farewing.flight_status.watching import watch_flights

MAX_TRACKED_COUNT = 50


def load_tracked_rows(session: Session, user_id: uuid.UUID) -> Sequence[StoredTrackedFlight]:
    return session.scalars(select(StoredTrackedFlight).where(StoredTrackedFlight.user_id == user_id)).all()


def build_tracked_flight(row: StoredTrackedFlight, status: FlightStatus) -> TrackedFlight:
    return TrackedFlight(id=row.id, flight_key=row.flight_key, label=row.label, status=status)


def list_tracked_flights(context: Context, user_id: uuid.UUID) -> list[TrackedFlight]:
    with context.database() as session:
        rows = {row.flight_key: row for row in load_tracked_rows(session, user_id)}
    flights = [
        build_tracked_flight(rows[key], status) for key, status in load_statuses(context, rows).items()
    ]
    return sorted(flights, key=lambda flight: flight.status.departure.scheduled_at)


async def track_flight(context: Context, user_id: uuid.UUID, request: TrackFlightRequest) -> TrackedFlight:
    # The status is brought up to date first, so that the user is not notified of earlier changes.
    status = (await get_current_statuses(context, [request.flight_key])).get(request.flight_key)
    if status is None:
        raise NotFoundError("We couldn't find that flight.")
    return await asyncio.to_thread(save_tracked_flight, context, user_id, request, status)


def save_tracked_flight(
    context: Context, user_id: uuid.UUID, request: TrackFlightRequest, status: FlightStatus
) -> TrackedFlight:
    with context.database.begin() as session:
        serialize_user_changes(session, user_id)
        rows = load_tracked_rows(session, user_id)
        row = next((row for row in rows if row.flight_key in status.flight_keys), None)
        if row is None:
            if len(rows) >= MAX_TRACKED_COUNT:
                raise ConflictError(
                    f"You can follow up to {MAX_TRACKED_COUNT} flights. Unfollow one to add another.",
                    code="tracked_flight_limit",
                )
            row = StoredTrackedFlight(
                user_id=user_id, flight_key=request.flight_key, departure_date=status.departure_date
            )
            session.add(row)
        row.label = request.label
        watch_flights(session, [request.flight_key])
    return build_tracked_flight(row, status)


def untrack_flight(context: Context, user_id: uuid.UUID, tracked_flight_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        row = session.get(StoredTrackedFlight, tracked_flight_id)
        if row is None or row.user_id != user_id:
            raise NotFoundError("You're not following that flight.")
        session.delete(row)
