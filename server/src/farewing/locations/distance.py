from typing import Protocol

from neobase import NeoBase


class Coordinates(Protocol):
    lat: float
    lon: float


def compute_distance_km(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance."""
    return float(NeoBase.distance_between_locations((start.lat, start.lon), (end.lat, end.lon)) or 0)
