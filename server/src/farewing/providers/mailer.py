"""Outgoing mail, through the operator's SMTP server."""

from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from farewing.providers.http import ProviderError
from farewing.schemas import ApiModel
from farewing.settings import SmtpServer

SMTP_TIMEOUT_SECONDS = 10


class OutgoingMail(ApiModel):
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: OutgoingMail) -> None:
        """Raise ProviderError when the server does not accept `mail`."""


class SmtpMailer:
    def __init__(self, server: SmtpServer) -> None:
        self._server = server

    async def send_mail(self, mail: OutgoingMail) -> None:
        server = self._server
        try:
            await aiosmtplib.send(
                build_message(mail, server.sender),
                hostname=server.host,
                port=server.port,
                username=server.username,
                password=server.password.get_secret_value() if server.password else None,
                use_tls=server.security == "tls",
                start_tls=server.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The cause is dropped because an SMTP error can quote the recipient's address.
            raise ProviderError(f"SMTP delivery failed with {type(error).__name__}") from None


def build_message(mail: OutgoingMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Farewing", sender))
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    return message
