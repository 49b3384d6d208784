"""Hotel stays and car rentals from a tokenized document."""

from collections.abc import Callable, Iterable
from itertools import islice

from farewing.mail.extraction.layout import names
from farewing.mail.extraction.layout.periods import (
    Period,
    find_date_ranges,
    find_labelled_periods,
    find_night_counts,
)
from farewing.mail.extraction.layout.references import (
    find_references,
    get_trailing_distance,
    select_main_reference,
    select_stay_reference,
)
from farewing.mail.extraction.results import CarSegment, HotelSegment
from farewing.mail.extraction.tokens.document import Document, select_between
from farewing.mail.extraction.tokens.types import FlightToken, KeywordToken

StayBuilder = Callable[[Document, Period, str | None], HotelSegment | CarSegment]

KINDS_BY_PRODUCT = {
    "hotel": {"hotel", "lodging", "nights"},
    "car": {"car", "rental_company"},
    "transport": {"flight", "aviation", "surface"},
    "other": {"other_product"},
}
CONTEXT_DISTANCE = 1500
MAX_STAY_COUNT = 20
# Keeps one distant keyword from deciding the product.
PRIOR_EVIDENCE = 0.04


def classify_period(document: Document, period: Period) -> dict[str, float]:
    """Return the evidence for each product. A keyword counts for less the further away it is."""
    start, end = period.start_token.position, period.end_token.position
    scores = dict.fromkeys(KINDS_BY_PRODUCT, 0.0)
    for token in select_between(document.tokens, start - CONTEXT_DISTANCE, end + CONTEXT_DISTANCE):
        weight = 1 / (1 + (max(start - token.position, token.position - end, 0) / 150) ** 2)
        if isinstance(token, FlightToken) and token.penalty < 1:
            scores["transport"] += 2 * weight
        elif isinstance(token, KeywordToken):
            for product, kinds in KINDS_BY_PRODUCT.items():
                scores[product] += weight * bool(token.kinds & kinds)
    return scores


def select_periods(
    document: Document, product: str, periods: Iterable[Period], min_share: float
) -> list[Period]:
    """Keep the periods for which `product` has more than `min_share` of the evidence."""
    selected_periods = []
    for period in islice(periods, MAX_STAY_COUNT):
        scores = classify_period(document, period)
        share = (scores[product] + PRIOR_EVIDENCE) / (sum(scores.values()) + len(scores) * PRIOR_EVIDENCE)
        if share > min_share and scores["other"] <= 1.5 * scores[product]:
            selected_periods.append(period)
    return selected_periods


def is_confirmation(document: Document) -> bool:
    has_subject_keyword = any(token.line_index == 0 for token in document.get_keywords("confirmed"))
    return has_subject_keyword or bool(find_references(document))


def find_unlabelled_periods(document: Document, product: str) -> list[Period]:
    """Offers also quote date ranges, so these count only in a confirmation."""
    if not is_confirmation(document):
        return []
    periods = [*find_labelled_periods(document, {"start"}, {"end"}), *find_date_ranges(document)]
    if product == "car":
        periods = [period for period in periods if period.start.time and period.end.time]
    return select_periods(
        document, product, sorted(periods, key=lambda period: period.start_token.start), 0.65
    )[:1]


def find_hotel_periods(document: Document) -> list[Period]:
    start_kinds, end_kinds = {"check_in", "arrival"}, {"check_out", "departure"}
    return (
        select_periods(document, "hotel", find_labelled_periods(document, {"check_in"}, {"check_out"}), 0.1)
        or select_periods(document, "hotel", find_labelled_periods(document, start_kinds, end_kinds), 0.55)
        or find_unlabelled_periods(document, "hotel")
        or (
            select_periods(document, "hotel", find_night_counts(document), 0.55)
            if is_confirmation(document)
            else []
        )
    )


def find_car_periods(document: Document) -> list[Period]:
    return (
        select_periods(document, "car", find_labelled_periods(document, {"pickup"}, {"dropoff"}), 0.25)
        or select_periods(document, "car", find_labelled_periods(document, {"departure"}, {"dropoff"}), 0.65)
        or find_unlabelled_periods(document, "car")
    )


def select_confirmation_codes(document: Document, periods: list[Period]) -> list[str | None]:
    references = find_references(document)
    has_flights = any(token.penalty < 1 for token in document.get_tokens(FlightToken))
    if not has_flights and len({(period.start, period.end) for period in periods}) == 1:
        return [select_main_reference(references)] * len(periods)
    distance = get_trailing_distance(references, max(period.end_token.position for period in periods))
    return [
        select_stay_reference(references, period.start_token.position, period.end_token.position + distance)
        for period in periods
    ]


def build_hotel(document: Document, period: Period, confirmation_code: str | None) -> HotelSegment:
    name = names.find_hotel_name(document, period.start_token)
    address = names.find_hotel_address(document, period.start_token, name)
    return HotelSegment(
        confirmation_code=confirmation_code,
        name=name,
        address=address,
        location_code=names.find_location_code(address, name, document.get_line(0)),
        start=period.start,
        end=period.end,
    )


def build_car(document: Document, period: Period, confirmation_code: str | None) -> CarSegment:
    pickup_location = names.find_rental_location(document, period.start_token, "pickup")
    return CarSegment(
        confirmation_code=confirmation_code,
        company=names.find_rental_company(document, period.start_token),
        pickup_location=pickup_location,
        dropoff_location=names.find_rental_location(document, period.end_token, "dropoff"),
        location_code=names.find_location_code(pickup_location, document.get_line(0)),
        start=period.start,
        end=period.end,
    )


def read_stays(document: Document) -> list[HotelSegment | CarSegment]:
    if not document.get_keywords(
        "reference", "weak_reference", "agency_reference", "confirmed", "hotel_name_prefix"
    ):
        return []
    stays: list[tuple[Period, StayBuilder]] = [
        (period, build_hotel) for period in find_hotel_periods(document)
    ]
    stays += [(period, build_car) for period in find_car_periods(document)]
    codes = select_confirmation_codes(document, [period for period, _ in stays]) if stays else []
    return [
        build_stay(document, period, code) for (period, build_stay), code in zip(stays, codes, strict=True)
    ]
