from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from farewing.currency.money import Rates, convert_amount, round_amount
from farewing.locations.distance import compute_distance_km
from farewing.providers.hotel_offers import HotelOfferBatch, HotelQuery, ProviderHotel, ProviderHotelOffer
from farewing.search.businesses import (
    MAX_SEARCH_RADIUS_KM,
    BusinessMatcher,
    compute_stable_id,
    normalize_name,
)
from farewing.search.dates import build_local_datetime, localize_deadline
from farewing.search.hotels.schemas import Hotel, HotelRate
from farewing.search.merging import MergedBatch, MergedOffer, parse_batch
from farewing.search.schemas import OfferCatalog


def build_hotel(hotel_id: str, source: ProviderHotel, query: HotelQuery) -> Hotel:
    zone = source.tz or ZoneInfo(query.destination.tz)
    return Hotel(
        id=hotel_id,
        name=source.name,
        stars=source.stars,
        rating=source.rating,
        review_count=source.review_count,
        description=source.description,
        amenities=tuple(dict.fromkeys(source.amenities)),
        photo_urls=tuple(dict.fromkeys(source.photo_urls)),
        address=source.address,
        lat=source.lat,
        lon=source.lon,
        tz=zone.key,
        distance_km=round(compute_distance_km(source, query.destination), 1),
        check_in_at=build_local_datetime(query.check_in_date, source.check_in_time, zone),
        check_out_at=build_local_datetime(query.check_out_date, source.check_out_time, zone),
    )


class HotelMerger:
    def __init__(self, query: HotelQuery, rates: Rates, now: datetime) -> None:
        self._query = query
        self._rates = rates
        self._now = now
        self._matcher = BusinessMatcher()
        self._sent_hotels: dict[str, Hotel] = {}

    def merge_batch(self, response_body: bytes) -> MergedBatch:
        batch = parse_batch(HotelOfferBatch, response_body)
        sources = {
            source.id: (self._matcher.assign_id(source), source)
            for source in batch.hotels
            if compute_distance_km(source, self._query.destination) <= MAX_SEARCH_RADIUS_KM
        }
        new_records = OfferCatalog()
        offers = []
        for offer in batch.offers:
            if offer.hotel_id not in sources or offer.max_guests * self._query.rooms < self._query.guests:
                continue
            hotel_id, source = sources[offer.hotel_id]
            if hotel_id not in self._sent_hotels:
                self._sent_hotels[hotel_id] = build_hotel(hotel_id, source, self._query)
                new_records.hotels.append(self._sent_hotels[hotel_id])
            offers.append(self._build_offer(offer, self._sent_hotels[hotel_id]))
        return MergedBatch(offers, new_records, received_offer_count=len(batch.offers))

    def _build_offer(self, offer: ProviderHotelOffer, hotel: Hotel) -> MergedOffer:
        property_fee = convert_amount(offer.property_fee, offer.currency, self._query.currency, self._rates)
        rate = HotelRate(
            room_id=compute_stable_id(normalize_name(offer.room_name), offer.max_guests),
            room_name=offer.room_name,
            beds=offer.beds,
            max_guests=offer.max_guests,
            has_breakfast=offer.has_breakfast,
            free_cancellation_until=localize_deadline(offer.free_cancellation_until, hotel.tz, self._now),
            # Without an exchange rate, the whole offer is withheld later.
            property_fee=property_fee or Decimal(0),
            charge_property_fee=round_amount(offer.property_fee, offer.currency),
        )
        return MergedOffer(offer, hotel.id, offer.price + offer.property_fee, rate)
