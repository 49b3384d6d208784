"""Draws each floor as SVG path data, one path per layer, so that the app can colour and scale it."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from itertools import pairwise
from typing import get_args

import shapely
from shapely.geometry.base import BaseGeometry

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.walkways import Node
from farewing.airports.map_schemas import Floor, FloorLayer, LayerKind, WalkwayGraph

SIMPLIFICATION_METERS = 0.15
WALKWAY_HALF_WIDTH_METERS = 2


def format_line(line: BaseGeometry) -> str:
    # Whole decimetres, so that the relative offsets add up without drift.
    points = [(round(x * 10), round(y * 10)) for x, y in line.coords]
    offsets = " ".join(f"{(x2 - x1) / 10:g} {(y2 - y1) / 10:g}" for (x1, y1), (x2, y2) in pairwise(points))
    return f"M{points[0][0] / 10:g} {points[0][1] / 10:g}l{offsets}"


def format_path(geometries: Iterable[BaseGeometry]) -> str:
    commands = []
    for part in shapely.get_parts([geometry.simplify(SIMPLIFICATION_METERS) for geometry in geometries]):
        if part.area > 0:
            commands += [f"{format_line(ring)}z" for ring in shapely.get_rings(part)]
        elif part.length > 0:
            commands.append(format_line(part))
    return "".join(commands)


def get_layer_kind(feature: Feature) -> LayerKind | None:
    if tags.is_wall(feature):
        return "wall"
    if not feature.is_area or tags.is_terminal(feature):
        return None
    if tags.is_checkpoint(feature):
        return "security"
    if venue_type := tags.get_venue_type(feature):
        return "room" if venue_type == "other" else venue_type
    if tags.get_landmark_kind(feature) in ("checkIn", "baggageClaim"):
        return "checkIn"
    if feature.tags.get("indoor") == "room":
        return "room"
    return "floor" if feature.tags.get("indoor") in {"area", "corridor", "level"} else None


def build_surface(
    level: float, features: list[Feature], graph: WalkwayGraph, points: list[Node]
) -> BaseGeometry:
    """Return the union of the level's indoor areas, its walkways, and the terminals that contain either."""
    lines = shapely.MultiLineString(
        list(
            {
                tuple(sorted([graph.nodes[start][:2], graph.nodes[end][:2]])): None
                for start, end, *_ in graph.edges
                if graph.nodes[start][2] == level and graph.nodes[start][:2] != graph.nodes[end][:2]
            }
        )
    )
    contents = shapely.MultiPoint(
        [(x, y) for x, y, node_level in [*graph.nodes, *points] if node_level == level]
    )
    areas = [
        feature.geometry
        for feature in features
        if (tags.is_terminal(feature) and feature.geometry.intersects(contents))
        or (level in feature.levels and feature.is_area and get_layer_kind(feature))
    ]
    indoor_area = shapely.union_all(areas)
    outside_lines = shapely.line_merge(lines.difference(indoor_area.buffer(0.5)))
    walkway_areas = [line.buffer(WALKWAY_HALF_WIDTH_METERS, 2) for line in shapely.get_parts(outside_lines)]
    return shapely.union_all([indoor_area, *walkway_areas])


def draw_floor(level: float, surface: BaseGeometry, features: list[Feature]) -> Floor:
    geometries: dict[LayerKind, list[BaseGeometry]] = defaultdict(list)
    for feature in features:
        if level in feature.levels and (kind := get_layer_kind(feature)):
            geometries[kind].append(feature.geometry)
    geometries["floor"] = [surface]
    signed_names = Counter(
        feature.tags["level:ref"]
        for feature in features
        if feature.levels == (level,) and "level:ref" in feature.tags
    )
    return Floor(
        level=level,
        name=max(signed_names, key=signed_names.__getitem__, default=f"{level:g}"),
        layers=[
            FloorLayer(kind=kind, path=format_path(geometries[kind]))
            for kind in get_args(LayerKind)
            if geometries[kind]
        ],
    )
