"""The paths that lead to the checkpoints from either side. Each stays on one side of security."""

from collections.abc import Collection
from dataclasses import dataclass

import networkx as nx

from farewing.airports.importing.checkpoints import CheckpointSite
from farewing.airports.importing.walkways import Node, Walkways, measure_distance

# An approach avoids the surroundings of the other side's evidence, and with them the exit lanes.
AVOIDED_RADIUS_METERS = 40
AVOIDANCE_FACTOR = 5

# From a node at a checkpoint to a gate or a landmark.
Approach = list[Node]


@dataclass(frozen=True)
class Approaches:
    airside: list[Approach]
    landside: list[Approach]


def measure_distances(
    walkways: Walkways, sources: Collection[Node], cutoff: float | None = None
) -> dict[Node, float]:
    if not sources:
        return {}
    return dict(
        nx.multi_source_dijkstra_path_length(
            walkways, set(sources), cutoff, weight=lambda start, end, _: measure_distance(start, end)
        )
    )


def find_paths(
    walkways: Walkways, sources: set[Node], targets: Collection[Node], other_side_nodes: Collection[Node]
) -> list[Approach]:
    """Return the path from the nearest of `sources` to each of `targets` that is connected to one."""
    avoided_nodes = measure_distances(walkways, other_side_nodes, AVOIDED_RADIUS_METERS)

    def compute_weight(start: Node, end: Node, _: object) -> float:
        return measure_distance(start, end) * (AVOIDANCE_FACTOR if end in avoided_nodes else 1)

    paths = nx.multi_source_dijkstra_path(walkways, sources, weight=compute_weight)
    return [paths[node] for node in targets if node in paths]


def find_approaches(
    walkways: Walkways, sites: list[CheckpointSite], gate_nodes: list[Node], landside_nodes: list[Node]
) -> Approaches:
    checkpoint_nodes = {node for site in sites for node in site.nodes}
    if not checkpoint_nodes:
        return Approaches(airside=[], landside=[])
    gate_paths = find_paths(walkways, checkpoint_nodes, gate_nodes, landside_nodes)
    landside_paths = find_paths(walkways, checkpoint_nodes, landside_nodes, gate_nodes)
    landmark_ends = {path[0] for path in landside_paths}
    gate_distances = measure_distances(walkways, gate_nodes)

    entrances = []
    for site in sites:
        if nodes := sorted(site.nodes & gate_distances.keys(), key=lambda node: (gate_distances[node], node)):
            exit_node = nodes[0]
            entrance = next((node for node in reversed(nodes) if node in landmark_ends), nodes[-1])
            entrances.append(entrance)
            # A gate whose own checkpoint is not mapped reaches the entrance of another, across the landside.
            # Of such a path, only the gate itself is airside.
            for path in gate_paths:
                is_at_entrance = measure_distance(path[0], entrance) < measure_distance(path[0], exit_node)
                if path[0] in site.nodes and is_at_entrance:
                    del path[:-1]

    # Where no landmark is mapped, the only sign of the landside is that it joins the entrances.
    airside_nodes = {node for path in gate_paths for node in path}
    for entrance in set(entrances) - landmark_ends:
        paths = find_paths(walkways, {entrance}, entrances, airside_nodes)
        landside_paths += filter(airside_nodes.isdisjoint, paths)
    return Approaches(airside=gate_paths, landside=landside_paths)
