"""Combines the fares from several origins. Each `*_by_origin` sequence has one entry per traveller."""

import math
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from farewing.fares.schemas import DatedFare, DestinationFare, MeetUpFare, OriginFare
from farewing.fares.service import get_city_code, select_lowest_city_fares
from farewing.locations.schemas import Location
from farewing.locations.service import get_location


class Candidate(NamedTuple):
    destination: Location
    # The total if everyone flew on their own cheapest dates. No common date can cost less.
    lower_bound: Decimal


def round_up_price(price: Decimal) -> Decimal:
    """Round as lists do, so that the displayed fares add up to the displayed total."""
    return Decimal(math.ceil(price))


def is_within_budget(fare: DatedFare, max_budget: Decimal | None) -> bool:
    return max_budget is None or fare.price <= max_budget


def list_candidates(
    origins: Sequence[Location],
    lowest_fares_by_origin: Sequence[list[DestinationFare]],
    max_budget: Decimal | None,
) -> list[Candidate]:
    """Return the other cities that every origin reaches within `max_budget`, by ascending lower bound."""
    origin_city_codes = {get_city_code(origin.code) for origin in origins}
    prices_by_origin = [
        {
            get_city_code(fare.destination.code): round_up_price(fare.price)
            for fare in select_lowest_city_fares(fares)
            if is_within_budget(fare, max_budget)
        }
        for fares in lowest_fares_by_origin
    ]
    candidates = [
        Candidate(get_location(code), Decimal(sum(prices[code] for prices in prices_by_origin)))
        for code in prices_by_origin[0]
        if code not in origin_city_codes and all(code in prices for prices in prices_by_origin)
    ]
    return sorted(candidates, key=lambda candidate: (candidate.lower_bound, candidate.destination.code))


def find_cheapest_common_dates(
    destination: Location,
    origins: Sequence[Location],
    calendars_by_origin: Sequence[Sequence[DatedFare]],
    max_budget: Decimal | None,
) -> MeetUpFare | None:
    """Return None when no departure date has a fare within `max_budget` from every origin."""
    prices_by_origin = [
        {
            fare.departure_date: round_up_price(fare.price)
            for fare in calendar
            if is_within_budget(fare, max_budget)
        }
        for calendar in calendars_by_origin
    ]
    common_fares = [
        fare
        for fare in calendars_by_origin[0]
        if all(fare.departure_date in prices for prices in prices_by_origin)
    ]
    if not common_fares:
        return None

    def compute_total(fare: DatedFare) -> Decimal:
        return Decimal(sum(prices[fare.departure_date] for prices in prices_by_origin))

    best_fare = min(common_fares, key=lambda fare: (compute_total(fare), fare.departure_date))
    return MeetUpFare(
        destination=destination,
        departure_date=best_fare.departure_date,
        return_date=best_fare.return_date,
        price=compute_total(best_fare),
        origin_fares=[
            OriginFare(origin=origin, price=prices[best_fare.departure_date])
            for origin, prices in zip(origins, prices_by_origin, strict=True)
        ],
    )
