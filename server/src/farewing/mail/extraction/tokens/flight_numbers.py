"""Flight numbers: "LH 400", "EZY8123", "Air Canada 837" and "Flight 114"."""

import re
from collections import Counter

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.tokens.document import MASK, Document, select_between
from farewing.mail.extraction.tokens.types import AirlineToken, FlightToken, Token
from farewing.mail.extraction.tokens.vocabulary import get_airline_index

UNIT = r"(?:kg|cm|km|lbs?|pcs?|min|hours|x ?\d\d|miles|points|eur|usd)\b"
NUMBER = rf"(?P<number>0?\d{{1,4}})(?![\w%@]|[.,:]\d|-(?!20\d\d\b)\d{{3}}| ?{UNIT})"
DESIGNATOR_PATTERN = re.compile(
    rf"(?<![\w@=&])(?P<code>[a-z]{{2,3}}|[a-z]\d|\d[a-z])(?P<gap>\)?[ \t\n-]?| - ){NUMBER}"
)
NUMBER_AFTER_LABEL_PATTERN = re.compile(rf"[\s:#.°()-]{{0,5}}(?:n[or]?[.°:]{{0,2}} ?)?{NUMBER}")
NUMBER_CELL_PATTERN = re.compile(r"(?<=[\t\n])(?P<number>\d{2,4})(?=\t|\n|$)")
LABEL_GAP_PATTERN = re.compile(r"[\s:#.°(),-]{0,6}")
AIRCRAFT_PATTERN = re.compile(r"a[23][0-8]\d|b7[0-8]\d|e[12][4-9][05]|atr? ?[47]2|q400|md ?[189]\d")
# Codes that are also words, units or postal abbreviations, which often precede a number.
WORD_CODES = {
    *("am", "as", "at", "be", "by", "ca", "co", "de", "do", "du", "en", "et", "fl", "ga", "id", "it", "kl"),
    *("km", "la", "lo", "me", "ms", "no", "ok", "or", "os", "pc", "sa", "st", "to", "un", "up", "us", "tx"),
}
NEARBY_AIRLINE_DISTANCE = 120


def find_designators(document: Document, named_carriers: set[str]) -> list[FlightToken]:
    index = get_airline_index()
    labels = [*document.get_keywords("flight"), *document.get_tokens(AirlineToken)]
    gaps = (LABEL_GAP_PATTERN.match(document.folded_text, label.end) for label in labels)
    labelled_offsets = {gap.end() for gap in gaps if gap}
    token_starts = {token.start for token in document.tokens}
    tokens = []
    for match in DESIGNATOR_PATTERN.finditer(document.folded_text):
        code = match["code"].upper()
        carrier = index.carriers_by_icao_code.get(code, code)
        is_unused = document.remaining_text[match.start("number") : match.end()] == match["number"]
        if len(carrier) > 2 or not is_unused or not int(match["number"]):
            continue
        is_known, is_named = carrier in index.names_by_carrier, carrier in named_carriers
        is_labelled = match.start() in labelled_offsets
        is_isolated = document.count_other_letters(*match.span()) <= 12
        is_word = bool(match["gap"]) and (match["code"] in WORD_CODES or code in get_catalog())
        # The "am" of "10:30 am 14" and the "no" of "Flight no 14" end another token.
        ends_token = document.remaining_text[match.start()] == MASK and match.start() not in token_starts
        if ends_token or AIRCRAFT_PATTERN.fullmatch(match[0]):
            continue
        if is_word and not (is_named or is_labelled) and not document.get_cell_suffix(match.end()):
            # A country or state with its postal code.
            continue
        if is_known and (is_labelled or (is_named and (is_isolated or not is_word))):
            penalty = 0.0
        elif is_known and not is_word:
            penalty = 0.3 if is_isolated else 1.0
        elif is_labelled and not is_word:
            penalty = 0.5
        elif len(match["number"]) >= 3 and is_known and is_isolated:
            penalty = 1.0
        elif len(match["number"]) >= 3 and document.count_other_letters(*match.span()) == 0:
            penalty = 2.0
        else:
            continue
        number = str(int(match["number"]))
        tokens.append(
            FlightToken(start=match.start(), end=match.end(), carrier=carrier, number=number, penalty=penalty)
        )
    return tokens


def find_numbers_in_flight_columns(document: Document) -> list[re.Match[str]]:
    headers = [
        token for token in document.get_keywords("flight") if "\t" in document.get_line(token.line_index)
    ]
    cells = {
        (header.line_index + row_offset, document.get_column_index(header.start))
        for header in headers
        for row_offset in range(1, 9)
    }
    return [
        match
        for match in (NUMBER_CELL_PATTERN.finditer(document.remaining_text) if cells else ())
        if (document.get_line_index(match.start()), document.get_column_index(match.start())) in cells
    ]


def find_bare_numbers(document: Document, sender_carrier: str | None) -> list[FlightToken]:
    """Find numbers without a code. The carrier is the nearest airline, the sender or the most named one."""
    airlines = document.get_tokens(AirlineToken)
    operator_offsets = {token.end + gap for token in document.get_keywords("operated_by") for gap in (1, 2)}
    marketing_airlines = [airline for airline in airlines if airline.start not in operator_offsets]
    carrier_counts = Counter(airline.carrier for airline in marketing_airlines or airlines)
    default_carrier = sender_carrier or max(carrier_counts, key=carrier_counts.__getitem__, default=None)

    labels: list[Token] = [*document.get_keywords("flight"), *airlines]
    matches = [NUMBER_AFTER_LABEL_PATTERN.match(document.remaining_text, label.end) for label in labels]
    tokens = []
    for match in filter(None, [*matches, *find_numbers_in_flight_columns(document)]):
        start, end = match.span("number")
        if "\n" in match[0] and document.count_other_letters(start, end):
            continue
        number = int(match["number"])
        # "Flight 2" usually counts the flights of an itinerary.
        penalty = 0.5 if number > 9 else 3.5
        line_index = document.get_line_index(start)
        position = Token(start=start, end=end, line_index=line_index).position
        nearby_airlines = select_between(
            marketing_airlines, position - NEARBY_AIRLINE_DISTANCE, position + NEARBY_AIRLINE_DISTANCE // 2
        )
        nearest = min(nearby_airlines, key=lambda airline: abs(airline.line_index - line_index), default=None)
        if number and (carrier := nearest.carrier if nearest else default_carrier):
            tokens.append(
                FlightToken(start=start, end=end, carrier=carrier, number=str(number), penalty=penalty)
            )
    return sorted(tokens, key=lambda token: token.start)


def add_flight_numbers(document: Document, sender_carrier: str | None) -> None:
    named_carriers = {airline.carrier for airline in document.get_tokens(AirlineToken)}
    document.add_tokens(find_designators(document, named_carriers | set(filter(None, [sender_carrier]))))
    document.add_tokens(find_bare_numbers(document, sender_carrier))
