from dev.provider_api import PROVIDER_KEY
from farewing.providers import http
from farewing.providers.exchange_rates import HttpExchangeRateProvider
from farewing.providers.offers import HttpOfferProvider
from farewing.settings import OfferProviderEndpoint, ProviderEndpoint
from tests.search.factories import get_provider_states, run_search


def build_http_provider(base_url, key=PROVIDER_KEY):
    endpoint = OfferProviderEndpoint(
        code="volaro", name="Volaro", kinds={"flight"}, url=f"{base_url}/volaro", key=key
    )
    return HttpOfferProvider(endpoint)


def test_offers_are_fetched_over_the_provider_api(create_client, provider_api_url):
    page = run_search(create_client(offer_providers=[build_http_provider(provider_api_url)]))

    assert {(offer["providerCode"], offer["chargeCurrency"]) for offer in page["offers"]} == {
        ("volaro", "EUR")
    }


def test_rates_are_fetched_over_the_provider_api(create_client, provider_api_url):
    provider = HttpExchangeRateProvider(ProviderEndpoint(url=f"{provider_api_url}/rates", key=PROVIDER_KEY))

    currencies = create_client(exchange_rate_provider=provider).get("/currencies").json()

    assert {"code": "JPY", "name": "Japanese Yen"} in currencies


def test_rejected_key_marks_the_provider_as_failed(create_client, provider_api_url):
    provider = build_http_provider(provider_api_url, key="a-key-that-was-revoked")

    assert get_provider_states(run_search(create_client(offer_providers=[provider]))) == {"volaro": "failed"}


def test_refused_connection_marks_the_provider_as_failed(create_client, refusing_port):
    provider = build_http_provider(f"http://127.0.0.1:{refusing_port}")

    assert get_provider_states(run_search(create_client(offer_providers=[provider]))) == {"volaro": "failed"}


def test_oversized_response_marks_the_provider_as_failed(create_client, provider_api_url, monkeypatch):
    monkeypatch.setattr(http, "MAX_RESPONSE_BYTES", 1000)

    page = run_search(create_client(offer_providers=[build_http_provider(provider_api_url)]))

    assert get_provider_states(page) == {"volaro": "failed"}
