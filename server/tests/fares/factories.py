import asyncio
import json
from datetime import UTC, datetime, timedelta

from farewing.providers.http import ProviderError

MONTH = f"{datetime.now(UTC) + timedelta(days=60):%Y-%m}"


class StubFareProvider:
    """Answers every query with `fares`, or raises it if it is an exception."""

    def __init__(self, code, fares, delay_seconds=0):
        self.code = code
        self.name = code.capitalize()
        self.fares = fares
        self.delay_seconds = delay_seconds
        self.queries = []

    async def fetch_fare_calendar(self, query):
        self.queries.append(query)
        await asyncio.sleep(self.delay_seconds)
        if isinstance(self.fares, Exception):
            raise self.fares
        return json.dumps({"fares": self.fares}).encode()

    fetch_destination_fares = fetch_fare_calendar


def build_failing_provider(code="beta"):
    return StubFareProvider(code, ProviderError("POST returned status 500"))


def build_fare(price="500", day=10, **overrides):
    return {
        "destination": "ROM",
        "departureDate": f"{MONTH}-{day:02}",
        "price": price,
        "currency": "USD",
    } | overrides


def get_calendar(client, **overrides):
    return client.get(
        "/fares/calendar", params={"origin": "BOS", "destination": "ROM", "month": MONTH} | overrides
    )


def get_destinations(client, headers=None, **overrides):
    return client.get(
        "/fares/destinations", params={"origin": "BOS", "month": MONTH} | overrides, headers=headers
    )


def get_prices_by_day(response):
    return {int(fare["departureDate"][-2:]): fare["price"] for fare in response.json()["fares"]}


def list_destination_prices(response):
    return [(fare["destination"]["code"], fare["price"]) for fare in response.json()["fares"]]
