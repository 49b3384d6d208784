from datetime import datetime

import pytest

from farewing.connections.estimate import estimate_connection
from farewing.connections.later_flights import build_replacement_search
from farewing.connections.layover_rules import (
    build_current_connection,
    has_become_unlikely,
    has_separate_tickets,
    list_estimable_layovers,
)
from tests.flight_status.factories import build_status
from tests.trips.factories import build_flight
from tests.trips.live_factories import build_connecting_flight, build_live_trip

JOURNEY = [build_flight(), build_connecting_flight()]


def list_layovers(*bookings, statuses=()):
    return list_estimable_layovers(build_live_trip(*bookings, statuses=statuses).flights)


def is_notified(outbound, delay_minutes):
    [layover] = list_layovers([build_flight(), outbound], statuses=[build_status(delay_minutes)])
    return has_become_unlikely(layover, estimate_connection(build_current_connection(layover)))


def build_search(flight_index, delay_minutes=0, now="2027-03-09T12:00Z"):
    flights = build_live_trip(JOURNEY, statuses=[build_status(delay_minutes)]).flights
    return build_replacement_search(flights[flight_index], flights, datetime.fromisoformat(now))


@pytest.mark.parametrize(
    "outbound",
    [
        pytest.param(
            build_flight("TP832", "LIS-FCO", "2027-03-11T07:35", "2027-03-11T11:30"), id="26 hours later"
        ),
        pytest.param(build_flight("TP217", "LIS-BOS", "2027-03-10T18:00", "2027-03-10T21:00"), id="day trip"),
        pytest.param(build_connecting_flight(traveller_names=["Jonas Berg"]), id="other traveller"),
    ],
)
def test_flights_that_do_not_connect(outbound):
    assert list_layovers(build_flight(traveller_names=["Maya Lee"]), outbound) == []


@pytest.mark.parametrize("fields", [{"state": "cancelled"}, {"state": "diverted", "diverted_to": "MAD"}])
def test_flight_that_does_not_reach_the_airport_has_no_layover(fields):
    assert list_layovers(JOURNEY, statuses=[build_status(**fields)]) == []


def test_status_of_another_route_is_ignored():
    [layover] = list_layovers(JOURNEY, statuses=[build_status(delay_minutes=90, destination="OPO")])

    assert layover.inbound.current == layover.inbound.booked


@pytest.mark.parametrize(("outbound_code", "expected"), [("ZZ91PL", True), ("k7qx2m", False), (None, False)])
def test_two_bookings_on_one_airline_are_separate_tickets_only_with_two_references(outbound_code, expected):
    [layover] = list_layovers(
        build_flight(confirmation_code="K7QX2M"), build_connecting_flight(confirmation_code=outbound_code)
    )

    assert has_separate_tickets(layover) is expected


@pytest.mark.parametrize("is_self_transfer", [True, False])
def test_one_booking_has_separate_tickets_only_if_sold_as_a_self_transfer(is_self_transfer):
    [layover] = list_layovers([build_flight(), build_connecting_flight(is_self_transfer=is_self_transfer)])

    assert has_separate_tickets(layover) is is_self_transfer


@pytest.mark.parametrize(("delay_minutes", "expected"), [(0, False), (65, False), (66, True), (200, True)])
def test_connection_becomes_unlikely_more_than_10_minutes_below_the_estimate(delay_minutes, expected):
    assert is_notified(build_connecting_flight(), delay_minutes) is expected


@pytest.mark.parametrize(("delay_minutes", "expected"), [(0, False), (9, False), (10, True)])
def test_connection_that_was_booked_too_short_is_notified_only_when_it_shrinks(delay_minutes, expected):
    outbound = build_flight("TP830", "LIS-FCO", "2027-03-10T06:15", "2027-03-10T10:15")

    assert is_notified(outbound, delay_minutes) is expected


def test_search_for_a_first_flight_goes_to_the_end_of_the_journey():
    search = build_search(flight_index=0)

    assert (search.origin.code, search.destination.code) == ("BOS", "FCO")


def test_search_starts_when_the_traveller_can_reach_a_gate():
    assert (
        build_search(flight_index=1, delay_minutes=77).departs_after.isoformat()
        == "2027-03-10T07:52:00+00:00"
    )


def test_search_opened_later_starts_45_minutes_from_now():
    search = build_search(flight_index=1, now="2027-03-11T09:00Z")

    assert search.departs_after.isoformat() == "2027-03-11T09:45:00+00:00"


def test_search_late_in_the_evening_is_for_the_next_day():
    assert build_search(flight_index=0, now="2027-03-09T21:00-05:00").date.isoformat() == "2027-03-10"
