"""The flight status calls of the provider API."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal, Protocol

from pydantic import AfterValidator, AwareDatetime, Field, OnErrorOmit, StringConstraints

from farewing.locations.flight_numbers import FlightKey
from farewing.locations.service import find_airport
from farewing.providers.flight_offers import CarrierCode
from farewing.providers.http import ProviderClient
from farewing.schemas import ApiModel
from farewing.settings import ProviderEndpoint

MAX_KEYS_PER_REQUEST = 100


def require_known_airport(code: str) -> str:
    if find_airport(code) is None:
        raise ValueError("We don't know that airport.")
    return code


FlightState = Literal["scheduled", "boarding", "departed", "airborne", "landed", "cancelled", "diverted"]
AirportCode = Annotated[str, StringConstraints(to_upper=True), AfterValidator(require_known_airport)]
FlightTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
OptionalLabel = Annotated[
    Annotated[str, StringConstraints(max_length=60, pattern=r"^[^\x00-\x1f]*$")] | None,
    AfterValidator(lambda label: label or None),
]


class FlightDesignator(ApiModel):
    carrier: CarrierCode
    number: int = Field(ge=1, le=9999)


class GateTimes(ApiModel):
    """When the aircraft leaves or reaches its gate."""

    scheduled_at: FlightTime
    estimated_at: FlightTime | None = None
    actual_at: FlightTime | None = None

    @property
    def expected_at(self) -> datetime:
        return self.actual_at or self.estimated_at or self.scheduled_at


class FlightStatusFields(FlightDesignator):
    """`carrier` and `number` are those of the operating flight."""

    codeshares: list[FlightDesignator] = Field(default=[], max_length=30)
    departure_date: date = Field(description="Local to the origin, as first scheduled. It never changes.")
    state: FlightState
    departure: GateTimes
    arrival: GateTimes = Field(
        description="After a diversion, the estimated and actual times are at `divertedTo`."
    )
    boarding_at: FlightTime | None = None
    dep_terminal: OptionalLabel = None
    dep_gate: OptionalLabel = None
    arr_terminal: OptionalLabel = None
    arr_gate: OptionalLabel = None
    baggage_belt: OptionalLabel = None
    aircraft: OptionalLabel = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lon: float | None = Field(default=None, ge=-180, le=180)
    heading: float | None = Field(
        default=None, ge=0, le=360, description="Degrees clockwise from true north."
    )
    altitude_ft: int | None = Field(default=None, ge=-2000, le=70_000)
    ground_speed_kt: int | None = Field(default=None, ge=0, le=1500)
    updated_at: FlightTime = Field(description="When the provider last confirmed this status and position.")


class ProviderFlightStatus(FlightStatusFields):
    """One leg of an operating flight."""

    origin: AirportCode
    destination: AirportCode
    diverted_to: AirportCode | None = None

    def list_flight_keys(self) -> list[str]:
        """Return the key of the operating flight, then the keys of its codeshares."""
        return [
            str(FlightKey(designator.carrier, designator.number, self.departure_date, self.origin))
            for designator in (self, *self.codeshares)
        ]


class FlightStatusBatch(ApiModel):
    flights: list[OnErrorOmit[ProviderFlightStatus]] = Field(max_length=500)


class FlightKeysQuery(ApiModel):
    flight_keys: list[str] = Field(max_length=MAX_KEYS_PER_REQUEST, examples=[["QF1-2027-03-09-SIN"]])


class FlightStatusQuery(ApiModel):
    """Has either `number` or both lists of airports."""

    carrier: CarrierCode
    departure_date: date
    number: int | None = None
    origin_airports: list[str] = []
    destination_airports: list[str] = []


class FlightStatusProvider(Protocol):
    """Both calls accept codeshare numbers, omit unknown flights, and raise ProviderError on failure."""

    async def fetch_statuses(self, flight_keys: list[str]) -> list[ProviderFlightStatus]: ...

    async def search_statuses(self, query: FlightStatusQuery) -> list[ProviderFlightStatus]: ...


class HttpFlightStatusProvider:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._client = ProviderClient(endpoint)

    async def fetch_statuses(self, flight_keys: list[str]) -> list[ProviderFlightStatus]:
        query = FlightKeysQuery(flight_keys=flight_keys)
        return (
            await self._client.request_model(FlightStatusBatch, "POST", "/flight-statuses", query)
        ).flights

    async def search_statuses(self, query: FlightStatusQuery) -> list[ProviderFlightStatus]:
        batch = await self._client.request_model(FlightStatusBatch, "POST", "/flight-statuses/search", query)
        return batch.flights
