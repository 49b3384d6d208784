import re

GATE_WORD_PATTERN = re.compile(r"\bGATES?\b")
GATE_NAME_PATTERN = re.compile(r"([A-Z]*)0*(\d+)([A-Z]*)")


def normalize_gate_name(text: str) -> str:
    """Return `C7` for `c7`, `C 07`, `C-7` and `Gate C7`."""
    name = re.sub(r"[^A-Z0-9]", "", GATE_WORD_PATTERN.sub("", text.upper()))
    match = GATE_NAME_PATTERN.fullmatch(name)
    return "".join(match.groups()) if match else name


def list_gate_name_candidates(text: str) -> list[str]:
    """Return the names to look up, best first. Doors such as `B12A` share the waiting area of `B12`."""
    name = normalize_gate_name(text)
    base_name = re.sub(r"(?<=\d)[A-Z]$", "", name)
    return list(dict.fromkeys([name, base_name, f"{base_name}A"]))


def build_gate_sort_key(name: str) -> str:
    """Return a key that orders `A2` before `A10`."""
    return re.sub(r"\d+", lambda match: match[0].zfill(5), name)
