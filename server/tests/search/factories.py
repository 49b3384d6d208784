import asyncio
import json
from datetime import UTC, datetime, timedelta

DEPARTURE_DATE = datetime.now(UTC).date() + timedelta(days=60)


class StubOfferProvider:
    """Responds with `response` after `delay_seconds`: a JSON value, raw bytes, or an exception to raise."""

    def __init__(self, code, response, delay_seconds=0, kind="flight"):
        self.code = code
        self.name = code.capitalize()
        self.kinds = frozenset([kind])
        self.response = response
        self.delay_seconds = delay_seconds
        self.queries = []

    async def fetch_offers(self, query):
        self.queries.append(query)
        await asyncio.sleep(self.delay_seconds)
        if isinstance(self.response, Exception):
            raise self.response
        return self.response if isinstance(self.response, bytes) else json.dumps(self.response).encode()


def build_flight(**overrides):
    return {
        "carrier": "AZ",
        "number": 615,
        "origin": "BOS",
        "destination": "FCO",
        "departureAt": f"{DEPARTURE_DATE}T14:00:00Z",
        "arrivalAt": f"{DEPARTURE_DATE}T21:55:00Z",
    } | overrides


def build_leg(leg_id="outbound", **flight_overrides):
    return {"id": leg_id, "flights": [build_flight(**flight_overrides)]}


def build_offer(**overrides):
    return {
        "reference": "provider-reference",
        "price": "500",
        "currency": "USD",
        "legIds": ["outbound"],
    } | overrides


def build_batch(*offers, legs=None):
    return {"legs": legs or [build_leg()], "offers": list(offers)}


def build_search_request(**overrides):
    return {
        "kind": "flight",
        "origin": "BOS",
        "destination": "ROM",
        "startDate": str(DEPARTURE_DATE),
    } | overrides


def start_search(client, request=None, headers=None):
    response = client.post("/searches", json=request or build_search_request(), headers=headers)
    assert response.status_code == 200, response.text
    return response.json()["id"]


def get_offer_page(client, search_id, cursor=0, headers=None):
    return client.get("/offers", params={"queryId": search_id, "cursor": cursor}, headers=headers).json()


def run_search(client, request=None, headers=None):
    """Wait for the search to complete and return all of its results as one page."""
    search_id = start_search(client, request, headers)
    page = get_offer_page(client, search_id)
    while not page["isComplete"]:
        page = get_offer_page(client, search_id, page["cursor"])
    return get_offer_page(client, search_id, headers=headers)


def get_provider_states(page):
    return {provider["code"]: provider["state"] for provider in page["providers"]}


def list_prices(page):
    return [offer["price"] for offer in page["offers"]]
