"""Walkways for corridors that are mapped only as areas."""

import shapely
from shapely.geometry.base import BaseGeometry

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature

BOUNDARY_SAMPLE_METERS = 4
# Also closes the seams between adjoining areas, and removes the branches that lead into corners.
WALL_CLEARANCE_METERS = 0.6
SIMPLIFICATION_METERS = 1
# An area needs no centre line if its walkways are at least this share of its perimeter.
MIN_WALKWAY_SHARE = 0.1


def compute_center_lines(area: BaseGeometry) -> BaseGeometry:
    """Approximate the medial axis by the Voronoi edges of points along the boundary."""
    boundary_points = shapely.extract_unique_points(area.segmentize(BOUNDARY_SAMPLE_METERS))
    edges = shapely.get_parts(shapely.voronoi_polygons(boundary_points, only_edges=True))
    interior = area.buffer(-2 * WALL_CLEARANCE_METERS)
    shapely.prepare(interior)
    inner_edges = shapely.MultiLineString(list(edges[shapely.contains(interior, edges)]))
    return shapely.line_merge(inner_edges).simplify(SIMPLIFICATION_METERS)


def build_center_line_features(features: list[Feature]) -> list[Feature]:
    corridors = list(filter(tags.is_corridor_area, features))
    walkways = list(filter(tags.is_walkway, features))
    center_lines = []
    for level in sorted({level for corridor in corridors for level in corridor.levels}):
        areas = [
            corridor.geometry.buffer(WALL_CLEARANCE_METERS, join_style="mitre")
            for corridor in corridors
            if level in corridor.levels
        ]
        lines = [walkway.geometry for walkway in walkways if level in walkway.levels or not walkway.levels]
        for area in shapely.get_parts(shapely.union_all(areas)):
            walkway_length = sum(line.intersection(area).length for line in lines)
            if walkway_length < MIN_WALKWAY_SHARE * area.length:
                center_lines.append(
                    Feature(None, {"highway": "corridor"}, compute_center_lines(area), (level,))
                )
    return center_lines
