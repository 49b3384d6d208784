"""Parses one stored message. Its bookings, tickets and final state are committed in one transaction."""

import hashlib
import uuid
from datetime import UTC, datetime, timedelta
from typing import get_args

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from farewing.context import Context
from farewing.mail.extraction.extractor import extract_mail
from farewing.mail.extraction.results import MailExtraction
from farewing.mail.headers import MAX_SUBJECT_LENGTH
from farewing.mail.importing.bookings import ImportResult, import_extraction
from farewing.mail.importing.notifications import notify_imported, notify_unrecognized
from farewing.mail.importing.prefill import build_prefill
from farewing.mail.models import InboundMail, MailBookingLink, StoredAttachment
from farewing.mail.schemas import ImportOutcome, MailPrefill
from farewing.mail.storage import (
    build_mail_prefix,
    build_message_key,
    discard_mail,
    publish_mail_change,
    require_object_store,
)
from farewing.storage.object_store import ObjectStoreError
from farewing.trips.changes import change_trips

MAX_ATTEMPT_COUNT = 3
# Longer than the task's time limit, so that two attempts never overlap.
RETRY_DELAY = timedelta(seconds=70)
MAX_TEXT_LENGTH = 20_000
# The first Gmail sync reads a year of mail, which must not cause a notification for each message.
MAX_NOTIFIED_GMAIL_AGE = timedelta(days=1)

logger = structlog.get_logger()


def parse_stored_mail(context: Context, mail_id: uuid.UUID) -> None:
    with context.database() as session:
        mail = session.scalar(
            select(InboundMail).where(InboundMail.id == mail_id, InboundMail.due_at <= datetime.now(UTC))
        )
    if mail is None:
        return
    stored_message = require_object_store(context).get_object(build_message_key(mail))
    attempt_count = claim_attempt(context, mail_id)
    if attempt_count is None:
        return

    extraction = MailExtraction(subject=mail.subject, sent_at=mail.received_at, text="")
    if stored_message and attempt_count <= MAX_ATTEMPT_COUNT:
        try:
            extraction = extract_mail(stored_message.body, mail.received_at)
        except Exception as error:
            # Extraction is deterministic, so another attempt would fail in the same way.
            logger.warning("mail_extraction_failed", mail_id=str(mail_id), error_type=type(error).__name__)
    try:
        save_extraction(context, mail.user_id, mail_id, extraction)
    except ObjectStoreError:
        revert_attempt(context, mail_id)
        raise


def claim_attempt(context: Context, mail_id: uuid.UUID) -> int | None:
    """Count the attempt and schedule the next one first, because a killed worker can record nothing.

    Return the number of this attempt, or None if another worker has claimed the message.
    """
    now = datetime.now(UTC)
    with context.database.begin() as session:
        return session.scalar(
            update(InboundMail)
            .where(InboundMail.id == mail_id, InboundMail.due_at <= now)
            .values(attempt_count=InboundMail.attempt_count + 1, due_at=now + RETRY_DELAY)
            .returning(InboundMail.attempt_count)
        )


def revert_attempt(context: Context, mail_id: uuid.UUID) -> None:
    """An outage must not use up the attempts of a readable message."""
    with context.database.begin() as session:
        session.execute(
            update(InboundMail)
            .where(InboundMail.id == mail_id)
            .values(attempt_count=InboundMail.attempt_count - 1)
        )


def is_upcoming_booking(prefill: MailPrefill) -> bool:
    today = datetime.now(UTC).date()
    is_upcoming = any(segment.start_date and segment.start_date >= today for segment in prefill.segments)
    return bool(prefill.kind and prefill.confirmation_code and is_upcoming)


def save_extraction(
    context: Context, user_id: uuid.UUID, mail_id: uuid.UUID, extraction: MailExtraction
) -> None:
    with change_trips(context, user_id) as session:
        mail = session.get(InboundMail, mail_id, with_for_update=True)
        if mail is None or mail.parse_state != "received":
            return
        result = import_extraction(session, mail, extraction)
        prefill = build_prefill(extraction, result.incomplete_segments)
        is_recognized = result.booking_results and not result.incomplete_segments
        mail.parse_state = "parsed" if is_recognized else "unrecognized"
        mail.due_at = None
        mail.subject = extraction.subject[:MAX_SUBJECT_LENGTH] or mail.subject
        if not is_recognized:
            mail.text, mail.prefill = extraction.text[:MAX_TEXT_LENGTH], prefill.model_dump(mode="json")

        # The Gmail query also matches advertising and restaurant reservations.
        if mail.source == "gmail" and not result.booking_results and not is_upcoming_booking(prefill):
            discard_mail(context, session, mail)
            return
        save_attachments(context, session, mail, extraction)
        record_result(context, session, mail, result, extraction.sent_at)
        publish_mail_change(context, session, user_id)


def save_attachments(
    context: Context, session: Session, mail: InboundMail, extraction: MailExtraction
) -> None:
    for index, attachment in enumerate(extraction.attachments):
        object_key = f"{build_mail_prefix(mail)}attachment-{index}"
        require_object_store(context).put_object(object_key, attachment.content, attachment.content_type)
        session.add(
            StoredAttachment(
                mail_id=mail.id,
                filename=attachment.filename,
                content_type=attachment.content_type,
                byte_count=len(attachment.content),
                content_hash=hashlib.sha256(attachment.content).hexdigest(),
                object_key=object_key,
            )
        )


def record_result(
    context: Context, session: Session, mail: InboundMail, result: ImportResult, sent_at: datetime
) -> None:
    should_notify = mail.source == "email" or mail.received_at - sent_at < MAX_NOTIFIED_GMAIL_AGE
    booking_ids = {item.booking.id for item in result.booking_results if item.booking}
    session.add_all(MailBookingLink(mail_id=mail.id, booking_id=booking_id) for booking_id in booking_ids)
    if result.booking_results:
        main_result = min(
            result.booking_results, key=lambda item: get_args(ImportOutcome).index(item.outcome)
        )
        mail.outcome = main_result.outcome
        if should_notify:
            notify_imported(context, session, mail, main_result)
    if mail.parse_state == "unrecognized" and should_notify:
        notify_unrecognized(context, session, mail)
