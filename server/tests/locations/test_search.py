import pytest

from farewing.locations.areas import AREAS
from farewing.locations.service import find_airport, search_locations


def search_codes(query):
    return [location.code for location in search_locations(query)]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("MAN", "MAN"),
        ("los", "LOS"),
        ("lon", "LON"),
        ("zurich", "ZRH"),
        ("ZÜRICH", "ZRH"),
        ("sao paulo", "SAO"),
        ("barcelnoa", "BCN"),
        ("bost", "BOS"),
        ("  Rome ", "ROM"),
        ("münchen", "MUC"),
        ("roma", "ROM"),
        ("wien", "VIE"),
        ("victoria", "YYJ"),
        ("Maui", "OGG"),
        ("bali", "DPS"),
        ("heathrow", "LHR"),
        ("guatemala city", "GUA"),
        ("newyork", "NYC"),
        ("Portland, Maine", "PWM"),
        ("Boston (BOS)", "BOS"),
    ],
)
def test_best_match_is_first(query, expected_code):
    assert search_codes(query)[0] == expected_code


def test_every_airport_of_an_area_is_in_the_catalog():
    assert [code for area in AREAS.values() for code in area.airport_codes if not find_airport(code)] == []


def test_city_is_followed_by_its_airports():
    assert search_codes("nyc") == ["NYC", "JFK", "EWR", "LGA"]


@pytest.mark.parametrize("query", ["", "  ", "%'--", "qqqqzzzzxxxx"])
def test_query_without_a_match_returns_nothing(query):
    assert search_codes(query) == []


def test_route_returns_names_with_their_accents(client):
    assert client.get("/locations", params={"query": "sao paulo"}).json()[0]["name"] == "São Paulo"


def test_query_over_80_characters_is_refused(client):
    assert client.get("/locations", params={"query": "a" * 81}).status_code == 422
