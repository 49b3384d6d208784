from tests.bookings.factories import Customer


def build_card_deletion(client, context, owner_headers):
    return {"url": f"/cards/{Customer(client, owner_headers).add_card()}"}


def build_repeated_quote(client, context, owner_headers):
    customer = Customer(client, owner_headers)
    quote = customer.post_quote(customer.find_offer()).json()
    return {"url": "/bookings/quote", "json": {"quoteId": quote["id"]}}


def build_submission(client, context, owner_headers):
    request = Customer(client, owner_headers).build_booking_request()
    return {"url": "/bookings", "json": request, "headers": {"Idempotency-Key": "first"}}


def build_booking_read(client, context, owner_headers):
    return {"url": f"/bookings/{Customer(client, owner_headers).submit_booking()['id']}"}


PUBLIC_ROUTES = [
    "GET /providers/price-accuracy",
    # Takes the provider's key in place of a session.
    "POST /providers/{providerCode}/cancellations",
]

OWNER_REQUESTS = {
    "DELETE /cards/{cardId}": build_card_deletion,
    "POST /bookings/quote": build_repeated_quote,
    "POST /bookings": build_submission,
    "GET /bookings/{bookingId}": build_booking_read,
}

UNOWNED_TABLES = ["price_checks"]
