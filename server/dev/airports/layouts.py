"""Invented schematic terminals: a check-in hall, a checkpoint, and piers that fan out from a hub."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import shapely
from shapely.geometry import LineString, Point, Polygon, box
from shapely.geometry.base import BaseGeometry

from dev.airports.drawing import Drawing, Position
from dev.airports.gates import SAMPLE_CHECKPOINT_NAME, SAMPLE_TERMINALS
from dev.airports.venues import AIRSIDE_VENUES, LANDSIDE_VENUES, LOUNGE, SampleVenue
from farewing.locations.schemas import Location

# Degrees clockwise from north. The gates are divided evenly between the piers.
PIER_BEARINGS = {
    "BOS": (-47, 47),
    "LIS": (68, -32),
    "FCO": (-70, 0, 70),
    "BER": (-90, 90),
    "SIN": (-58, 58),
}

HUB = (0.0, 140.0)
CONCOURSE_HALF_WIDTH = 31
FIRST_GATE_DISTANCE = 85
GATE_SPACING = 52
VENUE_OFFSET = 19


@dataclass(frozen=True)
class Concourse:
    bearing: float

    def compute_position(self, distance: float, offset: float = 0) -> Position:
        """Return the position `distance` metres from the hub and `offset` metres right of the centre line."""
        east, north = math.sin(math.radians(self.bearing)), math.cos(math.radians(self.bearing))
        return HUB[0] + east * distance + north * offset, HUB[1] + north * distance - east * offset

    def build_room(self, distance: float, side: int) -> BaseGeometry:
        corners = [(-15, -8), (15, -8), (15, 8), (-15, 8)]
        return round_corners(
            Polygon(
                [
                    self.compute_position(distance + along, side * VENUE_OFFSET + across)
                    for along, across in corners
                ]
            ),
            3,
        )


def round_corners(geometry: BaseGeometry, radius: float) -> BaseGeometry:
    return geometry.buffer(-radius).buffer(radius, 8)


def draw_venue(drawing: Drawing, room: BaseGeometry, venue: SampleVenue, level: str = "1") -> None:
    drawing.add_feature(
        room, level, indoor="room", name=venue.name, opening_hours=venue.opening_hours, **venue.tags
    )


def draw_hall(drawing: Drawing) -> BaseGeometry:
    """Draw check-in on level 1, above arrivals and the station on level 0. Return the outline."""
    outline = round_corners(box(-135, -34, 135, 34), 18)
    drawing.add_feature(outline, "0;1", indoor="area")
    drawing.add_walkway((-105, 0), (-72, 0), (-18, 0), (0, 0), (30, 0), (105, 0))
    drawing.add_feature(round_corners(box(-112, 8, -32, 27), 4), aeroway="check-in")
    drawing.add_feature(round_corners(box(-112, -27, -88, -11), 3), indoor="room", amenity="toilets")
    for index, venue in enumerate(LANDSIDE_VENUES):
        draw_venue(drawing, round_corners(box(42 + 40 * index, 10, 74 + 40 * index, 27), 3), venue)

    drawing.add_walkway((-18, -20), (-18, 0), level="0;1", highway="steps", conveying="yes")
    drawing.add_feature(Point(30, 0), "0;1", highway="elevator")
    drawing.add_walkway((-100, -20), (-18, -20), (30, -20), (85, -20), level="0")
    drawing.add_walkway((30, -20), (30, 0), level="0")
    drawing.add_feature(Point(-100, -20), "0", railway="station")
    drawing.add_feature(round_corners(box(50, -10, 120, 22), 10), "0", aeroway="baggage_claim")
    return outline


def draw_central_concourse(drawing: Drawing) -> BaseGeometry:
    """Draw the way from the hall through security to the hub, and the lounge above it. Return the outline."""
    drawing.add_walkway((0, 0), (0, 36), (0, 58), (0, 112), (0, 126), HUB)
    drawing.add_feature(
        box(-CONCOURSE_HALF_WIDTH, 36, CONCOURSE_HALF_WIDTH, 58),
        amenity="security_control",
        name=SAMPLE_CHECKPOINT_NAME,
    )
    drawing.add_walkway((0, 112), (-14, 112))
    drawing.add_walkway((-14, 112), (-14, 126), level="1;2", highway="steps")
    drawing.add_walkway((0, 126), (14, 126))
    drawing.add_feature(Point(14, 126), "1;2", highway="elevator")
    drawing.add_walkway((-14, 126), (0, 131), (14, 126), level="2")
    draw_venue(drawing, round_corners(box(-26, 136, 26, 168), 8), LOUNGE, level="2")
    return LineString([(0, 0), HUB]).buffer(CONCOURSE_HALF_WIDTH)


def draw_pier(drawing: Drawing, pier: Concourse, gate_names: Sequence[str]) -> BaseGeometry:
    """Draw gates in facing pairs, with an odd last gate at the tip. Return the outline."""
    distances = [FIRST_GATE_DISTANCE + GATE_SPACING * index for index in range(len(gate_names) // 2)]
    length = distances[-1] + 20
    doors = [
        (distance, pier.compute_position(distance, side * CONCOURSE_HALF_WIDTH))
        for distance in distances
        for side in (-1, 1)
    ]
    doors.append((length, pier.compute_position(length + CONCOURSE_HALF_WIDTH)))
    drawing.add_walkway(*map(pier.compute_position, [0, *distances, length]))
    for name, (distance, door) in zip(gate_names, doors, strict=False):
        drawing.add_walkway(pier.compute_position(distance), door)
        drawing.add_feature(Point(door), aeroway="gate", ref=name)
    return LineString([HUB, pier.compute_position(length)]).buffer(CONCOURSE_HALF_WIDTH)


def build_sample_document(airport: Location) -> dict[str, Any]:
    terminal = SAMPLE_TERMINALS[airport.code]
    piers = [Concourse(bearing) for bearing in PIER_BEARINGS[airport.code]]
    gates_per_pier = len(terminal.gates) // len(piers)
    drawing = Drawing(airport)
    outlines = [draw_hall(drawing), draw_central_concourse(drawing)]
    for index, pier in enumerate(piers):
        outlines.append(draw_pier(drawing, pier, terminal.gates[index * gates_per_pier :][:gates_per_pier]))

    slots = [(Concourse(180), 54), *((pier, distance) for distance in (111, 62) for pier in piers)]
    rooms = [concourse.build_room(distance, side) for concourse, distance in slots for side in (1, -1)]
    for room, venue in zip(rooms, AIRSIDE_VENUES, strict=False):
        draw_venue(drawing, room, venue)
    drawing.add_feature(rooms[-1], indoor="room", amenity="toilets")
    drawing.add_feature(
        shapely.union_all(outlines), None, aeroway="terminal", name=f"Terminal {terminal.name}"
    )
    return drawing.build_document()
