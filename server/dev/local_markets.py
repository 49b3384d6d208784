"""What the fake hotel and car providers share: a location's size and price level, and site prices."""

import math
from datetime import date

from dev.provider_profiles import ProviderProfile
from dev.randomness import sample_boolean, sample_item, sample_smooth_noise, sample_uniform
from farewing.locations.schemas import Location
from farewing.locations.towns import find_town
from farewing.schemas import DealType

KM_PER_DEGREE = 111.2
AIRPORT_CITY_POPULATION = 1_000_000
DEAL_SHARE = 0.12

COUNTRY_PRICE_LEVELS = {
    **dict.fromkeys(["CH", "DK", "IS", "NO", "SG", "US"], 1.45),
    **dict.fromkeys(["AE", "AU", "CA", "FR", "GB", "HK", "IE", "NL", "SE"], 1.2),
    **dict.fromkeys(["AT", "BE", "DE", "ES", "FI", "IT", "JP", "KR", "NZ", "PT"], 1.0),
}
DEFAULT_PRICE_LEVEL = 0.65

STREET_NAMES = ["Acacia", "Aurora", "Belvedere", "Camelia", "Laguna", "Magnolia", "Mimosa", "Serena", "Vista"]
ADDRESS_FORMATS = {
    "IT": "Via {street} {number}",
    "FR": "{number} Rue {street}",
    **dict.fromkeys(["AR", "CL", "CO", "ES", "MX", "PE"], "Calle {street} {number}"),
    **dict.fromkeys(["BR", "PT"], "Rua {street} {number}"),
    **dict.fromkeys(["AT", "CH", "DE"], "{street}weg {number}"),
}


def get_population(location: Location) -> int:
    town = find_town(location.code)
    return max(town.population, 500) if town else AIRPORT_CITY_POPULATION


def sample_address(location: Location, *keys: object) -> str:
    street_address = ADDRESS_FORMATS.get(location.country_code, "{number} {street} Street").format(
        street=sample_item(STREET_NAMES, "street", *keys), number=int(sample_uniform(1, 140, "number", *keys))
    )
    return f"{street_address}, {location.city}, {location.country}"


def sample_coordinates(location: Location, distance_km: float, *keys: object) -> tuple[float, float]:
    bearing = sample_uniform(0, math.tau, "bearing", *keys)
    degrees = distance_km / KM_PER_DEGREE
    lat = min(max(location.lat + degrees * math.cos(bearing), -89.9), 89.9)
    lon = location.lon + degrees * math.sin(bearing) / math.cos(math.radians(lat))
    return round(lat, 5), round((lon + 180) % 360 - 180, 5)


def compute_demand_factor(location: Location, start_date: date, today: date) -> float:
    """Combine the country's price level, the season, the lead time and a drift from day to day."""
    peak_day = 200 if location.lat >= 0 else 15
    season = 1 + 0.18 * math.cos(math.tau * (start_date.timetuple().tm_yday - peak_day) / 365)
    lead_time = 1 + 0.2 * math.exp(-max((start_date - today).days, 0) / 10)
    drift = 1 + 0.07 * sample_smooth_noise(today.toordinal() / 5, "demand", location.code, start_date)
    return COUNTRY_PRICE_LEVELS.get(location.country_code, DEFAULT_PRICE_LEVEL) * season * lead_time * drift


def list_site_prices(
    profile: ProviderProfile, item_id: str, price_usd: float
) -> list[tuple[DealType, float]]:
    """Return the site's public price for a market price, and its deal if it has one on the item."""
    public_price = price_usd * sample_uniform(0.97, 1.09, "markup", profile.code, item_id)
    prices: list[tuple[DealType, float]] = [("none", public_price)]
    if profile.deal_type != "none" and sample_boolean(DEAL_SHARE, "deal", profile.code, item_id):
        prices.append(
            (profile.deal_type, price_usd * sample_uniform(0.8, 0.92, "discount", profile.code, item_id))
        )
    return prices
