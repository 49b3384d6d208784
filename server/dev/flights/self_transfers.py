"""One-stop legs that combine two airlines which sell no common ticket."""

from collections.abc import Sequence
from datetime import date, timedelta
from functools import lru_cache
from itertools import filterfalse, islice

from dev.flights.network import get_distance_km, get_network
from dev.flights.routing import (
    MAX_DETOUR_RATIO,
    Routing,
    ScheduledLeg,
    get_leg_duration,
    get_path_distance_km,
    is_competitive,
    is_sold_together,
    iterate_routings,
    list_routing_legs,
)

MIN_SELF_TRANSFER_TIME = timedelta(hours=2)
MAX_ROUTING_COUNT = 6
MAX_LEG_COUNT = 2


@lru_cache(maxsize=5000)
def find_self_transfer_routings(origin: str, destination: str) -> list[Routing]:
    routes_by_airport = get_network().routes_by_airport
    stops = sorted(routes_by_airport[origin].keys() & routes_by_airport[destination].keys())
    paths = sorted(((origin, stop, destination) for stop in stops), key=get_path_distance_km)
    max_distance_km = get_distance_km(origin, destination) * MAX_DETOUR_RATIO
    routings = iterate_routings([path for path in paths if get_path_distance_km(path) <= max_distance_km])
    return list(islice(filterfalse(is_sold_together, routings), MAX_ROUTING_COUNT))


def find_self_transfer_legs(through_legs: Sequence[ScheduledLeg], local_date: date) -> list[ScheduledLeg]:
    """Return alternatives between the airports of the first, and fastest, of `through_legs`."""
    fastest_leg = through_legs[0]
    origin, destination = fastest_leg[0].origin, fastest_leg[-1].destination
    legs = [
        leg
        for routing in find_self_transfer_routings(origin, destination)
        for leg in list_routing_legs(routing, origin, local_date)
        if leg[1].departure_at - leg[0].arrival_at >= MIN_SELF_TRANSFER_TIME
        and is_competitive(leg, fastest_leg)
        and leg not in through_legs
    ]
    return sorted(legs, key=get_leg_duration)[:MAX_LEG_COUNT]
