"""Reads a GeoJSON file into features with projected geometry."""

import json
import math
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import Point, shape
from shapely.geometry.base import BaseGeometry

from farewing.airports.map_schemas import MapProjection
from farewing.locations.schemas import Location

MAX_FILE_BYTES = 64 * 1024 * 1024
MAX_FEATURE_COUNT = 100_000
MAX_DISTANCE_METERS = 8_000
MAX_TAG_LENGTH = 255
METERS_PER_DEGREE = 111_195

LEVEL_PATTERN = re.compile(r"(-?\d{1,2}(?:\.\d+)?)(?:-(-?\d{1,2}))?")


class AirportImportError(Exception):
    """The input cannot be imported. The message is written for the operator."""


@dataclass(frozen=True, eq=False)
class Feature:
    source_id: str | None
    tags: dict[str, str]
    geometry: BaseGeometry
    # In the order of the `level` tag, and empty without one.
    levels: tuple[float, ...]

    @property
    def name(self) -> str | None:
        return self.tags.get("name:en") or self.tags.get("name")

    @property
    def is_area(self) -> bool:
        return self.geometry.area > 0

    @property
    def center(self) -> Point:
        centroid = self.geometry.centroid
        return centroid if self.geometry.distance(centroid) < 0.1 else self.geometry.representative_point()


def parse_levels(text: str) -> tuple[float, ...]:
    """Parse a list such as `1;2` or a range such as `-1-2`. Other items are skipped."""
    levels: list[float] = []
    for item in re.split(r"[;,]", text.replace(" ", "")):
        if match := LEVEL_PATTERN.fullmatch(item):
            levels.append(float(match[1]))
            if match[2]:
                low, high = sorted([float(match[1]), float(match[2])])
                levels += map(float, range(math.ceil(low), math.floor(high) + 1))
    return tuple(dict.fromkeys(levels))


def build_projection(airport: Location) -> MapProjection:
    return MapProjection(
        origin_lat=airport.lat,
        origin_lon=airport.lon,
        meters_per_degree_lat=METERS_PER_DEGREE,
        meters_per_degree_lon=round(METERS_PER_DEGREE * math.cos(math.radians(airport.lat))),
    )


def read_document(path: Path) -> Any:  # noqa: ANN401
    if path.stat().st_size > MAX_FILE_BYTES:
        raise AirportImportError(f"{path} is larger than {MAX_FILE_BYTES // 2**20} MB")
    try:
        return json.loads(path.read_bytes())
    except (ValueError, RecursionError) as error:
        raise AirportImportError(f"{path} is not valid JSON: {error}") from None


def parse_tags(properties: dict[str, Any]) -> dict[str, str]:
    # Some converters nest the tags beside the element's metadata.
    raw_tags = properties["tags"] if isinstance(properties.get("tags"), dict) else properties
    return {
        key: text
        for key, value in raw_tags.items()
        if isinstance(value, str | int | float)
        and (text := re.sub(r"[\s\x00-\x1f\ud800-\udfff]+", " ", str(value)[:MAX_TAG_LENGTH]).strip())
    }


def parse_feature(item: dict[str, Any], projection: MapProjection) -> Feature:
    origin = (projection.origin_lon, projection.origin_lat)
    scale = (projection.meters_per_degree_lon, -projection.meters_per_degree_lat)
    geometry = shapely.transform(shape(item["geometry"]), lambda points: (points - origin) * scale)
    if not all(map(math.isfinite, shapely.get_coordinates(geometry).flat)):
        raise ValueError("a coordinate is not a finite number")
    if not geometry.is_valid:
        geometry = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    tags = parse_tags(item.get("properties") or {})
    source_id = item.get("id") or tags.get("@id")
    levels = parse_levels(f"{tags.get('level', '')};{tags.get('repeat_on', '')}")
    return Feature(str(source_id) if source_id else None, tags, geometry, levels)


def parse_features(document: object, airport: Location) -> list[Feature]:
    """Return the features of a GeoJSON `document` that are within MAX_DISTANCE_METERS of `airport`."""
    items = document.get("features") if isinstance(document, dict) else None
    if not isinstance(items, list):
        raise AirportImportError("The file is not a GeoJSON FeatureCollection")
    if len(items) > MAX_FEATURE_COUNT:
        raise AirportImportError(f"The file has more than {MAX_FEATURE_COUNT:,} features")

    projection = build_projection(airport)
    features = []
    for index, item in enumerate(items):
        try:
            if item["geometry"] is not None:
                features.append(parse_feature(item, projection))
        except (AttributeError, LookupError, TypeError, ValueError, ShapelyError) as error:
            raise AirportImportError(f"features[{index}] is not a valid GeoJSON feature: {error}") from None

    airport_area = Point(0, 0).buffer(MAX_DISTANCE_METERS)
    shapely.prepare(airport_area)
    nearby_features = [feature for feature in features if airport_area.contains(feature.geometry)]
    if not nearby_features:
        raise AirportImportError(
            f"No feature is within {MAX_DISTANCE_METERS // 1000} km of {airport.code} ({airport.name}). "
            "Check the IATA code, and that coordinates are longitude, latitude"
        )
    return nearby_features
