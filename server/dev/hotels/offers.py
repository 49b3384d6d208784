from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.exchange_rates import convert_from_usd
from dev.hotels.market import MarketHotel, generate_hotels
from dev.local_markets import compute_demand_factor, list_site_prices
from dev.provider_profiles import ProviderProfile
from dev.randomness import sample_boolean, sample_uniform
from farewing.providers.hotel_offers import HotelOfferBatch, HotelQuery, ProviderHotel, ProviderHotelOffer

REFUNDABLE_FACTOR = 1.09
WEEKEND_NIGHT_FACTOR = 1.15
BREAKFAST_SHARE_OF_NIGHT = 0.07


def generate_hotel_offers(profile: ProviderProfile, query: HotelQuery, today: date) -> HotelOfferBatch:
    nights = [query.check_in_date + timedelta(days=index) for index in range(query.night_count)]
    stay_factor = compute_demand_factor(query.destination, query.check_in_date, today) * sum(
        WEEKEND_NIGHT_FACTOR if night.weekday() in (4, 5) else 1 for night in nights
    )
    hotels = [
        hotel
        for hotel in generate_hotels(query.destination)
        if sample_boolean(profile.inventory_share, "inventory", profile.code, hotel.listing.id)
    ]
    return HotelOfferBatch(
        hotels=[build_site_listing(profile, hotel.listing) for hotel in hotels],
        offers=[
            offer for hotel in hotels for offer in generate_room_offers(profile, query, hotel, stay_factor)
        ],
    )


def build_site_listing(profile: ProviderProfile, listing: ProviderHotel) -> ProviderHotel:
    """Each site geocodes the address itself, so their coordinates differ by some metres."""
    lat_error = sample_uniform(-0.0002, 0.0002, "geocoding", profile.code, listing.id)
    return listing.model_copy(update={"lat": round(listing.lat + lat_error, 5)})


def generate_room_offers(
    profile: ProviderProfile, query: HotelQuery, hotel: MarketHotel, stay_factor: float
) -> Iterator[ProviderHotelOffer]:
    hotel_id = hotel.listing.id
    sells_breakfast = sample_boolean(0.3, "breakfast", profile.code, hotel_id)
    breakfast_factor = (
        BREAKFAST_SHARE_OF_NIGHT * query.guests if sells_breakfast and not hotel.includes_breakfast else 0
    )
    deadline = None
    if hotel.cancellation_notice_days and sample_boolean(0.55, "refundable", profile.code, hotel_id):
        deadline_date = query.check_in_date - timedelta(days=hotel.cancellation_notice_days)
        deadline = datetime.combine(deadline_date, time(18), ZoneInfo(query.destination.tz))
    property_fee = convert_from_usd(hotel.city_tax_usd * query.guests * query.night_count, profile.currency)

    for room_type in hotel.room_types:
        if room_type.max_guests * query.rooms < query.guests:
            continue
        price_usd = (
            hotel.nightly_usd * stay_factor * (room_type.price_factor * query.rooms + breakfast_factor)
        )
        price_usd *= REFUNDABLE_FACTOR if deadline else 1
        for deal_type, site_price_usd in list_site_prices(profile, hotel_id, price_usd):
            yield ProviderHotelOffer(
                reference=f"{hotel_id}-{room_type.code}:{deal_type}",
                price=convert_from_usd(site_price_usd, profile.currency),
                currency=profile.currency,
                deal_type=deal_type,
                bookable_in_app=profile.bookable_in_app,
                hotel_id=hotel_id,
                room_name=room_type.name,
                beds=room_type.beds,
                max_guests=room_type.max_guests,
                has_breakfast=hotel.includes_breakfast or sells_breakfast,
                free_cancellation_until=deadline,
                property_fee=property_fee,
            )
