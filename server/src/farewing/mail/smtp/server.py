"""The SMTP listener for forwarded mail. It relays nothing."""

import asyncio
import ssl

import structlog
from aiosmtpd.smtp import SMTP, Envelope, Session

from farewing.adapters import Adapters
from farewing.context import Context, create_context
from farewing.mail.forwarding import find_recipient
from farewing.mail.smtp.authentication import Delivery
from farewing.mail.smtp.connection_limits import AdmissionProtocol, OpenConnections
from farewing.mail.smtp.receiving import UNKNOWN_RECIPIENT_REPLY, MailRefusedError, receive_mail
from farewing.settings import Settings

# Gmail's 25 MB of attachments, in base64.
MAX_MESSAGE_BYTES = 36 * 1024 * 1024
MAX_CALLS_PER_COMMAND = 100

logger = structlog.get_logger()


class LongLineSmtp(SMTP):
    """Real confirmations have HTML lines past the 1,000 octets of RFC 5321."""

    line_length_limit = 1024 * 1024


class MailHandler:
    """aiosmtpd finds the hooks by their names."""

    def __init__(self, context: Context) -> None:
        self._context = context

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        # DATA has one reply for all recipients, but each user has different verified senders.
        if envelope.rcpt_tos:
            return "452 4.5.3 Too many recipients"
        if await asyncio.to_thread(find_recipient, self._context, address) is None:
            return UNKNOWN_RECIPIENT_REPLY
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        assert session.peer, "a TCP connection has a peer address"
        delivery = Delivery(
            client_address=session.peer[0],
            helo_name=session.host_name or "",
            envelope_sender=(envelope.mail_from or "").strip("<>").lower(),
            recipient=envelope.rcpt_tos[0],
            raw_message=bytes(envelope.original_content or b""),
        )
        try:
            await asyncio.to_thread(receive_mail, self._context, delivery)
        except MailRefusedError as error:
            logger.info("mail_refused", reply=str(error))
            return str(error)
        except Exception as error:
            # Handled here, because aiosmtpd resets the envelope only if this hook returns.
            return await self.handle_exception(error)
        logger.info("mail_accepted", byte_count=len(delivery.raw_message))
        return "250 2.0.0 OK"

    async def handle_exception(self, error: Exception) -> str:
        """Make the sender retry. The default reply, 500, would bounce the message."""
        logger.error("mail_deferred", error_type=type(error).__name__)
        return "451 4.3.0 Temporary failure. Try again later."


async def start_smtp_server(
    context: Context, host: str, port: int, tls_context: ssl.SSLContext | None = None
) -> asyncio.Server:
    loop = asyncio.get_running_loop()
    handler = MailHandler(context)
    open_connections = OpenConnections()

    def create_smtp_protocol() -> SMTP:
        return LongLineSmtp(
            handler,
            hostname=context.settings.inbound_mail_domain,
            ident="Farewing",
            data_size_limit=MAX_MESSAGE_BYTES,
            command_call_limit=MAX_CALLS_PER_COMMAND,
            enable_SMTPUTF8=True,
            tls_context=tls_context,
            loop=loop,
        )

    return await loop.create_server(
        lambda: AdmissionProtocol(open_connections, create_smtp_protocol), host, port
    )


def serve_smtp(
    settings: Settings, adapters: Adapters, host: str, port: int, tls_context: ssl.SSLContext | None = None
) -> None:
    if settings.inbound_mail_domain is None or adapters.object_store is None:
        raise SystemExit("The SMTP listener requires INBOUND_MAIL_DOMAIN and S3_ENDPOINT_URL")

    async def run_server() -> None:
        server = await start_smtp_server(create_context(settings, adapters), host, port, tls_context)
        await server.serve_forever()

    asyncio.run(run_server())
