from datetime import date

from farewing.mail.extraction.results import LocalTime
from farewing.mail.extraction.tokens.airport_codes import add_airport_codes
from farewing.mail.extraction.tokens.columns import transpose_flight_tables
from farewing.mail.extraction.tokens.dates import find_dates
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.flight_numbers import add_flight_numbers
from farewing.mail.extraction.tokens.labels import assign_labels
from farewing.mail.extraction.tokens.locations import refine_locations
from farewing.mail.extraction.tokens.phrases import find_phrases
from farewing.mail.extraction.tokens.times import find_compact_times, find_durations, find_times
from farewing.mail.extraction.tokens.types import DateToken, TimeToken


def tokenize_dates_and_times(text: str, sent_date: date) -> Document:
    document = Document(text)
    document.add_tokens(find_dates(document.remaining_text, sent_date))
    document.add_tokens(find_durations(document.remaining_text))
    document.add_tokens(find_times(document.remaining_text))
    return document


def run_token_passes(text: str, sent_date: date, sender_carrier: str | None) -> Document:
    """Each pass reads what the earlier, less ambiguous passes left."""
    document = tokenize_dates_and_times(text, sent_date)
    document.add_tokens(find_phrases(document.remaining_text))
    add_flight_numbers(document, sender_carrier)
    add_airport_codes(document)
    document.add_tokens(find_compact_times(document))
    refine_locations(document)
    assign_labels(document)
    return document


def tokenize_text(text: str, sent_date: date, sender_carrier: str | None = None) -> Document:
    """Tokenize normalized `text`. `sender_carrier` is the airline of flight numbers that name none."""
    document = run_token_passes(text, sent_date, sender_carrier)
    transposed_text = transpose_flight_tables(document)
    return (
        document if transposed_text == text else run_token_passes(transposed_text, sent_date, sender_carrier)
    )


def tokenize_names(text: str) -> Document:
    """Tokenize a short field that names an airline, an airport or an address."""
    document = Document(text)
    document.add_tokens(find_phrases(document.remaining_text))
    add_airport_codes(document)
    refine_locations(document)
    return document


def parse_local_time(text: str, sent_date: date) -> LocalTime | None:
    """Return the first date of `text` with its first time."""
    document = tokenize_dates_and_times(text, sent_date)
    dates, times = document.get_tokens(DateToken), document.get_tokens(TimeToken)
    return LocalTime(dates[0].date, times[0].time if times else None) if dates else None
