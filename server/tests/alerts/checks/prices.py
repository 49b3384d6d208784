from farewing.providers.http import ProviderError
from tests.search.factories import build_batch, build_offer

OUTAGE = ProviderError("POST returned status 500")


def set_prices(providers, prices, currency="USD"):
    for provider, price in zip(providers, prices, strict=False):
        provider.response = (
            price if price is OUTAGE else build_batch(build_offer(price=price, currency=currency))
        )


def list_history(alert):
    return [point["price"] for point in alert["history"]]
