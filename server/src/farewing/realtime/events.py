"""Everything that can be published to a topic."""

from typing import Annotated, Literal

from pydantic import Field

from farewing.notifications.schemas import Notification
from farewing.schemas import ApiModel


class NotificationCreatedEvent(ApiModel):
    """Topic `user`. A delivery retry repeats the event."""

    type: Literal["notificationCreated"] = "notificationCreated"
    notification: Notification


class NotificationsReadEvent(ApiModel):
    """Topic `user`."""

    type: Literal["notificationsRead"] = "notificationsRead"


RealtimeEvent = Annotated[NotificationCreatedEvent | NotificationsReadEvent, Field(discriminator="type")]
