"""Attaches gates, landmarks and venues to the walkway node from which they are reached."""

import re
from collections import Counter
from dataclasses import dataclass

from farewing.airports.gate_names import GATE_NAME_PATTERN, GATE_WORD_PATTERN, normalize_gate_name
from farewing.airports.importing import tags
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.security_zones import Zone
from farewing.airports.importing.spatial_index import NearbyNode, SpatialIndex
from farewing.airports.importing.walkways import GROUND_LEVEL, Node, round_position

MAX_GATE_DISTANCE_METERS = 70
MAX_DISTANCE_METERS = 40
# A gate without a level belongs to the level of most gates, unless another walkway is this much nearer.
OTHER_LEVEL_PENALTY_METERS = 10
# Walkways within this margin of the nearest one are equally likely to be a venue's entrance.
AMBIGUITY_MARGIN_METERS = 4
MAX_GATE_RANGE_LENGTH = 12

GATE_RANGE_PATTERN = re.compile(r"([A-Z]*) ?(\d{1,4}) ?[-–] ?(?:\1)? ?(\d{1,4})")


@dataclass(frozen=True)
class Attachment:
    feature: Feature
    # The feature's own position and level.
    point: Node
    # None when no walkway is near.
    node: Node | None


def parse_gate_names(feature: Feature) -> list[str]:
    """Return every gate that a `ref` such as `a1`, `A1;A2`, `A1/2`, `B3A/B` or `G11-G12` names."""
    text = GATE_WORD_PATTERN.sub("", (feature.tags.get("ref") or feature.name or "").upper())
    names: list[str] = []
    for item in re.split(r"[;,/&]", text):
        match = GATE_RANGE_PATTERN.fullmatch(item.strip())
        if match and 0 < int(match[3]) - int(match[2]) < MAX_GATE_RANGE_LENGTH:
            names += [f"{match[1]}{number}" for number in range(int(match[2]), int(match[3]) + 1)]
        elif name := normalize_gate_name(item):
            previous = GATE_NAME_PATTERN.fullmatch(names[-1]) if names else None
            if previous and name.isdigit():
                name = previous[1] + name
            elif previous and previous[3] and len(name) == 1:
                name = previous[1] + previous[2] + name
            names.append(name)
    return names


def find_entrance_nodes(feature: Feature, index: SpatialIndex, radius: float) -> list[NearbyNode]:
    """Return the nearby nodes that are not behind a wall, or all of them if each one is."""
    candidates = index.find_nodes(feature.geometry, feature.levels, radius)
    return [
        item for item in candidates if not index.is_behind_wall(feature.geometry, item.node)
    ] or candidates


def build_attachment(feature: Feature, candidates: list[NearbyNode], default_level: float) -> Attachment:
    node = candidates[0].node if candidates else None
    level = node.level if node else (*feature.levels, default_level)[0]
    return Attachment(feature, Node(*round_position(feature.center.x, feature.center.y), level), node)


def attach_feature(feature: Feature, index: SpatialIndex) -> Attachment:
    return build_attachment(feature, find_entrance_nodes(feature, index, MAX_DISTANCE_METERS), GROUND_LEVEL)


def attach_gates(features: list[Feature], index: SpatialIndex) -> list[Attachment]:
    gates = [feature for feature in features if tags.is_gate(feature) and parse_gate_names(feature)]
    level_counts = Counter(level for gate in gates for level in gate.levels)
    main_level = max(level_counts, key=level_counts.__getitem__, default=None)

    def compute_cost(candidate: NearbyNode) -> float:
        is_preferred = candidate.node.level == main_level or candidate.distance < 0.1
        return candidate.distance + (0 if is_preferred else OTHER_LEVEL_PENALTY_METERS)

    return [
        build_attachment(
            gate,
            sorted(find_entrance_nodes(gate, index, MAX_GATE_DISTANCE_METERS), key=compute_cost),
            main_level or GROUND_LEVEL,
        )
        for gate in gates
    ]


def derive_airside(venue: Feature, index: SpatialIndex, zones: dict[Node, Zone]) -> bool | None:
    """Return the side of security of the nearest walkways, or None if there are none or they disagree."""
    candidates = find_entrance_nodes(venue, index, MAX_DISTANCE_METERS)
    nearest_zones = {
        zones[node]
        for distance, node in candidates
        if distance <= candidates[0].distance + AMBIGUITY_MARGIN_METERS
    }
    known_zones = nearest_zones - {Zone.UNKNOWN}
    return Zone.AIRSIDE in known_zones if len(known_zones) == 1 else None
