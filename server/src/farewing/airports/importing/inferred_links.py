"""Links that mappers leave implicit: elevators, shared vertices between levels, and short gaps."""

from collections import defaultdict
from itertools import combinations, pairwise

import networkx as nx
from networkx.utils import UnionFind
from shapely import Point

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.spatial_index import SpatialIndex
from farewing.airports.importing.walkways import Link, Node, Position, Walkways, round_position

MAX_ELEVATOR_DISTANCE_METERS = 12
# A dead end this close to another walkway is a drawing error.
MAX_UNDERSHOOT_METERS = 1.5
# Separate networks are joined across open floor up to this distance.
MAX_GAP_METERS = 25


def add_inferred_link(walkways: Walkways, start: Node, end: Node) -> None:
    if start != end and not walkways.has_edge(start, end):
        walkways.add_edge(start, end, link=Link(is_inferred=True))


def add_elevator(walkways: Walkways, elevator: Feature, index: SpatialIndex) -> None:
    radius = MAX_ELEVATOR_DISTANCE_METERS if elevator.levels else MAX_UNDERSHOOT_METERS
    # A shaft can be mapped as one room per level, in which case its own tag does not list the others.
    levels = elevator.levels if len(elevator.levels) > 1 else ()
    landings: dict[float, Node] = {}
    for distance, node in index.find_nodes(elevator.geometry, levels, radius):
        is_served = node.level in elevator.levels or distance <= MAX_UNDERSHOOT_METERS
        if is_served and node.level not in landings and not index.is_behind_wall(elevator.geometry, node):
            landings[node.level] = node
    if len(landings) < 2:
        return
    position = round_position(elevator.center.x, elevator.center.y)
    for level, landing in landings.items():
        add_inferred_link(walkways, landing, Node(*position, level))
    for start_level, end_level in combinations(landings, 2):
        walkways.add_edge(Node(*position, start_level), Node(*position, end_level), link=Link("elevator"))


def link_shared_vertices(walkways: Walkways) -> None:
    """Join walkways of different levels where one ends on the other. The link may not be step-free."""
    nodes_by_position: dict[Position, list[Node]] = defaultdict(list)
    for node in walkways:
        nodes_by_position[node.position].append(node)
    for nodes in nodes_by_position.values():
        for lower, upper in pairwise(sorted(nodes)):
            if not walkways.has_edge(lower, upper) and min(len(walkways[lower]), len(walkways[upper])) == 1:
                walkways.add_edge(lower, upper, link=Link("stairs", is_inferred=True))


def link_undershoots(walkways: Walkways, index: SpatialIndex) -> None:
    for dead_end in [node for node in walkways if len(walkways[node]) == 1]:
        point = Point(dead_end.position)
        for _, node in index.find_nodes(point, [dead_end.level], MAX_UNDERSHOOT_METERS):
            if node != dead_end and not index.is_behind_wall(point, node):
                add_inferred_link(walkways, dead_end, node)


def link_components(walkways: Walkways, index: SpatialIndex) -> None:
    """Join separate networks by their shortest gaps, as in Kruskal's algorithm."""
    components = sorted(nx.connected_components(walkways), key=len)
    networks: UnionFind[Node] = UnionFind()
    for component in components:
        networks.union(*component)
    gaps = sorted(
        (distance, start, end)
        for component in components[:-1]
        for start in component
        for distance, end in index.find_nodes(Point(start.position), [start.level], MAX_GAP_METERS)
        if end not in component
    )
    for _, start, end in gaps:
        if networks[start] != networks[end] and not index.is_behind_wall(Point(start.position), end):
            networks.union(start, end)
            add_inferred_link(walkways, start, end)


def add_inferred_links(walkways: Walkways, features: list[Feature], index: SpatialIndex) -> None:
    for elevator in filter(tags.is_elevator, features):
        add_elevator(walkways, elevator, index)
    link_shared_vertices(walkways)
    link_undershoots(walkways, index)
    link_components(walkways, index)
