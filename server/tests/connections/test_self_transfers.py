from datetime import UTC, date, datetime

import pytest

from dev.flights.offers import generate_flight_offers
from dev.provider_profiles import PROVIDER_PROFILES
from farewing.bookings.segments import build_segments
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from farewing.search.schemas import OfferSnapshot
from tests.search.factories import (
    DEPARTURE_DATE,
    StubOfferProvider,
    build_batch,
    build_flight,
    build_offer,
    run_search,
)


def build_provider(code, **outbound_fields):
    flights = [
        build_flight(destination="JFK", arrivalAt=f"{DEPARTURE_DATE}T15:00:00Z"),
        build_flight(number=609, origin="JFK", departureAt=f"{DEPARTURE_DATE}T17:00:00Z", **outbound_fields),
    ]
    return StubOfferProvider(code, build_batch(build_offer(), legs=[{"id": "outbound", "flights": flights}]))


def generate_fake_batch():
    request = FlightSearchRequest(
        kind="flight", origin="BOS", destination="ROM", start_date="2027-03-09", end_date="2027-03-16"
    )
    query = build_flight_query(request, "USD", datetime(2027, 1, 9, tzinfo=UTC))
    return generate_flight_offers(PROVIDER_PROFILES[0], query, date(2027, 1, 9))


def test_same_flights_as_one_ticket_and_as_a_self_transfer_are_two_results(create_client):
    providers = [build_provider("alpha"), build_provider("beta", isSelfTransfer=True)]

    page = run_search(create_client(offer_providers=providers))

    assert sorted(leg["flights"][1]["isSelfTransfer"] for leg in page["legs"]) == [False, True]


@pytest.mark.parametrize("is_self_transfer", [True, False])
def test_booked_segment_keeps_the_ticketing_of_its_offer(create_client, is_self_transfer):
    client = create_client(offer_providers=[build_provider("alpha", isSelfTransfer=is_self_transfer)])
    [offer] = run_search(client)["offers"]
    snapshot = OfferSnapshot.model_validate(client.get(f"/offers/{offer['id']}").json())

    assert build_segments(snapshot)[1].is_self_transfer is is_self_transfer


def test_fake_providers_sell_self_transfers_above_the_lowest_fare():
    batch = generate_fake_batch()
    leg_ids = {leg.id for leg in batch.legs if leg.flights[-1].is_self_transfer}

    self_transfer_prices = [offer.price for offer in batch.offers if leg_ids & set(offer.leg_ids)]

    assert min(self_transfer_prices) > min(offer.price for offer in batch.offers)
