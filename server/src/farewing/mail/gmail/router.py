from datetime import timedelta
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse

from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.mail.gmail import authorization, connections
from farewing.mail.schemas import GmailAuthorization, TemporaryLink
from farewing.rate_limit import RateLimit, enforce_rate_limit
from farewing.web.pages import render_page

SYNC_LIMIT = RateLimit("gmail-syncs", 5, timedelta(minutes=1), "We've just checked. Try again in a minute.")

CallbackValue = Annotated[str, Query(max_length=2048)]

router = APIRouter(tags=["mail"])


def build_app_url(code: CallbackValue = "", state: CallbackValue = "") -> str:
    """Google sends no `code` if the user refuses."""
    return f"farewing://gmail?{urlencode({'code': code, 'state': state} if code else {'error': 'denied'})}"


@router.post("/gmail/authorizations")
async def start_gmail_authorization(context: AppContext, user: CurrentUser) -> TemporaryLink:
    """Google's consent page, for the system browser. It leads back to `farewing://gmail?code=&state=`."""
    return await authorization.start_authorization(context, user.id)


@router.get(authorization.CALLBACK_PATH, include_in_schema=False)
def get_gmail_callback_page(app_url: Annotated[str, Depends(build_app_url)]) -> HTMLResponse:
    return render_page("gmail_callback.html", title="Finish in the app", app_url=app_url)


@router.put("/gmail/connection", status_code=204)
async def connect_gmail(context: AppContext, user: CurrentUser, body: GmailAuthorization) -> None:
    await authorization.complete_authorization(context, user.id, body)


@router.post("/gmail/connection/sync", status_code=204)
async def sync_gmail(context: AppContext, user: CurrentUser) -> None:
    await enforce_rate_limit(context, SYNC_LIMIT, user.id)
    await run_in_threadpool(connections.request_sync, context, user.id)


@router.delete("/gmail/connection", status_code=204)
def disconnect_gmail(context: AppContext, user: CurrentUser) -> None:
    """Stops the import and revokes the grant at Google. Imported bookings stay."""
    connections.disconnect_gmail(context, user.id)
