"""The lowest fare of a market, in closed form. Every itinerary costs this fare or more."""

import math
from collections.abc import Sequence
from datetime import date
from functools import lru_cache
from typing import NamedTuple

from dev.flights.network import get_distance_km, get_rank
from dev.provider_profiles import ProviderProfile
from dev.randomness import sample_smooth_noise, sample_uniform
from farewing.locations.service import get_location
from farewing.schemas import Cabin

CABIN_FACTORS: dict[Cabin, float] = {"economy": 1, "premiumEconomy": 1.9, "business": 4.2, "first": 7.5}
# Monday first.
WEEKDAY_FACTORS = (1.0, 0.92, 0.9, 0.98, 1.14, 1.1, 1.16)
ONE_WAY_FACTOR = 1.2


class MarketLeg(NamedTuple):
    origin: str
    destination: str
    date: date


def compute_season_factor(leg: MarketLeg) -> float:
    """Peak in the local summer and around Christmas."""
    day_of_year = leg.date.timetuple().tm_yday
    hemisphere_sign = math.copysign(1, get_location(leg.origin).lat + get_location(leg.destination).lat)
    summer = hemisphere_sign * math.cos((day_of_year - 200) / 365 * math.tau)
    return 1.08 + 0.16 * summer + (0.25 if day_of_year >= 352 or day_of_year <= 3 else 0)


def compute_lead_time_factor(days_to_departure: int) -> float:
    """Fall slowly until about seven weeks before departure, then rise steeply."""
    return (
        1 + 0.8 * math.exp(-max(days_to_departure, 0) / 13) + min(max(days_to_departure - 50, 0), 150) * 0.001
    )


@lru_cache(maxsize=10_000)
def compute_base_fare_usd(*airports: str) -> float:
    fare = (36 + 0.033 * get_distance_km(*airports)) * sample_uniform(0.88, 1.18, "market", sorted(airports))
    small_airport_surcharge = sum(45 for code in airports if get_rank(code) < 0.02)
    return fare + small_airport_surcharge


@lru_cache(maxsize=10_000)
def compute_leg_fare_usd(leg: MarketLeg, observed_date: date) -> float:
    airports = [get_location(code).airport_codes[0] for code in (leg.origin, leg.destination)]
    demand = sample_smooth_noise(observed_date.toordinal() / 8, "demand", airports, leg.date.toordinal())
    return (
        compute_base_fare_usd(*airports)
        * compute_season_factor(leg)
        * WEEKDAY_FACTORS[leg.date.weekday()]
        * compute_lead_time_factor((leg.date - observed_date).days)
        * (1 + 0.11 * demand)
    )


def compute_market_fare_usd(legs: Sequence[MarketLeg], cabin: Cabin, observed_date: date) -> float:
    """Return the lowest one-adult fare on `observed_date`, before a provider's markup."""
    fare = sum(compute_leg_fare_usd(leg, observed_date) for leg in legs)
    return fare * CABIN_FACTORS[cabin] * (ONE_WAY_FACTOR if len(legs) == 1 else 1)


def get_provider_markup(profile: ProviderProfile, first_leg: MarketLeg) -> float:
    return sample_uniform(1, 1.06, "markup", profile.code, first_leg.origin, first_leg.destination)
