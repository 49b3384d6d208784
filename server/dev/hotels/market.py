"""Fictional hotels for any destination. The same destination always has the same hotels."""

import math
import random
from dataclasses import dataclass
from datetime import time
from itertools import product

from dev.hotels.photo_seed import build_hotel_photo_url
from dev.local_markets import get_population, sample_address, sample_coordinates
from farewing.locations.schemas import Location
from farewing.providers.hotel_offers import HotelAmenity, ProviderHotel

NAME_STEMS = [
    *["Alderwyn", "Ambrello", "Belmora", "Brightlow", "Calvera", "Corvina", "Dovermere", "Elmstead"],
    *["Fennick", "Galverno", "Halcyra", "Isolde", "Junipera", "Kestrow", "Larkmont", "Marivel"],
    *["Norland", "Orsolina", "Pellamy", "Quillon", "Rosavento", "Solvana", "Tamarell", "Verdanza"],
]
NAME_FORMATS = ["Hotel {}", "{} Suites", "The {} House", "Casa {}", "{} Garden Hotel", "{} Residence"]
STAR_WEIGHTS = {2: 15, 3: 38, 4: 34, 5: 13}
NIGHTLY_USD_BY_STARS = {2: 68, 3: 102, 4: 158, 5: 320}
# The share of two-star and of five-star hotels that have each amenity.
AMENITY_SHARES: dict[HotelAmenity, tuple[float, float]] = {
    "wifi": (0.85, 1),
    "pool": (0.02, 0.8),
    "parking": (0.35, 0.8),
    "gym": (0.05, 1),
    "spa": (0, 0.75),
    "restaurant": (0.15, 1),
    "airConditioning": (0.55, 1),
    "petFriendly": (0.3, 0.45),
    "accessible": (0.35, 0.95),
}
COVER_PHOTOS = ["suite", "facade", "bedroom", "lobby"]
DETAIL_PHOTOS = ["coffee", "breakfast"]
DESCRIPTIONS = [
    "A restored townhouse on a quiet street, with bright rooms around a planted courtyard.",
    "A modern hotel with soundproofed rooms, a roof terrace and a reception that never closes.",
    "Family-run, with individually furnished rooms and a lounge that serves coffee all day.",
    "Spacious rooms with work desks and rain showers, a short walk from shops and public transport.",
]


@dataclass(frozen=True)
class RoomType:
    code: str
    name: str
    beds: str
    max_guests: int
    price_factor: float
    # The share of hotels that have this type.
    share: float


ROOM_TYPES = [
    RoomType("single", "Single Room", "1 single bed", 1, 0.78, 0.5),
    RoomType("double", "Standard Double", "1 double bed", 2, 1, 1),
    RoomType("twin", "Superior Twin", "2 single beds", 2, 1.14, 0.5),
    RoomType("junior", "Junior Suite", "1 king bed and 1 sofa bed", 3, 1.5, 0.5),
    RoomType("family", "Family Room", "2 double beds", 4, 1.7, 0.45),
    RoomType("apartment", "Two-Bedroom Apartment", "2 double beds and 1 sofa bed", 6, 2.4, 0.15),
]


@dataclass(frozen=True)
class MarketHotel:
    listing: ProviderHotel
    room_types: list[RoomType]
    nightly_usd: float
    # Per guest and night, collected by the hotel.
    city_tax_usd: float
    includes_breakfast: bool
    # None when the hotel sells no refundable rate.
    cancellation_notice_days: int | None


def generate_hotels(destination: Location) -> list[MarketHotel]:
    generator = random.Random(destination.code)
    hotel_count = min(round(get_population(destination) ** 0.305), 130)
    names = generator.sample(list(product(NAME_FORMATS, NAME_STEMS)), hotel_count)
    radius_km = math.sqrt(hotel_count) * 0.7
    tax_usd_per_star = generator.choice([0, 0.5, 1, 1.25])
    return [
        generate_hotel(generator, destination, index, name_format.format(stem), radius_km, tax_usd_per_star)
        for index, (name_format, stem) in enumerate(names)
    ]


def generate_hotel(
    generator: random.Random,
    destination: Location,
    index: int,
    name: str,
    radius_km: float,
    tax_usd_per_star: float,
) -> MarketHotel:
    hotel_id = f"{destination.code}-{index}"
    [stars] = generator.choices(list(STAR_WEIGHTS), list(STAR_WEIGHTS.values()))
    rating = round(min(6.1 + 0.55 * stars + generator.uniform(-0.9, 1.1), 9.8), 1)
    relative_distance = generator.uniform(0.15, 1) ** 2
    lat, lon = sample_coordinates(destination, relative_distance * radius_km, hotel_id)
    photo_stems = generator.sample(COVER_PHOTOS, len(COVER_PHOTOS)) + DETAIL_PHOTOS
    listing = ProviderHotel(
        id=hotel_id,
        name=name,
        address=sample_address(destination, hotel_id),
        lat=lat,
        lon=lon,
        stars=stars,
        rating=rating,
        review_count=generator.randint(40, 3200),
        description=generator.choice(DESCRIPTIONS),
        amenities=tuple(
            amenity
            for amenity, (low_share, high_share) in AMENITY_SHARES.items()
            if generator.random() < low_share + (high_share - low_share) * (stars - 2) / 3
        ),
        photo_urls=tuple(map(build_hotel_photo_url, photo_stems)),
        check_in_time=time(generator.choice([14, 15, 15, 16])),
        check_out_time=time(generator.choice([10, 11, 11, 12])),
    )
    price_factor = rating / 8 * (1.12 - 0.3 * relative_distance) * generator.uniform(0.85, 1.2)
    return MarketHotel(
        listing=listing,
        room_types=[room_type for room_type in ROOM_TYPES if generator.random() < room_type.share],
        nightly_usd=NIGHTLY_USD_BY_STARS[stars] * price_factor,
        city_tax_usd=tax_usd_per_star * stars,
        includes_breakfast=generator.random() < 0.3,
        cancellation_notice_days=generator.choice([None, 1, 1, 2, 3, 7]),
    )
