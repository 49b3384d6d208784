import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path

from farewing.alerts import queries, service
from farewing.alerts.schemas import Alert, AlertActivation, AlertRequest
from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.rate_limit import RateLimit, enforce_rate_limit

AlertId = Annotated[uuid.UUID, Path(alias="alertId")]

router = APIRouter(prefix="/alerts", tags=["alerts"])


async def enforce_change_rate_limit(context: AppContext, user: CurrentUser) -> None:
    """A change can start a search, so it has the limit of one."""
    limit = RateLimit("alert-changes", context.settings.searches_per_minute, timedelta(minutes=1))
    await enforce_rate_limit(context, limit, user.id)


@router.get("")
def list_alerts(context: AppContext, user: CurrentUser) -> list[Alert]:
    """Newest first, each with its 30 latest price points."""
    return queries.list_alerts(context, user.id)


@router.post("", dependencies=[Depends(enforce_change_rate_limit)])
def create_alert(request: AlertRequest, context: AppContext, user: CurrentUser) -> Alert:
    """The first price follows in the background. Responds with 409 past 20 active alerts."""
    return service.create_alert(context, user, request)


@router.get("/{alertId}")
def get_alert(alert_id: AlertId, context: AppContext, user: CurrentUser) -> Alert:
    """The alert with its whole price history."""
    return queries.load_alert(context, user.id, alert_id)


@router.put("/{alertId}", dependencies=[Depends(enforce_change_rate_limit)])
def replace_alert(alert_id: AlertId, request: AlertRequest, context: AppContext, user: CurrentUser) -> Alert:
    """A change to anything but `dropsOnly` and `targetPrice` starts a new price history."""
    return service.replace_alert(context, user.id, alert_id, request)


@router.patch("/{alertId}", dependencies=[Depends(enforce_change_rate_limit)])
def set_alert_active(
    alert_id: AlertId, activation: AlertActivation, context: AppContext, user: CurrentUser
) -> Alert:
    """Pause or resume an alert."""
    return service.set_alert_active(context, user.id, alert_id, is_active=activation.active)


@router.delete("/{alertId}", status_code=204)
def delete_alert(alert_id: AlertId, context: AppContext, user: CurrentUser) -> None:
    service.delete_alert(context, user.id, alert_id)
