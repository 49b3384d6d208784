"""Finds nonstop and connecting legs in the generated timetable."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from functools import lru_cache
from itertools import pairwise, product
from zoneinfo import ZoneInfo

from dev.flights.network import Route, get_distance_km, get_network, get_rank, is_domestic
from dev.flights.schedule import ScheduledFlight, list_route_flights
from farewing.locations.service import get_location

MIN_CONNECTION_TIME = timedelta(minutes=55)
MAX_DETOUR_RATIO = 1.4
MAX_STOP_COUNT = 4
# Indexed by stop count.
MAX_ROUTING_COUNTS = (8, 22, 5, 3, 3)
MAX_LEG_COUNT = 48
MAX_AIRPORT_PAIR_COUNT = 20

Path = tuple[str, ...]
Routing = tuple[Route, ...]
ScheduledLeg = tuple[ScheduledFlight, ...]


def get_leg_duration(leg: ScheduledLeg) -> timedelta:
    return leg[-1].arrival_at - leg[0].departure_at


def get_path_distance_km(path: Path) -> float:
    return sum(get_distance_km(origin, destination) for origin, destination in pairwise(path))


def find_paths(origin: str, destination: str) -> list[Path]:
    """Return paths through hubs, shortest first, with more than two stops only if there is no other."""
    network = get_network()
    paths: list[Path] = []
    partial_paths: list[Path] = [(origin,)]
    for stop_count in range(MAX_STOP_COUNT + 1):
        paths += [
            (*path, destination) for path in partial_paths if network.list_routes(path[-1], destination)
        ]
        if paths and stop_count >= 2:
            break
        partial_paths = [
            (*path, hub)
            for path in partial_paths
            for hub in network.routes_by_airport[path[-1]].keys() & network.hubs
            if hub not in path and hub != destination
        ]

    measured_paths = sorted((get_path_distance_km(path), path) for path in paths)
    paths = [
        path
        for distance_km, path in measured_paths
        if distance_km <= measured_paths[0][0] * MAX_DETOUR_RATIO + 400
    ]
    domestic_paths = [path for path in paths if all(is_domestic(origin, code) for code in path)]
    return domestic_paths or paths


def is_sold_together(routing: Routing) -> bool:
    return len(routing) == 1 or all(
        route.carrier.group == routing[0].carrier.group and not route.carrier.is_low_cost for route in routing
    )


def iterate_routings(paths: Sequence[Path]) -> Iterator[Routing]:
    for path in paths:
        yield from product(*(get_network().list_routes(*airport_pair) for airport_pair in pairwise(path)))


@lru_cache(maxsize=5000)
def find_routings(origin: str, destination: str) -> list[Routing]:
    paths = find_paths(origin, destination)
    routings: list[Routing] = []
    for stop_count, max_count in enumerate(MAX_ROUTING_COUNTS):
        shortest_paths = [path for path in paths if len(path) == stop_count + 2][:40]
        candidates = list(filter(is_sold_together, iterate_routings(shortest_paths)))
        # Stable, so that routings on a single carrier come first, each group shortest first.
        candidates.sort(key=lambda routing: len({route.carrier.code for route in routing}))
        routings += candidates[:max_count]
    return routings or list(iterate_routings(paths[:3]))[:6]


def find_connection(route: Route, inbound: ScheduledFlight) -> ScheduledFlight:
    earliest_at = inbound.arrival_at + MIN_CONNECTION_TIME
    local_date = earliest_at.astimezone(ZoneInfo(get_location(inbound.destination).tz)).date()
    return next(
        flight
        for flight_date in (local_date, local_date + timedelta(days=1))
        for flight in list_route_flights(route, inbound.destination, flight_date)
        if flight.departure_at >= earliest_at
    )


def list_routing_legs(routing: Routing, origin: str, local_date: date) -> list[ScheduledLeg]:
    # Of the legs that end with the same flight, only the fastest is kept.
    legs_by_last_number: dict[int, ScheduledLeg] = {}
    for first_flight in list_route_flights(routing[0], origin, local_date):
        flights = [first_flight]
        for route in routing[1:]:
            flights.append(find_connection(route, flights[-1]))
        leg = tuple(flights)
        competing_leg = legs_by_last_number.get(leg[-1].number, leg)
        legs_by_last_number[leg[-1].number] = min(leg, competing_leg, key=get_leg_duration)
    return list(legs_by_last_number.values())


def select_airport_pairs(origins: Sequence[str], destinations: Sequence[str]) -> list[tuple[str, str]]:
    """Keep the busiest pairs, because nearby airports multiply them to about a hundred."""
    pairs = list(product(origins, destinations))
    pairs_by_rank = sorted(pairs, key=lambda pair: get_rank(pair[0]) * get_rank(pair[1]), reverse=True)
    return [pair for pair in pairs if pair in pairs_by_rank[:MAX_AIRPORT_PAIR_COUNT]]


def find_legs(origins: Sequence[str], destinations: Sequence[str], local_date: date) -> list[ScheduledLeg]:
    """Return the legs between any of the airports, fastest first."""
    legs = [
        leg
        for origin, destination in select_airport_pairs(origins, destinations)
        for routing in find_routings(origin, destination)
        for leg in list_routing_legs(routing, origin, local_date)
    ]
    fastest_legs = sorted(legs, key=get_leg_duration)[:MAX_LEG_COUNT]
    return [leg for leg in fastest_legs if is_competitive(leg, fastest_legs[0])]


def is_competitive(leg: ScheduledLeg, fastest_leg: ScheduledLeg) -> bool:
    return get_leg_duration(leg) <= get_leg_duration(fastest_leg) * 1.3 + timedelta(hours=6)
