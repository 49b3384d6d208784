import pytest

from dev.hotels.photo_seed import seed_hotel_photos
from dev.provider_api import PROVIDER_KEY
from farewing.providers.offers import HttpOfferProvider
from farewing.settings import OfferProviderEndpoint
from tests.search.car_factories import build_car_request
from tests.search.factories import get_provider_states, run_search
from tests.search.hotel_factories import build_hotel_request

HALLSTATT_CODE = "G2776943"


@pytest.mark.parametrize("build_request", [build_hotel_request, build_car_request])
def test_every_provider_answers_for_a_village(client, build_request):
    page = run_search(client, build_request(origin=None, destination=HALLSTATT_CODE))

    assert {offer["providerCode"] for offer in page["offers"]} == set(get_provider_states(page))


def test_each_hotel_is_listed_once_although_the_sites_geocode_it_differently(client):
    names = [hotel["name"] for hotel in run_search(client, build_hotel_request())["hotels"]]

    assert len(set(names)) == len(names) > 50


def test_hotel_photos_are_served_from_the_object_store(client, context):
    seed_hotel_photos(context)

    photo_urls = run_search(client, build_hotel_request())["hotels"][0]["photoUrls"]

    assert {client.get(url).headers["Content-Type"] for url in photo_urls} == {"image/jpeg"}


def test_young_driver_pays_a_fee(client):
    offers = run_search(client, build_car_request(driverAge=22))["offers"]

    assert min(float(offer["payload"]["youngDriverFee"]) for offer in offers) > 0


@pytest.mark.parametrize(
    ("code", "build_request"), [("roomly", build_hotel_request), ("keyhop", build_car_request)]
)
def test_offers_are_fetched_over_the_provider_api(create_client, provider_api_url, code, build_request):
    request = build_request()
    endpoint = OfferProviderEndpoint(
        code=code, name=code, kinds={request["kind"]}, url=f"{provider_api_url}/{code}", key=PROVIDER_KEY
    )

    page = run_search(create_client(offer_providers=[HttpOfferProvider(endpoint)]), request)

    assert {offer["providerCode"] for offer in page["offers"]} == {code}
