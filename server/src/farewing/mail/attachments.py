"""Tickets. The phone's browser opens them, and has no session, so the owner asks for a temporary link."""

import secrets
import uuid
from datetime import timedelta
from urllib.parse import quote

from fastapi import Response
from sqlalchemy import ColumnElement, Text, cast, select
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.mail.models import InboundMail, MailBookingLink, StoredAttachment
from farewing.mail.schemas import Attachment, TemporaryLink
from farewing.mail.storage import require_object_store
from farewing.trips.queries import require_booking
from farewing.web.pages import PRIVATE_LINK_HEADERS, build_public_url, render_message_page

LINK_LIFETIME = timedelta(minutes=2)


def load_attachments(session: Session, *conditions: ColumnElement[bool]) -> list[Attachment]:
    """Return the newest message's files first. A file that several messages contain is listed once."""
    rows = session.scalars(
        select(StoredAttachment)
        .join(InboundMail)
        .where(*conditions)
        .order_by(InboundMail.received_at.desc(), StoredAttachment.filename)
    )
    rows_by_hash = {row.content_hash: row for row in rows}
    return [Attachment.model_validate(row, from_attributes=True) for row in rows_by_hash.values()]


def list_booking_attachments(context: Context, user_id: uuid.UUID, booking_id: uuid.UUID) -> list[Attachment]:
    with context.database() as session:
        booking = require_booking(session, user_id, booking_id)
        linked_mail_ids = select(MailBookingLink.mail_id).where(MailBookingLink.booking_id == booking_id)
        # A checkout that replaces an imported booking takes over its `raw_ref`, but not its links.
        is_linked = InboundMail.id.in_(linked_mail_ids) | (cast(InboundMail.id, Text) == booking.raw_ref)
        return load_attachments(session, InboundMail.user_id == user_id, is_linked)


def create_attachment_link(context: Context, user_id: uuid.UUID, attachment_id: uuid.UUID) -> TemporaryLink:
    with context.database() as session:
        if not load_attachments(
            session, InboundMail.user_id == user_id, StoredAttachment.id == attachment_id
        ):
            raise NotFoundError("This file is no longer available.")
    token = secrets.token_urlsafe(32)
    context.redis.set(
        context.build_redis_key("attachment-link", token), attachment_id.bytes, ex=LINK_LIFETIME
    )
    return TemporaryLink(url=build_public_url(context.settings, f"/attachment-files/{token}"))


def find_linked_attachment(context: Context, token: str) -> StoredAttachment | None:
    attachment_id = context.redis.get(context.build_redis_key("attachment-link", token))
    if not isinstance(attachment_id, bytes):
        return None
    with context.database() as session:
        return session.get(StoredAttachment, uuid.UUID(bytes=attachment_id))


def build_file_response(context: Context, token: str) -> Response:
    attachment = find_linked_attachment(context, token)
    stored_file = require_object_store(context).get_object(attachment.object_key) if attachment else None
    if attachment is None or stored_file is None:
        return render_message_page(
            "This link has expired", "Open the ticket again from your booking in Farewing.", status_code=404
        )
    disposition = f"inline; filename*=UTF-8''{quote(attachment.filename)}"
    return Response(
        stored_file.body,
        media_type=attachment.content_type,
        headers={**PRIVATE_LINK_HEADERS, "Content-Disposition": disposition},
    )
