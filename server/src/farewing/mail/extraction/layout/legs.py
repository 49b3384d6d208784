"""Groups a flight number with two locations and two times, in whatever order the layout has them.

Every grouping near a flight number is scored by compactness, labels and plausible duration.
"""

import heapq
import math
from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache
from itertools import islice, product

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.limits import MAX_FLIGHT_NUMBER_COUNT
from farewing.mail.extraction.tokens.document import Document, TokenType, select_between
from farewing.mail.extraction.tokens.types import DateToken, FlightToken, LocationToken, TimeToken, Token
from farewing.mail.extraction.validation import (
    STOP_COST,
    compute_arrival,
    compute_duration_cost,
    get_duration_range,
)

# Cost, origin and destination, and times.
Grouping = tuple[float, tuple[LocationToken, LocationToken], tuple[TimeToken, ...]]

DEPARTURE_LABELS = frozenset({"departure", "start"})
ARRIVAL_LABELS = frozenset({"arrival", "end"})
UNRELATED_LABELS = frozenset(
    {"other_time", "other_date", "check_in", "check_out", "pickup", "previous", "traveller", "address"}
)
# Score before costs, and the highest accepted cost, by the number of times in the grouping.
BASE_SCORES = (2.5, 4.5, 10.0)
MAX_COSTS = (2.0, 3.0, 7.0)
COST_PER_POSITION = 1 / 200
SMALLER_AIRPORT_COST = 0.8
JOURNEY_COST = 3.0
MAX_DISTANCE = 700
NEIGHBOR_COUNT = 6
CANDIDATES_PER_FLIGHT = 24


@dataclass(eq=False)
class Leg:
    flight: FlightToken
    origin: LocationToken
    destination: LocationToken
    # Departure and arrival, departure alone, or neither.
    times: tuple[TimeToken, ...]
    # The airports of `origin` and `destination` that best fit `times`.
    route: tuple[str, str]
    start_position: int
    end_position: int
    cost: float
    # Whether `times` fit a nonstop flight on `route`.
    is_verified: bool

    @property
    def score(self) -> float:
        return BASE_SCORES[len(self.times)] - self.cost

    @property
    def tokens(self) -> list[Token]:
        return sorted(
            [self.flight, self.origin, self.destination, *self.times], key=lambda token: token.start
        )


def get_extent(*tokens: Token) -> tuple[int, int]:
    positions = [token.position for token in tokens]
    return min(positions), max(positions)


def select_neighbors(tokens: list[TokenType], position: int) -> list[TokenType]:
    index = bisect_left(tokens, position, key=lambda token: token.position)
    neighbors = tokens[max(index - NEIGHBOR_COUNT, 0) : index + NEIGHBOR_COUNT]
    return [token for token in neighbors if abs(token.position - position) <= MAX_DISTANCE]


def compute_role_cost(token: Token, role_labels: frozenset[str], opposite_labels: frozenset[str]) -> float:
    if token.labels & UNRELATED_LABELS:
        return token.penalty + (3.5 if isinstance(token, TimeToken) else 1)
    if token.labels & role_labels:
        return token.penalty / 2 - 0.3
    return token.penalty + (1.5 if token.labels & opposite_labels else 0)


def compute_pair_cost(tokens: tuple[Token, ...]) -> float:
    roles = [(DEPARTURE_LABELS, ARRIVAL_LABELS), (ARRIVAL_LABELS, DEPARTURE_LABELS)]
    return sum(compute_role_cost(token, *role) for token, role in zip(tokens, roles, strict=False))


def generate_pairs(tokens: list[TokenType]) -> Iterator[tuple[TokenType, TokenType]]:
    for index, first in enumerate(tokens):
        for second in tokens[index + 1 : index + 5]:
            yield first, second


def generate_location_pairs(tokens: list[LocationToken]) -> Iterator[tuple[LocationToken, LocationToken]]:
    """Yield origins and destinations. Only a sentence such as "to Rome from Oslo" has the origin last."""
    for first, second in generate_pairs(tokens):
        if not first.overlaps(second):
            is_reversed = first.labels & ARRIVAL_LABELS and second.labels & DEPARTURE_LABELS
            yield (
                (second, first) if is_reversed and first.line_index == second.line_index else (first, second)
            )


@lru_cache(maxsize=4096)
def select_route(
    origins: tuple[str, ...], destinations: tuple[str, ...], times: tuple[time, ...], approximate_date: date
) -> tuple[float, tuple[str, str]]:
    """Return the cost and the airports of the best route. `times` decide between cities of one name."""
    catalog = get_catalog()
    routes = [(math.inf, (origins[0], destinations[0]))]
    for origin, destination in product(origins[:4], destinations[:4]):
        if duration_range := get_duration_range(origin, destination):
            cost = SMALLER_AIRPORT_COST * ((origin != origins[0]) + (destination != destinations[0]))
            if cost and not (catalog[origin].rank and catalog[destination].rank):
                continue
            if len(times) == 2:
                departure = datetime.combine(approximate_date, times[0])
                _, minutes = compute_arrival(origin, destination, departure, times[1])
                cost += compute_duration_cost(duration_range, minutes)
            routes.append((cost, (origin, destination)))
    return min(routes)


def compute_skip_cost(leg: Leg, token: Token) -> float:
    """Return the cost of `token` standing within `leg` without being part of it."""
    if token.labels & UNRELATED_LABELS or token in (leg.origin, leg.destination, *leg.times):
        return 0
    confidence = max(1 - token.penalty, 0)
    if isinstance(token, FlightToken):
        is_same_flight = token.number == leg.flight.number or "operated_by" in token.labels
        return 0 if is_same_flight else confidence * (1.5 if token.start < leg.flight.start else 0.8)
    if isinstance(token, TimeToken):
        if any(token.time == own_token.time for own_token in leg.times):
            return 0
        return confidence * (1.0 if not leg.times or token.start < leg.times[0].start else 0.5)
    if isinstance(token, LocationToken):
        if token.overlaps(leg.destination):
            return 1.0 if token.start < leg.origin.start and not token.labels & ARRIVAL_LABELS else 0
        return 0 if token.overlaps(leg.origin) else confidence * 0.8
    return 0


def rank_groupings(
    flight: FlightToken, locations: list[LocationToken], times: list[TimeToken]
) -> list[Grouping]:
    """Return the groupings around `flight` by descending score, before their durations are checked."""
    single_times = [(token,) for token in times if not token.penalty or token.labels]
    time_groups: list[tuple[TimeToken, ...]] = [*generate_pairs(times), *single_times, ()]
    time_options = [(group, compute_pair_cost(group), *get_extent(flight, *group)) for group in time_groups]
    flight_cost = flight.penalty + (1.5 if "operated_by" in flight.labels else 0)
    groupings = []
    for pair in generate_location_pairs(locations):
        pair_cost = flight_cost + compute_pair_cost(pair)
        pair_start, pair_end = get_extent(*pair)
        for group, time_cost, time_start, time_end in time_options:
            length = max(pair_end, time_end) - min(pair_start, time_start)
            cost = pair_cost + time_cost + length * COST_PER_POSITION
            if cost <= MAX_COSTS[len(group)]:
                groupings.append((cost, pair, group))
    return sorted(groupings, key=lambda grouping: grouping[0] - BASE_SCORES[len(grouping[2])])


def generate_legs(
    flight: FlightToken, locations: list[LocationToken], times: list[TimeToken], approximate_date: date
) -> Iterator[Leg]:
    for cost, (origin, destination), group in rank_groupings(flight, locations, times):
        clock_times = tuple(token.time for token in group)
        fit_cost, route = select_route(
            origin.airport_codes, destination.airport_codes, clock_times, approximate_date
        )
        if cost + fit_cost <= MAX_COSTS[len(group)]:
            start, end = get_extent(flight, origin, destination, *group)
            is_verified = len(group) == 2 and fit_cost < STOP_COST
            yield Leg(flight, origin, destination, group, route, start, end, cost + fit_cost, is_verified)


def is_part_of_journey(leg: Leg, journey: Leg) -> bool:
    """Return whether `journey` summarizes connecting flights, of which `leg` is the first or the last."""
    if not (leg.is_verified and journey.is_verified) or leg.cost > journey.cost + JOURNEY_COST / 2:
        return False
    shares_end = any(
        (leg.route[index], leg.times[index].time) == (journey.route[index], journey.times[index].time)
        and leg.times[index] is not journey.times[index]
        for index in (0, 1)
    )
    leg_range, journey_range = get_duration_range(*leg.route), get_duration_range(*journey.route)
    return bool(shares_end and leg_range and journey_range and leg_range.typical + 30 < journey_range.typical)


def generate_primary_flights(document: Document) -> Iterator[FlightToken]:
    """Yield the flight numbers without the second number of each codeshare."""
    previous_token: Token | None = None
    for token in document.tokens:
        if isinstance(token, FlightToken):
            is_codeshare = (
                isinstance(previous_token, FlightToken)
                and previous_token.penalty < 1
                and (
                    "operated_by" in token.labels
                    or (
                        previous_token.line_index == token.line_index
                        and previous_token.penalty <= token.penalty
                    )
                )
            )
            if not is_codeshare:
                yield token
        if isinstance(token, FlightToken | TimeToken):
            previous_token = token


def find_candidate_legs(document: Document, sent_date: date) -> list[Leg]:
    locations, times = document.get_tokens(LocationToken), document.get_tokens(TimeToken)
    dates = document.get_tokens(DateToken)
    candidates = []
    for flight in islice(generate_primary_flights(document), MAX_FLIGHT_NUMBER_COUNT):
        distances = {
            abs(token.position - flight.position): token.date
            for token in select_neighbors(dates, flight.position)
        }
        legs = generate_legs(
            flight,
            select_neighbors(locations, flight.position),
            select_neighbors(times, flight.position),
            distances[min(distances)] if distances else sent_date,
        )
        best_legs = heapq.nlargest(
            CANDIDATES_PER_FLIGHT, islice(legs, 3 * CANDIDATES_PER_FLIGHT), key=lambda leg: leg.score
        )
        for leg in best_legs:
            enclosed_tokens = select_between(document.tokens, leg.start_position, leg.end_position)
            leg.cost += sum(compute_skip_cost(leg, token) for token in enclosed_tokens)
        for leg in [leg for leg in best_legs if any(is_part_of_journey(other, leg) for other in best_legs)]:
            leg.cost += JOURNEY_COST
        candidates += [leg for leg in best_legs if leg.cost <= MAX_COSTS[len(leg.times)]]
    return candidates
