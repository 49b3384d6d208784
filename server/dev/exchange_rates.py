from datetime import UTC, datetime
from decimal import Decimal

from fastapi import APIRouter

from farewing.providers.exchange_rates import DailyRates

USD_VALUES = {
    currency: Decimal(usd_value)
    for currency, usd_value in {
        "AED": "0.2723",
        "AUD": "0.66",
        "BRL": "0.18",
        "CAD": "0.73",
        "CHF": "1.24",
        "CNY": "0.14",
        "DKK": "0.155",
        "EUR": "1.16",
        "GBP": "1.33",
        "HKD": "0.128",
        "INR": "0.0113",
        "JPY": "0.0066",
        "KRW": "0.0007",
        "KWD": "3.26",
        "MXN": "0.054",
        "NOK": "0.099",
        "NZD": "0.58",
        "PLN": "0.27",
        "SEK": "0.106",
        "SGD": "0.77",
        "USD": "1",
        "ZAR": "0.057",
    }.items()
}

provider_router = APIRouter(tags=["exchange rates"])


def build_daily_rates() -> DailyRates:
    return DailyRates(date=datetime.now(UTC).date(), usd_values=USD_VALUES)


def convert_from_usd(usd_amount: float, currency: str) -> Decimal:
    """Return a whole number of `currency` units, as sites usually price."""
    return Decimal(round(usd_amount / float(USD_VALUES[currency])))


class FakeExchangeRateProvider:
    async def fetch_rates(self) -> DailyRates:
        return build_daily_rates()


@provider_router.get("/exchange-rates")
async def get_exchange_rates() -> DailyRates:
    """The latest daily rates."""
    return build_daily_rates()
