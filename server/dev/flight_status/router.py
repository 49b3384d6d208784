"""Routes that add flights to the fake feed and inject changes."""

from fastapi import APIRouter
from sqlalchemy import select

from dev.flight_status.feed import get_feed
from dev.flight_status.simulation import FlightOverride
from dev.flight_status.stages import FlightStage
from dev.flight_status.timetable import FlightPlan
from farewing.context import AppContext, Context
from farewing.errors import NotFoundError
from farewing.flight_status.models import Flight
from farewing.flight_status.polling import poll_flights
from farewing.flight_status.schemas import FlightKeyText, FlightStatus
from farewing.flight_status.service import get_current_statuses, load_statuses

router = APIRouter()


class FlightChangeRequest(FlightOverride):
    flight_key: FlightKeyText
    stage: FlightStage | None = None


async def poll_flight(context: Context, flight_key: str) -> FlightStatus:
    await poll_flights(context, [flight_key])
    statuses = await get_current_statuses(context, [flight_key])
    if flight_key not in statuses:
        raise NotFoundError(f"The fake feed has no flight {flight_key}.")
    return statuses[flight_key]


@router.get("/flights")
def list_watched_flights(context: AppContext) -> list[FlightStatus]:
    statement = select(Flight.flight_key).where(Flight.is_watched, Flight.next_poll_at.is_not(None))
    with context.database() as session:
        flight_keys = set(session.scalars(statement.order_by(Flight.departure_date).limit(100)))
    return sorted(
        load_statuses(context, flight_keys).values(), key=lambda status: status.departure.scheduled_at
    )


@router.post("/flights")
async def add_flight(plan: FlightPlan, context: AppContext) -> FlightStatus:
    """Add a flight with any number and times, so that a test does not depend on the time of day."""
    get_feed(context).add_plan(plan)
    return await poll_flight(context, plan.list_flight_keys()[0])


@router.post("/flights/changes")
async def inject_flight_change(request: FlightChangeRequest, context: AppContext) -> FlightStatus:
    """Poll before and after the change, so that the server always sees it as a change."""
    operating_key = (await poll_flight(context, request.flight_key)).flight_key
    feed = get_feed(context)
    feed.inject_change(operating_key, request)
    if request.stage and (plan := feed.find_plan(operating_key)):
        feed.move_to_stage(plan, request.stage)
    return await poll_flight(context, operating_key)
