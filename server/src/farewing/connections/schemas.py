import datetime
import uuid
from typing import Literal

from pydantic import Field

from farewing.locations.schemas import Location
from farewing.providers.flight_status import AirportCode, FlightTime
from farewing.schemas import ApiModel, Cabin

StepKind = Literal[
    "deplaning", "passportControl", "bagRecheck", "airportChange", "security", "walk", "gateClosing"
]


class ConnectionQuery(ApiModel):
    origin: AirportCode = Field(description="Where the inbound flight starts.")
    arrival_airport: AirportCode
    departure_airport: AirportCode
    destination: AirportCode = Field(description="Where the outbound flight ends.")
    arrival_at: FlightTime
    is_self_transfer: bool = False


class Connection(ConnectionQuery):
    """A ConnectionQuery with what is known only about booked flights."""

    # A typed-in flight can predate the lower limit of FlightTime.
    arrival_at: datetime.datetime
    arrival_terminal: str | None = None
    arrival_gate: str | None = None
    departure_terminal: str | None = None
    departure_gate: str | None = None


class ConnectionStep(ApiModel):
    kind: StepKind
    minutes: int
    is_measured: bool = Field(
        default=False, description="From the current security wait or the terminal map, not a typical value."
    )


class ConnectionEstimate(ApiModel):
    """Independent of the layover's length, so that a cached estimate stays valid after a delay."""

    steps: list[ConnectionStep]
    required_minutes: int = Field(description="The sum of `steps`.")
    min_comfortable_minutes: int = Field(description="A shorter layover leaves little time to spare.")
    min_likely_minutes: int = Field(description="With a shorter layover the connection is unlikely.")
    is_self_transfer: bool


class TripConnection(ApiModel):
    inbound_segment_id: uuid.UUID
    outbound_segment_id: uuid.UUID
    estimate: ConnectionEstimate


class LaterFlightSearch(ApiModel):
    """A one-way search that replaces a missed or cancelled flight and the connections after it."""

    origin: Location
    destination: Location
    date: datetime.date
    departs_after: datetime.datetime = Field(description="With the UTC offset of `origin`.")
    passenger_count: int
    cabin: Cabin
