import uuid
from functools import partial

import pytest

from farewing.search import results
from farewing.search.flights.schemas import FlightSearchRequest
from farewing.search.snapshots import CapturedOffer, capture_offer
from tests.search.car_factories import build_car_request
from tests.search.factories import (
    StubOfferProvider,
    build_batch,
    build_leg,
    build_offer,
    build_search_request,
    run_search,
    start_search,
)
from tests.search.hotel_factories import build_hotel_request
from tests.sign_in import sign_in

PRIVATE_DEAL = build_offer(price="400", dealType="private", reference="deal")


def find_deal_id(client):
    offers = run_search(client, headers=sign_in(client))["offers"]
    return next(offer["id"] for offer in offers if offer["dealType"] != "none")


def capture_with_deals(client, offer_id):
    return client.portal.call(partial(capture_offer, client.app.state.context, offer_id, include_deals=True))


def run_search_on_server(client):
    request = FlightSearchRequest.model_validate(build_search_request())
    return client.portal.call(results.run_search, client.app.state.context, request)


def test_snapshot_holds_only_the_records_of_its_item(create_client_with_batch):
    legs = [build_leg(), build_leg("other", carrier="DL", destination="CIA")]
    client = create_client_with_batch(build_batch(build_offer(), build_offer(legIds=["other"]), legs=legs))

    snapshot = client.get(f"/offers/{run_search(client)['offers'][0]['id']}").json()

    assert [airline["code"] for airline in snapshot["airlines"]] == ["AZ"]
    assert {airport["code"] for airport in snapshot["airports"]} == {"BOS", "FCO"}


def test_snapshot_route_omits_the_provider_reference(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(reference="secret-reference")))

    response = client.get(f"/offers/{run_search(client)['offers'][0]['id']}")

    assert response.json()["providerName"] == "Alpha"
    assert "secret-reference" not in response.text


def test_guest_cannot_read_a_deal_by_its_id(create_client_with_batch):
    client = create_client_with_batch(build_batch(PRIVATE_DEAL))

    assert client.get(f"/offers/{find_deal_id(client)}").json()["code"] == "offer_expired"


@pytest.mark.parametrize("offer_id", ["unknown", f"{uuid.UUID(int=1)}.alpha.0"])
def test_unknown_offer_is_reported_as_expired(client, offer_id):
    assert client.get(f"/offers/{offer_id}").json()["code"] == "offer_expired"


def test_captured_deal_carries_the_cheapest_public_offer_of_its_item(create_client_with_batch):
    batch = build_batch(PRIVATE_DEAL, build_offer(price="520"), build_offer(price="480", reference="public"))
    client = create_client_with_batch(batch)

    captured_offer = capture_with_deals(client, find_deal_id(client))

    assert captured_offer.provider_reference == "deal"
    assert captured_offer.best_public_offer.provider_reference == "public"


def test_item_with_only_a_deal_has_no_public_offer(create_client_with_batch):
    client = create_client_with_batch(build_batch(PRIVATE_DEAL))

    assert capture_with_deals(client, find_deal_id(client)).best_public_offer is None


@pytest.mark.parametrize("build_request", [build_search_request, build_hotel_request, build_car_request])
def test_captured_offer_is_unchanged_after_storage_as_json(client, build_request):
    captured_offer = capture_with_deals(client, run_search(client, build_request())["offers"][0]["id"])

    assert CapturedOffer.model_validate(captured_offer.model_dump(mode="json")) == captured_offer


def test_server_side_search_returns_only_public_offers_by_default(create_client_with_batch):
    search_results = run_search_on_server(create_client_with_batch(build_batch(PRIVATE_DEAL, build_offer())))

    assert [offer.price for offer in search_results.page.offers] == [500]


def test_server_side_search_waits_for_a_fan_out_in_another_process(create_client):
    provider = StubOfferProvider("alpha", build_batch(build_offer()), delay_seconds=0.5)
    first_client, second_client = (create_client(offer_providers=[provider]) for _ in range(2))
    start_search(first_client)

    assert run_search_on_server(second_client).page.providers[0].state == "answered"
    assert len(provider.queries) == 1


def test_server_side_search_reports_a_missing_answer(create_client_with_batch):
    assert run_search_on_server(create_client_with_batch(b"not json")).page.providers[0].state == "failed"
