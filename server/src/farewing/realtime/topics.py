from typing import Literal

TopicKind = Literal["flight", "trip", "poll", "user"]


def build_topic(kind: TopicKind, subject_id: object) -> str:
    """`subject_id` is a flight key, or the id of the row that `kind` names. It is never a token."""
    return f"{kind}:{subject_id}"
