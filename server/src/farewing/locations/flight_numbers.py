"""Flight numbers as people write them, and the key that identifies one leg of a flight on one day."""

import re
from dataclasses import dataclass
from datetime import date
from functools import cache

from anyascii import anyascii

from farewing.locations.airlines import get_airlines

FLIGHT_NUMBER_PATTERN = re.compile(r"([A-Z]{3}|[A-Z][A-Z0-9]|[0-9][A-Z])[\s\-./#]*0*([1-9][0-9]{0,3})")
FLIGHT_KEY_PATTERN = re.compile(r"([A-Z0-9]{2})([1-9][0-9]{0,3})-([0-9]{4}-[0-9]{2}-[0-9]{2})-([A-Z]{3})")


@dataclass(frozen=True)
class FlightNumber:
    carrier: str
    number: int

    def __str__(self) -> str:
        return f"{self.carrier} {self.number}"


@dataclass(frozen=True)
class FlightKey:
    """`str()` gives the stored form, such as `QF1-2027-03-09-SIN`.

    The origin is part of the key because one flight number can cover several legs on one day.
    """

    carrier: str
    number: int
    # The scheduled date of departure, local to `origin`.
    departure_date: date
    origin: str

    def __str__(self) -> str:
        return f"{self.carrier}{self.number}-{self.departure_date.isoformat()}-{self.origin}"


@cache
def get_carriers_by_icao_code() -> dict[str, str]:
    return {airline.icao_code: code for code, airline in get_airlines().items() if airline.icao_code}


def parse_flight_number(text: str) -> FlightNumber | None:
    """Parse forms such as `B6123`, `b6 0123` and `JBU123`. The carrier is returned as an IATA code."""
    match = FLIGHT_NUMBER_PATTERN.fullmatch(anyascii(text).strip().upper())
    if match is None:
        return None
    carrier = get_carriers_by_icao_code().get(match[1]) if len(match[1]) == 3 else match[1]
    return FlightNumber(carrier, int(match[2])) if carrier else None


def parse_flight_key(text: str) -> FlightKey | None:
    match = FLIGHT_KEY_PATTERN.fullmatch(text)
    if match is None:
        return None
    try:
        return FlightKey(match[1], int(match[2]), date.fromisoformat(match[3]), match[4])
    except ValueError:
        return None
