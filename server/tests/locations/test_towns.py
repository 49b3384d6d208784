import pytest

from farewing.locations.destinations import find_destination, search_destinations


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_area"),
    [
        ("rome", "Rome", "IT"),
        ("Rome, Georgia", "Rome", "GA"),
        ("paris tx", "Paris", "TX"),
        ("hallstatt", "Hallstatt", "AT"),
        ("  POSITA", "Positano", "IT"),
        ("barcelnoa", "Barcelona", "ES"),
        ("sao paulo", "São Paulo", "BR"),
        ("cologne", "Köln", "DE"),
        ("frankfurt germany", "Frankfurt am Main", "DE"),
        ("saint moritz", "St. Moritz", "CH"),
        ("banff", "Banff", "AB"),
        ("nyc", "New York", "NY"),
        ("mallorca", "Palma", "ES"),
        ("bali", "Denpasar", "ID"),
        ("Москва", "Moscow", "RU"),
    ],
)
def test_best_match_for_a_hotel_is_the_expected_town(query, expected_name, expected_area):
    town = search_destinations(query, "hotel")[0]

    assert (town.kind, town.name, town.region or town.country_code) == ("town", expected_name, expected_area)


def test_car_search_lists_the_airports_of_a_city_before_the_city():
    assert [location.code for location in search_destinations("rome", "car")[:3]] == [
        "FCO",
        "CIA",
        "G3169070",
    ]


@pytest.mark.parametrize("query", ["", "\0", '"*', "qqqqqq OR name_key: (x"])
def test_query_without_a_name_matches_nothing(client, query):
    assert client.get("/locations", params={"query": query, "kind": "hotel"}).json() == []


def test_flight_locations_include_no_town(client):
    assert {location["kind"] for location in client.get("/locations?query=rome").json()} == {
        "city",
        "airport",
    }


def test_town_is_found_by_its_code():
    assert find_destination("G2776943").tz == "Europe/Vienna"
