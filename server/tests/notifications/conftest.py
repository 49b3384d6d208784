import pytest

from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notification
from tests.pushes import sign_in_with_device
from tests.sockets import get_user_id


@pytest.fixture
def headers(client):
    return sign_in_with_device(client, token="phone")


@pytest.fixture
def notify_user(context, headers):
    """Return a function that creates a notification whose title and change key are `title`."""
    user_id = get_user_id(context, headers)

    def create_titled_notification(title="Gate change"):
        draft = NotificationDraft(
            user_id=user_id,
            change_key=title,
            kind="gateChange",
            title=title,
            body="Now at gate E7.",
            target=NotificationTarget(type="flight", id="TP218-2027-03-09-BOS"),
        )
        with context.database.begin() as session:
            return create_notification(context, session, draft)

    return create_titled_notification
