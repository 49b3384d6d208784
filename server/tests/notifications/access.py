from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft, create_notification
from tests.sockets import get_user_id


def build_mark_read_request(client, context, owner_headers):
    draft = NotificationDraft(
        user_id=get_user_id(context, owner_headers),
        change_key="flight:gate",
        kind="gateChange",
        title="Gate change",
        body="Now gate C17",
        target=NotificationTarget(type="flight", id="TP218-2027-03-09-BOS"),
    )
    with context.database.begin() as session:
        create_notification(context, session, draft)
    notification = client.get("/notifications", headers=owner_headers).json()["notifications"][0]
    return {"url": f"/notifications/{notification['id']}/read"}


OWNER_REQUESTS = {"POST /notifications/{notificationId}/read": build_mark_read_request}
