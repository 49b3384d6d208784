"""The airport commands of `farewing`. Each imports its own dependencies, like the other commands."""

from pathlib import Path

import click


@click.command("import-airport")
@click.argument("iata")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--venues-only", is_flag=True, help="Import the venues without a map, removing any current map."
)
@click.option("--dry-run", is_flag=True, help="Print the report and store nothing.")
def import_airport(iata: str, file: Path, venues_only: bool, dry_run: bool) -> None:
    """Replace the guide of airport IATA with the OpenStreetMap indoor extract in the GeoJSON FILE."""
    from farewing.adapters import build_adapters
    from farewing.airports.importing.builder import build_airport_data, build_venue_data
    from farewing.airports.importing.extract import AirportImportError, read_document
    from farewing.airports.importing.report import format_report
    from farewing.airports.importing.store import save_airport
    from farewing.context import create_context
    from farewing.locations.service import find_airport
    from farewing.settings import load_settings

    airport = find_airport(iata.strip().upper())
    if airport is None:
        raise click.ClickException(f"{iata} is not the IATA code of an airport")
    build_data = build_venue_data if venues_only else build_airport_data
    try:
        data = build_data(airport, read_document(file))
    except AirportImportError as error:
        raise click.ClickException(f"{error}. Nothing was changed.") from None
    if not dry_run:
        settings = load_settings()
        save_airport(create_context(settings, build_adapters(settings)), airport.code, data)
        click.echo(f"Imported {airport.code} ({airport.name})")
    click.echo(format_report(data.report))


@click.command("export-airports")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.argument("iata", nargs=-1)
def export_airports(output_directory: Path, iata: tuple[str, ...]) -> None:
    """Write imported maps (default: all) to the app's src/assets/airports. Sample layouts are excluded."""
    from farewing.adapters import build_adapters
    from farewing.airports.bundle import export_bundled_airports
    from farewing.context import create_context
    from farewing.errors import NotFoundError
    from farewing.settings import load_settings

    settings = load_settings()
    context = create_context(settings, build_adapters(settings))
    try:
        codes = export_bundled_airports(context, output_directory, {code.upper() for code in iata})
    except NotFoundError as error:
        raise click.ClickException(error.message) from None
    click.echo(f"Exported: {', '.join(codes) or 'none'}")
