"""The flights that the fake feed knows: those that the fake providers sell, and QF 1 with its two legs."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from dev.flights.network import Route, get_network
from dev.flights.schedule import compute_duration, list_route_flights
from farewing.flight_status.presentation import convert_to_airport_time
from farewing.locations.flight_numbers import FlightKey
from farewing.locations.service import get_location
from farewing.providers.flight_status import AirportCode, FlightDesignator, FlightStatusQuery, FlightTime

MULTI_LEG_FLIGHT = FlightDesignator(carrier="QF", number=1)
MULTI_LEG_DEPARTURES = [("SYD", "SIN", time(15, 0)), ("SIN", "LHR", time(23, 40))]


class FlightPlan(FlightDesignator):
    codeshares: list[FlightDesignator] = []
    origin: AirportCode
    destination: AirportCode
    departure_at: FlightTime
    arrival_at: FlightTime
    aircraft: str | None = None
    dep_gate: str | None = None
    arr_gate: str | None = None
    has_random_delay: bool = False

    @property
    def departure_date(self) -> date:
        return convert_to_airport_time(self.departure_at, self.origin).date()

    def list_flight_keys(self) -> list[str]:
        return [
            str(FlightKey(designator.carrier, designator.number, self.departure_date, self.origin))
            for designator in (self, *self.codeshares)
        ]

    def matches_query(self, query: FlightStatusQuery) -> bool:
        has_number = any(
            designator.carrier == query.carrier and query.number in (None, designator.number)
            for designator in (self, *self.codeshares)
        )
        has_route = self.origin in query.origin_airports and self.destination in query.destination_airports
        return (
            has_number
            and (query.number is not None or has_route)
            and self.departure_date == query.departure_date
        )


def list_route_plans(route: Route, origin: str, local_date: date) -> list[FlightPlan]:
    operating_route = route.operating_route or route
    codeshare_schedules = [
        list_route_flights(other_route, origin, local_date)
        for other_route in get_network().list_routes(route.hub, route.spoke)
        if other_route.operating_route is operating_route
    ]
    return [
        FlightPlan(
            carrier=flight.carrier.code,
            number=flight.number,
            codeshares=[
                FlightDesignator(carrier=schedule[index].carrier.code, number=schedule[index].number)
                for schedule in codeshare_schedules
            ],
            origin=flight.origin,
            destination=flight.destination,
            departure_at=flight.departure_at,
            arrival_at=flight.arrival_at,
            aircraft=flight.aircraft,
            has_random_delay=True,
        )
        for index, flight in enumerate(list_route_flights(operating_route, origin, local_date))
    ]


def list_multi_leg_plans(local_date: date) -> list[FlightPlan]:
    plans = []
    for origin, destination, local_time in MULTI_LEG_DEPARTURES:
        departure_at = datetime.combine(local_date, local_time, ZoneInfo(get_location(origin).tz)).astimezone(
            UTC
        )
        plans.append(
            FlightPlan(
                carrier=MULTI_LEG_FLIGHT.carrier,
                number=MULTI_LEG_FLIGHT.number,
                origin=origin,
                destination=destination,
                departure_at=departure_at,
                arrival_at=departure_at + compute_duration(origin, destination),
                aircraft="Airbus A380-800",
            )
        )
    return plans


def is_candidate_route(route: Route, query: FlightStatusQuery) -> bool:
    if query.number is not None:
        return 0 <= query.number - route.first_number < 2 * route.daily_count
    return {route.hub, route.spoke} <= {*query.origin_airports, *query.destination_airports}


def search_timetable(query: FlightStatusQuery) -> list[FlightPlan]:
    plans = list_multi_leg_plans(query.departure_date)
    for route in get_network().routes_by_carrier.get(query.carrier, []):
        if is_candidate_route(route, query):
            for origin in (route.hub, route.spoke):
                plans += list_route_plans(route, origin, query.departure_date)
    return [plan for plan in plans if plan.matches_query(query)]


def find_timetable_plan(key: FlightKey) -> FlightPlan | None:
    query = FlightStatusQuery(carrier=key.carrier, number=key.number, departure_date=key.departure_date)
    return next((plan for plan in search_timetable(query) if plan.origin == key.origin), None)
