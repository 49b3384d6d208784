from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_trips import build_current_booking, seed_sample_trips
from farewing.trips.models import Trip

NOW = datetime(2027, 3, 1, 15, 45, tzinfo=UTC)


@pytest.mark.parametrize("month", [1, 7])
def test_a_sample_flight_is_in_the_air_at_every_hour(month):
    for hour in range(24):
        now = NOW.replace(month=month, hour=hour)

        flight = build_current_booking(now).segments[-1]

        assert flight.start_at < now < flight.end_at - timedelta(hours=1)


def test_seeding_twice_changes_nothing(context, list_rows):
    seed_sample_trips(context, NOW)
    trip_ids = {trip.id for trip in list_rows(Trip)}

    seed_sample_trips(context, NOW)

    assert {trip.id for trip in list_rows(Trip)} == trip_ids


def test_seeding_on_a_later_day_moves_the_trips(context, list_rows):
    seed_sample_trips(context, NOW)

    seed_sample_trips(context, NOW + timedelta(days=3))

    trips = list_rows(Trip)
    assert len(trips) == 7
    assert [str(trip.start_date) for trip in trips if trip.title == "Rome"] == ["2027-03-08"]
