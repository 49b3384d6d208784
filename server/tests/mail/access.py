from farewing.mail.tasks import parse_mail
from tests.mail.deliveries import (
    TICKET_PDF,
    build_mail,
    get_mail_import,
    list_segments,
    store_message,
    verify_sender,
)


def build_sender_request(client, context, owner_headers):
    verify_sender(client, "work@example.org", owner_headers)
    sender = get_mail_import(client, owner_headers)["forwarding"]["senders"][-1]
    return {"url": f"/sender-addresses/{sender['id']}"}


def build_mail_request(client, context, owner_headers):
    mail_id = store_message(context, owner_headers, build_mail(ticket=TICKET_PDF))
    parse_mail(context, mail_id)
    return {"url": f"/inbound-mails/{mail_id}"}


def build_resolution_request(client, context, owner_headers):
    mail_url = build_mail_request(client, context, owner_headers)["url"]
    booking_id = list_segments(client, owner_headers)[0]["bookingId"]
    return {"url": f"{mail_url}/booking", "json": {"bookingId": booking_id}}


def build_attachments_request(client, context, owner_headers):
    build_mail_request(client, context, owner_headers)
    return {"url": f"/bookings/{list_segments(client, owner_headers)[0]['bookingId']}/attachments"}


def build_link_request(client, context, owner_headers):
    mail = client.get(**build_mail_request(client, context, owner_headers), headers=owner_headers).json()
    return {"url": f"/attachments/{mail['attachments'][0]['id']}/link"}


OWNER_REQUESTS = {
    "DELETE /sender-addresses/{senderId}": build_sender_request,
    "GET /inbound-mails/{mailId}": build_mail_request,
    "DELETE /inbound-mails/{mailId}": build_mail_request,
    "PUT /inbound-mails/{mailId}/booking": build_resolution_request,
    "GET /bookings/{bookingId}/attachments": build_attachments_request,
    "POST /attachments/{attachmentId}/link": build_link_request,
}
