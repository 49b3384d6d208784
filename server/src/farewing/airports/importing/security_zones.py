"""Derives which walkways are before and after security.

Removing the checkpoints does not separate the two sides, because exit lanes are mapped as ordinary walkways.
The boundary is instead a minimum cut between the gates and the landside landmarks, in which checkpoint links
are nearly free to cut. A node that changes side between equally small cuts has an unknown zone.
"""

from collections import Counter
from enum import IntEnum
from functools import partial
from itertools import chain, pairwise

import networkx as nx
from networkx.algorithms.flow import boykov_kolmogorov

from farewing.airports.importing.approaches import Approaches
from farewing.airports.importing.checkpoints import CheckpointSite
from farewing.airports.importing.spatial_index import SpatialIndex
from farewing.airports.importing.walkways import Link, Node, Walkways, iterate_links, measure_distance

# Each capacity is the strength of a piece of evidence. One landmark that is attached to the wrong walkway
# cannot outweigh a mapped link, and one gate cannot cut a corridor on both sides.
CHECKPOINT_LINK_CAPACITY = 1
INFERRED_LINK_CAPACITY = 20
ONE_WAY_LINK_CAPACITY = 400
LANDMARK_CAPACITY = 600
MAPPED_LINK_CAPACITY = 1000
GATE_CAPACITY = 1600
# Added for each approach that uses a link, so that the neck of a pier is not taken for an exit lane.
APPROACH_CAPACITY = 300

MAX_CHECKPOINT_DISTANCE_METERS = 30

SOURCE = "airside"
SINK = "landside"

Capacities = Counter[tuple[Node | str, Node | str]]


class Zone(IntEnum):
    LANDSIDE = 0
    UNKNOWN = 1
    AIRSIDE = 2


def get_link_capacity(link: Link) -> int:
    if link.checkpoint_index is not None:
        return CHECKPOINT_LINK_CAPACITY
    if link.is_inferred:
        return INFERRED_LINK_CAPACITY
    return ONE_WAY_LINK_CAPACITY if link.entry_node and link.kind == "walk" else MAPPED_LINK_CAPACITY


def build_capacities(walkways: Walkways, approaches: Approaches) -> Capacities:
    capacities: Capacities = Counter()
    for start, end, link in iterate_links(walkways):
        capacities[start, end] = capacities[end, start] = get_link_capacity(link)

    for path in approaches.airside:
        capacities[SOURCE, path[0]] += APPROACH_CAPACITY
        capacities[SOURCE, path[-1]] += GATE_CAPACITY
    for path in approaches.landside:
        capacities[path[0], SINK] += APPROACH_CAPACITY
        capacities[path[-1], SINK] += LANDMARK_CAPACITY
    for path in approaches.airside + approaches.landside:
        for start, end in pairwise(path):
            capacities.update({(start, end): APPROACH_CAPACITY, (end, start): APPROACH_CAPACITY})
    return capacities


def derive_zones(walkways: Walkways, approaches: Approaches) -> dict[Node, Zone]:
    """Return the zone of every node. It is unknown throughout a network that has no checkpoint."""
    capacities = build_capacities(walkways, approaches)
    network: nx.DiGraph[Node | str] = nx.DiGraph()
    network.add_nodes_from([SOURCE, SINK])
    network.add_edges_from((*edge, {"capacity": capacity}) for edge, capacity in capacities.items())
    residual = boykov_kolmogorov(network, SOURCE, SINK)
    residual.remove_edges_from(
        [(start, end) for start, end, edge in residual.edges(data=True) if edge["flow"] >= edge["capacity"]]
    )
    return (
        dict.fromkeys(walkways, Zone.UNKNOWN)
        | dict.fromkeys(nx.descendants(residual, SOURCE), Zone.AIRSIDE)
        | dict.fromkeys(nx.ancestors(residual, SINK), Zone.LANDSIDE)
    )


def mask_uncertain_zones(
    walkways: Walkways, zones: dict[Node, Zone], approaches: Approaches
) -> dict[Node, Zone]:
    """Return `zones`, with UNKNOWN for each area that joins approaches of both sides without a checkpoint.

    Such an area contains an exit lane or an unmapped checkpoint, whose position the cut can only estimate.
    """
    approach_nodes = {
        node
        for zone, paths in ((Zone.AIRSIDE, approaches.airside), (Zone.LANDSIDE, approaches.landside))
        for node in chain.from_iterable(paths)
        if zones[node] == zone
    }
    unscreened_walkways: Walkways = nx.Graph(
        (start, end) for start, end, link in iterate_links(walkways) if link.checkpoint_index is None
    )
    uncertain_nodes = [
        node
        for area in nx.connected_components(nx.restricted_view(unscreened_walkways, approach_nodes, []))
        if len({zones[neighbor] for neighbor in nx.node_boundary(unscreened_walkways, area)}) > 1
        for node in area
    ]
    return zones | dict.fromkeys(uncertain_nodes, Zone.UNKNOWN)


def link_uncrossed_checkpoints(
    walkways: Walkways, zones: dict[Node, Zone], sites: list[CheckpointSite], index: SpatialIndex
) -> None:
    """Join the two sides through each checkpoint that was mapped without a walkway across it."""
    crossed_indexes = {
        link.checkpoint_index for start, end, link in iterate_links(walkways) if zones[start] != zones[end]
    }
    for checkpoint_index, site in enumerate(sites):
        center = Node(site.checkpoint.x, site.checkpoint.y, site.checkpoint.level)
        nodes = [
            node
            for _, node in index.find_nodes(site.geometry, [center.level], MAX_CHECKPOINT_DISTANCE_METERS)
        ]
        nodes.sort(key=partial(measure_distance, center), reverse=True)
        nearest_nodes = {zones[node]: node for node in nodes if zones[node] != Zone.UNKNOWN}
        if checkpoint_index not in crossed_indexes and len(nearest_nodes) == 2 and center not in walkways:
            zones[center] = Zone.UNKNOWN
            for node in nearest_nodes.values():
                walkways.add_edge(
                    center, node, link=Link(is_inferred=True, checkpoint_index=checkpoint_index)
                )
