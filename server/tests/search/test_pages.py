import json

import pytest

from farewing.search.schemas import OfferPage
from tests.search.factories import build_batch, build_offer, list_prices, run_search, start_search
from tests.sign_in import sign_in


@pytest.fixture
def client(create_client_with_batch):
    return create_client_with_batch(
        build_batch(
            build_offer(price="500"),
            build_offer(price="431", dealType="private"),
            build_offer(price="417", dealType="inApp"),
        )
    )


def test_guest_receives_only_the_count_of_deals(client):
    page = run_search(client)

    assert list_prices(page) == ["500.00"]
    assert page["lockedDealCount"] == 2


def test_member_receives_the_deals(client):
    page = run_search(client, headers=sign_in(client))

    assert list_prices(page) == ["500.00", "431.00", "417.00"]
    assert page["lockedDealCount"] == 0


def test_page_cached_for_a_member_is_not_served_to_a_guest(client):
    run_search(client, headers=sign_in(client))

    assert list_prices(run_search(client)) == ["500.00"]


def test_provider_reference_is_not_sent_to_clients(client):
    assert "provider-reference" not in json.dumps(run_search(client, headers=sign_in(client)))


def test_concatenated_page_equals_its_response_model(client):
    page = run_search(client, headers=sign_in(client))

    assert OfferPage.model_validate(page).model_dump(mode="json") == page


def test_client_without_gzip_receives_plain_json(client):
    response = client.get(
        "/offers", params={"queryId": start_search(client)}, headers={"Accept-Encoding": "identity"}
    )

    assert "Content-Encoding" not in response.headers
    assert list_prices(response.json()) == ["500.00"]
