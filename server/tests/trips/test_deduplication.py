from concurrent.futures import ThreadPoolExecutor
from itertools import permutations

import pytest

from farewing.trips.booking_import import add_booking
from farewing.trips.changes import change_trips
from farewing.trips.drafts import SegmentLocation
from farewing.trips.models import Booking, Segment, Trip
from tests.trips.factories import build_draft, build_flight, build_hotel, build_return_flight


def confirm_checkout(context, user_id, draft):
    with context.database.begin() as session:
        pending_booking = Booking(user_id=user_id, kind="flight", source="inApp", status="pending")
        session.add(pending_booking)
    with change_trips(context, user_id) as session:
        add_booking(session, user_id, draft, session.get_one(Booking, pending_booking.id))
    return pending_booking.id


def test_booking_from_checkout_forwarding_and_gmail_is_stored_once(context, user_id, add_draft, list_rows):
    booking_id = confirm_checkout(context, user_id, build_draft(build_flight(), source="inApp"))

    add_draft(build_draft(build_flight(), source="email", code="k7qx-2m"))
    add_draft(build_draft(build_flight(), source="gmail", code=None))

    assert [(booking.id, booking.status) for booking in list_rows(Booking)] == [(booking_id, "confirmed")]
    assert len(list_rows(Segment)) == 1


def test_checkout_replaces_its_confirmation_that_arrived_first(context, user_id, add_draft, list_rows):
    add_draft(build_draft(build_flight()))

    booking_id = confirm_checkout(context, user_id, build_draft(build_flight(), source="inApp"))

    assert [booking.id for booking in list_rows(Booking)] == [booking_id]
    assert [segment.booking_id for segment in list_rows(Segment)] == [booking_id]


def test_concurrent_imports_create_one_booking_and_one_trip(add_draft, list_rows):
    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(add_draft, [build_draft(build_flight())] * 4))

    assert sorted(result.outcome for result in results) == ["created", "unchanged", "unchanged", "unchanged"]
    assert len(list_rows(Trip)) == 1


def test_two_flights_on_one_route_and_day_stay_two(add_draft):
    add_draft(build_draft(build_flight("TP218"), code=None))

    assert add_draft(build_draft(build_flight("TP216"), code=None)).outcome == "created"


def test_one_flight_booked_separately_by_two_travellers_stays_two(add_draft):
    add_draft(build_draft(build_flight(traveller_names=["Maya Lee"]), code="AAA111", provider_name="TAP"))

    result = add_draft(build_draft(build_flight(traveller_names=["Jonas Lee"]), code="BBB222"))

    assert result.outcome == "created"


def test_traveller_names_are_collected_once_each(add_draft):
    add_draft(build_draft(build_flight(traveller_names=["Maya Lee"])))

    result = add_draft(build_draft(build_flight(traveller_names=["LEE/MAYA MS", "Jonas Lee"]), issue_day=2))

    assert result.booking.segments[0].read_draft().traveller_names == ["Maya Lee", "Jonas Lee"]


def test_codeshare_is_one_flight_with_both_numbers(add_draft):
    add_draft(build_draft(build_flight("UA8840", operating_carrier="LH", operating_number=400), code=None))

    (segment,) = add_draft(build_draft(build_flight("LH400"), code=None, issue_day=2)).booking.segments

    assert segment.read_draft().list_flight_keys() == ["LH400-2027-03-09-BOS", "UA8840-2027-03-09-BOS"]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_confirmation_change_and_cancellation_give_one_result_in_any_order(add_draft, list_rows, order):
    drafts = [
        build_draft(build_flight(), issue_day=1),
        build_draft(build_flight("TP216", start="2027-03-11T10:00", end="2027-03-11T21:30"), issue_day=2),
        build_draft(is_cancelled=True, issue_day=3),
    ]

    for index in order:
        add_draft(drafts[index])

    assert [booking.status for booking in list_rows(Booking)] == ["cancelled"]
    assert [segment.flight_key for segment in list_rows(Segment)] == ["TP216-2027-03-11-BOS"]


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_rerouted_outbound_journey_leaves_the_return_flight(add_draft, order):
    drafts = [
        build_draft(build_flight(), build_return_flight(), issue_day=1),
        build_draft(
            build_flight("IB6166", "BOS-MAD", "2027-03-09T17:00", "2027-03-10T06:00"),
            build_flight("IB3100", "MAD-LIS", "2027-03-10T08:00", "2027-03-10T08:20"),
            issue_day=2,
        ),
    ]

    results = [add_draft(drafts[index]) for index in order]

    assert [segment.read_draft().number for segment in results[-1].booking.segments] == [6166, 3100, 217]


@pytest.mark.parametrize(("flight_number", "expected"), [("TP218", ("C", "30C")), ("DL124", (None, None))])
def test_terminal_and_seat_are_kept_only_for_the_same_flight(add_draft, flight_number, expected):
    add_draft(build_draft(build_flight("TP218", departure_terminal="C", seat="30C")))

    (segment,) = add_draft(build_draft(build_flight(flight_number), issue_day=2)).booking.segments

    assert (segment.read_draft().departure_terminal, segment.read_draft().seat) == expected


def test_each_leg_keeps_its_own_confirmation_code(add_draft):
    result = add_draft(build_draft(build_flight(), build_return_flight(confirmation_code="ZZ9PLR")))

    codes = [segment.read_draft().confirmation_code for segment in result.booking.segments]
    assert codes == ["K7QX2M", "ZZ9PLR"]


def test_cancelling_the_code_of_one_leg_leaves_the_other(add_draft):
    add_draft(build_draft(build_flight(), build_return_flight(confirmation_code="ZZ9PLR")))

    booking = add_draft(build_draft(code="ZZ9PLR", is_cancelled=True, issue_day=2)).booking

    assert [segment.is_cancelled for segment in booking.segments] == [False, True]
    assert booking.status == "confirmed"


def test_hotel_booked_again_survives_the_cancellation_of_the_first_booking(add_draft, list_rows):
    add_draft(build_draft(build_hotel(), code="1001", issue_day=1))
    add_draft(build_draft(build_hotel(), code="2002", issue_day=2))

    add_draft(build_draft(code="1001", is_cancelled=True, issue_day=3))

    statuses = {booking.confirmation_code: booking.status for booking in list_rows(Booking)}
    assert statuses == {"1001": "cancelled", "2002": "confirmed"}


def test_confirmation_code_reused_years_later_is_a_new_booking(add_draft):
    add_draft(build_draft(build_flight(start="2024-03-09T18:05", end="2024-03-10T05:35")))

    assert add_draft(build_draft(build_flight(), issue_day=2)).outcome == "created"


def test_message_without_a_town_keeps_the_known_time_zone(add_draft):
    add_draft(build_draft(build_hotel("2027-07-10", "2027-07-15")))

    result = add_draft(
        build_draft(build_hotel("2027-07-11", "2027-07-15", location=SegmentLocation()), issue_day=2)
    )

    assert result.booking.segments[0].start_at.isoformat() == "2027-07-11T15:00:00+01:00"


def test_agency_and_airline_confirmations_of_one_flight_are_one_booking(add_draft):
    add_draft(build_draft(build_flight(), code="7301554", provider_name="Expedia"))

    result = add_draft(build_draft(build_flight(), code="K7QX2M", provider_name="TAP", issue_day=2))

    assert result.booking.reference_keys == ["7301554", "K7QX2M"]
