"""Who sent a confirmation."""

import re

from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.results import CarSegment, FlightSegment, Segment
from farewing.mail.extraction.tokens.tokenizer import tokenize_names
from farewing.mail.extraction.tokens.types import AirlineToken
from farewing.mail.extraction.tokens.vocabulary import get_airline_index

# Shorter airline names, such as ANA, are also the names of people who forward mail.
MIN_DISPLAY_NAME_LENGTH = 4


def find_sender_carrier(sender: str) -> str | None:
    """Return the airline that the domain or the display name of the `sender` header names."""
    domain_airlines = tokenize_names(sender.partition("@")[2].replace(".", "\t")).get_tokens(AirlineToken)
    display_name = get_display_name(sender) or ""
    named_airlines = [
        token
        for token in tokenize_names(display_name).get_tokens(AirlineToken)
        if token.end - token.start >= min(MIN_DISPLAY_NAME_LENGTH, len(display_name))
    ]
    return next((token.carrier for token in [*domain_airlines, *named_airlines]), None)


def get_display_name(sender: str) -> str | None:
    name = normalize_name(re.split(r"[<\[]", sender)[0]).strip("\"' ")
    return name if name and "@" not in name else None


def get_provider_name(segments: list[Segment], sender: str) -> str | None:
    """Return the supplier of the first segment. The sender is a last resort, as it can be the traveller."""
    if not segments:
        return get_display_name(sender)
    segment = segments[0]
    if isinstance(segment, FlightSegment):
        return get_airline_index().names_by_carrier.get(segment.carrier, segment.carrier)
    return (segment.company if isinstance(segment, CarSegment) else segment.name) or get_display_name(sender)
