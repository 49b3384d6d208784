from farewing.context import Context
from farewing.errors import NotConfiguredError
from farewing.providers.payments import PaymentProcessor


def get_payment_processor(context: Context) -> PaymentProcessor:
    if context.adapters.payment_processor is None:
        raise NotConfiguredError("Paying in the app isn't available yet.")
    return context.adapters.payment_processor
