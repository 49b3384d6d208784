from datetime import date

import pytest

from farewing.locations.flight_numbers import FlightKey, FlightNumber, parse_flight_key, parse_flight_number


@pytest.mark.parametrize("text", ["B6123", "b6 0123", "JBU123", " B6-123 ", "B6\u00a0123", "Ｂ６１２３"])
def test_flight_number_is_parsed_as_people_write_it(text):
    assert parse_flight_number(text) == FlightNumber("B6", 123)


def test_ba1_differs_from_ba11():
    assert parse_flight_number("BA1") != parse_flight_number("BA11")


@pytest.mark.parametrize("text", ["", "123", "BA", "BA0", "BA12345", "QQQ123", "BA 1 2"])
def test_invalid_flight_number_is_rejected(text):
    assert parse_flight_number(text) is None


def test_flight_key_round_trips_through_text():
    key = FlightKey("QF", 1, date(2027, 3, 9), "SIN")

    assert str(key) == "QF1-2027-03-09-SIN"
    assert parse_flight_key(str(key)) == key


def test_flight_key_with_an_invalid_date_is_rejected():
    assert parse_flight_key("QF1-2027-02-30-SIN") is None
