from collections.abc import Iterator
from datetime import date, timedelta

from dev.cars.market import MarketCar, build_branch, generate_cars, list_suppliers
from dev.exchange_rates import convert_from_usd
from dev.local_markets import compute_demand_factor, list_site_prices
from dev.provider_profiles import ProviderProfile
from dev.randomness import sample_boolean
from farewing.locations.distance import compute_distance_km
from farewing.providers.car_offers import CarOfferBatch, CarQuery, FuelPolicy, ProviderCarOffer

MAX_ONE_WAY_KM = 4500
ONE_WAY_BASE_USD = 35
ONE_WAY_USD_PER_KM = 0.18
MIN_AGE_WITHOUT_FEE = 25
YOUNG_DRIVER_DAILY_USD = 19
CLASSES_WITH_AGE_LIMIT = {"luxury", "convertible", "van"}
LIMITED_KM_PER_DAY = 200
# Longer rentals cost less per day.
DAY_COUNT_EXPONENT = 0.9


def generate_car_offers(profile: ProviderProfile, query: CarQuery, today: date) -> CarOfferBatch:
    pickup, drop_off = query.pickup_location, query.drop_off_location
    if compute_distance_km(pickup, drop_off) > MAX_ONE_WAY_KM:
        return CarOfferBatch(branches=[], cars=[], offers=[])
    suppliers = list_suppliers(pickup)
    cars = [
        car
        for supplier in suppliers
        for car in generate_cars(supplier, pickup, drop_off)
        if car.listing.seats >= query.passengers
        and (query.driver_age >= MIN_AGE_WITHOUT_FEE or car.listing.car_class not in CLASSES_WITH_AGE_LIMIT)
        and sample_boolean(profile.inventory_share, "inventory", profile.code, car.listing.id)
    ]
    rental_factor = (
        compute_demand_factor(pickup, query.pickup_at.date(), today) * query.day_count**DAY_COUNT_EXPONENT
    )
    locations = [pickup] if pickup == drop_off else [pickup, drop_off]
    return CarOfferBatch(
        branches=[build_branch(supplier, location) for supplier in suppliers for location in locations],
        cars=[car.listing for car in cars],
        offers=[offer for car in cars for offer in generate_site_offers(profile, query, car, rental_factor)],
    )


def compute_one_way_fee_usd(query: CarQuery) -> float:
    if query.pickup_location == query.drop_off_location:
        return 0
    return ONE_WAY_BASE_USD + ONE_WAY_USD_PER_KM * compute_distance_km(
        query.pickup_location, query.drop_off_location
    )


def select_fuel_policy(car: MarketCar) -> FuelPolicy:
    if car.listing.is_electric:
        return "sameToSame"
    return "prepaid" if sample_boolean(0.15, "fuel", car.listing.pickup_branch_id) else "fullToFull"


def generate_site_offers(
    profile: ProviderProfile, query: CarQuery, car: MarketCar, rental_factor: float
) -> Iterator[ProviderCarOffer]:
    car_id = car.listing.id
    has_unlimited_km = sample_boolean(0.7, "mileage", profile.code, car_id)
    has_damage_waiver = sample_boolean(0.6, "waiver", profile.code, car_id)
    is_refundable = sample_boolean(0.7, "refundable", profile.code, car_id)
    terms_factor = 1 + 0.05 * has_unlimited_km + 0.06 * has_damage_waiver + 0.04 * is_refundable
    young_driver_usd = (
        YOUNG_DRIVER_DAILY_USD * query.day_count if query.driver_age < MIN_AGE_WITHOUT_FEE else 0
    )
    one_way_usd = compute_one_way_fee_usd(query)

    for deal_type, price_usd in list_site_prices(
        profile, car_id, car.daily_usd * rental_factor * terms_factor
    ):
        yield ProviderCarOffer(
            reference=f"{car_id}:{deal_type}",
            price=convert_from_usd(price_usd + young_driver_usd + one_way_usd, profile.currency),
            currency=profile.currency,
            deal_type=deal_type,
            bookable_in_app=profile.bookable_in_app,
            car_id=car_id,
            included_km=None if has_unlimited_km else LIMITED_KM_PER_DAY * query.day_count,
            fuel_policy=select_fuel_policy(car),
            deposit=convert_from_usd(
                round(car.daily_usd * 10 / car.supplier.price_factor**3, -2), profile.currency
            ),
            has_damage_waiver=has_damage_waiver,
            free_cancellation_until=query.pickup_at - timedelta(days=2) if is_refundable else None,
            young_driver_fee=convert_from_usd(young_driver_usd, profile.currency),
            one_way_fee=convert_from_usd(one_way_usd, profile.currency),
        )
