from datetime import datetime
from decimal import Decimal

from farewing.currency.money import Rates, convert_amount
from farewing.locations.airlines import get_airline
from farewing.locations.service import get_location
from farewing.providers.flight_offers import FlightOfferBatch, FlightQuery, ProviderFlightOffer, ProviderLeg
from farewing.search.flights.legs import (
    build_leg,
    compute_leg_id,
    is_possible_itinerary,
    is_possible_leg,
    matches_query,
)
from farewing.search.flights.schemas import FlightFare, Itinerary, Leg
from farewing.search.merging import MergedBatch, MergedOffer, parse_batch
from farewing.search.schemas import OfferCatalog


def compute_bag_fee(offer: ProviderFlightOffer, query: FlightQuery) -> Decimal | None:
    """Return what the party pays on top of the fare for its bags, in `offer.currency`; None when unknown."""
    extra_bag_count = max(query.checked_bags - offer.included_checked_bags, 0) * query.seat_count
    if extra_bag_count == 0:
        return Decimal(0)
    return None if offer.checked_bag_fee is None else offer.checked_bag_fee * extra_bag_count


class FlightMerger:
    def __init__(self, query: FlightQuery, rates: Rates, now: datetime) -> None:
        self._query = query
        self._rates = rates
        self._now = now
        self._legs: dict[str, Leg] = {}
        self._sent_itinerary_ids: set[str] = set()
        self._sent_leg_ids: set[str] = set()
        self._sent_airport_codes: set[str] = set()
        self._sent_airline_codes: set[str] = set()

    def merge_batch(self, response_body: bytes) -> MergedBatch:
        batch = parse_batch(FlightOfferBatch, response_body)
        departed_leg_ids = {leg.id for leg in batch.legs if leg.flights[0].departure_at <= self._now}
        # A departed flight is not a fault of the provider, so it does not count as received.
        current_offers = [offer for offer in batch.offers if departed_leg_ids.isdisjoint(offer.leg_ids)]
        valid_legs = {source.id: leg for source in batch.legs if (leg := self._normalize_leg(source))}
        new_records = OfferCatalog()
        offers = []
        for offer in current_offers:
            legs = [valid_legs[source_id] for source_id in offer.leg_ids if source_id in valid_legs]
            if len(legs) == len(offer.leg_ids) and (itinerary_id := self._add_itinerary(legs, new_records)):
                offers.append(self._build_offer(offer, itinerary_id))
        return MergedBatch(offers, new_records, received_offer_count=len(current_offers))

    def _normalize_leg(self, leg: ProviderLeg) -> Leg | None:
        """Return the first valid description of the same flights, or None if there is none."""
        leg_id = compute_leg_id(leg)
        if leg_id not in self._legs and is_possible_leg(leg):
            self._legs[leg_id] = build_leg(leg_id, leg)
        return self._legs.get(leg_id)

    def _add_itinerary(self, legs: list[Leg], new_records: OfferCatalog) -> str | None:
        """Return the id of the itinerary, or None when `legs` do not answer the query."""
        leg_ids = [leg.id for leg in legs]
        itinerary_id = "-".join(leg_ids)
        if itinerary_id in self._sent_itinerary_ids:
            return itinerary_id
        if not (matches_query(legs, self._query) and is_possible_itinerary(legs)):
            return None
        self._sent_itinerary_ids.add(itinerary_id)
        new_records.itineraries.append(Itinerary(id=itinerary_id, leg_ids=leg_ids))
        for leg in legs:
            self._add_leg(leg, new_records)
        return itinerary_id

    def _add_leg(self, leg: Leg, new_records: OfferCatalog) -> None:
        if leg.id in self._sent_leg_ids:
            return
        self._sent_leg_ids.add(leg.id)
        new_records.legs.append(leg)
        for flight in leg.flights:
            for airport_code in (flight.origin, flight.destination):
                if airport_code not in self._sent_airport_codes:
                    self._sent_airport_codes.add(airport_code)
                    new_records.airports.append(get_location(airport_code))
            for airline_code in (flight.carrier, flight.operating_carrier):
                if airline_code and airline_code not in self._sent_airline_codes:
                    self._sent_airline_codes.add(airline_code)
                    new_records.airlines.append(get_airline(airline_code))

    def _build_offer(self, offer: ProviderFlightOffer, itinerary_id: str) -> MergedOffer:
        bag_fee = compute_bag_fee(offer, self._query)
        fare = FlightFare(
            fare_name=offer.fare_name,
            has_cabin_bag=offer.has_cabin_bag,
            included_checked_bags=offer.included_checked_bags,
            bag_fee=bag_fee and convert_amount(bag_fee, offer.currency, self._query.currency, self._rates),
            change_rule=offer.change_rule,
            refund_rule=offer.refund_rule,
        )
        return MergedOffer(offer, itinerary_id, offer.price + (bag_fee or 0), fare)
