"""Notifies travellers, once per connection, when it becomes unlikely."""

import asyncio
import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from farewing.connections.layover_rules import (
    build_current_connection,
    has_become_unlikely,
    is_over,
    list_estimable_layovers,
)
from farewing.connections.schemas import ConnectionEstimate
from farewing.connections.service import estimate_connections
from farewing.context import Context
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notifications
from farewing.trips.layovers import Layover, count_layover_minutes
from farewing.trips.live_flights import format_duration
from farewing.trips.live_trips import load_live_trips
from farewing.trips.matching import MAX_LAYOVER
from farewing.trips.models import Segment, Trip

TRIP_BATCH_SIZE = 500
# On both sides of now, because a delayed flight lands after its booked time.
MONITORING_WINDOW = timedelta(hours=24)
MAX_MINUTES_WITHOUT_HOURS = 90

InboundSegment = aliased(Segment)
OutboundSegment = aliased(Segment)


def format_required_time(minutes: int) -> str:
    """Format `minutes` by the rule of the app's `formatMinutes`."""
    return (
        format_duration(timedelta(minutes=minutes))
        if minutes > MAX_MINUTES_WITHOUT_HOURS
        else f"{minutes} min"
    )


def build_notification(
    user_id: uuid.UUID, layover: Layover, estimate: ConnectionEstimate
) -> NotificationDraft:
    inbound, outbound = layover
    subject = f"{outbound.name} to {outbound.booked.end_location.city}"
    layover_minutes = count_layover_minutes(inbound.current, outbound.current)
    if layover_minutes > 0:
        available_time = format_duration(timedelta(minutes=layover_minutes))
        required_time = format_required_time(estimate.required_minutes)
        reason = f"You have {available_time} to reach {subject} and need about {required_time}."
    else:
        reason = f"{subject} leaves before you land."
    return NotificationDraft(
        user_id=user_id,
        change_key=f"connection:{inbound.flight_key}:{outbound.flight_key}",
        kind="connectionAtRisk",
        title=f"Connection at risk in {outbound.booked.start_location.city}",
        body=f"{reason} Tap to see later flights.",
        target=NotificationTarget(type="laterFlights", id=outbound.flight_key),
    )


def load_trip_ids(context: Context, condition: ColumnElement[bool]) -> Sequence[uuid.UUID]:
    """Return the trips with two flights that are close enough in time to connect and satisfy `condition`."""
    with context.database() as session:
        return session.scalars(
            select(InboundSegment.trip_id)
            .join(OutboundSegment, OutboundSegment.trip_id == InboundSegment.trip_id)
            .where(
                InboundSegment.kind == "flight",
                OutboundSegment.kind == "flight",
                OutboundSegment.start_at > InboundSegment.start_at,
                OutboundSegment.start_at <= InboundSegment.end_at + MAX_LAYOVER,
                condition,
            )
            .distinct()
        ).all()


def load_pending_layovers(context: Context, trip_ids: Sequence[uuid.UUID]) -> list[tuple[uuid.UUID, Layover]]:
    """Return each layover that is not over, with the id of its user."""
    now = datetime.now(UTC)
    with context.database() as session:
        trips = load_live_trips(session, Trip.id.in_(trip_ids))
    return [
        (trip.user_id, layover)
        for trip in trips
        for layover in list_estimable_layovers(trip.flights)
        if not is_over(layover, now)
    ]


def save_notifications(context: Context, drafts: Sequence[NotificationDraft]) -> None:
    with context.database.begin() as session:
        create_notifications(context, session, drafts)


async def check_trips(context: Context, trip_ids: Sequence[uuid.UUID]) -> None:
    for offset in range(0, len(trip_ids), TRIP_BATCH_SIZE):
        layovers = await asyncio.to_thread(
            load_pending_layovers, context, trip_ids[offset : offset + TRIP_BATCH_SIZE]
        )
        estimates = await estimate_connections(
            context, [build_current_connection(layover) for _, layover in layovers]
        )
        drafts = [
            build_notification(user_id, layover, estimate)
            for (user_id, layover), estimate in zip(layovers, estimates, strict=True)
            if has_become_unlikely(layover, estimate)
        ]
        await asyncio.to_thread(save_notifications, context, drafts)


async def check_changed_flights(context: Context, *flight_keys: str) -> None:
    # One query per side, because an OR across the join cannot use the index on `flight_key`.
    trip_ids: set[uuid.UUID] = set()
    for segment in (InboundSegment, OutboundSegment):
        trip_ids.update(await asyncio.to_thread(load_trip_ids, context, segment.flight_key.in_(flight_keys)))
    await check_trips(context, list(trip_ids))


async def check_imminent_connections(context: Context) -> None:
    """Covers what no status change triggers: a longer security wait, a new booking or a lost task."""
    now = datetime.now(UTC)
    is_imminent = OutboundSegment.start_at.between(now - MONITORING_WINDOW, now + MONITORING_WINDOW)
    await check_trips(context, await asyncio.to_thread(load_trip_ids, context, is_imminent))
