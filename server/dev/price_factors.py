"""Factors by which the fake providers scale a market's prices. A market is a city, or a pair for flights."""

from collections.abc import Iterable
from decimal import Decimal

from redis import Redis

from farewing.locations.schemas import Location
from farewing.locations.service import get_location
from farewing.providers.car_offers import CarQuery
from farewing.providers.fares import FareQuery, ProviderFare
from farewing.providers.flight_offers import FlightQuery
from farewing.providers.hotel_offers import HotelQuery, ProviderHotelOffer
from farewing.providers.offers import OfferQuery, ProviderOffer
from farewing.schemas import ProductKind
from farewing.settings import Settings


def build_market(kind: ProductKind, *locations: Location) -> str:
    return ":".join([kind, *(location.city for location in locations)])


def get_query_market(query: OfferQuery) -> str:
    if isinstance(query, FlightQuery):
        leg = query.legs[0]
        return build_market("flight", get_location(leg.origin), get_location(leg.destination))
    if isinstance(query, HotelQuery):
        return build_market("hotel", query.destination)
    assert isinstance(query, CarQuery)
    return build_market("car", query.pickup_location)


def scale_price(price: Decimal, factor: Decimal) -> Decimal:
    return Decimal(max(round(price * factor), 1)) if price else price


class PriceFactors:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self._key = f"{settings.redis_key_prefix}:fake:price-factors"

    def load_factors(self) -> dict[str, Decimal]:
        return {
            str(market): Decimal(str(factor)) for market, factor in self._redis.hgetall(self._key).items()
        }

    def multiply_factor(self, market: str, multiplier: Decimal) -> None:
        self._redis.hset(self._key, market, str(self.load_factors().get(market, 1) * multiplier))

    def scale_offers(self, query: OfferQuery, offers: Iterable[ProviderOffer]) -> None:
        """Change the prices of `offers` in place."""
        if factor := self.load_factors().get(get_query_market(query)):
            for offer in offers:
                offer.price = scale_price(offer.price, factor)
                if isinstance(offer, ProviderHotelOffer):
                    offer.property_fee = scale_price(offer.property_fee, factor)

    def scale_fares(self, query: FareQuery, fares: Iterable[ProviderFare]) -> None:
        """Change the prices of `fares` in place."""
        factors = self.load_factors()
        origin = get_location(query.origin)
        for fare in fares:
            if factor := factors.get(build_market("flight", origin, get_location(fare.destination))):
                fare.price = scale_price(fare.price, factor)
