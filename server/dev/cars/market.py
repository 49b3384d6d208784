"""Fictional rental companies, with a branch at any location."""

from dataclasses import dataclass

from dev.local_markets import get_population, sample_address, sample_coordinates
from dev.randomness import sample_boolean, sample_uniform
from farewing.locations.schemas import Location
from farewing.providers.car_offers import BranchAccess, CarClass, ProviderBranch, ProviderCar, Transmission

AUTOMATIC_ONLY_COUNTRIES = {"AE", "AU", "CA", "JP", "KR", "NZ", "SG", "US"}
AUTOMATIC_FACTOR = 1.16


@dataclass(frozen=True)
class Supplier:
    code: str
    name: str
    price_factor: float
    has_terminal_desks: bool


SUPPLIERS = [
    Supplier("roadwise", "Roadwise", 1.0, True),
    Supplier("zipperoo", "Zipperoo", 0.84, False),
    Supplier("meridial", "Meridial Rentals", 1.18, True),
    Supplier("velomar", "Velomar", 0.93, False),
    Supplier("northlane", "Northlane", 1.08, True),
    Supplier("sunmile", "Sunmile", 0.89, True),
]


@dataclass(frozen=True)
class Vehicle:
    model: str
    car_class: CarClass
    seats: int
    bags: int
    daily_usd: float
    has_manual_version: bool = False
    is_electric: bool = False


VEHICLES = [
    Vehicle("Fiat 500", "mini", 4, 1, 25, has_manual_version=True),
    Vehicle("Kia Picanto", "mini", 4, 1, 26, has_manual_version=True),
    Vehicle("Toyota Yaris", "compact", 5, 2, 28, has_manual_version=True),
    Vehicle("Volkswagen Golf", "compact", 5, 2, 32, has_manual_version=True),
    Vehicle("Toyota Corolla", "sedan", 5, 3, 33),
    Vehicle("Tesla Model 3", "sedan", 5, 3, 58, is_electric=True),
    Vehicle("Volvo V60", "estate", 5, 4, 44, has_manual_version=True),
    Vehicle("Hyundai Tucson", "suv", 5, 3, 38, has_manual_version=True),
    Vehicle("Kia Sorento", "suv", 7, 4, 62),
    Vehicle("Ford Transit", "van", 9, 6, 84, has_manual_version=True),
    Vehicle("BMW 5 Series", "luxury", 5, 3, 92),
    Vehicle("Mazda MX-5", "convertible", 2, 1, 71, has_manual_version=True),
]


@dataclass(frozen=True)
class MarketCar:
    listing: ProviderCar
    supplier: Supplier
    daily_usd: float


def list_suppliers(location: Location) -> list[Supplier]:
    """A place has as many suppliers as its population has digits, less one."""
    return SUPPLIERS[: len(str(get_population(location))) - 1]


def get_branch_id(supplier: Supplier, location: Location) -> str:
    return f"{supplier.code}-{location.code}"


def build_branch(supplier: Supplier, location: Location) -> ProviderBranch:
    branch_id = get_branch_id(supplier, location)
    airport_access: BranchAccess = "inTerminal" if supplier.has_terminal_desks else "shuttle"
    access = airport_access if location.kind == "airport" else "inTown"
    lat, lon = sample_coordinates(location, 0.1 if access == "inTerminal" else 1.5, branch_id)
    terminal_address = f"Arrivals hall, {location.name}, {location.country}"
    return ProviderBranch(
        id=branch_id,
        name=supplier.name,
        address=terminal_address if access == "inTerminal" else sample_address(location, branch_id),
        lat=lat,
        lon=lon,
        rating=round(3.4 + 4.8 * supplier.price_factor + sample_uniform(-0.5, 0.5, "rating", branch_id), 1),
        access=access,
    )


def generate_cars(supplier: Supplier, pickup: Location, drop_off: Location) -> list[MarketCar]:
    cars = []
    for index, vehicle in enumerate(VEHICLES):
        car_id = f"{get_branch_id(supplier, pickup)}-{index}"
        if not sample_boolean(0.7, "fleet", car_id):
            continue
        is_manual = (
            vehicle.has_manual_version
            and pickup.country_code not in AUTOMATIC_ONLY_COUNTRIES
            and sample_boolean(0.6, "manual", car_id)
        )
        transmission: Transmission = "manual" if is_manual else "automatic"
        listing = ProviderCar(
            id=car_id,
            pickup_branch_id=get_branch_id(supplier, pickup),
            drop_off_branch_id=get_branch_id(supplier, drop_off),
            model=vehicle.model,
            car_class=vehicle.car_class,
            transmission=transmission,
            seats=vehicle.seats,
            bags=vehicle.bags,
            is_electric=vehicle.is_electric,
        )
        price_factor = supplier.price_factor * sample_uniform(0.92, 1.12, "price", car_id)
        daily_usd = vehicle.daily_usd * price_factor * (1 if is_manual else AUTOMATIC_FACTOR)
        cars.append(MarketCar(listing, supplier, daily_usd))
    return cars
