"""Pure rules for the time that a connection needs. The app and the push both use their result."""

from collections.abc import Sequence
from dataclasses import dataclass

from farewing.airports.schemas import GateWalk
from farewing.connections.borders import Formalities, determine_formalities
from farewing.connections.schemas import Connection, ConnectionEstimate, ConnectionStep
from farewing.locations.distance import compute_distance_km
from farewing.locations.service import get_location
from farewing.providers.security_waits import CheckpointWait

DEPLANING_MINUTES = 10
ENTRY_CONTROL_MINUTES = 20
US_ENTRY_CONTROL_MINUTES = 35
EXIT_CONTROL_MINUTES = 15
BAG_RECHECK_MINUTES = 45
US_BAG_RECHECK_MINUTES = 15
AIRPORT_CHANGE_BASE_MINUTES = 40
AIRPORT_CHANGE_MINUTES_PER_KM = 1
SECURITY_MINUTES = 15
WALK_MINUTES = 15
TERMINAL_CHANGE_MINUTES = 25
GATE_CLOSING_MINUTES = 15

COMFORT_MARGIN_MINUTES = 15
# Airlines sell connections slightly below the estimate, and a passenger who hurries makes them.
TOLERATED_SHORTFALL_MINUTES = 10


@dataclass(frozen=True)
class AirportConditions:
    gate_walk: GateWalk | None = None
    # At the departure airport. Empty unless they are current at the time of the connection.
    security_waits: Sequence[CheckpointWait] = ()


TYPICAL_CONDITIONS = AirportConditions()


def estimate_passport_control(formalities: Formalities) -> ConnectionStep:
    minutes = EXIT_CONTROL_MINUTES if formalities.has_exit_control else 0
    if formalities.has_entry_control:
        minutes += US_ENTRY_CONTROL_MINUTES if formalities.enters_united_states else ENTRY_CONTROL_MINUTES
    return ConnectionStep(kind="passportControl", minutes=minutes)


def estimate_airport_change(connection: Connection) -> ConnectionStep:
    distance_km = compute_distance_km(
        get_location(connection.arrival_airport), get_location(connection.departure_airport)
    )
    minutes = AIRPORT_CHANGE_BASE_MINUTES + AIRPORT_CHANGE_MINUTES_PER_KM * distance_km
    return ConnectionStep(kind="airportChange", minutes=5 * round(minutes / 5))


def estimate_security(
    waits: Sequence[CheckpointWait], checkpoint: str | None, terminal: str | None
) -> ConnectionStep:
    """Use the wait at `checkpoint`, or else the longest wait that can apply to `terminal`."""
    matching_waits = [wait for wait in waits if wait.checkpoint == checkpoint] or [
        wait for wait in waits if terminal is None or wait.terminal in (None, terminal)
    ]
    minutes = max((wait.minutes for wait in matching_waits), default=SECURITY_MINUTES)
    return ConnectionStep(kind="security", minutes=minutes, is_measured=bool(matching_waits))


def estimate_walk(connection: Connection, gate_walk: GateWalk | None) -> ConnectionStep:
    if gate_walk:
        return ConnectionStep(kind="walk", minutes=gate_walk.walk_minutes, is_measured=True)
    known_terminals = {connection.arrival_terminal, connection.departure_terminal} - {None}
    changes_terminal = len(known_terminals) > 1 and connection.arrival_airport == connection.departure_airport
    return ConnectionStep(kind="walk", minutes=TERMINAL_CHANGE_MINUTES if changes_terminal else WALK_MINUTES)


def list_steps(connection: Connection, conditions: AirportConditions) -> list[ConnectionStep]:
    changes_airport = connection.arrival_airport != connection.departure_airport
    checks_in_again = connection.is_self_transfer or changes_airport
    formalities = determine_formalities(connection, goes_landside=checks_in_again)
    collects_bags = checks_in_again or formalities.enters_united_states
    # The mapped route joins the gates directly, without baggage claim.
    gate_walk = None if collects_bags else conditions.gate_walk
    checkpoint = gate_walk.checkpoint if gate_walk else None

    steps = [ConnectionStep(kind="deplaning", minutes=DEPLANING_MINUTES)]
    if formalities.has_entry_control or formalities.has_exit_control:
        steps.append(estimate_passport_control(formalities))
    if collects_bags:
        bag_minutes = BAG_RECHECK_MINUTES if checks_in_again else US_BAG_RECHECK_MINUTES
        steps.append(ConnectionStep(kind="bagRecheck", minutes=bag_minutes))
    if changes_airport:
        steps.append(estimate_airport_change(connection))
    if collects_bags or formalities.has_transfer_screening or checkpoint:
        steps.append(estimate_security(conditions.security_waits, checkpoint, connection.departure_terminal))
    steps.append(estimate_walk(connection, gate_walk))
    steps.append(ConnectionStep(kind="gateClosing", minutes=GATE_CLOSING_MINUTES))
    return steps


def estimate_connection(
    connection: Connection, conditions: AirportConditions = TYPICAL_CONDITIONS
) -> ConnectionEstimate:
    steps = list_steps(connection, conditions)
    required_minutes = sum(step.minutes for step in steps)
    return ConnectionEstimate(
        steps=steps,
        required_minutes=required_minutes,
        min_comfortable_minutes=required_minutes + COMFORT_MARGIN_MINUTES,
        min_likely_minutes=required_minutes - TOLERATED_SHORTFALL_MINUTES,
        is_self_transfer=connection.is_self_transfer,
    )
