from collections.abc import Collection, Iterable
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.walkways import Node

MAX_TERMINAL_DISTANCE_METERS = 60


class NearbyNode(NamedTuple):
    distance: float
    node: Node


class SpatialIndex:
    """Finds the walkway nodes, walls and terminal around a geometry."""

    def __init__(self, nodes: Iterable[Node], features: list[Feature]) -> None:
        self._nodes = list(nodes)
        self._node_tree = shapely.STRtree([shapely.Point(node.position) for node in self._nodes])
        self._walls = list(filter(tags.is_wall, features))
        self._wall_tree = shapely.STRtree([wall.geometry for wall in self._walls])
        self._terminals = [feature for feature in features if tags.is_terminal(feature) and feature.name]
        self._terminal_tree = shapely.STRtree([terminal.geometry for terminal in self._terminals])

    def find_nodes(
        self, geometry: BaseGeometry, levels: Collection[float], radius: float
    ) -> list[NearbyNode]:
        """Return the nodes within `radius` metres, nearest first. Empty `levels` means any level."""
        indexes = self._node_tree.query(geometry, "dwithin", radius)
        distances = shapely.distance(geometry, self._node_tree.geometries[indexes])
        return sorted(
            NearbyNode(float(distance), self._nodes[index])
            for distance, index in zip(distances, indexes, strict=True)
            if not levels or self._nodes[index].level in levels
        )

    def is_behind_wall(self, geometry: BaseGeometry, node: Node) -> bool:
        sight_line = shapely.shortest_line(geometry, shapely.Point(node.position))
        return any(
            node.level in self._walls[index].levels for index in self._wall_tree.query(sight_line, "crosses")
        )

    def find_terminal_name(self, geometry: BaseGeometry) -> str | None:
        indexes = self._terminal_tree.query_nearest(geometry, max_distance=MAX_TERMINAL_DISTANCE_METERS)
        terminals = [self._terminals[index] for index in indexes]
        return min(terminals, key=lambda terminal: terminal.geometry.area).name if terminals else None
