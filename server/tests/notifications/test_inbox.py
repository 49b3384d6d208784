from datetime import UTC, datetime, timedelta

import time_machine

from tests.sign_in import sign_in


def get_inbox(client, headers, **parameters):
    return client.get("/notifications", headers=headers, params=parameters).json()


def test_repeated_change_key_creates_one_notification(client, headers, notify_user):
    assert [notify_user(), notify_user()] == [True, False]
    assert len(get_inbox(client, headers)["notifications"]) == 1


def test_pages_list_every_notification_newest_first(client, headers, notify_user):
    for index in range(32):
        notify_user(str(index))

    first_page = get_inbox(client, headers)
    second_page = get_inbox(client, headers, cursor=first_page["nextCursor"])

    notifications = first_page["notifications"] + second_page["notifications"]
    assert [int(notification["title"]) for notification in notifications] == list(range(31, -1, -1))
    assert second_page["nextCursor"] is None


def test_reading_one_notification_leaves_the_other_unread(client, headers, notify_user):
    notify_user("First")
    notify_user("Second")
    newest_id = get_inbox(client, headers)["notifications"][0]["id"]

    client.post(f"/notifications/{newest_id}/read", headers=headers)

    inbox = get_inbox(client, headers)
    assert [notification["isRead"] for notification in inbox["notifications"]] == [True, False]
    assert inbox["unreadCount"] == 1


def test_reading_the_inbox_clears_the_unread_count(client, headers, notify_user):
    notify_user("First")
    notify_user("Second")

    client.post("/notifications/read", headers=headers)

    assert get_inbox(client, headers)["unreadCount"] == 0


def test_inbox_omits_the_notifications_of_another_user(client, notify_user):
    notify_user()

    assert get_inbox(client, sign_in(client, "other@example.com"))["notifications"] == []


def test_another_user_cannot_mark_a_notification_read(client, headers, notify_user):
    notify_user()
    url = f"/notifications/{get_inbox(client, headers)['notifications'][0]['id']}/read"

    assert client.post(url, headers=sign_in(client, "other@example.com")).status_code == 404


def test_notification_is_deleted_after_90_days(client, worker, headers, notify_user):
    with time_machine.travel(datetime.now(UTC) - timedelta(days=91)):
        notify_user("Old")
    notify_user("New")

    worker.run_task("notifications.delete_expired")

    assert [notification["title"] for notification in get_inbox(client, headers)["notifications"]] == ["New"]


def test_category_can_be_muted_and_enabled_again(client, headers):
    responses = [
        client.put("/notification-settings/polls", json={"isEnabled": is_enabled}, headers=headers).json()
        for is_enabled in (False, False, True)
    ]

    assert [response["mutedCategories"] for response in responses] == [["polls"], ["polls"], []]
