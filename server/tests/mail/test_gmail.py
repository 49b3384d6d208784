import html
import re
from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from urllib.parse import parse_qsl

import pytest
import time_machine

from dev.mail.samples import build_sample_message
from farewing.mail.gmail.client import GmailMailbox
from tests.mail.deliveries import build_mail, get_mail_import, list_parse_states, list_segments
from tests.sign_in import sign_in

MAILBOX = "maya@gmail.com"


@pytest.fixture(autouse=True)
def skip_retry_delays():
    with patch("googleapiclient.http.random.random", return_value=0):
        yield


@pytest.fixture
def add_sample(google):
    def add_message(name, age=timedelta(0)):
        now = datetime.now(UTC)
        google.add_message(MAILBOX, build_sample_message(name, now), now - age)

    return add_message


def authorize(client, decision="allow", rewrite_url=str):
    """Pass the consent page and the callback, and return the parameters of the link back to the app."""
    url = rewrite_url(client.post("/gmail/authorizations").json()["url"])
    page = client.post(url, data={"email": MAILBOX, "decision": decision}).text
    return dict(parse_qsl(html.unescape(re.search(r'href="farewing://gmail\?([^"]+)"', page)[1])))


def connect_gmail(client, worker):
    client.put("/gmail/connection", json=authorize(client)).raise_for_status()
    worker.run_queued_tasks()


def run_scheduled_sync(worker, minutes_later=16):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes_later)):
        worker.run_task("mail.queue_due_tasks")
        worker.run_queued_tasks()


def get_gmail(client):
    return get_mail_import(client)["gmail"]


def test_connecting_imports_the_bookings_in_the_mailbox(owner, worker):
    connect_gmail(owner, worker)

    gmail = get_gmail(owner)
    assert (gmail["email"], gmail["state"], gmail["bookingCount"]) == (MAILBOX, "connected", 3)


def test_only_travel_mail_of_the_last_year_is_downloaded(owner, worker, google, add_sample):
    add_sample("personal")
    add_sample("car", timedelta(days=400))
    add_sample("hotel")

    connect_gmail(owner, worker)

    assert google.list_downloaded_subjects() == ["Your reservation at Hotel Nyhavn Pier"]


def test_mailbox_without_travel_mail_finishes_its_import(owner, worker, add_sample):
    add_sample("personal")

    connect_gmail(owner, worker)

    assert get_gmail(owner)["state"] == "connected"


def test_large_mailbox_is_read_in_pages_and_batches_with_progress(owner, worker, google):
    for index in range(30):
        google.add_message(MAILBOX, build_mail("Hello", subject=f"Booking {index}"), datetime.now(UTC))

    with patch("farewing.mail.gmail.sync.BATCH_SIZE", 20):
        connect_gmail(owner, worker)
        gmail = get_gmail(owner)
        run_scheduled_sync(worker, minutes_later=2)

    assert (gmail["state"], gmail["readCount"], gmail["foundCount"]) == ("importing", 20, 30)
    assert (get_gmail(owner)["state"], len(google.list_downloaded_subjects())) == ("connected", 30)


def test_later_sync_downloads_only_new_mail(owner, worker, google, add_sample):
    add_sample("hotel")
    connect_gmail(owner, worker)
    add_sample("car")

    run_scheduled_sync(worker)

    assert google.list_downloaded_subjects() == [
        "Your reservation at Hotel Nyhavn Pier",
        "Your Europcar car rental is confirmed",
    ]


def test_requested_sync_runs_at_once(owner, worker, add_sample):
    add_sample("hotel")
    connect_gmail(owner, worker)
    add_sample("car")

    owner.post("/gmail/connection/sync")
    worker.run_queued_tasks()

    assert get_gmail(owner)["bookingCount"] == 2


def test_matching_mail_without_a_booking_is_not_kept(owner, worker, adapters, google):
    google.add_message(MAILBOX, build_mail("Table for two", subject="Your reservation"), datetime.now(UTC))

    connect_gmail(owner, worker)

    assert (list_parse_states(owner), adapters.object_store.list_keys()) == ([], [])


def test_unreadable_upcoming_booking_is_listed_as_unrecognized(owner, worker, add_sample):
    add_sample("unreadable")

    connect_gmail(owner, worker)

    assert list_parse_states(owner) == ["unrecognized"]


def test_booking_that_was_also_forwarded_stays_one_booking(owner, worker, add_sample, import_mail):
    import_mail(build_sample_message("hotel", datetime.now(UTC)))
    add_sample("hotel")

    connect_gmail(owner, worker)

    assert len(list_segments(owner)) == 1


@pytest.mark.parametrize(("status", "reason"), [(429, "rateLimitExceeded"), (403, "userRateLimitExceeded")])
def test_quota_error_is_retried(owner, worker, google, status, reason):
    owner.put("/gmail/connection", json=authorize(owner))
    google.queue_error(status, reason)

    worker.run_queued_tasks()

    assert get_gmail(owner)["bookingCount"] == 3


def test_lasting_quota_error_delays_the_import(owner, worker, google):
    owner.put("/gmail/connection", json=authorize(owner))
    for _ in range(4):
        google.queue_error(429, "rateLimitExceeded")
    worker.run_queued_tasks()
    assert get_gmail(owner)["state"] == "delayed"

    run_scheduled_sync(worker)

    assert get_gmail(owner)["bookingCount"] == 3


def test_grant_revoked_at_google_asks_the_user_to_reconnect(owner, worker, google):
    connect_gmail(owner, worker)
    google.revoke_grant(MAILBOX)

    run_scheduled_sync(worker)

    assert get_gmail(owner)["state"] == "needsReconnect"
    assert owner.get("/notifications").json()["notifications"][0]["title"] == "Reconnect Gmail"


def test_reconnecting_the_same_mailbox_keeps_the_new_grant(owner, worker, google):
    connect_gmail(owner, worker)

    connect_gmail(owner, worker)

    assert (get_gmail(owner)["state"], google.has_grant(MAILBOX)) == ("connected", True)


def test_disconnecting_revokes_the_grant(owner, worker, google):
    connect_gmail(owner, worker)

    owner.delete("/gmail/connection")
    worker.run_queued_tasks()

    assert (get_gmail(owner), google.has_grant(MAILBOX)) == (None, False)


def test_disconnecting_keeps_the_bookings(owner, worker):
    connect_gmail(owner, worker)

    owner.delete("/gmail/connection")
    worker.run_queued_tasks()

    assert len(list_segments(owner)) == 4


def test_disconnecting_stops_a_running_import(owner, worker):
    def disconnect_during_download(*_):
        owner.delete("/gmail/connection")
        return bytes(build_mail())

    with patch.object(GmailMailbox, "fetch_raw_message", disconnect_during_download):
        connect_gmail(owner, worker)

    assert list_parse_states(owner) == []


def test_account_deletion_revokes_the_grant(owner, worker, google):
    connect_gmail(owner, worker)

    owner.delete("/account")
    worker.run_queued_tasks()

    assert not google.has_grant(MAILBOX)


def test_refused_consent_returns_to_the_app_with_an_error(owner):
    assert authorize(owner, "deny") == {"error": "denied"}


def test_consent_without_the_gmail_scope_connects_nothing(owner):
    authorization = authorize(owner, rewrite_url=lambda url: url.replace("gmail.readonly", "userinfo.email"))

    assert (owner.put("/gmail/connection", json=authorization).status_code, get_gmail(owner)) == (409, None)


def test_authorization_started_by_one_account_cannot_connect_another(owner, client):
    other_headers = sign_in(client, "other@example.com")

    assert client.put("/gmail/connection", json=authorize(owner), headers=other_headers).status_code == 409


def test_gmail_is_unavailable_when_not_configured(owner, create_client):
    client = create_client(gmail_endpoint=None)

    assert not get_mail_import(client, owner.headers)["isGmailAvailable"]
    assert client.post("/gmail/authorizations", headers=owner.headers).json()["code"] == "not_configured"
