"""The itineraries of a market, which all fake providers draw their inventory from."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import lru_cache
from itertools import dropwhile
from typing import NamedTuple

from dev.flights.network import Carrier
from dev.flights.routing import ScheduledLeg, find_legs, get_leg_duration
from dev.flights.self_transfers import find_self_transfer_legs
from dev.randomness import sample_uniform

MAX_ITINERARY_COUNT = 240
MIN_TIME_BETWEEN_LEGS = timedelta(hours=2)
MIXED_CARRIER_FACTOR = 1.12
MIXED_GROUP_FACTOR = 1.6


class LegRequest(NamedTuple):
    origins: tuple[str, ...]
    destinations: tuple[str, ...]
    date: date


@dataclass(frozen=True)
class PricedLeg:
    id: str
    flights: ScheduledLeg
    main_carrier: Carrier
    price_factor: float
    is_self_transfer: bool = False


@dataclass(frozen=True)
class MarketItinerary:
    legs: tuple[PricedLeg, ...]
    # Relative to the market's lowest fare: exactly 1 for the cheapest itinerary.
    price_factor: float

    @property
    def id(self) -> str:
        return "/".join(leg.id for leg in self.legs)


def price_leg(flights: ScheduledLeg, fastest_duration: timedelta) -> PricedLeg:
    leg_id = (
        "-".join(f"{flight.carrier.code}{flight.number}" for flight in flights)
        + f"@{flights[0].departure_at:%m%d}"
    )
    carrier = max(flights, key=lambda flight: flight.arrival_at - flight.departure_at).carrier
    airports = sorted([flights[0].origin, flights[-1].destination])
    price_factor = (
        (0.75 if carrier.is_low_cost else sample_uniform(1, 1.3, "carrier", carrier.code, airports))
        * (1 + 0.4 * (fastest_duration / get_leg_duration(flights)) ** 3)
        * (1.3 if len(flights) > 2 else 1)
        * sample_uniform(1, 1.45, "leg", leg_id)
    )
    return PricedLeg(leg_id, flights, carrier, price_factor)


def list_priced_legs(leg_request: LegRequest) -> list[PricedLeg]:
    scheduled_legs = find_legs(*leg_request)
    if not scheduled_legs:
        return []
    fastest_duration = get_leg_duration(scheduled_legs[0])
    legs = [price_leg(flights, fastest_duration) for flights in scheduled_legs]
    lowest_factor = min(leg.price_factor for leg in legs)
    for flights in find_self_transfer_legs(scheduled_legs, leg_request.date):
        leg = price_leg(flights, fastest_duration)
        price_factor = lowest_factor * sample_uniform(1.06, 1.16, "self-transfer", leg.id)
        legs.append(replace(leg, price_factor=price_factor, is_self_transfer=True))
    return legs


def compute_price_factor(legs: tuple[PricedLeg, ...]) -> float:
    factor = sum(leg.price_factor for leg in legs) / len(legs)
    if len({leg.main_carrier.group for leg in legs}) > 1:
        return factor * MIXED_GROUP_FACTOR
    return factor * (MIXED_CARRIER_FACTOR if len({leg.main_carrier.code for leg in legs}) > 1 else 1)


def select_combinations(combinations: list[tuple[PricedLeg, ...]]) -> list[tuple[PricedLeg, ...]]:
    """Keep the cheapest combinations and, as sites always list those too, the cheapest all-nonstop ones."""
    by_price = sorted(combinations, key=compute_price_factor)
    remaining = by_price[MAX_ITINERARY_COUNT:]
    nonstop = [legs for legs in remaining if all(len(leg.flights) == 1 for leg in legs)]
    return by_price[:MAX_ITINERARY_COUNT] + nonstop[:20]


def has_self_transfer(legs: tuple[PricedLeg, ...]) -> bool:
    return any(leg.is_self_transfer for leg in legs)


@lru_cache(maxsize=256)
def list_market_itineraries(leg_requests: tuple[LegRequest, ...]) -> list[MarketItinerary]:
    """Return the itineraries, cheapest first."""
    combinations: list[tuple[PricedLeg, ...]] = [()]
    for leg_request in leg_requests:
        next_legs = list_priced_legs(leg_request)
        combinations = select_combinations(
            [
                (*legs, next_leg)
                for legs in combinations
                for next_leg in next_legs
                if not legs
                or next_leg.flights[0].departure_at - legs[-1].flights[-1].arrival_at >= MIN_TIME_BETWEEN_LEGS
            ]
        )
    # The market's lowest fare is a through ticket.
    combinations = list(dropwhile(has_self_transfer, combinations)) or combinations
    return [
        MarketItinerary(legs, compute_price_factor(legs) / compute_price_factor(combinations[0]))
        for legs in combinations
    ]
