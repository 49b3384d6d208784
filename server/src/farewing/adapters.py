"""Everything outside the server that it talks to, except PostgreSQL and Redis."""

from collections.abc import Sequence
from dataclasses import dataclass

from farewing.providers.apple import AppleIdProvider, HttpAppleIdProvider
from farewing.providers.bookings import BookingProvider, HttpBookingProvider
from farewing.providers.dns import DnsResolver, NetworkDnsResolver
from farewing.providers.exchange_rates import ExchangeRateProvider, HttpExchangeRateProvider
from farewing.providers.fares import FareProvider, HttpFareProvider
from farewing.providers.flight_status import FlightStatusProvider, HttpFlightStatusProvider
from farewing.providers.gmail import GmailEndpoint
from farewing.providers.mailer import Mailer, SmtpMailer
from farewing.providers.offers import HttpOfferProvider, OfferProvider
from farewing.providers.payments import HttpPaymentProcessor, PaymentProcessor
from farewing.providers.push import PushGateway, RelayPushGateway
from farewing.providers.security_waits import HttpSecurityWaitProvider, SecurityWaitProvider
from farewing.settings import Settings
from farewing.storage.object_store import ObjectStore
from farewing.storage.s3 import S3ObjectStore
from farewing.task_queue import CeleryTaskQueue, TaskQueue


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """An adapter is None, or a sequence is empty, when the operator has not configured that capability."""

    task_queue: TaskQueue
    mailer: Mailer | None
    dns_resolver: DnsResolver
    gmail_endpoint: GmailEndpoint | None
    apple_id_provider: AppleIdProvider | None
    object_store: ObjectStore | None
    offer_providers: Sequence[OfferProvider]
    fare_providers: Sequence[FareProvider]
    booking_providers: Sequence[BookingProvider]
    payment_processor: PaymentProcessor | None
    exchange_rate_provider: ExchangeRateProvider | None
    security_wait_provider: SecurityWaitProvider | None
    flight_status_provider: FlightStatusProvider | None
    push_gateway: PushGateway | None


def build_adapters(settings: Settings) -> Adapters:
    return Adapters(
        task_queue=CeleryTaskQueue(settings),
        apple_id_provider=HttpAppleIdProvider(settings.apple_sign_in) if settings.apple_sign_in else None,
        mailer=SmtpMailer(settings.outgoing_smtp) if settings.outgoing_smtp else None,
        dns_resolver=NetworkDnsResolver(settings.dns_name_server),
        gmail_endpoint=GmailEndpoint(settings.google_oauth_client) if settings.google_oauth_client else None,
        object_store=S3ObjectStore(settings) if settings.s3_endpoint_url else None,
        offer_providers=[HttpOfferProvider(endpoint) for endpoint in settings.offer_providers],
        fare_providers=[
            HttpFareProvider(endpoint)
            for endpoint in settings.offer_providers
            if "flight" in endpoint.kinds and endpoint.serves_fares
        ],
        booking_providers=[HttpBookingProvider(endpoint) for endpoint in settings.offer_providers],
        payment_processor=(
            HttpPaymentProcessor(settings.payment_processor) if settings.payment_processor else None
        ),
        exchange_rate_provider=(
            HttpExchangeRateProvider(settings.exchange_rate_provider)
            if settings.exchange_rate_provider
            else None
        ),
        security_wait_provider=(
            HttpSecurityWaitProvider(settings.security_wait_provider)
            if settings.security_wait_provider
            else None
        ),
        flight_status_provider=(
            HttpFlightStatusProvider(settings.flight_status_provider)
            if settings.flight_status_provider
            else None
        ),
        push_gateway=RelayPushGateway(settings.push_relay) if settings.push_relay else None,
    )
