"""Tasks import the extraction and Google libraries on first use, so that the API starts without them."""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from farewing.context import Context
from farewing.mail.gmail.connections import SYNC_TASK_NAME
from farewing.mail.models import GmailConnection, InboundMail
from farewing.mail.storage import PARSE_TASK_NAME, delete_expired_mail
from farewing.task_queue import Task

MAX_QUEUED_ROW_COUNT = 200


def parse_mail(context: Context, mail_id: str) -> None:
    from farewing.mail.importing.parsing import parse_stored_mail

    parse_stored_mail(context, uuid.UUID(mail_id))


def sync_gmail(context: Context, connection_id: str) -> None:
    from farewing.mail.gmail.sync import sync_connection

    sync_connection(context, uuid.UUID(connection_id))


def queue_due_tasks(context: Context) -> None:
    """Queue scheduled Gmail syncs, and the messages whose task was lost or whose worker was killed."""
    for model, task_name in ((InboundMail, PARSE_TASK_NAME), (GmailConnection, SYNC_TASK_NAME)):
        with context.database() as session:
            row_ids = session.scalars(
                select(model.id)
                .where(model.due_at <= datetime.now(UTC))
                .order_by(model.due_at)
                .limit(MAX_QUEUED_ROW_COUNT)
            ).all()
        for row_id in row_ids:
            context.adapters.task_queue.enqueue_task(task_name, str(row_id))


MAIL_TASKS = [
    Task(PARSE_TASK_NAME, parse_mail, time_limit=timedelta(seconds=60)),
    Task(SYNC_TASK_NAME, sync_gmail),
    Task("mail.queue_due_tasks", queue_due_tasks, interval=timedelta(seconds=20)),
    Task("mail.delete_expired", delete_expired_mail, interval=timedelta(hours=6)),
]
