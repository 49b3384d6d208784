import uuid
from typing import Annotated

from fastapi import APIRouter, Path, Query

from farewing.auth.dependencies import CurrentUser, SessionToken
from farewing.context import AppContext
from farewing.notifications import inbox, preferences, push_tokens
from farewing.notifications.kinds import NotificationCategory
from farewing.notifications.schemas import CategoryUpdate, InboxPage, NotificationSettings, PushDevice

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    context: AppContext, user: CurrentUser, cursor: Annotated[int | None, Query(ge=0, lt=2**53)] = None
) -> InboxPage:
    return inbox.load_inbox_page(context, user.id, cursor)


@router.post("/notifications/read", status_code=204)
def mark_inbox_read(context: AppContext, user: CurrentUser) -> None:
    inbox.mark_inbox_read(context, user.id)


@router.post("/notifications/{notificationId}/read", status_code=204)
def mark_notification_read(
    notification_id: Annotated[uuid.UUID, Path(alias="notificationId")],
    context: AppContext,
    user: CurrentUser,
) -> None:
    inbox.mark_notification_read(context, user.id, notification_id)


@router.get("/notification-settings")
def get_notification_settings(context: AppContext, user: CurrentUser) -> NotificationSettings:
    return preferences.load_notification_settings(context, user.id)


@router.put("/notification-settings/{category}")
def update_notification_category(
    category: NotificationCategory, update: CategoryUpdate, context: AppContext, user: CurrentUser
) -> NotificationSettings:
    preferences.set_category_enabled(context, user.id, category, update.is_enabled)
    return preferences.load_notification_settings(context, user.id)


@router.put("/push-token", status_code=204)
async def register_push_token(
    device: PushDevice, context: AppContext, user: CurrentUser, token: SessionToken
) -> None:
    """Send the user's pushes to this device until the calling session ends."""
    await push_tokens.register_device(context, user.id, token, device)
