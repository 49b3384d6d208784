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
]
