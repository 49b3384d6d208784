"""What an import found, and what it could not connect."""

from collections.abc import Container
from dataclasses import dataclass, field

from farewing.airports.importing import tags
from farewing.airports.importing.attachments import parse_gate_names
from farewing.airports.importing.extract import Feature
from farewing.airports.map_schemas import TerminalMap
from farewing.airports.models import Venue


@dataclass(frozen=True, kw_only=True)
class ImportReport:
    venue_count: int
    floor_count: int = 0
    checkpoint_count: int = 0
    gate_count: int = 0
    # A feature can name several gates, and several features can name one gate.
    gate_feature_count: int = 0
    routed_gate_feature_count: int = 0
    unnamed_gate_ids: list[str] = field(default_factory=list)
    unrouted_gate_names: list[str] = field(default_factory=list)
    unused_checkpoint_names: list[str] = field(default_factory=list)
    unknown_side_venue_names: list[str] = field(default_factory=list)


def build_report(
    features: list[Feature],
    terminal_map: TerminalMap,
    venues: list[Venue],
    routed_node_indexes: Container[int],
) -> ImportReport:
    gate_features = list(filter(tags.is_gate, features))
    routed_names = {gate.name for gate in terminal_map.gates if gate.node_index in routed_node_indexes}
    used_checkpoint_indexes = {checkpoint_index for *_, checkpoint_index in terminal_map.graph.edges}
    return ImportReport(
        venue_count=len(venues),
        floor_count=len(terminal_map.floors),
        checkpoint_count=len(terminal_map.checkpoints),
        gate_count=len(terminal_map.gates),
        gate_feature_count=len(gate_features),
        routed_gate_feature_count=sum(
            not routed_names.isdisjoint(parse_gate_names(feature)) for feature in gate_features
        ),
        unnamed_gate_ids=[
            feature.source_id or "(no id)" for feature in gate_features if not parse_gate_names(feature)
        ],
        unrouted_gate_names=[gate.name for gate in terminal_map.gates if gate.name not in routed_names],
        unused_checkpoint_names=[
            checkpoint.name
            for index, checkpoint in enumerate(terminal_map.checkpoints)
            if index not in used_checkpoint_indexes
        ],
        unknown_side_venue_names=sorted(venue.name for venue in venues if venue.airside is None),
    )


def format_report(report: ImportReport) -> str:
    lines = [
        f"Floors: {report.floor_count}, gates: {report.gate_count}, "
        f"checkpoints: {report.checkpoint_count}, venues: {report.venue_count}"
    ]
    if report.gate_feature_count:
        lines.append(
            f"Gate features with a route from a checkpoint: "
            f"{report.routed_gate_feature_count} of {report.gate_feature_count}"
        )
    problems = {
        "Gate features skipped for lack of a ref": report.unnamed_gate_ids,
        "Gates without a route from a checkpoint": report.unrouted_gate_names,
        "Checkpoints that no route passes through": report.unused_checkpoint_names,
        "Venues whose side of security is unknown": report.unknown_side_venue_names,
    }
    lines += [f"{label} ({len(names)}): {', '.join(names)}" for label, names in problems.items() if names]
    return "\n".join(lines)
