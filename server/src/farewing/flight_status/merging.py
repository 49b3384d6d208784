"""Pure rules that combine a stored status with a provider's reply."""

from farewing.flight_status.schemas import PreviousValues
from farewing.providers.flight_status import GateTimes, ProviderFlightStatus

DEPARTURE_FIELDS = ("dep_terminal", "dep_gate")
ARRIVAL_FIELDS = ("arr_terminal", "arr_gate", "baggage_belt")


def merge_times(stored: GateTimes, incoming: GateTimes) -> GateTimes:
    has_update = incoming.estimated_at or incoming.actual_at or incoming.scheduled_at != stored.scheduled_at
    return incoming if has_update else stored


def merge_status(stored: ProviderFlightStatus, incoming: ProviderFlightStatus) -> ProviderFlightStatus:
    """Ignore an older reply. From a newer one, take every field that it does not leave empty."""
    if incoming.updated_at < stored.updated_at:
        return stored
    merged = incoming.model_copy()
    merged.departure = merge_times(stored.departure, incoming.departure)
    retained_fields = ["codeshares", "aircraft", *DEPARTURE_FIELDS]
    if incoming.state in ("diverted", "landed"):
        merged.diverted_to = incoming.diverted_to or stored.diverted_to
    if merged.diverted_to == stored.diverted_to:
        merged.arrival = merge_times(stored.arrival, incoming.arrival)
        retained_fields += ARRIVAL_FIELDS
    return merged.model_copy(
        update={name: getattr(stored, name) for name in retained_fields if not getattr(incoming, name)}
    )


def update_previous_values(
    values: PreviousValues, previous: ProviderFlightStatus, current: ProviderFlightStatus
) -> PreviousValues:
    update = {
        name: getattr(previous, name)
        for name in (*DEPARTURE_FIELDS, *ARRIVAL_FIELDS)
        if getattr(previous, name) != getattr(current, name)
    }
    if previous.diverted_to != current.diverted_to:
        update |= dict.fromkeys(ARRIVAL_FIELDS)
    if previous.departure.scheduled_at != current.departure.scheduled_at:
        update["scheduled_departure_at"] = previous.departure.scheduled_at
    if previous.arrival.scheduled_at != current.arrival.scheduled_at:
        update["scheduled_arrival_at"] = previous.arrival.scheduled_at
    return values.model_copy(update=update)
