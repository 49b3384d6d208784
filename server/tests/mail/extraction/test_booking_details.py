from datetime import date

import pytest

from farewing.mail.extraction.results import Findings, LocalTime
from tests.mail.extraction.messages import (
    FLIGHT_TEXT,
    SAMPLES,
    build_message,
    build_sample_message,
    extract_message,
)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Your confirmation number is 55120934.", "55120934"),
        ("Booking reference\nQWERTZ", "QWERTZ"),
        ("Seat  Booking code\n14A  K7PQ2M", "K7PQ2M"),
        ("Order number: 9912034\nAirline confirmation: K7PQ2M", "K7PQ2M"),
        ("Booking details", None),
        ("Keep your booking reference handy at the airport", None),
        ("Your booking 14.05.2026", None),
    ],
)
def test_booking_reference_is_found_beside_its_label(text, expected_code):
    assert extract_message(build_message(text)).confirmation_code == expected_code


def test_each_product_of_an_itinerary_keeps_its_own_reference():
    segments = extract_message(build_sample_message(SAMPLES["flight_hotel_and_car"])).segments

    assert [segment.confirmation_code for segment in segments] == ["H4J5K6", "48213377US2", "90417736"]


@pytest.mark.parametrize(
    "text", ["Passenger: SAMPLE/ROBIN MS", "Guest name\nRobin Sample", "1. Ms Robin Sample (adult)"]
)
def test_traveller_name_is_normalized(text):
    assert extract_message(build_message(text)).traveller_names == ("Robin Sample",)


def test_hotel_has_name_address_and_city():
    [hotel] = extract_message(build_sample_message(SAMPLES["labels_in_header_row"])).segments

    assert (hotel.name, hotel.address, hotel.location_code) == (
        "Harbour Light Inn",
        "12 Quay Street, Cork",
        "ORK",
    )


def test_each_of_two_hotels_has_its_own_name():
    hotels = extract_message(build_sample_message(SAMPLES["two_hotels"])).segments

    assert [hotel.name for hotel in hotels] == ["Hotel Miradouro", "Hotel Ribeira"]


def test_car_has_company_and_pickup_location():
    _, car, _ = extract_message(build_sample_message(SAMPLES["flight_hotel_and_car"])).segments

    assert (car.company, car.pickup_location, car.location_code) == (
        "Avis",
        "Denver International Airport",
        "DEN",
    )


def test_provider_of_a_flight_is_its_airline():
    assert (
        extract_message(build_message(FLIGHT_TEXT, sender="Robin <robin@example.com>")).provider_name
        == "British Airways"
    )


@pytest.mark.parametrize(
    "announcement",
    ["Your booking has been cancelled.", "Ihre Buchung wurde storniert.", "Ваше бронирование отменено"],
)
def test_cancellation_names_its_reference_and_segments(announcement):
    extraction = extract_message(build_message(f"{announcement}\n{FLIGHT_TEXT}"))

    assert (extraction.is_cancellation, extraction.confirmation_code, extraction.segments) == (
        True,
        "K7PQ2M",
        (),
    )
    assert [segment.flight_number for segment in extraction.cancelled_segments] == ["283"]


@pytest.mark.parametrize(
    ("subject", "text"),
    [
        ("Booked with free cancellation", ""),
        ("Your trip cancellation insurance", ""),
        ("Your trip", "If your flight has been cancelled, we will refund you."),
        ("Your flight has been cancelled", "New itinerary"),
        ("What to do if your flight is cancelled", ""),
        ("Your upgrade was cancelled", ""),
        ("Your trip", "Your seat reservation has been cancelled."),
        ("Pay today or your booking will be cancelled", ""),
    ],
)
def test_mention_of_cancellation_does_not_cancel(subject, text):
    assert not extract_message(build_message(f"{text}\n{FLIGHT_TEXT}", subject=subject)).is_cancellation


def test_struck_out_time_is_ignored():
    html = "<p>Flight BA 283, 14 May 2026</p><p>LHR <s>09:15</s> 09:45</p><p>LAX <del>12:30</del> 13:00</p>"

    assert extract_message(build_message(html=html)).segments[0].start.isoformat() == "2026-05-14T09:45"


def test_flight_without_number_prefills_manual_entry():
    extraction = extract_message(build_message("Your Finnair flight from Helsinki to Lisbon on 14 May 2026"))

    assert extraction.findings == Findings(
        kind="flight", carrier="AY", origin="HEL", destination="LIS", start=LocalTime(date(2026, 5, 14))
    )


def test_unrecognized_html_keeps_its_readable_text():
    html = (
        "<style>p { color: red }</style><p>Fish &amp; chips</p><script>track()</script><p>at <b>noon</b></p>"
    )

    assert extract_message(build_message(html=html)).text == "Fish & chips\nat noon"
