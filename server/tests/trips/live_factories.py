import uuid

from farewing.trips.live_trips import LiveTrip, Stay, build_live_flight
from tests.trips.factories import build_flight


def build_connecting_flight(**fields):
    """Leaves Lisbon 115 minutes after the default flight lands."""
    return build_flight("TP832", "LIS-FCO", "2027-03-10T07:30", "2027-03-10T11:30", **fields)


def build_live_trip(*bookings, statuses=()):
    """Each of `bookings` is a segment draft or a list of them."""
    statuses_by_key = {status.list_flight_keys()[0]: status for status in statuses}
    segments = [
        (uuid.UUID(int=index), draft)
        for index, booking in enumerate(bookings)
        for draft in (booking if isinstance(booking, list) else [booking])
    ]
    trip = LiveTrip(uuid.uuid4(), uuid.uuid4())
    for booking_id, draft in sorted(segments, key=lambda segment: segment[1].start_at):
        if draft.kind == "flight":
            status = statuses_by_key.get(draft.list_flight_keys()[0])
            trip.booked_flights.append(build_live_flight(uuid.uuid4(), booking_id, draft, status))
        else:
            stays = trip.hotels if draft.kind == "hotel" else trip.cars
            stays.append(Stay(uuid.uuid4(), booking_id, draft))
    return trip
