import pytest
from shapely import LineString, Point, Polygon, box

from dev.airports.gates import SAMPLE_TERMINALS
from dev.airports.layouts import build_sample_document
from farewing.airports.importing.builder import build_airport_data
from farewing.airports.importing.extract import parse_levels
from farewing.locations.service import get_location
from tests.airports.factories import build_data, draw_cafe, draw_terminal, find_route_edges


def draw_upper_gate(drawing):
    drawing.add_walkway((280, 0), (340, 0), level="2")
    drawing.add_feature(Point(340, 0), "2", aeroway="gate", ref="B1")


def list_edge_kinds_to_upper_gate(drawing):
    return {kind for _, _, _, kind, _ in find_route_edges(build_data(drawing), (200, 0, 1), (340, 0, 2))}


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1", (1,)), ("2; 1", (2, 1)), ("-1-1", (-1, 0, 1)), ("1.5", (1.5,)), ("mezzanine", ()), ("nan", ())],
)
def test_level_tag_is_parsed(text, expected):
    assert parse_levels(text) == expected


@pytest.mark.parametrize(
    ("ref", "expected"),
    [
        ("b07", ["B7"]),
        ("Gate B-7", ["B7"]),
        ("B7;B8", ["B7", "B8"]),
        ("B7/8", ["B7", "B8"]),
        ("B7A/B", ["B7A", "B7B"]),
        ("B9-B11", ["B9", "B10", "B11"]),
    ],
)
def test_gate_ref_is_normalized(ref, expected):
    drawing = draw_terminal()
    drawing.add_feature(Point(230, 10), aeroway="gate", ref=ref)

    assert [gate.name for gate in build_data(drawing).terminal_map.gates] == ["A1", "A2", *expected]


def test_gate_without_a_level_takes_the_level_of_its_walkway():
    drawing = draw_terminal()
    drawing.add_feature(Point(230, 20), None, aeroway="gate", ref="A3")

    assert build_data(drawing).terminal_map.gates[-1].level == 1


@pytest.mark.parametrize("level", ["1;2", "2;1", None])
def test_stairs_join_two_levels_however_they_are_tagged(level):
    drawing = draw_terminal()
    draw_upper_gate(drawing)
    drawing.add_walkway((260, 0), (280, 0), level=level, highway="steps")

    assert list_edge_kinds_to_upper_gate(drawing) == {"walk", "stairs"}


def test_elevator_room_joins_the_walkways_beside_it():
    drawing = draw_terminal()
    draw_upper_gate(drawing)
    drawing.add_feature(box(268, -2, 272, 2), "1;2", highway="elevator")

    assert list_edge_kinds_to_upper_gate(drawing) == {"walk", "elevator"}


def test_gate_on_an_unconnected_level_is_reported():
    drawing = draw_terminal()
    draw_upper_gate(drawing)

    assert build_data(drawing).report.unrouted_gate_names == ["B1"]


@pytest.mark.parametrize(("has_wall", "expected"), [(False, []), (True, ["B1"])])
def test_short_gap_is_bridged_unless_a_wall_is_in_it(has_wall, expected):
    drawing = draw_terminal()
    drawing.add_walkway((270, 0), (400, 0))
    drawing.add_feature(Point(400, 0), aeroway="gate", ref="B1")
    if has_wall:
        drawing.add_feature(LineString([(265, -20), (265, 20)]), indoor="wall")

    assert build_data(drawing).report.unrouted_gate_names == expected


def test_corridor_that_is_mapped_only_as_an_area_is_walkable():
    drawing = draw_terminal()
    drawing.add_feature(box(262, -8, 500, 8).union(box(484, 0, 500, 200)), indoor="corridor")
    drawing.add_feature(Point(500, 190), aeroway="gate", ref="B1")

    assert build_data(drawing).report.unrouted_gate_names == []


def test_private_stairs_are_not_used():
    drawing = draw_terminal()
    draw_upper_gate(drawing)
    drawing.add_walkway((260, 0), (280, 0), level="1;2", highway="steps", access="private")

    assert build_data(drawing).report.unrouted_gate_names == ["B1"]


def test_venue_mapped_as_both_a_point_and_a_room_is_listed_once():
    drawing = draw_terminal()
    draw_cafe(drawing, 160)
    drawing.add_feature(box(155, 2, 165, 8), amenity="cafe", name="Café Nord", indoor="room")

    assert len(build_data(drawing).venues) == 1


def test_airline_lounge_mapped_as_a_bar_is_a_lounge():
    drawing = draw_terminal()
    drawing.add_feature(Point(160, 5), amenity="bar", name="Fjord Air Lounge")

    assert build_data(drawing).venues[0].type == "lounge"


def test_room_is_drawn_in_the_layer_of_its_venue_type():
    drawing = draw_terminal()
    drawing.add_feature(box(150, 2, 160, 8), shop="books", name="Bok")

    layers = {layer.kind: layer.path for layer in build_data(drawing).terminal_map.floors[0].layers}

    assert layers["shop"] == "M160 -2l0 -6 -10 0 0 6 10 0z"


def test_self_intersecting_room_is_repaired():
    drawing = draw_terminal()
    drawing.add_feature(Polygon([(150, 2), (160, 8), (160, 2), (150, 8)]), indoor="room")

    assert "room" in [layer.kind for layer in build_data(drawing).terminal_map.floors[0].layers]


@pytest.fixture(scope="module", params=SAMPLE_TERMINALS)
def sample_airport(request):
    return get_location(request.param)


@pytest.fixture(scope="module")
def sample_data(sample_airport):
    return build_airport_data(sample_airport, build_sample_document(sample_airport))


def test_sample_layout_has_a_route_to_each_listed_gate(sample_airport, sample_data):
    expected_names = set(SAMPLE_TERMINALS[sample_airport.code].gates)

    assert {gate.name for gate in sample_data.terminal_map.gates} == expected_names
    assert sample_data.report.unrouted_gate_names == []


def test_each_venue_of_a_sample_layout_has_a_side(sample_data):
    assert sample_data.report.unknown_side_venue_names == []
