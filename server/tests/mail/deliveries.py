import smtplib
import uuid
from datetime import timedelta

from sqlalchemy import select

from farewing.mail.models import InboundMail
from farewing.mail.storage import store_mail
from tests.mail.extraction.attachments import build_pdf, build_pdf_page
from tests.mail.extraction.messages import FLIGHT_TEXT, SENT_AT, build_message
from tests.mailbox import read_latest_code
from tests.sockets import get_user_id

EMAIL = "traveller@example.com"
TICKET_PDF = build_pdf(build_pdf_page("Have a good trip"))


def build_mail(text=FLIGHT_TEXT, sender=EMAIL, days_later=0, ticket=None, **options):
    message = build_message(text, sender=sender, sent_at=SENT_AT + timedelta(days=days_later), **options)
    if ticket:
        message.add_attachment(ticket, "application", "pdf", filename="Ticket.pdf")
    return message


def serialize_message(message):
    return bytes(message).replace(b"\r\n", b"\n").replace(b"\n", b"\r\n")


def send_over_smtp(port, envelope_sender, recipient, message):
    with smtplib.SMTP("127.0.0.1", port, "client.example.com") as smtp:
        try:
            smtp.sendmail(envelope_sender, [recipient], serialize_message(message))
        except smtplib.SMTPRecipientsRefused as error:
            return error.recipients[recipient][0]
        except smtplib.SMTPResponseException as error:
            return error.smtp_code
    return 250


def store_message(context, headers, message):
    source_key = uuid.uuid4().hex
    with context.database.begin() as session:
        store_mail(context, session, get_user_id(context, headers), "email", source_key, bytes(message))
        return str(session.scalar(select(InboundMail.id).filter_by(source_key=source_key)))


def verify_sender(client, email, headers=None):
    client.post("/sender-addresses/code", json={"email": email}, headers=headers).raise_for_status()
    body = {"email": email, "code": read_latest_code(client, email)}
    client.post("/sender-addresses", json=body, headers=headers).raise_for_status()


def get_mail_import(client, headers=None):
    return client.get("/mail-import", headers=headers).json()


def list_parse_states(client):
    return [mail["parseState"] for mail in client.get("/inbound-mails").json()]


def list_segments(client, headers=None):
    trips = client.get("/trips", headers=headers).json()["trips"]
    details = [client.get(f"/trips/{trip['id']}", headers=headers).json() for trip in trips]
    return [segment for trip in details for segment in trip["segments"]]
