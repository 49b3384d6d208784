"""The texts that a poll's web page displays."""

from datetime import date, datetime, timedelta

from babel.dates import format_interval, format_timedelta

from farewing.alerts.messages import format_price
from farewing.locations.schemas import Airline
from farewing.polls.schemas import Poll, PollItem
from farewing.search.flights.schemas import Leg
from farewing.search.schemas import OfferSnapshot
from farewing.trips.live_flights import format_duration

# poll.css has one class for each.
AVATAR_COLOR_COUNT = 6


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_dates(start_date: date, end_date: date) -> str:
    return format_interval(start_date, end_date, "MMMd", locale="en")


def describe_search(item: PollItem) -> str:
    """Return the route or location, the dates and the party that the price of `item` covers."""
    if item.kind == "meetUp":
        return f"Totals for {format_count(len(item.fare.origin_fares), 'traveller')}"
    snapshot = item.snapshot
    query = snapshot.query
    if query.kind == "hotel":
        dates = format_dates(query.check_in_date, query.check_out_date)
        return f"{query.destination.city} · {dates} · {format_count(query.guests, 'guest')}"
    if query.kind == "car":
        cities = dict.fromkeys([query.pickup_location.city, query.drop_off_location.city])
        return f"{' to '.join(cities)} · {format_dates(query.pickup_at.date(), query.drop_off_at.date())}"
    cities_by_code = {location.code: location.city for location in snapshot.locations}
    origin = query.legs[0].origin
    destinations = ", ".join(
        cities_by_code[leg.destination] for leg in query.legs if leg.destination != origin
    )
    dates = format_dates(query.legs[0].date, query.legs[-1].date)
    party = format_count(query.seat_count + query.infants, "traveller")
    return f"{cities_by_code[origin]} to {destinations} · {dates} · {party}"


def describe_price_age(poll: Poll, now: datetime) -> str | None:
    if not poll.options:
        return None
    age = now - min(option.priced_at for option in poll.options)
    if age < timedelta(minutes=1):
        return "prices checked just now"
    return f"prices checked {format_timedelta(age, threshold=1, locale='en')} ago"


def describe_result(poll: Poll) -> str:
    if poll.winner_count == 0:
        return "This poll closed without votes."
    if poll.winner_count > 1:
        return f"It's a tie between {poll.winner_count} options."
    winner = next((option for option in poll.options if option.is_winner), None)
    if winner is None:
        return "The winner is an option that only the app shows."
    return f"The winner has {winner.vote_count} of {format_count(poll.vote_count, 'vote')}."


def describe_link(poll: Poll) -> str:
    """Return the text of a link preview. Messengers cache it, so it has no price and no vote count."""
    if poll.is_closed:
        return "This poll has closed. See the result on Farewing."
    return f"{poll.owner_name or 'A friend'} is planning a trip. See the options and vote for yours."


def find_main_airline(snapshot: OfferSnapshot, leg: Leg) -> Airline:
    carrier = max(leg.flights, key=lambda flight: flight.duration_minutes).carrier
    return next(airline for airline in snapshot.airlines if airline.code == carrier)


def list_airline_names(snapshot: OfferSnapshot) -> list[str]:
    names_by_code = {airline.code: airline.name for airline in snapshot.airlines}
    names = [names_by_code[flight.carrier] for leg in snapshot.legs for flight in leg.flights]
    return list(dict.fromkeys(names))


def has_self_transfer(snapshot: OfferSnapshot) -> bool:
    return any(flight.is_self_transfer for leg in snapshot.legs for flight in leg.flights)


def select_avatar_color(name: str) -> int:
    return sum(map(ord, name)) % AVATAR_COLOR_COUNT


def build_page_values(poll: Poll, now: datetime) -> dict[str, object]:
    searches = {describe_search(option.item) for option in poll.options}
    common_search = searches.pop() if len(searches) == 1 else None
    details = [format_count(poll.vote_count, "vote"), describe_price_age(poll, now)]
    return {
        "poll": poll,
        "title": poll.title,
        "summary": " · ".join(filter(None, details)),
        "common_search": common_search,
        "link_description": describe_link(poll),
        "result": describe_result(poll) if poll.is_closed else None,
        "describe_search": describe_search,
        "find_main_airline": find_main_airline,
        "format_count": format_count,
        "format_dates": format_dates,
        "format_minutes": lambda minutes: format_duration(timedelta(minutes=minutes)),
        "format_price": format_price,
        "has_self_transfer": has_self_transfer,
        "list_airline_names": list_airline_names,
        "select_avatar_color": select_avatar_color,
    }
