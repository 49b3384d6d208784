"""One fake provider's lowest fares. Each equals the cheapest public offer of the matching search."""

import heapq
from datetime import date, datetime, timedelta
from functools import cache, lru_cache
from zoneinfo import ZoneInfo

from dev.exchange_rates import convert_from_usd
from dev.flights.fares import MarketLeg, compute_market_fare_usd, get_provider_markup
from dev.flights.itineraries import LegRequest, MarketItinerary, list_market_itineraries
from dev.flights.network import (
    MAX_SHORT_HAUL_KM,
    MIN_TRUNK_AIRPORT_RANK,
    MIN_TRUNK_DISTANCE_KM,
    get_distance_km,
    get_rank,
    select_destinations,
)
from dev.flights.routing import get_leg_duration
from dev.provider_profiles import ProviderProfile
from farewing.locations.catalog import get_catalog
from farewing.locations.service import get_location
from farewing.providers.fares import FareBatch, FareCalendarQuery, FareQuery, LegSummary, ProviderFare
from farewing.schemas import Cabin

WORLDWIDE_DESTINATION_COUNT = 120
REGIONAL_DESTINATION_COUNT = 90
# Routing every destination would take several seconds, so only the cheapest fares describe their flights.
DESCRIBED_FARE_COUNT = 12
# On a shorter trip, the last return flight can leave before the first outbound one arrives.
MIN_ALWAYS_POSSIBLE_NIGHTS = 3
SHORT_TRIP_KM_PER_NIGHT = 3000


def build_market_legs(
    origin: str, destination: str, departure_date: date, nights: int | None
) -> list[MarketLeg]:
    legs = [MarketLeg(origin, destination, departure_date)]
    if nights is not None:
        legs.append(MarketLeg(destination, origin, departure_date + timedelta(days=nights)))
    return legs


def build_fare(profile: ProviderProfile, legs: list[MarketLeg], cabin: Cabin, today: date) -> ProviderFare:
    price_usd = compute_market_fare_usd(legs, cabin, today) * get_provider_markup(profile, legs[0])
    return ProviderFare(
        destination=legs[0].destination,
        departure_date=legs[0].date,
        price=convert_from_usd(price_usd, profile.currency),
        currency=profile.currency,
    )


def list_itineraries(legs: list[MarketLeg]) -> list[MarketItinerary]:
    leg_requests = tuple(
        LegRequest(
            tuple(get_location(leg.origin).airport_codes),
            tuple(get_location(leg.destination).airport_codes),
            leg.date,
        )
        for leg in legs
    )
    return list_market_itineraries(leg_requests)


def has_itineraries(legs: list[MarketLeg]) -> bool:
    if len(legs) == 1 or (legs[1].date - legs[0].date).days >= MIN_ALWAYS_POSSIBLE_NIGHTS:
        return True
    return bool(list_itineraries(legs))


def summarize_cheapest_outbound(legs: list[MarketLeg]) -> LegSummary | None:
    itineraries = list_itineraries(legs)
    if not itineraries:
        return None
    flights = itineraries[0].legs[0].flights
    return LegSummary(
        stop_count=len(flights) - 1, duration_minutes=get_leg_duration(flights) // timedelta(minutes=1)
    )


def list_future_dates(query: FareQuery) -> tuple[date, ...]:
    """Omit the origin's current date, whose cheapest flight may have left."""
    local_today = datetime.now(ZoneInfo(get_location(query.origin).tz)).date()
    return tuple(day for day in query.list_departure_dates() if day > local_today)


def generate_fare_calendar(profile: ProviderProfile, query: FareCalendarQuery, today: date) -> FareBatch:
    trips = [
        build_market_legs(query.origin, query.destination, departure_date, query.nights)
        for departure_date in list_future_dates(query)
    ]
    return FareBatch(
        fares=[build_fare(profile, legs, query.cabin, today) for legs in trips if has_itineraries(legs)]
    )


@cache
def list_city_codes() -> list[str]:
    """Return one code per well-served city: its metropolitan code, or else its busiest airport."""
    entries = [entry for entry in get_catalog().values() if entry.rank >= MIN_TRUNK_AIRPORT_RANK]
    entries.sort(key=lambda entry: (entry.location.kind == "city", entry.rank))
    return list({(entry.location.city, entry.location.tz): entry.location.code for entry in entries}.values())


def list_destinations(origin: str, nights: int | None) -> list[str]:
    codes = [code for code in list_city_codes() if get_distance_km(origin, code) > MIN_TRUNK_DISTANCE_KM]
    if nights is not None and nights < MIN_ALWAYS_POSSIBLE_NIGHTS:
        codes = [code for code in codes if get_distance_km(origin, code) <= nights * SHORT_TRIP_KM_PER_NIGHT]
    worldwide_codes = heapq.nlargest(WORLDWIDE_DESTINATION_COUNT, codes, key=get_rank)
    regional_codes = select_destinations(origin, codes, 0, MAX_SHORT_HAUL_KM, REGIONAL_DESTINATION_COUNT)
    return sorted({*worldwide_codes, *regional_codes})


@lru_cache(maxsize=64)
def list_cheapest_trips(
    origin: str, departure_dates: tuple[date, ...], nights: int | None, today: date
) -> list[list[MarketLeg]]:
    """Return the cheapest trip to each destination, which is the same for every provider and cabin."""
    return [
        min(
            (
                build_market_legs(origin, destination, departure_date, nights)
                for departure_date in departure_dates
            ),
            key=lambda legs: compute_market_fare_usd(legs, "economy", today),
        )
        for destination in list_destinations(origin, nights)
    ]


def generate_destination_fares(profile: ProviderProfile, query: FareQuery, today: date) -> FareBatch:
    departure_dates = list_future_dates(query)
    trips = list_cheapest_trips(query.origin, departure_dates, query.nights, today) if departure_dates else []
    trips = sorted(trips, key=lambda legs: compute_market_fare_usd(legs, "economy", today))
    fares = [build_fare(profile, legs, query.cabin, today) for legs in trips]
    for fare, legs in zip(fares, trips[:DESCRIBED_FARE_COUNT], strict=False):
        fare.outbound = summarize_cheapest_outbound(legs)
    return FareBatch(fares=fares)
