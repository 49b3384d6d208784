"""Runs the steps of an import, without touching the database."""

import hashlib
import math
from dataclasses import dataclass

import networkx as nx
import shapely

from farewing.airports.gate_names import build_gate_sort_key
from farewing.airports.importing import tags
from farewing.airports.importing.approaches import find_approaches
from farewing.airports.importing.attachments import (
    Attachment,
    attach_feature,
    attach_gates,
    parse_gate_names,
)
from farewing.airports.importing.center_lines import build_center_line_features
from farewing.airports.importing.checkpoints import mark_checkpoints
from farewing.airports.importing.extract import AirportImportError, build_projection, parse_features
from farewing.airports.importing.floors import build_surface, draw_floor, format_path
from farewing.airports.importing.inferred_links import add_inferred_link, add_inferred_links
from farewing.airports.importing.report import ImportReport, build_report
from farewing.airports.importing.routes import build_walkway_graph, measure_seconds_from_security
from farewing.airports.importing.security_zones import (
    Zone,
    derive_zones,
    link_uncrossed_checkpoints,
    mask_uncertain_zones,
)
from farewing.airports.importing.spatial_index import SpatialIndex
from farewing.airports.importing.venues import build_venues
from farewing.airports.importing.walkways import Node, Walkways, build_walkways
from farewing.airports.map_schemas import Gate, Landmark, MapBounds, TerminalMap
from farewing.airports.models import Venue
from farewing.locations.schemas import Location

# Stations are no evidence of a side, because people movers also run after security.
LANDSIDE_LANDMARK_KINDS = {"checkIn", "entrance", "baggageClaim"}
MAX_GATE_COUNT = 1000
# The app stores a guide in one AsyncStorage row, which Android limits to 2 MB.
MAX_MAP_BYTES = 1_500_000


@dataclass(frozen=True)
class AirportData:
    terminal_map: TerminalMap | None
    venues: list[Venue]
    report: ImportReport


def index_nodes(walkways: Walkways, gates: list[Attachment]) -> dict[Node, int]:
    """Number the nodes of the networks that have a gate. Others, such as car park paths, are dropped."""
    gate_nodes = {gate.node for gate in gates}
    nodes = [
        node
        for component in nx.connected_components(walkways)
        if component & gate_nodes
        for node in component
    ]
    return {node: index for index, node in enumerate(sorted(nodes))}


def add_gate_links(walkways: Walkways, zones: dict[Node, Zone], gates: list[Attachment]) -> None:
    for gate in gates:
        if gate.node and gate.point not in walkways:
            add_inferred_link(walkways, gate.node, gate.point)
            zones[gate.point] = zones[gate.node]


def build_gates(
    attachments: list[Attachment],
    index: SpatialIndex,
    node_indexes: dict[Node, int],
    seconds_from_security: dict[int, float],
) -> list[Gate]:
    """Return one gate per name. Of a departure and an arrival door, the one nearer to security is kept."""

    def rank_attachment(attachment: Attachment) -> tuple[bool, float]:
        node_index = node_indexes.get(attachment.point, -1)
        return attachment.node is None, seconds_from_security.get(node_index, math.inf)

    gates = {
        name: Gate(
            name=name,
            terminal=index.find_terminal_name(attachment.feature.center),
            node_index=node_indexes.get(attachment.point),
            **attachment.point._asdict(),
        )
        for attachment in sorted(attachments, key=rank_attachment, reverse=True)
        for name in parse_gate_names(attachment.feature)
    }
    return [gates[name] for name in sorted(gates, key=build_gate_sort_key)]


def build_landmarks(
    attachments: list[Attachment], index: SpatialIndex, node_indexes: dict[Node, int]
) -> list[Landmark]:
    return [
        Landmark(
            kind=kind,
            name=attachment.feature.name,
            terminal=index.find_terminal_name(attachment.feature.center),
            node_index=node_indexes[attachment.node],
            **attachment.point._asdict(),
        )
        for attachment in attachments
        if attachment.node in node_indexes and (kind := tags.get_landmark_kind(attachment.feature))
    ]


def build_airport_data(airport: Location, document: object) -> AirportData:
    features = parse_features(document, airport)
    walkways = build_walkways([*features, *build_center_line_features(features)])
    index = SpatialIndex(walkways, features)
    gates = attach_gates(features, index)
    if len(gates) > MAX_GATE_COUNT:
        raise AirportImportError(f"The file has more than {MAX_GATE_COUNT} gates")
    if not any(gate.node for gate in gates):
        raise AirportImportError(
            "The file has no gate (aeroway=gate with a ref) near a walkway (highway=footway, corridor or "
            "steps). Pass --venues-only to import its venues without a map"
        )

    add_inferred_links(walkways, features, index)
    sites = mark_checkpoints(walkways, features, index)
    landmarks = [attach_feature(feature, index) for feature in features if tags.get_landmark_kind(feature)]
    landside_nodes = [
        landmark.node
        for landmark in landmarks
        if landmark.node and tags.get_landmark_kind(landmark.feature) in LANDSIDE_LANDMARK_KINDS
    ]
    approaches = find_approaches(walkways, sites, [gate.node for gate in gates if gate.node], landside_nodes)
    zones = derive_zones(walkways, approaches)
    venue_zones = mask_uncertain_zones(walkways, zones, approaches)
    link_uncrossed_checkpoints(walkways, zones, sites, index)
    add_gate_links(walkways, zones, gates)
    node_indexes = index_nodes(walkways, gates)
    graph = build_walkway_graph(walkways, zones, node_indexes)
    seconds_from_security = measure_seconds_from_security(graph)
    venues = build_venues(airport.code, features, index, venue_zones, node_indexes)

    points = [*(gate.point for gate in gates), *(Node(**venue.point) for venue in venues)]
    levels = sorted({node.level for node in [*node_indexes, *points]})
    surfaces = {level: build_surface(level, features, graph, points) for level in levels}
    outline = shapely.union_all(list(surfaces.values()))
    min_x, min_y, max_x, max_y = map(round, outline.bounds)
    terminal_map = TerminalMap(
        version="",
        projection=build_projection(airport),
        bounds=MapBounds(min_x=min_x, min_y=min_y, max_x=max_x, max_y=max_y),
        outline_path=format_path([outline]),
        floors=[draw_floor(level, surface, features) for level, surface in surfaces.items()],
        gates=build_gates(gates, index, node_indexes, seconds_from_security),
        checkpoints=[site.checkpoint for site in sites],
        landmarks=build_landmarks(landmarks, index, node_indexes),
        graph=graph,
    )
    content = terminal_map.model_dump_json().encode()
    if len(content) > MAX_MAP_BYTES:
        raise AirportImportError(
            f"The map has {len(content):,} bytes, more than the {MAX_MAP_BYTES:,} that a phone can cache. "
            "Crop the extract to the terminals"
        )
    terminal_map.version = hashlib.sha256(content).hexdigest()[:16]
    return AirportData(
        terminal_map, venues, build_report(features, terminal_map, venues, seconds_from_security)
    )


def build_venue_data(airport: Location, document: object) -> AirportData:
    """Return only the venues, for an airport whose walkways are not mapped."""
    features = parse_features(document, airport)
    venues = build_venues(airport.code, features, SpatialIndex([], features), zones={}, node_indexes={})
    if not venues:
        raise AirportImportError("The file has no named shop, restaurant, lounge or service")
    return AirportData(None, venues, ImportReport(venue_count=len(venues)))
