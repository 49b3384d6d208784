"""JSON-LD and microdata as plain dictionaries with lowercase keys."""

import json
from collections.abc import Iterator
from typing import Any

import json_repair
from selectolax.lexbor import LexborHTMLParser, LexborNode

from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.limits import MAX_STRUCTURED_CHARACTERS

Item = dict[str, Any]

MAX_ITEM_DEPTH = 12
MAX_PROPERTY_COUNT = 2000
MAX_ANCESTOR_COUNT = 100
# The repairing parser is far slower than the standard one.
MAX_REPAIRED_CHARACTERS = 30_000


def lowercase_keys(value: object, depth: int = 0) -> object:
    if depth > MAX_ITEM_DEPTH:
        return None
    if isinstance(value, dict):
        return {str(key).lower(): lowercase_keys(child, depth + 1) for key, child in value.items()}
    return [lowercase_keys(child, depth + 1) for child in value] if isinstance(value, list) else value


def parse_json(text: str) -> object:
    """Parse JSON that can have trailing commas, comments or missing brackets. Return None if that fails."""
    if len(text) > MAX_STRUCTURED_CHARACTERS:
        return None
    try:
        return lowercase_keys(
            json_repair.loads(text)
            if len(text) <= MAX_REPAIRED_CHARACTERS
            else json.loads(text, strict=False)
        )
    except (ValueError, RecursionError):
        return None


def iterate_items(value: object, depth: int = 0) -> Iterator[Item]:
    """Yield every dictionary in `value`."""
    if isinstance(value, dict):
        yield value
        value = list(value.values())
    if isinstance(value, list) and depth < MAX_ITEM_DEPTH:
        for child in value:
            yield from iterate_items(child, depth + 1)


def get_items(item: Item, key: str) -> list[Item]:
    """Return the values of `key`. Text in place of an item is that item's name."""
    values = item[key] if isinstance(item.get(key), list) else [item.get(key)]
    return [value if isinstance(value, dict) else {"name": value} for value in values if value]


def get_item(item: Item, *keys: str) -> Item:
    return next((child for key in keys for child in get_items(item, key)), {})


def get_text(item: Item, *keys: str) -> str:
    """Return the first of `keys` that has a value as text. The text of an item is its name."""
    value = get_item(item, *keys).get("name")
    value = value[0] if isinstance(value, list) and value else value
    return normalize_name(str(value), 200) if isinstance(value, str | int) else ""


def find_scope(node: LexborNode, items: dict[int, Item]) -> Item | None:
    ancestor = node.parent
    for _ in range(MAX_ANCESTOR_COUNT):
        if ancestor is None or ancestor.mem_id in items:
            break
        ancestor = ancestor.parent
    return items.get(ancestor.mem_id) if ancestor else None


def read_microdata(tree: LexborHTMLParser) -> list[Item]:
    items: dict[int, Item] = {
        node.mem_id: {"@type": node.attributes.get("itemtype")} for node in tree.css("[itemscope],[itemtype]")
    }
    for node in tree.css("[itemprop]")[:MAX_PROPERTY_COUNT]:
        if (scope := find_scope(node, items)) is not None:
            attributes = node.attributes
            value = (
                items.get(node.mem_id)
                or attributes.get("content")
                or attributes.get("datetime")
                or attributes.get("href")
            )
            scope.setdefault((attributes["itemprop"] or "").lower().lstrip("@"), []).append(
                value or node.text()
            )
    return list(items.values())


def read_markup(tree: LexborHTMLParser) -> list[Item]:
    scripts = tree.css('script[type*="ld+json" i]')
    return [*iterate_items([parse_json(script.text()) for script in scripts]), *read_microdata(tree)]
