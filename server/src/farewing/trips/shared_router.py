"""What a share link opens. These routes need no session."""

import re
from datetime import UTC, datetime

from fastapi import APIRouter, Response

from farewing.context import AppContext
from farewing.errors import NotFoundError
from farewing.flight_status.service import load_statuses
from farewing.trips import sharing
from farewing.trips.calendar_feed import build_calendar_feed
from farewing.trips.responses import build_share_url
from farewing.trips.schemas import SharedTrip
from farewing.trips.shared_page import build_page_values, list_flight_keys
from farewing.web.pages import PRIVATE_LINK_HEADERS, render_message_page, render_page

router = APIRouter(tags=["trips"])


@router.get("/shared-trips/{token}")
def get_shared_trip(context: AppContext, token: str, response: Response) -> SharedTrip:
    response.headers.update(PRIVATE_LINK_HEADERS)
    return sharing.get_shared_trip(context, token)


@router.get("/t/{token}", include_in_schema=False)
def get_shared_trip_page(context: AppContext, token: str) -> Response:
    try:
        trip = sharing.get_shared_trip(context, token)
    except NotFoundError as error:
        return render_message_page("This trip is no longer shared", error.message, status_code=404)
    feed_url = f"{build_share_url(context.settings, token)}/calendar.ics"
    flight_keys = list_flight_keys(trip)
    statuses, layovers = load_statuses(context, flight_keys), sharing.list_shared_layovers(context, token)
    return render_page(
        "trip.html",
        status_code=200,
        app_path=f"t/{token}",
        feed_url=feed_url,
        subscription_url=re.sub(r"^https?", "webcal", feed_url),
        subscriptions=[("trip", token), *(("flight", key) for key in flight_keys)],
        **build_page_values(trip, statuses, layovers, datetime.now(UTC)),
    )


@router.get("/t/{token}/calendar.ics", include_in_schema=False)
def get_shared_trip_calendar(context: AppContext, token: str) -> Response:
    feed = build_calendar_feed(sharing.get_shared_trip(context, token), datetime.now(UTC))
    return Response(feed, headers=PRIVATE_LINK_HEADERS, media_type="text/calendar")
