from dataclasses import replace
from datetime import date, time
from unittest.mock import patch

import pytest

from farewing.mail.extraction.results import (
    CarSegment,
    FlightSegment,
    HotelSegment,
    LocalTime,
    MailExtraction,
)
from tests.mail.deliveries import TICKET_PDF, build_mail, get_mail_import, list_segments
from tests.mail.extraction.messages import FLIGHT_TEXT, SENT_AT

CANCELLATION_TEXT = "Your booking has been cancelled.\nBooking reference: K7PQ2M"
MAY_14, MAY_20 = date(2026, 5, 14), date(2026, 5, 20)
OUTBOUND = FlightSegment(
    confirmation_code="K7PQ2M",
    carrier="BA",
    flight_number="283",
    origin="LHR",
    destination="LAX",
    start=LocalTime(MAY_14, time(9, 45)),
    end=LocalTime(MAY_14, time(13)),
)
INBOUND = replace(
    OUTBOUND,
    flight_number="282",
    origin="LAX",
    destination="LHR",
    start=LocalTime(MAY_20, time(17)),
    end=None,
)
BOARDING_PASS = replace(OUTBOUND, start=LocalTime(MAY_14), end=None)
HOTEL = HotelSegment(
    confirmation_code="H100", name="Ocean Inn", start=LocalTime(MAY_14), end=LocalTime(MAY_20)
)


@pytest.fixture
def import_segments(import_mail):
    def import_extraction(*segments, **fields):
        extraction = MailExtraction(
            **{"subject": "Trip", "text": "", "sent_at": SENT_AT, "segments": segments} | fields
        )
        with patch("farewing.mail.importing.parsing.extract_mail", return_value=extraction):
            return import_mail(build_mail())

    return import_extraction


def list_notification_titles(client):
    return [notification["title"] for notification in client.get("/notifications").json()["notifications"]]


def test_second_forward_of_a_confirmation_changes_nothing(owner, import_mail):
    outcomes = [import_mail(build_mail())["outcome"] for _ in range(2)]

    assert outcomes == ["created", "unchanged"]
    assert list_notification_titles(owner) == ["Flight added: Los Angeles"]


@pytest.mark.parametrize("order", [list, reversed])
def test_newest_original_message_gives_the_times(owner, import_mail, order):
    for message in order([build_mail(), build_mail(FLIGHT_TEXT.replace("09:45", "10:15"), days_later=1)]):
        import_mail(message)

    assert [segment["startAt"] for segment in list_segments(owner)] == ["2026-05-14T10:15:00+01:00"]


@pytest.mark.parametrize("order", [list, reversed])
def test_cancellation_cancels_the_booking_with_its_reference(owner, import_mail, order):
    for message in order([build_mail(), build_mail(CANCELLATION_TEXT, days_later=1)]):
        import_mail(message)

    assert [segment["isCancelled"] for segment in list_segments(owner)] == [True]


@pytest.mark.parametrize("order", [list, reversed])
def test_agency_and_airline_mail_for_one_flight_give_one_booking(owner, import_mail, order):
    agency_text = FLIGHT_TEXT.replace("Booking reference: K7PQ2M", "Order number: 72910345518")

    outcomes = [import_mail(build_mail(text))["outcome"] for text in order([agency_text, FLIGHT_TEXT])]

    assert (outcomes.count("created"), len(list_segments(owner))) == (1, 1)


def test_second_airline_reference_for_one_flight_gives_a_new_booking(import_mail):
    import_mail(build_mail())

    assert import_mail(build_mail(FLIGHT_TEXT.replace("K7PQ2M", "ZZ9PLR")))["outcome"] == "created"


def test_cancellation_that_lists_one_flight_keeps_the_other(owner, import_segments):
    import_segments(OUTBOUND, INBOUND)

    import_segments(is_cancellation=True, confirmation_code="K7PQ2M", cancelled_segments=(OUTBOUND,))

    assert [segment["isCancelled"] for segment in list_segments(owner)] == [True, False]


def test_confirmation_that_cancels_one_flight_keeps_the_other(owner, import_segments):
    import_segments(OUTBOUND, INBOUND)

    import_segments(OUTBOUND, cancelled_segments=(INBOUND,))

    assert [segment["isCancelled"] for segment in list_segments(owner)] == [False, True]


def test_flight_that_replaces_a_cancelled_one_is_not_cancelled(owner, import_segments):
    import_segments(OUTBOUND)

    import_segments(replace(OUTBOUND, flight_number="269"), cancelled_segments=(OUTBOUND,))

    assert [(flight["number"], flight["isCancelled"]) for flight in list_segments(owner)] == [(269, False)]


def test_cancellation_keeps_the_same_stay_under_another_reference(owner, import_segments):
    import_segments(replace(HOTEL, confirmation_code="H200"))

    import_segments(is_cancellation=True, confirmation_code="H100", cancelled_segments=(HOTEL,))

    assert [segment["isCancelled"] for segment in list_segments(owner)] == [False]


def test_package_gives_one_booking_per_kind_in_one_trip(owner, import_segments):
    car = CarSegment(company="Avis", location_code="LAX", start=LocalTime(MAY_14), end=LocalTime(MAY_20))

    trip_id = import_segments(OUTBOUND, INBOUND, HOTEL, car)["tripId"]

    bookings = owner.get(f"/trips/{trip_id}").json()["bookings"]
    assert sorted(booking["kind"] for booking in bookings) == ["car", "flight", "hotel"]


def test_hotel_without_times_or_city_gets_usual_times_in_the_zone_of_its_trip(owner, import_segments):
    import_segments(OUTBOUND)

    import_segments(HOTEL)

    hotel = list_segments(owner)[1]
    assert (hotel["startAt"], hotel["endAt"]) == ("2026-05-14T15:00:00-07:00", "2026-05-20T11:00:00-07:00")


def test_missing_arrival_is_estimated_and_says_so(owner, import_segments):
    import_segments(replace(OUTBOUND, end=None))

    [flight] = list_segments(owner)
    assert flight["endAt"] == "2026-05-14T13:40:00-07:00"
    assert flight["notes"] == "The e-mail gave no arrival time, so we estimated it."


def test_arrival_in_an_older_message_replaces_the_estimate(owner, import_segments):
    import_segments(replace(OUTBOUND, end=None), sent_at=SENT_AT.replace(month=5))

    import_segments(OUTBOUND)

    [flight] = list_segments(owner)
    assert (flight["endAt"], flight["notes"]) == ("2026-05-14T13:00:00-07:00", None)


@pytest.mark.parametrize("segment", [BOARDING_PASS, replace(OUTBOUND, origin="LON")])
def test_less_detailed_message_leaves_the_flight_unchanged(import_segments, segment):
    import_segments(OUTBOUND)

    assert import_segments(segment)["outcome"] == "unchanged"


def test_city_with_several_airports_is_not_replaced_by_a_guess(owner, import_segments):
    import_segments(replace(OUTBOUND, origin="LON"))

    assert list_segments(owner)[0]["startLocation"]["code"] == "LON"


def test_flight_without_a_departure_time_is_offered_for_manual_entry(owner, import_segments):
    mail = import_segments(BOARDING_PASS)

    assert (mail["parseState"], list_segments(owner)) == ("unrecognized", [])
    assert mail["prefill"]["segments"][0]["startLocation"] == {"code": "LHR", "city": "London"}


def test_unrecognized_mail_keeps_its_subject_text_and_findings(import_mail):
    text = "Booking reference: K7PQ2M\nYou are on flight BA 283."

    mail = import_mail(build_mail(text, subject="Fwd: Your seats"))

    assert (mail["parseState"], mail["subject"], mail["text"]) == ("unrecognized", "Your seats", text)
    assert (mail["prefill"]["confirmationCode"], mail["prefill"]["segments"][0]["flightNumber"]) == (
        "K7PQ2M",
        "BA 283",
    )


def test_unrecognized_mail_notifies_the_user(owner, import_mail):
    import_mail(build_mail("Hello"))

    assert list_notification_titles(owner) == ["We couldn't read your e-mail"]


def test_dismissed_mail_is_deleted_with_its_files(owner, adapters, import_mail):
    mail = import_mail(build_mail("Hello", ticket=TICKET_PDF))

    owner.delete(f"/inbound-mails/{mail['id']}")

    assert (get_mail_import(owner)["unrecognizedCount"], adapters.object_store.list_keys()) == (0, [])
