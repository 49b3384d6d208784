from datetime import timedelta

import pytest

from farewing.flight_status.poll_schedule import compute_next_poll_time
from tests.flight_status.factories import ARRIVAL_AT, DEPARTURE_AT, build_status


def compute_interval(status, now):
    next_poll_at = compute_next_poll_time(DEPARTURE_AT.date(), status, now)
    return next_poll_at and next_poll_at - now


@pytest.mark.parametrize(
    ("hours_to_departure", "expected_interval"),
    [
        (240, timedelta(days=1)),
        (30, timedelta(hours=6)),
        (24, timedelta(minutes=5)),
        (0, timedelta(minutes=5)),
    ],
)
def test_interval_before_departure(hours_to_departure, expected_interval):
    assert (
        compute_interval(build_status(), DEPARTURE_AT - timedelta(hours=hours_to_departure))
        == expected_interval
    )


@pytest.mark.parametrize(("minutes", "expected_interval"), [(59, timedelta(minutes=5)), (60, None)])
def test_polling_ends_one_hour_after_landing(minutes, expected_interval):
    assert (
        compute_interval(build_status(state="landed"), ARRIVAL_AT + timedelta(minutes=minutes))
        == expected_interval
    )


def test_overdue_flight_is_still_polled():
    assert compute_interval(build_status(state="airborne"), ARRIVAL_AT + timedelta(hours=2)) == timedelta(
        minutes=5
    )


def test_polling_of_a_flight_without_status_ends():
    assert compute_interval(None, DEPARTURE_AT + timedelta(days=3)) is None
