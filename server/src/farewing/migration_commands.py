from pathlib import Path

import click


@click.command("migrate")
@click.option("--database-url", envvar="DATABASE_URL", required=True, show_envvar=True)
def migrate_database(database_url: str) -> None:
    """Apply the migrations that the database lacks."""
    from alembic import command
    from alembic.config import Config

    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(find_migrations_directory()))
    command.upgrade(config, "head")


def find_migrations_directory() -> Path:
    """The wheel has the migrations inside the package. A checkout has them beside `src`."""
    package_directory = Path(__file__).parent
    packaged_directory = package_directory / "migrations"
    return packaged_directory if packaged_directory.is_dir() else package_directory.parents[1] / "migrations"
