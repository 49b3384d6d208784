"""Builds OpenStreetMap-style GeoJSON from shapes in metres east (x) and north (y) of an airport."""

from typing import Any

import shapely
from shapely.geometry import LineString, mapping
from shapely.geometry.base import BaseGeometry

from farewing.airports.importing.extract import build_projection
from farewing.locations.schemas import Location

Position = tuple[float, float]


class Drawing:
    def __init__(self, airport: Location) -> None:
        self.airport = airport
        self._features: list[dict[str, Any]] = []

    def add_feature(self, geometry: BaseGeometry, level: str | None = "1", **tags: str) -> None:
        projection = build_projection(self.airport)
        origin = (projection.origin_lon, projection.origin_lat)
        scale = (projection.meters_per_degree_lon, projection.meters_per_degree_lat)
        self._features.append(
            {
                "type": "Feature",
                "properties": {"level": level, **tags},
                "geometry": mapping(shapely.transform(geometry, lambda points: points / scale + origin)),
            }
        )

    def add_walkway(self, *positions: Position, level: str | None = "1", **tags: str) -> None:
        self.add_feature(LineString(positions), level, **{"highway": "corridor", **tags})

    def build_document(self) -> dict[str, Any]:
        return {"type": "FeatureCollection", "features": self._features}
