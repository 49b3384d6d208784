from datetime import UTC, datetime, timedelta

import time_machine

from tests.mail.deliveries import TICKET_PDF, build_mail, list_parse_states, list_segments
from tests.trips.requests import post_flight


def list_attachments(client):
    return client.get(f"/bookings/{list_segments(client)[0]['bookingId']}/attachments").json()


def create_ticket_link(client):
    return client.post(f"/attachments/{list_attachments(client)[0]['id']}/link").json()["url"]


def test_ticket_opens_from_its_booking(owner, client, import_mail):
    import_mail(build_mail(ticket=TICKET_PDF))

    response = client.get(create_ticket_link(owner))

    assert (response.content, response.headers["Content-Type"]) == (TICKET_PDF, "application/pdf")


def test_ticket_link_expires_within_two_minutes(owner, context, import_mail):
    import_mail(build_mail(ticket=TICKET_PDF))

    token = create_ticket_link(owner).rpartition("/")[2]

    assert 0 < context.redis.ttl(context.build_redis_key("attachment-link", token)) <= 120


def test_attachment_id_is_not_a_link_token(owner, client, import_mail):
    import_mail(build_mail(ticket=TICKET_PDF))

    assert client.get(f"/attachment-files/{list_attachments(owner)[0]['id']}").status_code == 404


def test_ticket_in_two_messages_is_listed_once(owner, import_mail):
    import_mail(build_mail(ticket=TICKET_PDF))
    import_mail(build_mail(ticket=TICKET_PDF, days_later=1))

    assert [attachment["filename"] for attachment in list_attachments(owner)] == ["Ticket.pdf"]


def test_booking_typed_for_unrecognized_mail_gets_its_ticket(owner, import_mail):
    mail = import_mail(build_mail("Hello", ticket=TICKET_PDF))

    owner.put(f"/inbound-mails/{mail['id']}/booking", json={"bookingId": post_flight(owner).json()["id"]})

    assert (list_parse_states(owner), len(list_attachments(owner))) == (["parsed"], 1)


def test_account_deletion_removes_stored_mail_and_tickets(owner, adapters, worker, import_mail):
    import_mail(build_mail(ticket=TICKET_PDF))
    assert len(adapters.object_store.list_keys()) == 2

    owner.delete("/account")
    worker.run_queued_tasks()

    assert adapters.object_store.list_keys() == []


def test_only_mail_of_a_booking_is_kept_after_90_days(owner, adapters, worker, import_mail):
    import_mail(build_mail())
    import_mail(build_mail("Hello"))

    with time_machine.travel(datetime.now(UTC) + timedelta(days=91)):
        worker.run_task("mail.delete_expired")

    assert (list_parse_states(owner), len(adapters.object_store.list_keys())) == (["parsed"], 1)
