"""The directed, timed graph. Every routing rule is applied here, so a router only needs shortest paths."""

import math
from typing import TypeAlias

import networkx as nx

from farewing.airports.importing.security_zones import Zone
from farewing.airports.importing.walkways import Link, Node, Walkways, iterate_links, measure_distance
from farewing.airports.map_schemas import TerminalMap, WalkwayGraph
from farewing.airports.schemas import GateWalk

# With hand luggage, in a crowd.
WALKING_METERS_PER_SECOND = 1.2
STAIRS_SECONDS_PER_LEVEL = 15
ELEVATOR_WAIT_SECONDS = 60
ELEVATOR_SECONDS_PER_LEVEL = 8
ASSUMED_WAIT_MINUTES = 15

IndexGraph: TypeAlias = "nx.DiGraph[int]"


def compute_seconds(start: Node, end: Node, link: Link) -> float:
    level_count = abs(start.level - end.level)
    if link.kind == "elevator":
        return ELEVATOR_WAIT_SECONDS + ELEVATOR_SECONDS_PER_LEVEL * level_count
    return measure_distance(start, end) / WALKING_METERS_PER_SECOND + STAIRS_SECONDS_PER_LEVEL * level_count


def is_passable(start: Node, end: Node, link: Link, zones: dict[Node, Zone]) -> bool:
    if link.entry_node not in (None, start):
        return False
    if link.checkpoint_index is not None or zones[start] == zones[end]:
        return True
    # A mapped link across the boundary is an exit lane. An inferred one is a wrong guess.
    return zones[start] > zones[end] and not link.is_inferred


def build_walkway_graph(
    walkways: Walkways, zones: dict[Node, Zone], node_indexes: dict[Node, int]
) -> WalkwayGraph:
    edges = [
        (
            node_indexes[start],
            node_indexes[end],
            round(compute_seconds(start, end, link), 1),
            link.kind,
            link.checkpoint_index if zones[start] < zones[end] == Zone.AIRSIDE else None,
        )
        for first, second, link in iterate_links(walkways)
        for start, end in ((first, second), (second, first))
        if start in node_indexes and is_passable(start, end, link, zones)
    ]
    return WalkwayGraph(
        nodes=list(node_indexes), edges=sorted(edges), assumed_wait_minutes=ASSUMED_WAIT_MINUTES
    )


def build_index_graph(graph: WalkwayGraph) -> IndexGraph:
    index_graph: IndexGraph = nx.DiGraph()
    index_graph.add_nodes_from(range(len(graph.nodes)))
    for start, end, seconds, _, checkpoint_index in graph.edges:
        wait_seconds = 0 if checkpoint_index is None else graph.assumed_wait_minutes * 60
        index_graph.add_edge(
            start, end, seconds=seconds, checkpoint_index=checkpoint_index, weight=seconds + wait_seconds
        )
    return index_graph


def measure_seconds_from_security(graph: WalkwayGraph) -> dict[int, float]:
    """Return the time from the nearest checkpoint to each node index that a checkpoint leads to."""
    sources = {end for _, end, _, _, checkpoint_index in graph.edges if checkpoint_index is not None}
    return dict(nx.multi_source_dijkstra_path_length(build_index_graph(graph), sources)) if sources else {}


def compute_gate_walks(terminal_map: TerminalMap) -> dict[str, dict[str, GateWalk]]:
    index_graph = build_index_graph(terminal_map.graph)
    node_indexes = {gate.name: gate.node_index for gate in terminal_map.gates if gate.node_index is not None}
    gate_walks = {}
    for start_name, start_index in node_indexes.items():
        predecessors, costs = nx.dijkstra_predecessor_and_distance(index_graph, start_index)
        totals: dict[int, tuple[float, str | None]] = {start_index: (0, None)}
        # `costs` is in the order of the search, so a node's predecessor is always before it.
        for node_index in list(costs)[1:]:
            previous_index = predecessors[node_index][0]
            edge = index_graph.get_edge_data(previous_index, node_index)
            seconds, checkpoint = totals[previous_index]
            if edge["checkpoint_index"] is not None:
                checkpoint = terminal_map.checkpoints[edge["checkpoint_index"]].name
            totals[node_index] = (seconds + edge["seconds"], checkpoint)
        gate_walks[start_name] = {
            name: GateWalk(walk_minutes=math.ceil(totals[index][0] / 60), checkpoint=totals[index][1])
            for name, index in node_indexes.items()
            if index in totals
        }
    return gate_walks
