"""Collects what each feature declares in its `tests/<feature>/access.py`. Every name is optional.

PUBLIC_ROUTES: routes that need no session, such as "GET /health".
OWNER_REQUESTS: for each private route that takes an id, a function `(client, context, owner_headers)` that
    creates the resource and returns the keyword arguments of a valid `client.request` for it.
UNOWNED_ID_ROUTES: private routes whose ids name something that no user owns, such as a flight.
UNOWNED_TABLES: tables that hold nothing about a user.
SAMPLE_COLUMN_VALUES: a value for each "table.column" that rejects an arbitrary value of its type.
"""

from importlib import import_module
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]

MODULES = [
    import_module(".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts))
    for path in sorted(SERVER_DIRECTORY.glob("tests/**/access.py"))
]


def collect_set(name):
    return {item for module in MODULES for item in getattr(module, name, [])}


def collect_dict(name):
    return {key: value for module in MODULES for key, value in getattr(module, name, {}).items()}
