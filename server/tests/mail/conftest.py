import asyncio
import threading

import pytest

from dev.mail.google import FakeGoogle
from farewing.mail.smtp.server import start_smtp_server
from tests.mail.deliveries import EMAIL, get_mail_import, send_over_smtp, store_message
from tests.sign_in import sign_in


@pytest.fixture
def owner(create_client):
    """A client that is signed in as EMAIL."""
    client = create_client()
    client.headers.update(sign_in(client, EMAIL))
    return client


@pytest.fixture
def smtp_port(context):
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(start_smtp_server(context, "127.0.0.1", 0))
    thread = threading.Thread(target=loop.run_forever)
    thread.start()
    yield server.sockets[0].getsockname()[1]
    loop.call_soon_threadsafe(loop.stop)
    thread.join()
    server.close()
    loop.run_until_complete(loop.shutdown_default_executor())
    loop.close()


@pytest.fixture
def send_mail(owner, smtp_port):
    """Return a function that sends a message to the owner's forwarding address and returns the reply code."""
    address = get_mail_import(owner)["forwarding"]["address"]

    def send_message(message, envelope_sender=EMAIL, recipient=address):
        return send_over_smtp(smtp_port, envelope_sender, recipient, message)

    return send_message


@pytest.fixture
def import_mail(owner, worker):
    """Return a function that stores and parses a message, and returns the owner's view of it."""

    def store_and_parse(message):
        mail_id = store_message(worker.context, owner.headers, message)
        worker.run_queued_tasks()
        return owner.get(f"/inbound-mails/{mail_id}").json()

    return store_and_parse


@pytest.fixture
def google(settings):
    return FakeGoogle(settings)
