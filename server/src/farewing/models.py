"""The whole database schema, for migrations and for checks that cover every table."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from farewing.database import Base


def load_metadata() -> MetaData:
    for path in Path(__file__).parent.glob("*/models.py"):
        import_module(f"farewing.{path.parent.name}.models")
    return Base.metadata
