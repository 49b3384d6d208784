import json

import pytest
from click.testing import CliRunner

from dev.airports.drawing import Drawing
from dev.airports.seed import seed_sample_airport
from farewing.airports.service import get_guide
from farewing.cli import cli
from farewing.locations.service import get_location
from tests.airports.factories import draw_cafe, draw_terminal, store_terminal_with_cafe


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": "https://farewing.test",
        "ENCRYPTION_KEY": settings.encryption_key.get_secret_value(),
    }
    return lambda *arguments: CliRunner(env=environment).invoke(
        cli, [*map(str, arguments)], catch_exceptions=False
    )


@pytest.fixture
def import_text(run_command, tmp_path):
    def run_import(text, *options, iata="osl"):
        path = tmp_path / "airport.geojson"
        path.write_text(text, encoding="utf-8")
        return run_command("import-airport", iata, path, *options)

    return run_import


def serialize_drawing(drawing):
    return json.dumps(drawing.build_document())


def serialize_lone_cafe():
    drawing = Drawing(get_location("OSL"))
    draw_cafe(drawing, 0)
    return serialize_drawing(drawing)


def test_import_stores_the_map(import_text, context):
    import_text(serialize_drawing(draw_terminal()))

    assert get_guide(context, "OSL").map_version is not None


def test_import_prints_a_report(import_text):
    result = import_text(serialize_drawing(draw_terminal()))

    assert "Gate features with a route from a checkpoint: 2 of 2" in result.output


def test_file_with_a_byte_order_mark_is_imported(import_text):
    assert import_text("\ufeff" + serialize_drawing(draw_terminal())).exit_code == 0


def test_dry_run_stores_nothing(import_text, context):
    import_text(serialize_drawing(draw_terminal()), "--dry-run")

    assert get_guide(context, "OSL").map_version is None


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("<osm/>", "is not valid JSON"),
        ('{"elements": []}', "not a GeoJSON FeatureCollection"),
        ('{"features": [7]}', "features[0] is not a valid GeoJSON feature"),
        ('{"features": [{"geometry": {"type": "Point", "coordinates": [NaN, 1]}}]}', "not a finite number"),
        (
            '{"features": [{"geometry": {"type": "Point", "coordinates": [60.2, 11.1]}}]}',
            "within 8 km of OSL",
        ),
    ],
)
def test_bad_file_names_the_cause_and_changes_nothing(import_text, context, text, expected_message):
    store_terminal_with_cafe(context)
    expected_guide = get_guide(context, "OSL")

    result = import_text(text)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert get_guide(context, "OSL") == expected_guide


def test_unknown_airport_code_is_refused(import_text):
    assert "LON is not the IATA code of an airport" in import_text("{}", iata="LON").output


def test_file_without_gates_is_refused(import_text):
    assert "Pass --venues-only" in import_text(serialize_lone_cafe()).output


def test_venues_only_import_lists_venues_without_a_map(import_text, context):
    import_text(serialize_lone_cafe(), "--venues-only")

    guide = get_guide(context, "OSL")
    assert (guide.map_version, [venue.name for venue in guide.venues]) == (None, ["Café Nord"])


def test_export_bundles_real_maps_but_no_sample_layout(run_command, context, tmp_path):
    store_terminal_with_cafe(context)
    seed_sample_airport(context, "BOS")

    run_command("export-airports", tmp_path)

    assert {path.name for path in tmp_path.iterdir()} == {"OSL.json", "bundledAirports.ts"}
    assert "OSL: () => require('./OSL.json')" in (tmp_path / "bundledAirports.ts").read_text()


def test_export_refuses_a_sample_layout_that_is_requested_by_code(run_command, context, tmp_path):
    seed_sample_airport(context, "BOS")

    assert "No map has been imported for BOS" in run_command("export-airports", tmp_path, "bos").output
