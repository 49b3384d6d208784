"""The development entry point, `python -m dev`: the real server with fake adapters handed in."""

import json
import logging
import os
import tempfile

import alembic.config
import click

from dev.adapters import build_fake_adapters
from dev.app import create_dev_app
from dev.data_stores import drop_data_stores, prepare_data_stores, use_temporary_data_stores
from dev.flights.network import get_network
from dev.provider_api import create_provider_api, define_provider_api
from dev.seed import seed_sample_data
from dev.settings import build_dev_settings, get_api_port, get_host, get_smtp_port
from farewing.context import create_context
from farewing.http_server import serve_app
from farewing.logs import configure_logging
from farewing.worker import create_worker


@click.group()
def cli() -> None:
    configure_logging(logging.INFO)


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the database and the Redis keys first.")
def prepare_instance(reset: bool) -> None:
    """Create and migrate the database, and refresh the sample rows."""
    settings = build_dev_settings()
    if reset:
        drop_data_stores(settings)
    prepare_data_stores(settings)
    seed_sample_data(create_context(settings, build_fake_adapters(settings, has_delays=False)))


@cli.command("alembic", context_settings={"ignore_unknown_options": True})
@click.argument("arguments", nargs=-1, type=click.UNPROCESSED)
def run_alembic(arguments: tuple[str, ...]) -> None:
    """Run an Alembic command, such as `check` or `revision --autogenerate`, on a newly migrated database."""
    settings = build_dev_settings(f"alembic_{os.getpid()}")
    os.environ["DATABASE_URL"] = settings.database_url
    with use_temporary_data_stores(settings):
        alembic.config.main(list(arguments))


@cli.command("api")
def run_api() -> None:
    """Serve the API on DEV_HOST and API_PORT."""
    settings = build_dev_settings()
    get_network()
    serve_app(create_dev_app(settings, build_fake_adapters(settings)), get_host(), get_api_port())


@cli.command("worker")
def run_worker() -> None:
    """Run a Celery worker with an embedded beat scheduler."""
    settings = build_dev_settings()
    worker = create_worker(settings, build_fake_adapters(settings))
    get_network()
    with tempfile.TemporaryDirectory() as directory:
        worker.start(["--quiet", "worker", "--concurrency=2", "--beat", f"--schedule={directory}/schedule"])


@cli.command("smtp")
def run_smtp() -> None:
    """Receive mail on SMTP_PORT of loopback, the only client address that the fake SPF records allow."""
    from farewing.mail.smtp.server import serve_smtp

    settings = build_dev_settings()
    serve_smtp(settings, build_fake_adapters(settings), "127.0.0.1", get_smtp_port())


@cli.command("providers")
@click.option("--port", default=8200, show_default=True)
def run_provider_api(port: int) -> None:
    """Serve the fake providers over the provider API, for the production entry to call."""
    settings = build_dev_settings()
    get_network()
    serve_app(create_provider_api(settings, build_fake_adapters(settings)), "127.0.0.1", port)


@cli.command("provider-openapi")
def print_provider_openapi() -> None:
    """Print the provider API's OpenAPI document."""
    click.echo(json.dumps(define_provider_api().openapi(), indent=2))


if __name__ == "__main__":
    cli()
