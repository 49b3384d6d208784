from datetime import timedelta

from farewing.flight_status.merging import merge_status
from farewing.providers.flight_status import GateTimes
from tests.flight_status.factories import DEPARTURE_AT, build_status


def test_out_of_order_reply_is_ignored():
    stored = build_status(dep_gate="C17", updated_at=DEPARTURE_AT)
    incoming = build_status(dep_gate="C12", updated_at=DEPARTURE_AT - timedelta(seconds=1))

    assert merge_status(stored, incoming).dep_gate == "C17"


def test_empty_fields_keep_their_stored_values():
    merged = merge_status(build_status(dep_gate="C17", baggage_belt="7"), build_status(dep_gate=" "))

    assert (merged.dep_gate, merged.baggage_belt) == ("C17", "7")


def test_reply_without_an_estimate_keeps_the_delay():
    merged = merge_status(build_status(40), build_status(departure=GateTimes(scheduled_at=DEPARTURE_AT)))

    assert merged.departure.estimated_at == DEPARTURE_AT + timedelta(minutes=40)


def test_diversion_drops_the_gate_at_the_planned_destination():
    merged = merge_status(build_status(arr_gate="N43"), build_status(state="diverted", diverted_to="OPO"))

    assert merged.arr_gate is None


def test_landing_keeps_the_diversion_airport():
    merged = merge_status(build_status(state="diverted", diverted_to="OPO"), build_status(state="landed"))

    assert merged.diverted_to == "OPO"
