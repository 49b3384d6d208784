"""One fake provider's response to a flight query."""

from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo

from dev.exchange_rates import convert_from_usd
from dev.flights.fares import MarketLeg, compute_market_fare_usd, get_provider_markup
from dev.flights.itineraries import LegRequest, MarketItinerary, PricedLeg, list_market_itineraries
from dev.flights.network import get_distance_km
from dev.flights.schedule import LONG_HAUL_KM, ScheduledFlight
from dev.provider_profiles import ProviderProfile
from dev.randomness import sample_boolean, sample_item, sample_uniform
from farewing.locations.service import get_location
from farewing.providers.flight_offers import (
    FareRule,
    FlightAmenity,
    FlightOfferBatch,
    FlightQuery,
    ProviderFlight,
    ProviderFlightOffer,
    ProviderLeg,
)
from farewing.schemas import Cabin, DealType

CHILD_FARE_SHARE = 0.8
INFANT_FARE_SHARE = 0.1
DEAL_PROBABILITY = 0.02


@dataclass(frozen=True)
class FareFamily:
    name: str
    included_checked_bags: int
    change_rule: FareRule
    refund_rule: FareRule
    has_cabin_bag: bool = True


BASIC_FARE = FareFamily("Basic", 0, "notAllowed", "notAllowed", has_cabin_bag=False)
LIGHT_FARE = FareFamily("Light", 0, "fee", "notAllowed")
STANDARD_FARE = FareFamily("Standard", 1, "free", "fee")
FLEX_FARE = FareFamily("Flex", 2, "free", "free")


def generate_flight_offers(profile: ProviderProfile, query: FlightQuery, today: date) -> FlightOfferBatch:
    market_legs = [MarketLeg(leg.origin, leg.destination, leg.date) for leg in query.legs]
    party_factor = query.adults + CHILD_FARE_SHARE * query.children + INFANT_FARE_SHARE * query.infants
    lowest_price_usd = (
        compute_market_fare_usd(market_legs, query.cabin, today)
        * get_provider_markup(profile, market_legs[0])
        * party_factor
    )
    itineraries = list_market_itineraries(
        tuple(
            LegRequest(tuple(leg.origin_airports), tuple(leg.destination_airports), leg.date)
            for leg in query.legs
        )
    )

    offers = []
    for index, itinerary in enumerate(itineraries):
        # Every provider lists the cheapest itinerary at exactly its lowest price.
        is_cheapest = index == 0
        if not is_cheapest and not sample_boolean(
            profile.inventory_share, "inventory", profile.code, itinerary.id
        ):
            continue
        spread = 1 if is_cheapest else sample_uniform(1, 1.07, "spread", profile.code, itinerary.id)
        price_usd = lowest_price_usd * itinerary.price_factor * spread
        offers.append(build_offer(profile, query, itinerary, price_usd, "none"))
        if profile.deal_type != "none" and has_deal(profile, itinerary, index):
            discount_factor = sample_uniform(0.85, 0.92, "discount", profile.code, itinerary.id)
            offers.append(
                build_offer(profile, query, itinerary, price_usd * discount_factor, profile.deal_type)
            )

    legs_by_id = {leg.id: leg for itinerary in itineraries for leg in itinerary.legs}
    leg_ids = dict.fromkeys(leg_id for offer in offers for leg_id in offer.leg_ids)
    return FlightOfferBatch(legs=[build_leg(legs_by_id[leg_id]) for leg_id in leg_ids], offers=offers)


def has_deal(profile: ProviderProfile, itinerary: MarketItinerary, price_index: int) -> bool:
    """The cheapest itinerary always has an in-app deal, so that every search shows one."""
    if price_index == 0:
        return profile.deal_type == "inApp"
    return sample_boolean(DEAL_PROBABILITY, "deal", profile.code, itinerary.id)


def select_fare_family(itinerary: MarketItinerary, cabin: Cabin) -> FareFamily:
    if cabin != "economy":
        return STANDARD_FARE if cabin == "premiumEconomy" else FLEX_FARE
    if itinerary.legs[0].main_carrier.is_low_cost:
        return BASIC_FARE
    families = (
        [LIGHT_FARE, STANDARD_FARE]
        if itinerary.price_factor < 1.3
        else [LIGHT_FARE, STANDARD_FARE, FLEX_FARE]
    )
    return sample_item(families, "fare-family", itinerary.id)


def build_offer(
    profile: ProviderProfile,
    query: FlightQuery,
    itinerary: MarketItinerary,
    price_usd: float,
    deal_type: DealType,
) -> ProviderFlightOffer:
    family = select_fare_family(itinerary, query.cabin)
    bag_fee_usd = sum(
        45 if get_distance_km(leg.origin, leg.destination) > LONG_HAUL_KM else 30 for leg in query.legs
    )
    return ProviderFlightOffer(
        reference=f"{itinerary.id}:{deal_type}",
        price=convert_from_usd(price_usd, profile.currency),
        currency=profile.currency,
        deal_type=deal_type,
        bookable_in_app=profile.bookable_in_app,
        leg_ids=tuple(leg.id for leg in itinerary.legs),
        fare_name=family.name,
        has_cabin_bag=family.has_cabin_bag,
        included_checked_bags=family.included_checked_bags,
        checked_bag_fee=convert_from_usd(bag_fee_usd, profile.currency) if profile.reports_bag_fees else None,
        change_rule=family.change_rule,
        refund_rule=family.refund_rule,
    )


def list_amenities(flight: ScheduledFlight) -> tuple[FlightAmenity, ...]:
    carrier = flight.operating_carrier
    if carrier.is_low_cost:
        return ()
    amenities: list[FlightAmenity] = ["wifi"] if sample_boolean(0.75, "wifi", carrier.code) else []
    if get_distance_km(flight.origin, flight.destination) > LONG_HAUL_KM:
        amenities += ["power", "meal", "entertainment"]
    elif sample_boolean(0.6, "power", carrier.code):
        amenities.append("power")
    return tuple(amenities)


def build_leg(leg: PricedLeg) -> ProviderLeg:
    flights = [build_flight(flight) for flight in leg.flights]
    if leg.is_self_transfer:
        flights[-1].is_self_transfer = True
    return ProviderLeg(id=leg.id, flights=flights)


def build_flight(flight: ScheduledFlight) -> ProviderFlight:
    return ProviderFlight(
        carrier=flight.carrier.code,
        number=flight.number,
        operating_carrier=flight.operating_carrier.code,
        origin=flight.origin,
        destination=flight.destination,
        departure_at=flight.departure_at.astimezone(ZoneInfo(get_location(flight.origin).tz)),
        arrival_at=flight.arrival_at.astimezone(ZoneInfo(get_location(flight.destination).tz)),
        aircraft=flight.aircraft,
        amenities=list_amenities(flight),
    )
