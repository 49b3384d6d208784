"""The fictional travel sites."""

from dataclasses import dataclass

from farewing.schemas import DealType, ProductKind


@dataclass(frozen=True)
class ProviderProfile:
    code: str
    name: str
    kind: ProductKind
    delay_seconds: float
    currency: str
    # The share of the market's items that the site lists.
    inventory_share: float
    bookable_in_app: bool = False
    deal_type: DealType = "none"
    reports_bag_fees: bool = True


PROVIDER_PROFILES = [
    ProviderProfile(
        "aerobook", "Aerobook", "flight", 0.15, "USD", 0.6, bookable_in_app=True, deal_type="inApp"
    ),
    ProviderProfile(
        "jetway", "Jetway Travel", "flight", 0.3, "USD", 0.55, bookable_in_app=True, deal_type="private"
    ),
    ProviderProfile("farefinch", "Farefinch", "flight", 0.5, "USD", 0.5),
    ProviderProfile("volaro", "Volaro", "flight", 0.7, "EUR", 0.45, bookable_in_app=True),
    ProviderProfile("skylark", "Skylark Fares", "flight", 0.9, "GBP", 0.4),
    ProviderProfile("maplewing", "Maplewing", "flight", 1.2, "CAD", 0.35, bookable_in_app=True),
    ProviderProfile("tabikaze", "Tabikaze", "flight", 1.6, "JPY", 0.3),
    ProviderProfile("roamkite", "Roamkite", "flight", 2.0, "USD", 0.12, reports_bag_fees=False),
    ProviderProfile(
        "staywell", "Staywell", "hotel", 0.2, "USD", 0.8, bookable_in_app=True, deal_type="private"
    ),
    ProviderProfile("roomly", "Roomly", "hotel", 0.4, "USD", 0.65, bookable_in_app=True, deal_type="inApp"),
    ProviderProfile("nestaria", "Nestaria", "hotel", 0.7, "EUR", 0.6, bookable_in_app=True),
    ProviderProfile("pillowfinch", "Pillowfinch", "hotel", 1.1, "GBP", 0.5),
    ProviderProfile("innkite", "Innkite", "hotel", 1.6, "USD", 0.4),
    ProviderProfile("drivano", "Drivano", "car", 0.2, "USD", 0.8, bookable_in_app=True, deal_type="inApp"),
    ProviderProfile("keyhop", "Keyhop", "car", 0.5, "EUR", 0.7, bookable_in_app=True, deal_type="private"),
    ProviderProfile("wheelfinch", "Wheelfinch", "car", 0.9, "USD", 0.6),
    ProviderProfile("motorlark", "Motorlark", "car", 1.4, "GBP", 0.5),
]
