import pytest
from shapely import LineString, Point, box

from tests.airports.factories import (
    build_data,
    draw_cafe,
    draw_terminal,
    find_route_edges,
    list_crossed_checkpoints,
)


def test_route_from_check_in_crosses_the_checkpoint_once():
    assert list_crossed_checkpoints(build_data(draw_terminal())) == ["North"]


def test_route_between_gates_crosses_no_checkpoint():
    assert list_crossed_checkpoints(build_data(draw_terminal()), (260, 0, 1), (200, 0, 1)) == []


def test_untagged_exit_lane_is_no_way_around_security():
    drawing = draw_terminal()
    drawing.add_walkway((160, 0), (160, 40), (60, 40), (60, 0))

    assert list_crossed_checkpoints(build_data(drawing)) == ["North"]


def test_elevator_beside_both_sides_is_no_way_around_security():
    drawing = draw_terminal()
    drawing.add_walkway((60, 0), (60, 10), level="1;0", highway="steps")
    drawing.add_walkway((60, 10), (200, 10), level="0")
    drawing.add_feature(Point(200, 5), "0;1", highway="elevator")

    assert list_crossed_checkpoints(build_data(drawing)) == ["North"]


@pytest.mark.parametrize("name", ["Security Checkpoint 3", "TSA PreCheck", "Sicherheitskontrolle"])
def test_named_walkway_is_a_checkpoint(name):
    drawing = draw_terminal(has_checkpoint=False, has_security_lane=False)
    drawing.add_walkway((100, 0), (120, 0), name=name)

    assert list_crossed_checkpoints(build_data(drawing)) == [name]


def test_named_corridor_area_is_a_checkpoint():
    drawing = draw_terminal(has_checkpoint=False)
    drawing.add_feature(box(102, -8, 118, 8), indoor="corridor", name="Checkpoint 2")

    assert list_crossed_checkpoints(build_data(drawing)) == ["Checkpoint 2"]


def test_point_beside_the_walkway_is_a_checkpoint():
    drawing = draw_terminal(has_checkpoint=False)
    drawing.add_feature(Point(105, 3), barrier="security_control")

    assert list_crossed_checkpoints(build_data(drawing)) == ["Security"]


@pytest.mark.parametrize("name", ["Post-security connector", "TSA Storage", "Security exit"])
def test_name_that_only_mentions_security_is_no_checkpoint(name):
    drawing = draw_terminal(has_checkpoint=False)
    drawing.add_feature(box(102, -8, 118, 8), indoor="corridor", name=name)

    assert build_data(drawing).terminal_map.checkpoints == []


def test_checkpoint_without_a_walkway_across_it_still_joins_both_sides():
    drawing = draw_terminal(has_security_lane=False)
    drawing.add_walkway((160, 0), (160, 40), (60, 40), (60, 0))

    assert list_crossed_checkpoints(build_data(drawing)) == ["North"]


def test_sides_are_found_without_any_landside_landmark():
    assert list_crossed_checkpoints(build_data(draw_terminal(has_check_in=False))) == ["North"]


def test_one_way_checkpoint_cannot_be_walked_backwards():
    drawing = draw_terminal(has_security_lane=False)
    drawing.add_walkway((100, 0), (120, 0), oneway="yes")

    assert find_route_edges(build_data(drawing), (200, 0, 1), (0, 0, 1)) is None


@pytest.mark.parametrize(("x", "y", "expected"), [(30, 5, False), (180, 5, True), (180, 300, None)])
def test_venue_takes_the_side_of_its_walkway(x, y, expected):
    drawing = draw_terminal()
    draw_cafe(drawing, x, y)

    assert build_data(drawing).venues[0].airside is expected


def test_venue_between_both_sides_has_an_unknown_side():
    drawing = draw_terminal()
    drawing.add_walkway((60, 0), (60, 40), (200, 40))
    draw_cafe(drawing, 200, 20)

    assert build_data(drawing).venues[0].airside is None


def test_wall_decides_the_side_of_a_venue_between_both_sides():
    drawing = draw_terminal()
    drawing.add_walkway((60, 0), (60, 40), (200, 40))
    drawing.add_feature(LineString([(130, 25), (260, 25)]), indoor="wall")
    draw_cafe(drawing, 200, 20)

    assert build_data(drawing).venues[0].airside is True


def test_every_side_is_unknown_without_a_checkpoint():
    drawing = draw_terminal(has_checkpoint=False)
    draw_cafe(drawing, 180)

    assert build_data(drawing).report.unknown_side_venue_names == ["Café Nord"]


def test_pier_whose_checkpoint_is_not_mapped_does_not_turn_the_hall_airside():
    drawing = draw_terminal()
    drawing.add_walkway((60, 0), (60, 600))
    for number in range(1, 9):
        drawing.add_feature(Point(70, 300 + 30 * number), aeroway="gate", ref=f"B{number}")
    draw_cafe(drawing, 80, -5)

    data = build_data(drawing)

    assert data.venues[0].airside is False
    assert len(data.report.unrouted_gate_names) == 8


def test_hall_behind_an_unmapped_checkpoint_has_an_unknown_side():
    drawing = draw_terminal()
    # One corridor leads from check-in to the hall, and two lanes lead from the hall to the gates.
    drawing.add_walkway((60, 0), (60, 100), (200, 100), (260, 100))
    drawing.add_walkway((200, 100), (200, 0))
    drawing.add_walkway((260, 100), (260, 0))
    draw_cafe(drawing, 230, 105)

    assert build_data(drawing).venues[0].airside is None


@pytest.mark.parametrize(("x", "expected"), [(60, False), (160, True)])
def test_side_corridor_keeps_its_side_in_a_terminal_with_an_exit_lane(x, expected):
    drawing = draw_terminal()
    drawing.add_walkway((160, 0), (160, 40), (60, 40), (60, 0))
    drawing.add_walkway((x, 0), (x, -80))
    draw_cafe(drawing, x, -85)

    assert build_data(drawing).venues[0].airside is expected
