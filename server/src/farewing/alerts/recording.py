"""Applies one observation to all the alerts that share its search, in one transaction."""

import uuid
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from farewing.after_commit import run_after_commit
from farewing.alerts.messages import build_notification
from farewing.alerts.models import AlertSearch, PriceAlert, StoredPricePoint, match_active_alerts
from farewing.alerts.observations import Observation, Quote, reconcile_observation
from farewing.alerts.rules import is_notifiable_change, is_significant_change
from farewing.alerts.schemas import PriceChange
from farewing.auth.models import User
from farewing.context import Context
from farewing.currency.money import Rates, convert_amount
from farewing.notifications.service import NotificationDraft, create_notifications
from farewing.realtime.events import AlertsChangedEvent
from farewing.realtime.publishing import publish_events
from farewing.realtime.topics import build_topic

CHECK_INTERVAL = timedelta(hours=6)


def record_observation(context: Context, search_key: str, current: Observation, rates: Rates) -> None:
    """Ignores an outdated or unreliable `current`, which leaves the search due for its retry."""
    with context.database.begin() as session:
        search = session.get(AlertSearch, search_key, with_for_update=True)
        if search is None:
            return
        previous = Observation.model_validate(search.observation) if search.observation else None
        if previous and previous.observed_at >= current.observed_at:
            return
        if observation := reconcile_observation(previous, current):
            search.observation = observation.model_dump(mode="json")
            search.check_due_at = observation.observed_at + CHECK_INTERVAL
            update_alerts(context, session, search_key, observation, rates)


def lock_active_alerts(session: Session, search_key: str, now: datetime) -> list[tuple[PriceAlert, ZoneInfo]]:
    """Return each alert with its owner's time zone."""
    conditions = (PriceAlert.search_key == search_key, match_active_alerts(now))
    # Users are locked before their alerts, as account deletion locks them, so that the two cannot deadlock.
    owners = select(User.id, User.time_zone).join(PriceAlert).where(*conditions)
    zones = {
        user_id: ZoneInfo(zone_name)
        for user_id, zone_name in session.execute(owners.with_for_update(read=True, key_share=True, of=User))
    }
    alerts = session.scalars(select(PriceAlert).where(*conditions).with_for_update())
    return [(alert, zones[alert.user_id]) for alert in alerts]


def update_alerts(
    context: Context, session: Session, search_key: str, observation: Observation, rates: Rates
) -> None:
    now, quote = observation.observed_at, observation.quote
    points: list[dict[str, object]] = []
    drafts: list[NotificationDraft] = []
    user_ids: set[uuid.UUID] = set()
    for alert, zone in lock_active_alerts(session, search_key, now):
        if quote:
            if is_point_due(alert, quote, now, zone):
                points.append({"alert_id": alert.id, "observed_at": now, "price": quote.price})
            if draft := apply_quote(alert, quote, observation, zone, rates):
                drafts.append(draft)
        alert.checked_at = now
        user_ids.add(alert.user_id)

    if points:
        session.execute(insert(StoredPricePoint), points)
    create_notifications(context, session, drafts)
    events = [(build_topic("user", user_id), AlertsChangedEvent()) for user_id in user_ids]
    run_after_commit(session, lambda: publish_events(context, events))


def is_same_local_day(earlier: datetime | None, now: datetime, zone: ZoneInfo) -> bool:
    return earlier is not None and earlier.astimezone(zone).date() == now.astimezone(zone).date()


def is_point_due(alert: PriceAlert, quote: Quote, now: datetime, zone: ZoneInfo) -> bool:
    """The history holds every change, and one point a day while the price stands."""
    if alert.latest_quote is None or not is_same_local_day(alert.checked_at, now, zone):
        return True
    return Quote.model_validate(alert.latest_quote).price != quote.price


def revalue_quote(stored_quote: dict[str, Any], currency: str, rates: Rates) -> Decimal:
    """Return an earlier quote's price at today's rates, so that a comparison excludes their movement."""
    quote = Quote.model_validate(stored_quote)
    return convert_amount(quote.charge_price, quote.charge_currency, currency, rates) or quote.price


def apply_quote(
    alert: PriceAlert, quote: Quote, observation: Observation, zone: ZoneInfo, rates: Rates
) -> NotificationDraft | None:
    """Update the prices of `alert`, and return its notification if one is due."""
    now, currency = observation.observed_at, alert.criteria["currency"]
    previous_quote, current_quote = alert.latest_quote, quote.model_dump(mode="json")
    alert.latest_quote = current_quote
    alert.baseline_quote = alert.baseline_quote or current_quote
    if previous_quote is None or not observation.is_comparable:
        alert.baseline_quote = current_quote
        alert.latest_change = None
        return None

    # A reused search was converted at earlier rates, so the current quote is revalued too.
    price = revalue_quote(current_quote, currency, rates)
    previous_price = revalue_quote(previous_quote, currency, rates)
    if amount := price - previous_price:
        change = PriceChange(amount=amount, percent=float(amount / previous_price * 100), changed_at=now)
        alert.latest_change = change.model_dump(mode="json")

    last_price = revalue_quote(alert.baseline_quote, currency, rates)
    if not is_notifiable_change(
        last_price, price, drops_only=alert.drops_only, target_price=alert.target_price
    ):
        if is_significant_change(last_price, price):
            alert.baseline_quote = current_quote
        return None
    if is_same_local_day(alert.notified_at, now, zone):
        # The baseline stays, so that the change is notified tomorrow if it still holds.
        return None
    alert.baseline_quote = current_quote
    alert.notified_at = now
    return build_notification(alert, observation.options[0], last_price, now.astimezone(zone).date())
