"""The undirected graph of the mapped walkways."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise, product
from typing import NamedTuple, TypeAlias

import networkx as nx
import shapely

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.map_schemas import EdgeKind

# Gates, venues and the phone's position attach to the nearest node, so long edges are divided.
MAX_EDGE_METERS = 15
GROUND_LEVEL = 0.0

Position = tuple[float, float]


class Node(NamedTuple):
    x: float
    y: float
    level: float

    @property
    def position(self) -> Position:
        return self.x, self.y


@dataclass
class Link:
    kind: EdgeKind = "walk"
    # For a one-way link, the only node from which it can be entered.
    entry_node: Node | None = None
    # True when the importer added the link, rather than a mapper.
    is_inferred: bool = False
    checkpoint_index: int | None = None


@dataclass(frozen=True)
class Line:
    feature: Feature
    positions: list[Position]


# Each edge has a Link as its `link` attribute.
Walkways: TypeAlias = "nx.Graph[Node]"
LevelsByPosition = dict[Position, set[float]]


def round_position(x: float, y: float) -> Position:
    return round(x, 1), round(y, 1)


def measure_distance(first: Node, second: Node) -> float:
    return math.dist(first.position, second.position)


def iterate_links(walkways: Walkways) -> Iterator[tuple[Node, Node, Link]]:
    for start, end, attributes in walkways.edges(data=True):
        yield start, end, attributes["link"]


def choose_end_levels(line: Line, known_levels: LevelsByPosition) -> tuple[float, float]:
    """Return the levels at both ends of a line that spans levels: its tag does not say which end is which."""
    start_levels, end_levels = known_levels[line.positions[0]], known_levels[line.positions[-1]]
    return max(
        product(line.feature.levels, line.feature.levels),
        key=lambda pair: ((pair[0] in start_levels) + (pair[1] in end_levels), abs(pair[0] - pair[1])),
    )


def assign_levels(line: Line, known_levels: LevelsByPosition) -> list[Node]:
    """Give each vertex the line's only level, or else the level of the nearest junction along the line."""
    tagged_levels = line.feature.levels
    if len(tagged_levels) == 1:
        return [Node(*position, tagged_levels[0]) for position in line.positions]

    levels_by_index = {}
    for index, position in enumerate(line.positions):
        levels = known_levels[position].intersection(tagged_levels or known_levels[position])
        if levels:
            levels_by_index[index] = min(levels, key=abs)
    if tagged_levels:
        levels_by_index[0], levels_by_index[len(line.positions) - 1] = choose_end_levels(line, known_levels)
    levels_by_index = levels_by_index or {0: GROUND_LEVEL}
    return [
        Node(*position, levels_by_index[min(levels_by_index, key=lambda other: abs(other - index))])
        for index, position in enumerate(line.positions)
    ]


def add_line(walkways: Walkways, line: Line, known_levels: LevelsByPosition) -> None:
    nodes = assign_levels(line, known_levels)
    for node in nodes:
        known_levels[node.position].add(node.level)
    kind = tags.get_walkway_kind(line.feature)
    direction = tags.get_walkway_direction(line.feature)
    for start, end in pairwise(nodes):
        if start != end:
            walkways.add_edge(start, end, link=Link(kind, entry_node={1: start, -1: end}.get(direction)))


def build_walkways(features: list[Feature]) -> Walkways:
    pending_lines = [
        Line(feature, [round_position(x, y) for x, y in part.segmentize(MAX_EDGE_METERS).coords])
        for feature in filter(tags.is_walkway, features)
        for part in shapely.get_parts(feature.geometry)
    ]
    walkways: Walkways = nx.Graph()
    known_levels: LevelsByPosition = defaultdict(set)
    # Lines with one level come first, then lines that span levels, then lines without a level.
    pending_lines.sort(key=lambda line: len(line.feature.levels) or math.inf)
    while pending_lines:
        deferred_lines = []
        for line in pending_lines:
            if line.feature.levels or any(known_levels[position] for position in line.positions):
                add_line(walkways, line, known_levels)
            else:
                deferred_lines.append(line)
        if len(deferred_lines) == len(pending_lines):
            break
        pending_lines = deferred_lines
    for line in pending_lines:
        add_line(walkways, line, known_levels)
    return walkways
