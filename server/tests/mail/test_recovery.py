import multiprocessing
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine

from farewing.context import create_context
from farewing.mail.tasks import parse_mail
from farewing.storage.object_store import ObjectStoreError
from tests.mail.deliveries import TICKET_PDF, build_mail, list_parse_states, list_segments, store_message
from tests.mail.extraction.messages import extract_message

PARSING_MODULE = "farewing.mail.importing.parsing"


@pytest.fixture
def mail_id(owner, context):
    """A stored message whose queued task has been lost."""
    # Loads the reference data once, instead of in each forked process.
    extract_message(build_mail())
    mail_id = store_message(context, owner.headers, build_mail(ticket=TICKET_PDF))
    context.adapters.task_queue.queued_calls.clear()
    return mail_id


@pytest.fixture
def clock():
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller


def parse_in_killed_process(context, mail_id, function_name):
    """Parse in a child process that receives SIGKILL when it calls `function_name`."""

    def run_task():
        with patch(f"{PARSING_MODULE}.{function_name}", lambda *_: os.kill(os.getpid(), signal.SIGKILL)):
            parse_mail(create_context(context.settings, context.adapters), mail_id)

    process = multiprocessing.get_context("fork").Process(target=run_task)
    process.start()
    process.join()
    assert process.exitcode == -signal.SIGKILL


def run_due_tasks(worker):
    worker.run_task("mail.queue_due_tasks")
    worker.run_queued_tasks()


def test_mail_whose_task_was_lost_is_parsed(owner, worker, mail_id):
    run_due_tasks(worker)

    assert list_parse_states(owner) == ["parsed"]


@pytest.mark.parametrize("function_name", ["extract_mail", "record_result"])
def test_killed_worker_loses_and_duplicates_nothing(owner, worker, mail_id, clock, function_name):
    parse_in_killed_process(worker.context, mail_id, function_name)

    clock.shift(timedelta(minutes=2))
    run_due_tasks(worker)

    [flight] = list_segments(owner)
    assert len(owner.get(f"/bookings/{flight['bookingId']}/attachments").json()) == 1


def test_mail_that_kills_every_worker_ends_as_unrecognized(owner, worker, mail_id, clock):
    for _ in range(3):
        parse_in_killed_process(worker.context, mail_id, "extract_mail")
        clock.shift(timedelta(minutes=2))

    run_due_tasks(worker)

    mail = owner.get(f"/inbound-mails/{mail_id}").json()
    assert (mail["parseState"], mail["subject"]) == ("unrecognized", "Your trip")


def test_exception_in_the_parser_ends_as_unrecognized_at_once(owner, worker, mail_id):
    with patch(f"{PARSING_MODULE}.extract_mail", side_effect=RecursionError):
        run_due_tasks(worker)

    assert list_parse_states(owner) == ["unrecognized"]


@pytest.mark.parametrize("method_name", ["get_object", "put_object"])
def test_object_store_outage_uses_up_no_attempts(owner, adapters, worker, mail_id, clock, method_name):
    for _ in range(4):
        with (
            patch.object(adapters.object_store, method_name, side_effect=ObjectStoreError),
            pytest.raises(ObjectStoreError),
        ):
            run_due_tasks(worker)
        clock.shift(timedelta(minutes=2))

    run_due_tasks(worker)

    assert list_parse_states(owner) == ["parsed"]


def test_concurrent_tasks_for_one_mail_create_one_booking(owner, context, mail_id):
    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda _: parse_mail(context, mail_id), range(3)))

    assert len(list_segments(owner)) == 1
