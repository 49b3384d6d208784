"""The fake flight status provider. Added flights and injected changes are kept in Redis."""

from datetime import UTC, datetime

from fastapi import APIRouter
from redis import Redis

from dev.flight_status.simulation import FlightOverride, simulate_status
from dev.flight_status.stages import FlightStage, compute_stage_shift_minutes
from dev.flight_status.timetable import FlightPlan, find_timetable_plan, search_timetable
from farewing.context import AppContext, Context
from farewing.locations.flight_numbers import parse_flight_key
from farewing.providers.flight_status import (
    FlightKeysQuery,
    FlightStatusBatch,
    FlightStatusQuery,
    ProviderFlightStatus,
)
from farewing.settings import Settings

provider_router = APIRouter(tags=["flight status"])


class FakeFlightStatusProvider:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._plans_key = f"{settings.redis_key_prefix}:fake:flight-plans"
        self._overrides_key = f"{settings.redis_key_prefix}:fake:flight-overrides"

    async def fetch_statuses(self, flight_keys: list[str]) -> list[ProviderFlightStatus]:
        return [self._simulate_status(plan) for key in flight_keys if (plan := self.find_plan(key))]

    async def search_statuses(self, query: FlightStatusQuery) -> list[ProviderFlightStatus]:
        added_plans = map(FlightPlan.model_validate_json, self._redis.hvals(self._plans_key))
        plans = [plan for plan in added_plans if plan.matches_query(query)]
        # An added flight replaces the timetable's flight of the same number.
        if not plans or query.number is None:
            plans = search_timetable(query) + plans
        plans_by_key = {plan.list_flight_keys()[0]: plan for plan in plans}
        return [self._simulate_status(plan) for plan in plans_by_key.values()]

    def add_plan(self, plan: FlightPlan) -> None:
        for flight_key in plan.list_flight_keys():
            self._redis.hset(self._plans_key, flight_key, plan.model_dump_json())
            self._redis.hdel(self._overrides_key, flight_key)

    def find_plan(self, flight_key: str) -> FlightPlan | None:
        if plan_json := self._redis.hget(self._plans_key, flight_key):
            return FlightPlan.model_validate_json(plan_json)
        key = parse_flight_key(flight_key)
        return find_timetable_plan(key) if key else None

    def inject_change(self, operating_key: str, change: FlightOverride) -> None:
        values = change.model_dump(
            exclude_none=True, by_alias=False, include=set(FlightOverride.model_fields)
        )
        if change.diverted_to:
            values["diverted_at"] = datetime.now(UTC)
        override = self._load_override(operating_key).model_copy(update=values)
        self._redis.hset(self._overrides_key, operating_key, override.model_dump_json())

    def move_to_stage(self, plan: FlightPlan, stage: FlightStage) -> None:
        operating_key = plan.list_flight_keys()[0]
        shift_minutes = self._load_override(operating_key).schedule_shift_min or 0
        shift_minutes += compute_stage_shift_minutes(self._simulate_status(plan), stage, datetime.now(UTC))
        self.inject_change(operating_key, FlightOverride(schedule_shift_min=shift_minutes))

    def _load_override(self, operating_key: str) -> FlightOverride:
        return FlightOverride.model_validate_json(
            self._redis.hget(self._overrides_key, operating_key) or "{}"
        )

    def _simulate_status(self, plan: FlightPlan) -> ProviderFlightStatus:
        return simulate_status(plan, self._load_override(plan.list_flight_keys()[0]), datetime.now(UTC))


def get_feed(context: Context) -> FakeFlightStatusProvider:
    feed = context.adapters.flight_status_provider
    assert isinstance(feed, FakeFlightStatusProvider)
    return feed


@provider_router.post("/flight-statuses")
async def fetch_flight_statuses(query: FlightKeysQuery, context: AppContext) -> FlightStatusBatch:
    """The status of each known flight. A codeshare's key returns the operating flight."""
    return FlightStatusBatch(flights=await get_feed(context).fetch_statuses(query.flight_keys))


@provider_router.post("/flight-statuses/search")
async def search_flight_statuses(query: FlightStatusQuery, context: AppContext) -> FlightStatusBatch:
    """Every leg that the carrier operates or sells on the date, with the number or on the route."""
    return FlightStatusBatch(flights=await get_feed(context).search_statuses(query))
