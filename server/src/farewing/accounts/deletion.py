"""Account deletion. Foreign keys remove the user's rows, and cleanup jobs remove what is stored elsewhere."""

import asyncio
import uuid
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import delete, select

from farewing.accounts.external_cleanup import schedule_cleanup
from farewing.accounts.models import CleanupJob
from farewing.auth.apple_grants import APPLE_GRANT_CLEANUP
from farewing.auth.users import lock_user
from farewing.bookings.reversal import CHECKOUT_CLEANUP
from farewing.context import Context
from farewing.encryption import decrypt_text
from farewing.mail.cleanup import GMAIL_GRANT_CLEANUP, STORED_MAIL_CLEANUP
from farewing.payments.cards import CARD_TOKEN_CLEANUP
from farewing.polls.changes import announce_member_change
from farewing.realtime.publishing import close_topic
from farewing.realtime.topics import build_topic
from farewing.trips.changes import load_share_tokens

EXTERNAL_CLEANUPS = [
    APPLE_GRANT_CLEANUP,
    CARD_TOKEN_CLEANUP,
    CHECKOUT_CLEANUP,
    GMAIL_GRANT_CLEANUP,
    STORED_MAIL_CLEANUP,
]

FIRST_RETRY_DELAY = timedelta(minutes=5)
MAX_RETRY_DELAY = timedelta(hours=12)

logger = structlog.get_logger()


def delete_account(context: Context, user_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        for cleanup in EXTERNAL_CLEANUPS:
            for reference in cleanup.list_references(session, user_id):
                schedule_cleanup(context, session, cleanup, reference)
        shared_trip_ids = list(load_share_tokens(session, user_id))
        announce_member_change(context, session, user_id)
        session.delete(user)
    for trip_id in shared_trip_ids:
        close_topic(context, build_topic("trip", trip_id))
    close_topic(context, build_topic("user", user_id))


async def run_cleanup_jobs(context: Context) -> None:
    cleanups_by_name = {cleanup.name: cleanup for cleanup in EXTERNAL_CLEANUPS}
    while job := await asyncio.to_thread(claim_due_job, context):
        try:
            reference = decrypt_text(context.settings, job.encrypted_reference)
            await cleanups_by_name[job.cleanup_name].delete_resource(context, reference)
        except Exception as error:
            # Each service fails in its own way, and none may hold up the jobs of the others.
            logger.warning(
                "cleanup_failed",
                cleanup=job.cleanup_name,
                attempt_count=job.attempt_count,
                error_type=type(error).__name__,
            )
        else:
            await asyncio.to_thread(delete_job, context, job.id)


def claim_due_job(context: Context) -> CleanupJob | None:
    """Schedule a due job's retry before it runs, so that a crash of the worker loses nothing."""
    now = datetime.now(UTC)
    with context.database.begin() as session:
        job = session.scalar(
            select(CleanupJob)
            .where(CleanupJob.due_at <= now)
            .order_by(CleanupJob.due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job:
            job.attempt_count += 1
            job.due_at = now + min(FIRST_RETRY_DELAY * job.attempt_count**2, MAX_RETRY_DELAY)
        return job


def delete_job(context: Context, job_id: uuid.UUID) -> None:
    with context.database.begin() as session:
        session.execute(delete(CleanupJob).where(CleanupJob.id == job_id))
