from dev.airports.security_waits import FakeSecurityWaitProvider
from dev.apple import FakeAppleIdProvider
from dev.bookings.payments import FakePaymentProcessor
from dev.bookings.provider import FakeBookingProvider
from dev.exchange_rates import FakeExchangeRateProvider
from dev.fares import build_fake_fare_providers
from dev.flight_status.feed import FakeFlightStatusProvider
from dev.mail.dns import FakeDnsResolver
from dev.mail.google import build_fake_gmail_endpoint
from dev.mailbox import FakeMailer
from dev.object_store import build_dev_object_store
from dev.offers import build_fake_offer_providers
from dev.push import FakePushGateway
from farewing.adapters import Adapters
from farewing.settings import Settings
from farewing.task_queue import CeleryTaskQueue


def build_fake_adapters(settings: Settings, *, has_delays: bool = True) -> Adapters:
    offer_providers = build_fake_offer_providers(settings, has_delays=has_delays)
    return Adapters(
        task_queue=CeleryTaskQueue(settings),
        apple_id_provider=FakeAppleIdProvider(settings),
        mailer=FakeMailer(settings),
        dns_resolver=FakeDnsResolver(),
        gmail_endpoint=build_fake_gmail_endpoint(settings),
        object_store=build_dev_object_store(settings),
        offer_providers=offer_providers,
        booking_providers=[FakeBookingProvider(settings, provider) for provider in offer_providers],
        payment_processor=FakePaymentProcessor(settings),
        fare_providers=build_fake_fare_providers(settings, has_delays=has_delays),
        exchange_rate_provider=FakeExchangeRateProvider(),
        security_wait_provider=FakeSecurityWaitProvider(),
        flight_status_provider=FakeFlightStatusProvider(settings),
        push_gateway=FakePushGateway(settings),
    )
