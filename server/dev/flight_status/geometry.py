"""Great circles, in degrees."""

import math
from dataclasses import dataclass

from farewing.locations.service import get_location


@dataclass
class Point:
    lat: float
    lon: float


def get_airport_point(code: str) -> Point:
    location = get_location(code)
    return Point(location.lat, location.lon)


def convert_to_vector(point: Point) -> tuple[float, float, float]:
    lat, lon = math.radians(point.lat), math.radians(point.lon)
    return math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat)


def compute_angle(start: Point, end: Point) -> float:
    """Return the central angle in radians."""
    return 2 * math.asin(min(math.dist(convert_to_vector(start), convert_to_vector(end)) / 2, 1))


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    angle = compute_angle(start, end)
    if angle == 0:
        return start
    x, y, z = (
        math.sin((1 - fraction) * angle) * start_value + math.sin(fraction * angle) * end_value
        for start_value, end_value in zip(convert_to_vector(start), convert_to_vector(end), strict=True)
    )
    return Point(math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x)))


def compute_heading(start: Point, end: Point) -> float:
    start_lat, end_lat, lon_difference = map(math.radians, (start.lat, end.lat, end.lon - start.lon))
    east = math.sin(lon_difference) * math.cos(end_lat)
    north = math.cos(start_lat) * math.sin(end_lat)
    north -= math.sin(start_lat) * math.cos(end_lat) * math.cos(lon_difference)
    return math.degrees(math.atan2(east, north)) % 360
