import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select

from dev.flight_status.feed import get_feed
from dev.flight_status.simulation import FlightOverride, simulate_status
from dev.flight_status.timetable import FlightPlan, list_route_plans
from dev.flights.network import get_network
from dev.sample_account import SAMPLE_EMAIL
from farewing.auth.users import get_or_create_user
from farewing.context import Context
from farewing.flight_status.models import StoredTrackedFlight
from farewing.flight_status.schemas import TrackFlightRequest
from farewing.flight_status.service import load_statuses
from farewing.flight_status.tracking import save_tracked_flight
from farewing.flight_status.updates import save_statuses
from farewing.trips.models import Segment, Trip

SAMPLE_LABEL = "Jonas"
SAMPLE_DESTINATIONS = ("LIS", "FCO", "SIN")
MIN_ELAPSED_TIME = timedelta(hours=3)


def select_airborne_plan(now: datetime) -> FlightPlan:
    """Return the flight to a sample airport that is well under way and lands last."""
    plans = [
        plan
        for destination in SAMPLE_DESTINATIONS
        for origin, routes in get_network().routes_by_airport[destination].items()
        if origin in get_network().hubs
        for day_offset in (-1, 0)
        for plan in list_route_plans(routes[0], origin, now.date() + timedelta(days=day_offset))
        if plan.departure_at <= now - MIN_ELAPSED_TIME
    ]
    return max(plans, key=lambda plan: plan.arrival_at)


def track_airborne_flight(context: Context, user_id: uuid.UUID) -> None:
    now = datetime.now(UTC)
    plan = select_airborne_plan(now)
    flight_key = plan.list_flight_keys()[0]
    with context.database.begin() as session:
        session.execute(delete(StoredTrackedFlight).filter_by(user_id=user_id, label=SAMPLE_LABEL))
    get_feed(context).add_plan(plan)
    save_statuses(context, [simulate_status(plan, FlightOverride(), now)])
    request = TrackFlightRequest(flight_key=flight_key, label=SAMPLE_LABEL)
    save_tracked_flight(context, user_id, request, load_statuses(context, [flight_key])[flight_key])


def add_trip_flights_to_feed(context: Context, user_id: uuid.UUID) -> None:
    """Make the feed agree with the sample trips, whose flights need not be in the timetable."""
    with context.database() as session:
        segments = session.scalars(select(Segment).join(Trip).where(Trip.user_id == user_id)).all()
    feed = get_feed(context)
    for draft in (segment.read_draft() for segment in segments):
        if draft.kind != "flight":
            continue
        plan = feed.find_plan(draft.list_flight_keys()[0])
        if plan is None or (plan.departure_at, plan.arrival_at) != (draft.start_at, draft.end_at):
            plan = FlightPlan(
                carrier=draft.carrier,
                number=draft.number,
                origin=draft.start_location.code or "",
                destination=draft.end_location.code or "",
                departure_at=draft.start_at,
                arrival_at=draft.end_at,
                aircraft=draft.aircraft,
            )
            feed.add_plan(plan)
            save_statuses(context, [simulate_status(plan, FlightOverride(), datetime.now(UTC))])


def seed_flight_statuses(context: Context) -> None:
    """Run this after the sample trips are seeded."""
    with context.database.begin() as session:
        user_id = get_or_create_user(session, SAMPLE_EMAIL).id
    add_trip_flights_to_feed(context, user_id)
    track_airborne_flight(context, user_id)
