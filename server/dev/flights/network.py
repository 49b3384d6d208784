"""A route network generated from real carriers' hubs, airport rank and distance."""

import csv
import heapq
import math
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from dev.randomness import sample_boolean
from farewing.locations.catalog import get_catalog
from farewing.locations.service import get_location

EARTH_RADIUS_KM = 6371
MIN_TRUNK_AIRPORT_RANK = 0.02
MIN_TRUNK_DISTANCE_KM = 250
MAX_SHORT_HAUL_KM = 4500
FEEDER_HUB_COUNT = 2


@dataclass(frozen=True)
class Carrier:
    code: str
    # Carriers of one group sell connections together: the alliance, or else the carrier alone.
    group: str
    is_low_cost: bool
    hubs: tuple[str, ...]


@dataclass(frozen=True, eq=False)
class Route:
    """Daily service in both directions, using `2 * daily_count` flight numbers from `first_number`."""

    carrier: Carrier
    hub: str
    spoke: str
    daily_count: int
    first_number: int
    # Set for a codeshare: the partner's route whose flights this one sells.
    operating_route: "Route | None" = None


class Network:
    def __init__(self, hubs: set[str]) -> None:
        self.hubs = hubs
        self.routes_by_carrier: dict[str, list[Route]] = defaultdict(list)
        self.routes_by_airport: dict[str, dict[str, list[Route]]] = defaultdict(dict)

    def list_routes(self, origin: str, destination: str) -> list[Route]:
        return self.routes_by_airport[origin].get(destination, [])

    def add_route(self, carrier: Carrier, hub: str, spoke: str, operating_route: Route | None = None) -> None:
        if any(route.carrier is carrier for route in self.list_routes(hub, spoke)):
            return
        carrier_routes = self.routes_by_carrier[carrier.code]
        first_number = (
            carrier_routes[-1].first_number + 2 * carrier_routes[-1].daily_count if carrier_routes else 100
        )
        route = Route(carrier, hub, spoke, count_daily_flights(hub, spoke), first_number, operating_route)
        carrier_routes.append(route)
        self.routes_by_airport[hub].setdefault(spoke, []).append(route)
        self.routes_by_airport[spoke].setdefault(hub, []).append(route)


def get_rank(code: str) -> float:
    return get_catalog()[code].rank


@cache
def get_unit_vector(code: str) -> tuple[float, float, float]:
    location = get_location(code)
    lat, lon = math.radians(location.lat), math.radians(location.lon)
    return math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat)


def get_distance_km(origin: str, destination: str) -> float:
    """Use cached unit vectors, because generating the network takes about a million distances."""
    chord_length = math.dist(get_unit_vector(origin), get_unit_vector(destination))
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord_length / 2, 1))


def is_domestic(origin: str, destination: str) -> bool:
    return get_location(origin).country_code == get_location(destination).country_code


def count_daily_flights(hub: str, spoke: str) -> int:
    distance_km = get_distance_km(hub, spoke)
    smaller_rank = min(get_rank(hub), get_rank(spoke))
    if distance_km > MAX_SHORT_HAUL_KM:
        return 2 if smaller_rank > 0.35 else 1
    if smaller_rank < MIN_TRUNK_AIRPORT_RANK:
        return 2 if smaller_rank else 1
    return 4 if distance_km < 1500 and smaller_rank > 0.15 else 3


def load_carriers() -> list[Carrier]:
    with Path(__file__).with_name("carriers.csv").open() as file:
        return [
            Carrier(
                row["code"],
                row["alliance"] or row["code"],
                row["is_low_cost"] == "true",
                tuple(row["hubs"].split()),
            )
            for row in csv.DictReader(file)
        ]


def select_destinations(
    hub: str, candidates: list[str], min_km: float, max_km: float, count: float
) -> list[str]:
    """Return the `count` candidates in range that have the highest demand from `hub`."""
    demand_by_code = {
        code: get_rank(code) * (1.5 if is_domestic(hub, code) else 1) / (1 + distance_km / 2500)
        for code in candidates
        if min_km < (distance_km := get_distance_km(hub, code)) <= max_km
    }
    return heapq.nlargest(round(count), demand_by_code, key=demand_by_code.__getitem__)


def add_short_haul_routes(network: Network, carriers: list[Carrier], airports: list[str]) -> None:
    trunk_airports = [code for code in airports if get_rank(code) >= MIN_TRUNK_AIRPORT_RANK]
    for carrier in carriers:
        range_km = 3500 if carrier.is_low_cost else MAX_SHORT_HAUL_KM
        for hub in carrier.hubs:
            route_count = 70 + 90 * get_rank(hub)
            for spoke in select_destinations(
                hub, trunk_airports, MIN_TRUNK_DISTANCE_KM, range_km, route_count
            ):
                network.add_route(carrier, hub, spoke)


def add_feeder_routes(network: Network, carriers: list[Carrier], airports: list[str]) -> None:
    """Link every airport to nearby hubs, so that any pair of airports is connected."""
    carriers_by_hub = {
        hub: carrier for carrier in reversed(carriers) if not carrier.is_low_cost for hub in carrier.hubs
    }
    hub_vectors = [(get_unit_vector(hub), hub) for hub in carriers_by_hub]
    for code in airports:
        vector = get_unit_vector(code)
        nearest = sorted((math.dist(vector, hub_vector), hub) for hub_vector, hub in hub_vectors)[:6]
        hubs = [hub for _, hub in nearest if get_distance_km(hub, code) > 100]
        hubs.sort(key=lambda hub: not is_domestic(hub, code))
        for hub in hubs[:FEEDER_HUB_COUNT]:
            network.add_route(carriers_by_hub[hub], hub, code)


def add_long_haul_routes(network: Network, carriers: list[Carrier]) -> None:
    full_service_carriers = [carrier for carrier in carriers if not carrier.is_low_cost]
    gateways = sorted({hub for carrier in full_service_carriers for hub in carrier.hubs})
    for carrier in full_service_carriers:
        for hub in carrier.hubs:
            range_km = min(7000 + 25_000 * get_rank(hub), 14_000)
            route_count = 10 + 45 * get_rank(hub)
            for spoke in select_destinations(hub, gateways, MAX_SHORT_HAUL_KM, range_km, route_count):
                network.add_route(carrier, hub, spoke)


def add_codeshare_routes(network: Network, carriers: list[Carrier]) -> None:
    operated_routes = [
        route
        for routes in network.routes_by_carrier.values()
        for route in routes
        if route.spoke in network.hubs
    ]
    for carrier in carriers:
        for route in operated_routes:
            is_partner_route = route.carrier.group == carrier.group and route.spoke in carrier.hubs
            if is_partner_route and sample_boolean(0.25, "codeshare", carrier.code, route.hub, route.spoke):
                network.add_route(carrier, route.hub, route.spoke, operating_route=route)


@cache
def get_network() -> Network:
    carriers = load_carriers()
    airports = sorted(code for code, entry in get_catalog().items() if entry.location.kind == "airport")

    network = Network({hub for carrier in carriers for hub in carrier.hubs})
    add_long_haul_routes(network, carriers)
    add_short_haul_routes(network, carriers, airports)
    add_feeder_routes(network, carriers, airports)
    add_codeshare_routes(network, carriers)
    return network
