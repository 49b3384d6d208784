"""Reads a user's alerts with their prices and history."""

import uuid
from collections import defaultdict
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import Session

from farewing.alerts.models import AlertSearch, PriceAlert, StoredPricePoint
from farewing.alerts.observations import Observation, Quote
from farewing.alerts.regions import parse_region
from farewing.alerts.schemas import Alert, AlertCriteria, PriceChange, PricePoint
from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.locations.destinations import find_destination

LIST_POINT_COUNT = 30


def require_alert(session: Session, user_id: uuid.UUID, alert_id: uuid.UUID) -> PriceAlert:
    row = session.get(PriceAlert, alert_id)
    if row is None or row.user_id != user_id:
        raise NotFoundError("This alert has been deleted.")
    return row


def list_alerts(context: Context, user_id: uuid.UUID) -> list[Alert]:
    with context.database() as session:
        rows = session.execute(
            select(PriceAlert, AlertSearch)
            .join(AlertSearch)
            .where(PriceAlert.user_id == user_id)
            .order_by(PriceAlert.created_at.desc())
        ).all()
        histories = load_histories(session, PriceAlert.user_id == user_id, LIST_POINT_COUNT)
    return [build_alert(row, search, histories[row.id]) for row, search in rows]


def load_alert(context: Context, user_id: uuid.UUID, alert_id: uuid.UUID) -> Alert:
    with context.database() as session:
        row = require_alert(session, user_id, alert_id)
        histories = load_histories(session, PriceAlert.id == alert_id)
        return build_alert(row, session.get_one(AlertSearch, row.search_key), histories[row.id])


def load_histories(
    session: Session, alert_condition: ColumnElement[bool], max_count: int | None = None
) -> defaultdict[uuid.UUID, list[PricePoint]]:
    """Return the latest `max_count` points of each matching alert, oldest first."""
    points = (
        select(StoredPricePoint.price, StoredPricePoint.observed_at)
        .where(StoredPricePoint.alert_id == PriceAlert.id)
        .order_by(StoredPricePoint.observed_at.desc())
        .limit(max_count)
        .lateral()
    )
    statement = select(PriceAlert.id, points).join_from(PriceAlert, points, true()).where(alert_condition)
    histories = defaultdict(list)
    for alert_id, price, observed_at in session.execute(statement.order_by(points.c.observed_at)):
        histories[alert_id].append(PricePoint(price=price, observed_at=observed_at))
    return histories


def read_price(stored_quote: dict[str, Any] | None) -> Decimal | None:
    return Quote.model_validate(stored_quote).price if stored_quote else None


def build_alert(row: PriceAlert, search: AlertSearch, history: list[PricePoint]) -> Alert:
    criteria = AlertCriteria.model_validate(row.criteria)
    region = parse_region(criteria.destination)
    status = row.get_status(datetime.now(UTC))
    has_options = status == "active" and row.checked_at and search.observation
    return Alert(
        **dict(criteria),
        id=row.id,
        active=status == "active",
        status=status,
        origin_location=find_destination(criteria.origin) if criteria.origin else None,
        destination_location=None if region else find_destination(criteria.destination),
        region=region,
        drops_only=row.drops_only,
        target_price=row.target_price,
        price=read_price(row.latest_quote),
        last_price=read_price(row.baseline_quote),
        change=PriceChange.model_validate(row.latest_change) if row.latest_change else None,
        checked_at=row.checked_at,
        options=Observation.model_validate(search.observation).options if has_options else [],
        history=history,
    )
