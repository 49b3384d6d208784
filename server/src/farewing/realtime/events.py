"""Everything that can be published to a topic."""

from typing import Annotated, Literal

from pydantic import Field

from farewing.flight_status.schemas import FlightStatus
from farewing.notifications.schemas import Notification
from farewing.schemas import ApiModel


class NotificationCreatedEvent(ApiModel):
    """Topic `user`. A delivery retry repeats the event."""

    type: Literal["notificationCreated"] = "notificationCreated"
    notification: Notification


class NotificationsReadEvent(ApiModel):
    """Topic `user`."""

    type: Literal["notificationsRead"] = "notificationsRead"


class FlightStatusEvent(ApiModel):
    """Topic `flight`, under each key of the flight."""

    type: Literal["flightStatus"] = "flightStatus"
    status: FlightStatus


class TripsChangedEvent(ApiModel):
    """Topics `user` and `trip`. It carries no data, so it cannot reveal a private field to a viewer."""

    type: Literal["tripsChanged"] = "tripsChanged"


class AlertsChangedEvent(ApiModel):
    """Topic `user`. An alert was changed or checked."""

    type: Literal["alertsChanged"] = "alertsChanged"


class PollChangedEvent(ApiModel):
    """Topic `poll`. It carries no data, so it cannot reveal a deal to a guest."""

    type: Literal["pollChanged"] = "pollChanged"


class MailChangedEvent(ApiModel):
    """Topic `user`. A message, the forwarding address or the Gmail connection has changed."""

    type: Literal["mailChanged"] = "mailChanged"


RealtimeEvent = Annotated[
    NotificationCreatedEvent
    | NotificationsReadEvent
    | FlightStatusEvent
    | TripsChangedEvent
    | MailChangedEvent
    | PollChangedEvent
    | AlertsChangedEvent,
    Field(discriminator="type"),
]
