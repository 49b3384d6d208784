import pytest

from tests.mail.extraction.attachments import build_flight_reservation, build_json_ld
from tests.mail.extraction.messages import FLIGHT_SUMMARY, build_message, extract_message, extract_summaries


def test_flight_repeated_per_passenger_is_one_segment_with_both_names():
    reservations = [
        build_flight_reservation(underName={"name": name}) for name in ("Robin Sample", "SAMPLE/KIM MR")
    ]
    message = build_message(html=build_json_ld(*reservations))

    assert extract_summaries(message) == [FLIGHT_SUMMARY]
    assert extract_message(message).traveller_names == ("Robin Sample", "Kim Sample")


def test_invalid_json_is_repaired():
    html = build_json_ld(build_flight_reservation()).replace('"}', '",}')

    assert extract_summaries(build_message(html=html)) == [FLIGHT_SUMMARY]


def test_local_times_marked_as_utc_are_not_converted():
    html = build_json_ld(build_flight_reservation("2026-05-14T09:45:00Z", "2026-05-14T13:00:00Z"))

    assert extract_summaries(build_message(html=html)) == [FLIGHT_SUMMARY]


def test_true_utc_times_are_converted():
    html = build_json_ld(build_flight_reservation("2026-05-14T08:45:00Z", "2026-05-14T20:00:00Z"))

    assert extract_summaries(build_message(html=html)) == [FLIGHT_SUMMARY]


def test_text_adds_the_flight_that_markup_omits():
    html = build_json_ld(build_flight_reservation()) + "<p>BA 268, 28 May 2026, LAX 21:35, LHR 16:05</p>"

    assert extract_summaries(build_message(html=html)) == [
        FLIGHT_SUMMARY,
        "BA268 LAX LHR 2026-05-28T21:35 2026-05-29T16:05",
    ]


def test_markup_decides_the_date_of_a_flight_that_the_text_also_shows():
    html = (
        build_json_ld(build_flight_reservation()) + "<p>2 March 2026</p><p>BA 283, LHR 09:45, LAX 13:00</p>"
    )

    assert extract_summaries(build_message(html=html)) == [FLIGHT_SUMMARY]


def test_flight_to_unknown_airport_is_dropped():
    html = build_json_ld(build_flight_reservation()).replace("LAX", "Q9Z")

    assert extract_summaries(build_message(html=html)) == []


def test_cancelled_status_makes_a_cancellation():
    reservation = build_flight_reservation(reservationStatus="https://schema.org/ReservationCancelled")

    extraction = extract_message(build_message(html=build_json_ld(reservation)))

    assert (extraction.is_cancellation, extraction.confirmation_code, extraction.segments) == (
        True,
        "K7PQ2M",
        (),
    )


@pytest.mark.parametrize(("day", "expected_count"), [("2026-05-21", 1), ("2026-05-14", 0)])
def test_cancelled_flight_beside_a_confirmed_one_counts_unless_it_is_the_same(day, expected_count):
    cancelled = build_flight_reservation(f"{day}T09:45", f"{day}T13:00", reservationStatus="Cancelled")

    extraction = extract_message(build_message(html=build_json_ld(build_flight_reservation(), cancelled)))

    assert (len(extraction.segments), len(extraction.cancelled_segments)) == (1, expected_count)


def test_microdata_gives_a_hotel_with_its_city():
    html = """
    <div itemscope itemtype="http://schema.org/LodgingReservation">
      <div itemprop="reservationFor" itemscope>
        <b itemprop="name">Hotel Ribeira</b><meta itemprop="address" content="Rua Nova 4, Lisboa, Portugal">
      </div>
      <meta itemprop="checkinDate" content="2026-05-14"><meta itemprop="checkoutDate" content="2026-05-17">
    </div>"""

    [hotel] = extract_message(build_message(html=html)).segments

    assert (hotel.name, hotel.location_code, hotel.end.isoformat()) == ("Hotel Ribeira", "LIS", "2026-05-17")


def test_json_ld_gives_a_car():
    reservation = {
        "@type": "RentalCarReservation",
        "pickupTime": "2026-05-14T10:00:00+02:00",
        "dropoffTime": "2026-05-17T18:00:00+02:00",
    }

    assert extract_summaries(build_message(html=build_json_ld(reservation))) == [
        "car 2026-05-14T10:00 2026-05-17T18:00"
    ]


def test_stay_that_ends_before_it_starts_is_dropped():
    reservation = {"@type": "LodgingReservation", "checkinDate": "2026-05-17", "checkoutDate": "2026-05-14"}

    assert extract_summaries(build_message(html=build_json_ld(reservation))) == []
