"""Finds the security checkpoints and marks the links that pass through them."""

from collections import Counter
from dataclasses import dataclass
from itertools import combinations

import shapely
from networkx.utils import UnionFind
from shapely.geometry.base import BaseGeometry

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.spatial_index import SpatialIndex
from farewing.airports.importing.walkways import (
    GROUND_LEVEL,
    Link,
    Node,
    Walkways,
    iterate_links,
    round_position,
)
from farewing.airports.map_schemas import Checkpoint

DEFAULT_NAME = "Security"
# Lanes and queues of one checkpoint are often separate features.
MAX_PART_DISTANCE_METERS = 30
MAX_POINT_DISTANCE_METERS = 12
MAX_SITE_DISTANCE_METERS = 15
# Node positions are rounded to 0.1 m.
TOLERANCE_METERS = 0.2

LinkRow = tuple[Node, Node, Link]


@dataclass(frozen=True)
class CheckpointSite:
    checkpoint: Checkpoint
    geometry: BaseGeometry
    # The walkway nodes in and beside the checkpoint.
    nodes: set[Node]


def group_checkpoint_parts(parts: list[Feature]) -> list[list[Feature]]:
    groups: UnionFind[int] = UnionFind(range(len(parts)))
    for (first_index, first), (second_index, second) in combinations(enumerate(parts), 2):
        is_same_name = not first.name or not second.name or first.name == second.name
        is_same_level = not first.levels or not second.levels or set(first.levels) & set(second.levels)
        max_distance = MAX_PART_DISTANCE_METERS if is_same_name else TOLERANCE_METERS
        if is_same_level and first.geometry.distance(second.geometry) <= max_distance:
            groups.union(first_index, second_index)
    return [[parts[index] for index in indexes] for indexes in sorted(map(sorted, groups.to_sets()))]


def find_checkpoint_links(part: Feature, rows: list[LinkRow], tree: shapely.STRtree) -> list[LinkRow]:
    """Return the links inside an area or along a walkway, or the links nearest to a point or a barrier."""
    if tags.is_walkway(part):
        distances = dict.fromkeys(tree.query(part.geometry.buffer(TOLERANCE_METERS), "contains"), 0.0)
    else:
        radius = TOLERANCE_METERS if part.is_area else MAX_POINT_DISTANCE_METERS
        distances = {
            index: part.geometry.distance(tree.geometries[index])
            for index in tree.query(part.geometry, "dwithin", radius)
        }
    distances = {
        index: distance
        for index, distance in distances.items()
        if not part.levels or {rows[index][0].level, rows[index][1].level} <= set(part.levels)
    }
    max_distance = min(distances.values(), default=0) + TOLERANCE_METERS
    return [rows[index] for index, distance in distances.items() if distance <= max_distance]


def mark_checkpoints(
    walkways: Walkways, features: list[Feature], index: SpatialIndex
) -> list[CheckpointSite]:
    """Return the checkpoints, with unique names, and set `checkpoint_index` on their links."""
    rows = list(iterate_links(walkways))
    tree = shapely.STRtree([shapely.LineString([start.position, end.position]) for start, end, _ in rows])
    sites: list[CheckpointSite] = []
    name_counts: Counter[str] = Counter()
    for parts in group_checkpoint_parts(list(filter(tags.is_checkpoint, features))):
        checkpoint_rows = [row for part in parts for row in find_checkpoint_links(part, rows, tree)]
        for _, _, link in checkpoint_rows:
            link.checkpoint_index = len(sites)
        main_part = max(parts, key=lambda part: (part.geometry.area, bool(part.name), part.geometry.length))
        name = main_part.name or f"{DEFAULT_NAME} {main_part.tags.get('ref', '')}".strip()
        name_counts[name] += 1
        levels = [*(start.level for start, _, _ in checkpoint_rows), *main_part.levels, GROUND_LEVEL]
        x, y = round_position(main_part.center.x, main_part.center.y)
        checkpoint = Checkpoint(
            name=name if name_counts[name] == 1 else f"{name} ({name_counts[name]})",
            terminal=index.find_terminal_name(main_part.center),
            x=x,
            y=y,
            level=levels[0],
        )
        nodes = {node for start, end, _ in checkpoint_rows for node in (start, end)}
        if main_part.is_area:
            nearby_nodes = index.find_nodes(main_part.geometry, [checkpoint.level], MAX_SITE_DISTANCE_METERS)
            nodes.update(node for _, node in nearby_nodes)
        sites.append(CheckpointSite(checkpoint, main_part.geometry, nodes))
    return sites
