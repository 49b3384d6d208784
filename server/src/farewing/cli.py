"""The production entry point: the `farewing` command.

Each command imports its own dependencies, so that a short command does not load the whole server.
"""

import json
from pathlib import Path

import click

from farewing.airports.commands import export_airports, import_airport
from farewing.forecast.commands import backtest_forecast
from farewing.mail.commands import run_smtp
from farewing.migration_commands import migrate_database


@click.group()
def cli() -> None:
    """Run and operate the Farewing server."""


@cli.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
def run_api(host: str, port: int) -> None:
    """Serve the HTTP API."""
    from farewing.adapters import build_adapters
    from farewing.app import create_app
    from farewing.http_server import serve_app
    from farewing.logs import configure_logging
    from farewing.settings import load_settings

    configure_logging()
    settings = load_settings()
    serve_app(create_app(settings, build_adapters(settings)), host, port)


@cli.command("celery", context_settings={"ignore_unknown_options": True}, add_help_option=False)
@click.argument("arguments", nargs=-1, type=click.UNPROCESSED)
def run_celery(arguments: tuple[str, ...]) -> None:
    """Run a Celery command: `worker` or `beat`."""
    from farewing.adapters import build_adapters
    from farewing.logs import configure_logging
    from farewing.settings import load_settings
    from farewing.worker import create_worker

    configure_logging()
    settings = load_settings()
    create_worker(settings, build_adapters(settings)).start(list(arguments))


@cli.command("rotate-encryption-key")
def rotate_encryption_key() -> None:
    """Encrypt the stored values again with ENCRYPTION_KEY."""
    from farewing.database import create_database_engine
    from farewing.key_rotation import rotate_stored_values
    from farewing.settings import load_settings

    settings = load_settings()
    engine = create_database_engine(settings.database_url)
    unreadable_counts = rotate_stored_values(settings, engine)
    engine.dispose()
    if unreadable_counts:
        counts = ", ".join(f"{count} in {column}" for column, count in unreadable_counts.items())
        raise click.ClickException(f"ENCRYPTION_KEY_FALLBACKS lacks the key of some values: {counts}")
    click.echo("Every value is encrypted with ENCRYPTION_KEY.")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    from farewing.app import define_api

    click.echo(json.dumps(define_api().openapi(), indent=2))


@cli.command("parse-mail")
@click.argument(
    "files", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
def parse_mail(files: tuple[Path, ...]) -> None:
    """Print the bookings in each message file as one line of JSON."""
    from farewing.mail.extraction.report import build_report

    for file in files:
        click.echo(json.dumps(build_report(file.read_bytes())))


cli.add_command(migrate_database)
cli.add_command(run_smtp)
cli.add_command(import_airport)
cli.add_command(export_airports)
cli.add_command(backtest_forecast)
