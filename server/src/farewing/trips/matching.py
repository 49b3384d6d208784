"""Pure rules that decide whether two descriptions mean the same segment, and that combine them."""

import re
from collections.abc import Collection, Iterable, Sequence
from datetime import timedelta

from anyascii import anyascii
from rapidfuzz import fuzz

from farewing.trips.drafts import BookingDraft, SegmentDraft, segment_draft_adapter

MAX_LAYOVER = timedelta(hours=24)
MIN_NAME_SIMILARITY = 88
LINKED_FIELD_GROUPS = [{"start_at", "end_at"}, {"carrier", "number"}]
# What is known about one flight does not hold for another.
FLIGHT_SPECIFIC_FIELDS = (
    "operating_carrier",
    "operating_number",
    "departure_terminal",
    "arrival_terminal",
    "aircraft",
)
PLACEHOLDER_REFERENCES = {"NA", "NONE", "PENDING", "TBA", "TBC", "TBD", "UNKNOWN"}
NAME_TITLES = {"mr", "mrs", "ms", "miss", "mx", "mstr", "dr", "prof", "herr", "frau", "mme"}


def split_words(text: str) -> list[str]:
    return re.findall(r"[a-z0-9]+", anyascii(text).lower())


def normalize_reference(confirmation_code: str | None) -> str:
    """Return an empty string for a `confirmation_code` that identifies nothing."""
    reference_key = "".join(split_words(confirmation_code or "")).upper()
    return "" if reference_key in PLACEHOLDER_REFERENCES else reference_key


def list_reference_keys(draft: BookingDraft) -> set[str]:
    codes = [draft.confirmation_code, *(segment.confirmation_code for segment in draft.segments)]
    return {normalize_reference(code) for code in codes} - {""}


def list_segment_keys(segments: Iterable[SegmentDraft]) -> set[str]:
    keys: set[str] = set()
    for segment in segments:
        if segment.kind == "flight":
            keys.update(segment.list_flight_keys())
        else:
            keys.add(f"{''.join(split_words(segment.name))}-{segment.start_at.date()}")
    return keys


def is_same_traveller(first_name: str, second_name: str) -> bool:
    """Ignore word order, titles and middle names, so that `LEE/MAYA MS` equals `Maya J. Lee`."""
    first_words = set(split_words(first_name)) - NAME_TITLES
    second_words = set(split_words(second_name)) - NAME_TITLES
    return first_words <= second_words or second_words <= first_words


def have_different_travellers(first: SegmentDraft, second: SegmentDraft) -> bool:
    """Return False when either segment names no traveller."""
    matches = [
        is_same_traveller(first_name, second_name)
        for first_name in first.traveller_names
        for second_name in second.traveller_names
    ]
    return bool(matches) and not any(matches)


def is_similar_name(first_name: str, second_name: str) -> bool:
    similarity = fuzz.token_set_ratio(" ".join(split_words(first_name)), " ".join(split_words(second_name)))
    return similarity >= MIN_NAME_SIMILARITY


def is_same_segment(first: SegmentDraft, second: SegmentDraft) -> bool:
    """Compare two segments of one kind without regard to their confirmation codes."""
    if first.kind == "flight" or second.kind == "flight":
        return bool(list_segment_keys([first]) & list_segment_keys([second]))
    known_cities = {segment.start_location.city for segment in (first, second) if segment.start_location.code}
    return (
        len(known_cities) <= 1
        and first.start_at.date() == second.start_at.date()
        and first.end_at.date() == second.end_at.date()
        and is_similar_name(first.name, second.name)
    )


def get_route(journey: Sequence[SegmentDraft]) -> tuple[str, str]:
    return journey[0].start_location.city, journey[-1].end_location.city


def is_rescheduled_segment(first: SegmentDraft, second: SegmentDraft) -> bool:
    """Compare two segments that are known to belong to one booking."""
    if first.kind == "hotel" and second.kind == "hotel":
        return is_similar_name(first.name, second.name)
    return first.kind == "car" or get_route([first]) == get_route([second])


def pair_segments(
    stored: Sequence[SegmentDraft], incoming: Sequence[SegmentDraft], *, can_reschedule: bool
) -> dict[int, int]:
    """Map indexes of `incoming` to the indexes of the segments in `stored` that they describe."""
    pairs: dict[int, int] = {}
    match_rules = [is_same_segment, is_rescheduled_segment] if can_reschedule else [is_same_segment]
    for is_match in match_rules:
        candidates = sorted(
            (abs(stored_segment.start_at - incoming_segment.start_at), incoming_index, stored_index)
            for incoming_index, incoming_segment in enumerate(incoming)
            for stored_index, stored_segment in enumerate(stored)
            if is_match(stored_segment, incoming_segment)
        )
        for _, incoming_index, stored_index in candidates:
            if incoming_index not in pairs and stored_index not in pairs.values():
                pairs[incoming_index] = stored_index
    return pairs


def is_connection(journey: Sequence[SegmentDraft], flight: SegmentDraft) -> bool:
    is_return = any(flight.end_location.city == previous.start_location.city for previous in journey)
    return (
        flight.start_location.city == journey[-1].end_location.city
        and flight.start_at - journey[-1].end_at <= MAX_LAYOVER
        and not is_return
    )


def split_journeys(segments: Iterable[SegmentDraft]) -> list[list[SegmentDraft]]:
    """Group the flights among `segments` into runs of connecting flights, earliest first."""
    journeys: list[list[SegmentDraft]] = []
    flights = (segment for segment in segments if segment.kind == "flight")
    for flight in sorted(flights, key=lambda segment: segment.start_at):
        if journeys and is_connection(journeys[-1], flight):
            journeys[-1].append(flight)
        else:
            journeys.append([flight])
    return journeys


def list_replaced_flights(older: Iterable[SegmentDraft], newer: Iterable[SegmentDraft]) -> list[SegmentDraft]:
    """Return the flights of `older` whose whole journey `newer` describes again.

    A message about the outbound journey therefore replaces its connections, but never the return.
    """
    newer_routes = {get_route(journey) for journey in split_journeys(newer)}
    return [
        flight
        for journey in split_journeys(older)
        if get_route(journey) in newer_routes
        for flight in journey
    ]


def combine_segments(
    stored: SegmentDraft, incoming: SegmentDraft, *, is_incoming_newer: bool, edited_fields: Collection[str]
) -> SegmentDraft:
    """Take each field from the newer segment, or from the older one if the newer leaves it empty."""
    older, newer = (stored, incoming) if is_incoming_newer else (incoming, stored)
    values = dict(older) | {name: value for name, value in newer if value}

    for location_field, time_field in (("start_location", "start_at"), ("end_location", "end_at")):
        # A message that does not identify its town has reliable wall-clock times but no reliable zone.
        if values[location_field].code is None and getattr(older, location_field).code:
            values[location_field] = getattr(older, location_field)
            values[time_field] = values[time_field].replace(tzinfo=None)

    # Airlines send one boarding pass per traveller.
    values["traveller_names"] = older.traveller_names + [
        name
        for name in newer.traveller_names
        if not any(is_same_traveller(name, known_name) for known_name in older.traveller_names)
    ]

    if older.kind == "flight" and newer.kind == "flight":
        if not is_same_segment(older, newer):
            values |= {name: getattr(newer, name) for name in (*FLIGHT_SPECIFIC_FIELDS, "seat")}
        elif not newer.operating_number:
            # A codeshare keeps both of its numbers.
            values |= older.model_dump(
                include={"carrier", "number", "operating_carrier", "operating_number"}, by_alias=False
            )

    values |= {name: getattr(stored, name) for name in edited_fields}
    return segment_draft_adapter.validate_python(values)


def list_edited_fields(before: SegmentDraft, after: SegmentDraft) -> set[str]:
    """Linked fields count as one, so that an import cannot combine the halves of two values."""
    names = {name for name, value in after if value != getattr(before, name)}
    return names.union(*(group for group in LINKED_FIELD_GROUPS if group & names))
