import uuid
from datetime import date, datetime

import pytest

from farewing.accounts.schemas import TravellerSummary
from farewing.bookings.requirements import (
    build_flight_requirements,
    compute_latest_birth_date,
    find_traveller_errors,
)
from farewing.locations.service import get_location
from farewing.providers.flight_offers import FlightQuery
from farewing.trips.drafts import FlightDraft, build_segment_location
from tests.bookings.factories import build_local_search, get_future_date


def build_flight(origin, destination, start, end):
    return FlightDraft(
        carrier="UA",
        number=1,
        start_at=datetime.fromisoformat(start),
        end_at=datetime.fromisoformat(end),
        start_location=build_segment_location(get_location(origin)),
        end_location=build_segment_location(get_location(destination)),
    )


def build_round_trip(destination="FCO"):
    return [
        build_flight("BOS", destination, "2027-03-09T18:00", "2027-03-10T08:00"),
        build_flight(destination, "BOS", "2027-03-16T23:00", "2027-03-17T06:00"),
    ]


def build_requirements(flights, adults=1, children=0, infants=0):
    query = FlightQuery.model_construct(adults=adults, children=children, infants=infants)
    return build_flight_requirements(query, flights)


def build_traveller(birth_date=date(1991, 4, 18), passport_expiry=date(2031, 5, 20)):
    return TravellerSummary.model_construct(
        id=uuid.uuid4(), first_name="Maya", birth_date=birth_date, passport_expiry=passport_expiry
    )


def test_domestic_flight_needs_no_passport():
    requirements = build_requirements(build_round_trip("SFO"))

    assert find_traveller_errors(requirements, [build_traveller(passport_expiry=None)]) == {}


def test_connection_abroad_needs_a_passport():
    flights = [
        build_flight("BOS", "YYZ", "2027-03-09T08:00", "2027-03-09T10:00"),
        build_flight("YYZ", "SEA", "2027-03-09T12:00", "2027-03-09T14:00"),
    ]

    assert build_requirements(flights).passport_valid_through == date(2027, 3, 9)


@pytest.mark.parametrize(("expiry", "error_count"), [(date(2027, 3, 16), 1), (date(2027, 3, 17), 0)])
def test_passport_must_be_valid_on_the_day_of_the_last_landing(expiry, error_count):
    requirements = build_requirements(build_round_trip())

    assert len(find_traveller_errors(requirements, [build_traveller(passport_expiry=expiry)])) == error_count


def test_one_traveller_cannot_fill_two_slots():
    requirements = build_requirements(build_round_trip(), adults=2)

    errors = find_traveller_errors(requirements, [build_traveller()] * 2)

    assert errors == {"travellerIds": "Choose 2 different travellers."}


@pytest.mark.parametrize(("birth_date", "error_count"), [(date(2025, 3, 16), 1), (date(2025, 3, 17), 0)])
def test_infant_must_be_under_two_on_the_last_flight(birth_date, error_count):
    requirements = build_requirements(build_round_trip(), infants=1)

    errors = find_traveller_errors(requirements, [build_traveller(), build_traveller(birth_date)])

    assert len(errors) == error_count


def test_adult_cannot_travel_on_a_child_fare():
    requirements = build_requirements(build_round_trip(), children=1)

    assert list(find_traveller_errors(requirements, [build_traveller(), build_traveller()])) == [
        "travellerIds.1"
    ]


def test_age_on_a_leap_day_counts_from_february_28():
    assert compute_latest_birth_date(18, date(2028, 2, 29)) == date(2010, 2, 28)


@pytest.mark.parametrize(("age", "status_code"), [(22, 422), (26, 200)])
def test_young_driver_cannot_use_a_price_for_age_30(customer, age, status_code):
    customer.add_traveller(birthDate=get_future_date(-366 * age))
    offer = customer.find_offer(build_local_search("car", driverAge=30), "drivano")

    assert customer.post_booking(customer.build_booking_request(offer)).status_code == status_code
