"""The messages of the WebSocket. Each is one JSON text frame."""

from typing import Annotated, Literal

from pydantic import Field

from farewing.realtime.events import RealtimeEvent
from farewing.realtime.topics import TopicKind
from farewing.schemas import ApiModel

MAX_MESSAGE_BYTES = 1024

SubscriptionId = Annotated[int, Field(ge=0, lt=2**31, description="Chosen by the client.")]


class SubscribeMessage(ApiModel):
    type: Literal["subscribe"]
    id: SubscriptionId
    topic: TopicKind
    key: str = Field(description="The flight key, the share token, or for topic `user` the session token.")


class UnsubscribeMessage(ApiModel):
    type: Literal["unsubscribe"]
    id: SubscriptionId


class PingMessage(ApiModel):
    """Lets a client detect a dead socket: JavaScript cannot see the protocol's own ping frames."""

    type: Literal["ping"]


class PongMessage(ApiModel):
    type: Literal["pong"] = "pong"


class SubscribedMessage(ApiModel):
    """Every event that is published from now on is delivered, or else the socket is closed."""

    type: Literal["subscribed"] = "subscribed"
    id: SubscriptionId


class RejectedMessage(ApiModel):
    type: Literal["rejected"] = "rejected"
    id: SubscriptionId
    reason: Literal["unauthorized", "tooManySubscriptions"]


class EventMessage(ApiModel):
    type: Literal["event"] = "event"
    id: SubscriptionId
    event: RealtimeEvent


ClientMessage = Annotated[SubscribeMessage | UnsubscribeMessage | PingMessage, Field(discriminator="type")]
ServerMessage = Annotated[
    SubscribedMessage | RejectedMessage | EventMessage | PongMessage, Field(discriminator="type")
]


class RealtimeMessages(ApiModel):
    """The message types by sender."""

    client: ClientMessage
    server: ServerMessage


def format_event_message(subscription_id: int, event_json: str) -> str:
    """Return the JSON of an EventMessage without parsing and serializing the event once per socket."""
    return f'{{"type":"event","id":{subscription_id},"event":{event_json}}}'
