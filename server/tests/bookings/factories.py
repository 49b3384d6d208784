"""A signed-in user who books through the API, against the fake providers."""

import uuid
from datetime import UTC, datetime, timedelta

from dev.bookings.payments import APPROVED_CARD_NUMBER
from farewing.bookings.quotes import get_booking_provider
from tests.accounts.factories import post_traveller
from tests.search.factories import run_search


def get_future_date(day_count):
    return (datetime.now(UTC).date() + timedelta(days=day_count)).isoformat()


def build_flight_search(**overrides):
    route = {"origin": "BOS", "destination": "DUB"}
    return {"kind": "flight", **route, "startDate": get_future_date(40), **overrides}


def build_local_search(kind, **overrides):
    dates = {"startDate": get_future_date(40), "endDate": get_future_date(43)}
    return {"kind": kind, "destination": "FCO", **dates, **overrides}


def build_card_entry(**overrides):
    return {
        "number": APPROVED_CARD_NUMBER,
        "expMonth": 8,
        "expYear": datetime.now(UTC).year + 2,
        "securityCode": "123",
        "holderName": "Maya Okafor",
        **overrides,
    }


def get_reservation_state(context, booking):
    provider = get_booking_provider(context, booking["snapshot"]["offer"]["providerCode"])
    return provider.get_reservation(uuid.UUID(booking["id"])).state


def list_captures(context):
    payments = context.adapters.payment_processor.list_payments()
    return [(str(payment.amount), payment.currency) for payment in payments if payment.state == "captured"]


def list_payment_states(context):
    return [payment.state for payment in context.adapters.payment_processor.list_payments()]


def run_due_checkouts(worker):
    worker.run_task("bookings.queue_due_checkouts")
    worker.run_queued_tasks()


class Customer:
    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def get(self, url):
        return self.client.get(url, headers=self.headers).json()

    def post(self, url, body=None, headers=None):
        return self.client.post(url, json=body, headers=self.headers | (headers or {}))

    def delete(self, url):
        return self.client.delete(url, headers=self.headers)

    def post_card(self, **overrides):
        card_session = self.post("/cards/sessions").json()
        self.client.post(card_session["url"], json=build_card_entry(**overrides)).raise_for_status()
        return self.post("/cards", {"sessionId": card_session["id"]})

    def add_card(self, **overrides):
        return self.post_card(**overrides).json()["id"]

    def add_traveller(self, **overrides):
        return post_traveller(self.client, self.headers, **overrides).json()["id"]

    def list_offers(self, search=None):
        offers = run_search(self.client, search or build_flight_search(), self.headers)["offers"]
        return sorted(offers, key=lambda offer: float(offer["price"]))

    def find_offer(self, search=None, provider_code="aerobook"):
        return next(offer for offer in self.list_offers(search) if offer["providerCode"] == provider_code)

    def override_offer(self, offer, **override):
        self.post("/dev/offer-overrides", {"offerId": offer["id"], **override}).raise_for_status()

    def post_quote(self, offer):
        return self.post("/bookings/quote", {"offerId": offer["id"]})

    def build_booking_request(self, offer=None, **overrides):
        """Quote `offer`, and use the first saved traveller and card, saving them if there are none."""
        quote = self.post_quote(offer or self.find_offer()).json()
        travellers, cards = self.get("/travellers"), self.get("/cards")
        return {
            "quoteId": quote["id"],
            "confirmedTotal": quote["price"]["total"],
            "travellerIds": [travellers[0]["id"] if travellers else self.add_traveller()],
            "cardId": cards[0]["id"] if cards else self.add_card(),
            "contact": {"email": "maya@example.com"},
            **overrides,
        }

    def post_booking(self, request, idempotency_key=None):
        return self.post("/bookings", request, {"Idempotency-Key": idempotency_key or str(uuid.uuid4())})

    def submit_booking(self, offer=None, **overrides):
        return self.post_booking(self.build_booking_request(offer, **overrides)).raise_for_status().json()

    def complete_booking(self, worker, offer=None, **overrides):
        booking = self.submit_booking(offer, **overrides)
        worker.run_queued_tasks()
        return self.reload_booking(booking)

    def reload_booking(self, booking):
        return self.get(f"/bookings/{booking['id']}")
