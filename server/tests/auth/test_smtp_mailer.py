import asyncio
from email import message_from_bytes

import pytest
from aiosmtpd.smtp import SMTP

from farewing.providers.http import ProviderError
from farewing.providers.mailer import OutgoingMail, SmtpMailer
from farewing.settings import SmtpServer

MAIL = OutgoingMail(recipient="maya@example.com", subject="Your code", text="123456\n")


class RecordingHandler:
    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelope = envelope
        return "250 OK"


def create_mailer(port, **options):
    return SmtpMailer(SmtpServer(host="127.0.0.1", port=port, sender="hello@example.org", **options))


async def send_to_local_server(**options):
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(handler, hostname="test"), "127.0.0.1", 0) as server:
        await create_mailer(server.sockets[0].getsockname()[1], **options).send_mail(MAIL)
    return handler.envelope


def test_mail_reaches_the_smtp_server():
    envelope = asyncio.run(send_to_local_server(security="none"))

    message = message_from_bytes(envelope.content)
    assert envelope.rcpt_tos == ["maya@example.com"]
    assert (message["From"], message.get_payload().strip()) == ("Farewing <hello@example.org>", "123456")


def test_server_without_tls_is_refused_by_default():
    with pytest.raises(ProviderError):
        asyncio.run(send_to_local_server())


def test_refused_connection_is_a_provider_error(refusing_port):
    with pytest.raises(ProviderError):
        asyncio.run(create_mailer(refusing_port).send_mail(MAIL))
