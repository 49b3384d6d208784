import subprocess
import sys

import pytest
from shapely import Point
from sqlalchemy.exc import IntegrityError

from farewing.airports.importing.store import save_airport
from farewing.airports.schemas import GateWalk
from farewing.airports.service import find_gate_walk, get_guide
from tests.airports.factories import (
    build_data,
    draw_cafe,
    draw_terminal,
    store_drawing,
    store_terminal_with_cafe,
)


def test_guide_lists_the_imported_venues(client, context):
    store_terminal_with_cafe(context)

    [venue] = client.get("/airports/osl").json()["venues"]

    assert (venue["name"], venue["type"], venue["airside"]) == ("Café Nord", "food", True)


def test_map_has_the_version_that_the_guide_names(client, context):
    store_terminal_with_cafe(context)

    assert (
        client.get("/airports/OSL/map").json()["version"] == client.get("/airports/OSL").json()["mapVersion"]
    )


@pytest.mark.parametrize(("iata", "expected"), [("BOS", "Boston Logan"), ("SIN", "Singapore Changi")])
def test_guide_is_named_after_the_city_and_the_airport(context, iata, expected):
    assert get_guide(context, iata).name == expected


def test_airport_that_was_never_imported_has_an_empty_guide(client):
    guide = client.get("/airports/OSL").json()

    assert (guide["city"], guide["mapVersion"], guide["venues"]) == ("Oslo", None, [])


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("LON", 404), ("OSL/map", 404), ("LON/security-waits", 404), ("O%00L", 422), ("OSLO/map", 422)],
)
def test_unknown_or_malformed_airport_is_refused(client, path, expected_status):
    assert client.get(f"/airports/{path}").status_code == expected_status


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("Mo-Tu 06:00-22:00", [(360, 1320), (1800, 2760)]),
        ("Su 18:00-01:00", [(0, 60), (9720, 10140)]),
        ("first flight to last flight", None),
        ('"by appointment"', None),
    ],
)
def test_opening_hours_become_intervals_of_the_week(context, expression, expected):
    store_terminal_with_cafe(context, opening_hours=expression)

    assert get_guide(context, "OSL").venues[0].weekly_hours == expected


def test_new_import_replaces_the_venues(context):
    store_terminal_with_cafe(context)

    store_terminal_with_cafe(context, name="Café Sør")

    assert [venue.name for venue in get_guide(context, "OSL").venues] == ["Café Sør"]


def test_import_that_fails_while_saving_leaves_the_previous_guide(context):
    store_terminal_with_cafe(context)
    expected_guide = get_guide(context, "OSL")
    drawing = draw_terminal(has_checkpoint=False)
    draw_cafe(drawing, 30)
    data = build_data(drawing)
    data.venues[0].name = None

    with pytest.raises(IntegrityError):
        save_airport(context, "OSL", data)

    assert get_guide(context, "OSL") == expected_guide


@pytest.mark.parametrize("start_gate", ["A1", "a 01", "A1B"])
def test_gate_walk_is_found_however_the_gate_is_spelled(context, start_gate):
    store_drawing(context, draw_terminal())

    assert find_gate_walk(context, "OSL", start_gate, "A2") == GateWalk(walk_minutes=1, checkpoint=None)


def test_gate_walk_to_another_secure_area_names_its_checkpoint(context):
    drawing = draw_terminal()
    drawing.add_walkway((0, 0), (-100, 0))
    drawing.add_walkway((-100, 0), (-120, 0), name="South security")
    drawing.add_walkway((-120, 0), (-200, 0))
    drawing.add_feature(Point(-200, 0), aeroway="gate", ref="B1")
    store_drawing(context, drawing)

    assert find_gate_walk(context, "OSL", "A1", "B1") == GateWalk(walk_minutes=6, checkpoint="South security")


@pytest.mark.parametrize(("iata", "end_gate"), [("OSL", "Z9"), ("OSL", ""), ("OSL", "NULL"), ("BGO", "A2")])
def test_gate_walk_is_none_without_a_map_or_a_mapped_gate(context, iata, end_gate):
    store_drawing(context, draw_terminal())

    assert find_gate_walk(context, iata, "A1", end_gate) is None


def test_api_starts_without_the_geometry_libraries():
    script = "import sys, dev.__main__; print(sorted({'shapely', 'networkx'} & sys.modules.keys()))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "[]"
