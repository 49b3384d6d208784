"""Moves a flight to a stage of its day. The app's countdowns use the real clock, so the schedule moves."""

from datetime import datetime, timedelta
from typing import Literal

from dev.flight_status.simulation import BOARDING_DURATION
from farewing.providers.flight_status import FlightStatusFields

FlightStage = Literal["scheduled", "boarding", "departed", "airborne", "landed"]

SCHEDULED_LEAD_TIME = timedelta(hours=3)


def compute_stage_shift_minutes(status: FlightStatusFields, stage: FlightStage, now: datetime) -> int:
    """Return the minutes to add to the times of `status`, so that the flight is at `stage` at `now`."""
    departure_at, arrival_at = status.departure.expected_at, status.arrival.expected_at
    stage_times = {
        "scheduled": departure_at - SCHEDULED_LEAD_TIME,
        "boarding": departure_at - BOARDING_DURATION,
        "departed": departure_at,
        "airborne": departure_at + (arrival_at - departure_at) / 2,
        "landed": arrival_at,
    }
    return (now - stage_times[stage]) // timedelta(minutes=1)
