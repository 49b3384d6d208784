import json
from datetime import datetime, timedelta

import pytest

from farewing.search.flights.merger import FlightMerger
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from tests.search.factories import (
    DEPARTURE_DATE,
    StubOfferProvider,
    build_batch,
    build_leg,
    build_offer,
    build_search_request,
    get_provider_states,
    list_prices,
    run_search,
)


def test_same_itinerary_from_four_providers_is_one_result_with_four_prices(create_client):
    providers = [
        StubOfferProvider(code, build_batch(build_offer(legIds=[code]), legs=[build_leg(code)]))
        for code in ("alpha", "beta", "gamma", "delta")
    ]

    page = run_search(create_client(offer_providers=providers))

    [itinerary] = page["itineraries"]
    assert [offer["itemId"] for offer in page["offers"]] == [itinerary["id"]] * 4


def test_same_flight_written_with_another_utc_offset_is_merged(create_client_with_batch):
    legs = [build_leg(), build_leg("local", departureAt=f"{DEPARTURE_DATE}T09:00:00-05:00")]
    client = create_client_with_batch(build_batch(build_offer(), build_offer(legIds=["local"]), legs=legs))

    assert len(run_search(client)["itineraries"]) == 1


def test_same_flight_number_at_another_time_is_not_merged(create_client_with_batch):
    legs = [build_leg(), build_leg("later", departureAt=f"{DEPARTURE_DATE}T15:00:00Z")]
    client = create_client_with_batch(build_batch(build_offer(), build_offer(legIds=["later"]), legs=legs))

    assert len(run_search(client)["itineraries"]) == 2


def test_arrival_is_returned_in_the_local_time_of_the_destination(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(), legs=[build_leg(destination="DXB")]))

    [leg] = run_search(client, build_search_request(destination="DXB"))["legs"]

    assert leg["flights"][0]["arrivalAt"] == f"{DEPARTURE_DATE + timedelta(days=1)}T01:55:00+04:00"


def test_page_names_the_marketing_and_operating_airlines(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(), legs=[build_leg(operatingCarrier="LH")]))

    assert {airline["name"] for airline in run_search(client)["airlines"]} == {"ITA Airways", "Lufthansa"}


@pytest.mark.parametrize(
    "malformed_offer",
    [
        None,
        build_offer(price="-5"),
        build_offer(price="0"),
        build_offer(price="NaN"),
        build_offer(price="1e40"),
        build_offer(currency="dollars"),
        build_offer(legIds=["missing"]),
        build_offer(legIds=["outbound", "outbound"]),
    ],
)
def test_malformed_offer_is_omitted_and_the_others_stand(create_client_with_batch, malformed_offer):
    client = create_client_with_batch(build_batch(malformed_offer, build_offer(price="321")))

    assert list_prices(run_search(client)) == ["321.00"]


@pytest.mark.parametrize(
    "flight_overrides",
    [
        {"origin": "JFK"},
        {"destination": "QQ9"},
        {"arrivalAt": f"{DEPARTURE_DATE}T13:00:00Z"},
        {"departureAt": f"{DEPARTURE_DATE}T02:00:00Z"},
        {"departureAt": f"{DEPARTURE_DATE}T14:00:00"},
    ],
    ids=["other origin", "unknown airport", "arrives before departure", "other local date", "no UTC offset"],
)
def test_offer_with_an_invalid_leg_is_omitted(create_client_with_batch, flight_overrides):
    legs = [build_leg(), build_leg("invalid", number=617, **flight_overrides)]
    batch = build_batch(build_offer(legIds=["invalid"]), build_offer(price="321"), legs=legs)

    assert list_prices(run_search(create_client_with_batch(batch))) == ["321.00"]


@pytest.mark.parametrize("offer", [build_offer(price="free"), build_offer(legIds=["missing"])])
def test_provider_with_only_invalid_offers_is_reported_as_failed(create_client_with_batch, offer):
    assert get_provider_states(run_search(create_client_with_batch(build_batch(offer)))) == {
        "alpha": "failed"
    }


def test_provider_without_offers_is_reported_as_answered(create_client_with_batch):
    assert get_provider_states(run_search(create_client_with_batch(build_batch()))) == {"alpha": "answered"}


def merge_at(now, batch):
    query = build_flight_query(FlightSearchRequest.model_validate(build_search_request()), "USD", now)
    return FlightMerger(query, {}, now).merge_batch(json.dumps(batch).encode())


def test_flight_that_has_left_is_omitted():
    later_leg = build_leg("later", number=617, departureAt=f"{DEPARTURE_DATE}T16:00:00Z")
    offers = [build_offer(), build_offer(legIds=["later"], reference="later")]
    now = datetime.fromisoformat(f"{DEPARTURE_DATE}T15:00:00Z")

    merged_batch = merge_at(now, build_batch(*offers, legs=[build_leg(), later_leg]))

    assert [offer.source.reference for offer in merged_batch.offers] == ["later"]


def test_response_with_only_departed_flights_counts_as_empty():
    now = datetime.fromisoformat(f"{DEPARTURE_DATE}T15:00:00Z")

    assert merge_at(now, build_batch(build_offer())).received_offer_count == 0
