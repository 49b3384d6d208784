import datetime
import uuid
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from farewing.locations.flight_numbers import parse_flight_key
from farewing.locations.schemas import Airline, Location
from farewing.providers.flight_status import FlightStatusFields
from farewing.schemas import ApiModel, LocationCode, UserText


def require_flight_key(text: str) -> str:
    if parse_flight_key(text) is None:
        raise ValueError("We don't recognize that flight.")
    return text


FlightKeyText = Annotated[
    str, StringConstraints(to_upper=True, max_length=32), AfterValidator(require_flight_key)
]


class PreviousValues(ApiModel):
    """What each field held before its latest change. Null for a field that has had only one value."""

    dep_terminal: str | None = None
    dep_gate: str | None = None
    arr_terminal: str | None = None
    arr_gate: str | None = None
    baggage_belt: str | None = None
    scheduled_departure_at: datetime.datetime | None = None
    scheduled_arrival_at: datetime.datetime | None = None


class FlightStatus(FlightStatusFields):
    """One leg of an operating flight. Departure and arrival times have the UTC offset of their airport."""

    flight_key: str
    flight_keys: list[str] = Field(description="`flightKey` and the keys of the codeshares.")
    revision: int = Field(description="Of two statuses of a flight, the newer has the higher revision.")
    airline: Airline
    origin: Location
    destination: Location
    diverted_to: Location | None
    delay_min: int = Field(
        description="Of the departure until the aircraft leaves, then of the arrival. Negative if early."
    )
    previous: PreviousValues


class FlightStatuses(ApiModel):
    statuses: dict[str, FlightStatus] = Field(description="By requested key. A key with no status is absent.")


class FlightSearchParameters(ApiModel):
    """Either `flightNumber`, or `airline` with `origin` and `destination`."""

    date: datetime.date = Field(description="Of departure, local to the origin.")
    flight_number: str | None = Field(default=None, max_length=20)
    airline: str | None = Field(default=None, max_length=60, description="IATA code, ICAO code or name.")
    origin: LocationCode | None = None
    destination: LocationCode | None = None


class FlightMatch(ApiModel):
    flight_key: str = Field(description="Under the searched airline, which may be a codeshare partner.")
    status: FlightStatus


class TrackFlightRequest(ApiModel):
    flight_key: FlightKeyText
    label: Annotated[UserText, Field(max_length=40)] = ""


class TrackedFlight(ApiModel):
    id: uuid.UUID
    flight_key: str
    label: str
    status: FlightStatus
