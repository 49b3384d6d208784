"""The text form that every document is reduced to: lines whose cells are separated by tabs."""

import re
import unicodedata
from functools import cache

from farewing.mail.extraction.limits import MAX_NAME_CHARACTERS, MAX_TEXT_CHARACTERS

INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u2069"
    "\ud800-\uf8ff\ufe0f\ufeff\ufffe\uffff]"
)
LINK_PATTERN = re.compile(
    r"<?\b(?:https?://|mailto:|tel:\+)[^\s>]*>?|\[(?:image|cid):[^\]\n]{0,200}\]", re.IGNORECASE
)
CELL_SEPARATOR_PATTERN = re.compile(r"[ \t|]{2,}|\|")
FOLDED_CHARACTERS = dict(zip("øłđıßæ‐‑‒–—−’`´", "oldisa------'''", strict=True))


def normalize_text(text: str) -> str:
    """Remove what depends on the mail client: line ends, quote marks, links, emphasis and blank lines."""
    text = unicodedata.normalize("NFKC", text[:MAX_TEXT_CHARACTERS])[:MAX_TEXT_CHARACTERS]
    text = LINK_PATTERN.sub("", INVISIBLE_PATTERN.sub("", text)).replace("*", "")
    lines = (CELL_SEPARATOR_PATTERN.sub("\t", line.lstrip("> \t")).strip() for line in text.splitlines())
    return "\n".join(line for line in lines if line)


def normalize_name(text: str, max_length: int = MAX_NAME_CHARACTERS) -> str:
    """Return `text` as one line of printable characters."""
    return " ".join(INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text)).split())[:max_length]


@cache
def get_fold_table() -> dict[int, str]:
    table = {code: unicodedata.normalize("NFD", chr(code).lower())[0] for code in range(0x2300)}
    return {code: FOLDED_CHARACTERS.get(character, character) for code, character in table.items()}


def fold_text(text: str) -> str:
    """Remove case and accents. The length is unchanged, so an offset in the result is valid in `text`."""
    return text.translate(get_fold_table())
