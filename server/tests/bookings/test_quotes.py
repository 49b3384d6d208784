from datetime import timedelta
from decimal import Decimal

import pytest
from pydantic import ValidationError

from farewing.bookings.price_accuracy import load_price_accuracy
from farewing.bookings.quotes import get_booking_provider
from farewing.providers.bookings import ProviderQuote
from tests.bookings.factories import Customer, build_flight_search, build_local_search
from tests.sign_in import sign_in


@pytest.mark.parametrize(("kind", "provider_code"), [("hotel", "staywell"), ("car", "drivano")])
def test_unchanged_offer_is_quoted_at_its_listed_price(customer, kind, provider_code):
    offer = customer.find_offer(build_local_search(kind), provider_code)

    assert customer.post_quote(offer).json()["price"]["total"] == offer["chargePrice"]


def test_breakdown_with_bags_adds_up_to_the_listed_price(customer):
    offers = customer.list_offers(build_flight_search(checkedBags=2, passengers=2))
    offer = next(offer for offer in offers if Decimal(offer["payload"]["bagFee"] or 0))

    price = customer.post_quote(offer).json()["price"]

    assert str(sum(Decimal(price[part]) for part in ("basePrice", "taxes", "bagFee"))) == offer["chargePrice"]


def test_quote_is_in_the_currency_of_the_charge(customer):
    offer = customer.find_offer(provider_code="maplewing")

    quote = customer.post_quote(offer).json()

    assert (quote["price"]["currency"], quote["convertedTotal"]) == ("CAD", offer["price"])


def test_hand_off_quote_has_the_new_price_and_the_address(customer):
    offer = customer.find_offer(provider_code="roamkite")
    customer.override_offer(offer, priceFactor=2)

    quote = customer.post_quote(offer).json()

    assert Decimal(quote["price"]["total"]) == 2 * Decimal(quote["snapshot"]["offer"]["chargePrice"])
    assert quote["handOffUrl"].startswith("https://roamkite.example/")


@pytest.mark.parametrize("url", ["http://site.example/offer", "javascript:alert(1)", "intent://offer"])
def test_hand_off_address_must_use_https(url):
    with pytest.raises(ValidationError):
        ProviderQuote(price=100, currency="USD", hand_off_url=url)


def test_offer_is_handed_off_when_no_processor_is_configured(create_client):
    client = create_client(payment_processor=None)
    customer = Customer(client, sign_in(client))

    assert customer.post_quote(customer.find_offer()).json()["handOffUrl"] is not None


def test_sold_out_offer_is_refused(customer):
    offer = customer.find_offer()
    customer.override_offer(offer, isSoldOut=True)

    assert customer.post_quote(offer).json()["code"] == "offer_sold_out"


def test_results_with_a_sold_out_offer_are_not_reused(customer):
    offer = customer.find_offer(build_local_search("car"), "drivano")
    customer.override_offer(offer, isSoldOut=True)

    customer.post_quote(offer)

    assert customer.find_offer(build_local_search("car"), "drivano")["queryId"] != offer["queryId"]


def test_offer_of_an_expired_search_is_refused(customer):
    offer = {"id": "6f1d2c3b-0000-4000-8000-000000000000.aerobook.0"}

    assert customer.post_quote(offer).json()["code"] == "offer_expired"


def test_departed_flight_is_not_quoted(customer, client, clock):
    quote = customer.post_quote(customer.find_offer()).json()
    clock.shift(timedelta(days=42))

    response = Customer(client, sign_in(client)).post("/bookings/quote", {"quoteId": quote["id"]})

    assert response.json()["code"] == "offer_expired"


def test_quote_in_another_currency_is_a_provider_failure(customer, context, monkeypatch):
    async def fetch_quote(request):
        return ProviderQuote(price=100, currency="EUR")

    monkeypatch.setattr(get_booking_provider(context, "aerobook"), "fetch_quote", fetch_quote)

    assert customer.post_quote(customer.find_offer()).status_code == 503


def test_quote_prefills_the_contact_of_the_last_booking(customer):
    customer.submit_booking(contact={"email": " Maya@Example.com", "phone": "0044 (0)20 7946-0958"})

    contact = customer.post_quote(customer.find_offer()).json()["contact"]

    assert contact == {"email": "maya@example.com", "phone": "+442079460958"}


def test_quote_names_an_earlier_booking_of_the_same_item(customer, worker):
    booking = customer.complete_booking(worker)

    assert customer.post_quote(customer.find_offer()).json()["existingBookingId"] == booking["id"]


def list_staywell_offers(customer, offer_count):
    return customer.list_offers(build_local_search("hotel"))[:offer_count]


def test_accuracy_counts_higher_and_sold_out_but_not_lower_prices(customer, client):
    offers = list_staywell_offers(customer, 20)
    customer.override_offer(offers[0], priceFactor=1.1)
    customer.override_offer(offers[1], isSoldOut=True)
    customer.override_offer(offers[2], priceFactor=0.9)
    for offer in offers:
        customer.post_quote(offer)

    assert client.get("/providers/price-accuracy").json() == [
        {"providerCode": "staywell", "heldPercent": 90, "offerCount": 20}
    ]


def test_accuracy_needs_20_different_offers(customer, context):
    offers = list_staywell_offers(customer, 19)
    for offer in [*offers, offers[0]]:
        customer.post_quote(offer)

    assert load_price_accuracy(context) == []
