import uuid
from datetime import datetime
from typing import Literal

from pydantic import ConfigDict, Field

from farewing.notifications.kinds import NotificationCategory, NotificationKind, NotificationTargetType
from farewing.schemas import ApiModel


class NotificationTarget(ApiModel):
    type: NotificationTargetType
    id: str = Field(description="A flight key, or the id of the record that `type` names.")


class Notification(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    kind: NotificationKind
    category: NotificationCategory
    title: str
    body: str
    target: NotificationTarget
    created_at: datetime
    is_read: bool
    is_muted: bool = Field(description="Its category was switched off, so it appears only in the inbox.")
    is_pushed: bool = Field(description="The relay has accepted it for the devices that have a push token.")


class InboxPage(ApiModel):
    notifications: list[Notification] = Field(description="Newest first.")
    unread_count: int
    next_cursor: int | None


class CategoryUpdate(ApiModel):
    is_enabled: bool


class NotificationSettings(ApiModel):
    muted_categories: list[NotificationCategory]


class PushDevice(ApiModel):
    platform: Literal["ios", "android"]
    token: str = Field(pattern=r"^[!-~]{1,512}$", description="On iOS, the APNs device token in hexadecimal.")
