import uuid
from datetime import date, datetime

from farewing.accounts.models import Traveller
from farewing.locations.service import get_location
from farewing.trip_checks.rules import check_trip
from farewing.trips.drafts import CarDraft, build_segment_location
from tests.trips.factories import build_flight, build_hotel, build_return_flight
from tests.trips.live_factories import build_live_trip

# Lands in Lisbon at 05:35 on March 10, and leaves at 11:00 on March 16.
ROUND_TRIP = [build_flight(), build_return_flight()]
HOTEL = build_hotel("2027-03-10", "2027-03-16")


def build_location(code):
    return build_segment_location(get_location(code))


def build_car(pickup="2027-03-10T07:00", drop_off="2027-03-13T10:00", code="LIS", **fields):
    location = build_location(code)
    return CarDraft(
        name="Strada",
        start_at=pickup,
        end_at=drop_off,
        start_location=location,
        end_location=location,
        **fields,
    )


def build_traveller(passport_expiry, first_name="Maya"):
    expiry_date = passport_expiry and date.fromisoformat(passport_expiry)
    return Traveller(id=uuid.uuid4(), first_name=first_name, last_name="Lee", passport_expiry=expiry_date)


def list_checks(*bookings, statuses=(), travellers=(), now="2027-03-01T12:00Z"):
    trip = build_live_trip(*bookings, statuses=statuses)
    return check_trip(trip, travellers, "Maya Lee", datetime.fromisoformat(now))


def list_kinds(*bookings, **options):
    return [check.kind for check in list_checks(*bookings, **options)]
