from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from farewing.providers.http import ProviderError
from farewing.search import store
from farewing.search.flights.query import build_flight_query
from farewing.search.flights.schemas import FlightSearchRequest
from farewing.search.service import build_search
from tests.search.factories import (
    StubOfferProvider,
    build_batch,
    build_offer,
    build_search_request,
    get_offer_page,
    get_provider_states,
    list_prices,
    run_search,
    start_search,
)
from tests.sign_in import sign_in


def build_provider(code, price="500", delay_seconds=0):
    return StubOfferProvider(code, build_batch(build_offer(price=price)), delay_seconds)


def test_first_page_does_not_wait_for_a_slow_provider(create_client):
    client = create_client(offer_providers=[build_provider("fast"), build_provider("slow", delay_seconds=2)])

    page = get_offer_page(client, start_search(client))

    assert get_provider_states(page) == {"fast": "answered", "slow": "pending"}
    assert page["isComplete"] is False


def test_cursor_returns_only_newer_offers(create_client):
    client = create_client(
        offer_providers=[build_provider("fast", "100"), build_provider("slow", "200", 0.1)]
    )

    page = get_offer_page(client, start_search(client), cursor=1)

    assert list_prices(page) == ["200.00"]


def test_cursor_past_the_last_batch_returns_an_empty_complete_page(create_client):
    client = create_client(offer_providers=[build_provider("alpha")])
    run_search(client)

    page = get_offer_page(client, start_search(client), cursor=1)

    assert (page["offers"], page["isComplete"]) == ([], True)


def test_empty_cursor_reads_from_the_start(create_client):
    client = create_client(offer_providers=[build_provider("alpha")])

    assert list_prices(get_offer_page(client, start_search(client), cursor="")) == ["500.00"]


def test_provider_timeout_keeps_the_other_results(create_client):
    providers = [build_provider("alpha"), build_provider("beta", delay_seconds=60)]
    client = create_client({"provider_timeout_seconds": 0.5}, offer_providers=providers)

    page = run_search(client)

    assert list_prices(page) == ["500.00"]
    assert get_provider_states(page) == {"alpha": "answered", "beta": "timedOut"}


@pytest.mark.parametrize(
    "response", [ProviderError("status 500"), RuntimeError(), b"<html>", [], {"offers": 3}]
)
def test_provider_failure_keeps_the_other_results(create_client, response):
    client = create_client(offer_providers=[build_provider("alpha"), StubOfferProvider("beta", response)])

    page = run_search(client)

    assert list_prices(page) == ["500.00"]
    assert get_provider_states(page) == {"alpha": "answered", "beta": "failed"}


def test_concurrent_identical_searches_share_one_provider_call(create_client):
    provider = build_provider("alpha", delay_seconds=0.1)
    client = create_client(offer_providers=[provider])

    with ThreadPoolExecutor(20) as executor:
        pages = list(executor.map(run_search, [client] * 100))

    assert [list_prices(page) for page in pages] == [["500.00"]] * 100
    assert len(provider.queries) == 1


def test_search_is_readable_through_another_api_instance(create_client):
    first_client = create_client(offer_providers=[build_provider("alpha", delay_seconds=0.1)])

    page = get_offer_page(create_client(), start_search(first_client))

    assert list_prices(page) == ["500.00"]


def test_complete_search_is_reused_for_five_minutes(create_client, context):
    run_search(create_client(offer_providers=[build_provider("alpha")]))

    [lease_key] = context.redis.keys(context.build_redis_key("search-lease", "*"))

    assert context.redis.ttl(lease_key) == pytest.approx(300, abs=30)


def test_search_that_no_provider_answered_is_not_reused(create_client):
    provider = StubOfferProvider("alpha", ProviderError("status 500"))
    client = create_client(offer_providers=[provider])
    run_search(client)
    provider.response = build_batch(build_offer())

    assert list_prices(run_search(client)) == ["500.00"]


def test_search_whose_process_died_completes_with_timeouts(client):
    start_time = datetime.now(UTC) - timedelta(minutes=1)
    query = build_flight_query(FlightSearchRequest(**build_search_request()), "USD", start_time)
    search = build_search(query, [build_provider("alpha")], start_time)
    client.portal.call(store.acquire_lease, client.app.state.context, search, timedelta(seconds=1))

    page = get_offer_page(client, search.id)

    assert page["isComplete"] is True
    assert get_provider_states(page) == {"alpha": "timedOut"}


def test_offers_become_stale_15_minutes_after_the_search_starts(client):
    search = client.post("/searches", json=build_search_request()).json()

    freshness = datetime.fromisoformat(search["staleAt"]) - datetime.fromisoformat(search["createdAt"])

    assert freshness == timedelta(minutes=15)


def test_unknown_search_is_reported_as_expired(client):
    assert get_offer_page(client, "00000000-0000-4000-8000-000000000000")["code"] == "search_expired"


def test_search_without_a_configured_provider_says_so(create_client):
    response = create_client(offer_providers=[]).post("/searches", json=build_search_request())

    assert (response.status_code, response.json()["code"]) == (503, "not_configured")


def test_search_past_the_rate_limit_is_refused(create_client):
    client = create_client({"searches_per_minute": 1}, offer_providers=[build_provider("alpha")])
    start_search(client)

    response = client.post("/searches", json=build_search_request())

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_member_does_not_share_the_rate_limit_of_their_ip_address(create_client):
    client = create_client({"searches_per_minute": 1}, offer_providers=[build_provider("alpha")])
    start_search(client)

    assert client.post("/searches", json=build_search_request(), headers=sign_in(client)).status_code == 200
