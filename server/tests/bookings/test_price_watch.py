from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from dev.alerts.router import discard_reused_results
from farewing.bookings.models import PriceWatch
from farewing.currency.models import ExchangeRate
from farewing.currency.service import get_rates
from farewing.providers.http import ProviderError
from tests.bookings.factories import build_flight_search, build_local_search
from tests.pushes import deliver_pushes


def book_room(customer, worker, is_refundable=True):
    offers = customer.list_offers(build_local_search("hotel"))
    offer = next(
        offer for offer in offers if bool(offer["payload"]["freeCancellationUntil"]) == is_refundable
    )
    return customer.complete_booking(worker, offer)


def lower_room_prices(customer):
    change = {"kind": "hotel", "destination": "FCO", "changePercent": -15}
    customer.post("/dev/prices/changes", change).raise_for_status()


@pytest.fixture
def run_watches(worker, clock):
    """Return a function that advances the clock, runs the due watches and lists all price drop pushes."""

    def run_after(**duration):
        clock.shift(timedelta(**duration))
        discard_reused_results(worker.context)
        worker.run_task("bookings.queue_due_price_watches")
        return [push for push in deliver_pushes(worker) if push.kind == "bookingPriceDrop"]

    return run_after


def test_drop_is_pushed_with_both_prices(customer, worker, run_watches):
    booking = book_room(customer, worker)
    lower_room_prices(customer)

    (push,) = run_watches(days=1)

    paid_total = Decimal(booking["price"]["total"])
    lower_total = Decimal(customer.reload_booking(booking)["priceWatch"]["drop"]["total"])
    assert lower_total < paid_total * Decimal("0.9")
    assert push.body.startswith(f"You booked at ${paid_total:,}. It's now ${lower_total:,} on Staywell")


def test_second_drop_is_not_pushed(customer, worker, run_watches):
    book_room(customer, worker)
    lower_room_prices(customer)
    run_watches(days=1)

    lower_room_prices(customer)

    assert len(run_watches(days=1)) == 1


def test_price_is_checked_once_a_day(customer, worker, run_watches):
    book_room(customer, worker)
    assert run_watches(days=1) == []

    lower_room_prices(customer)

    assert [len(run_watches(hours=12)) for _ in range(2)] == [0, 1]


def test_check_that_no_provider_answered_is_repeated_in_an_hour(
    customer, worker, adapters, run_watches, monkeypatch
):
    async def refuse_connection(query):
        raise ProviderError("POST failed with ClientConnectorError")

    book_room(customer, worker)
    lower_room_prices(customer)
    with monkeypatch.context() as patch:
        for provider in adapters.offer_providers:
            patch.setattr(provider, "fetch_offers", refuse_connection)
        assert run_watches(days=1) == []

    assert len(run_watches(hours=1)) == 1


def test_cheaper_offer_can_be_quoted(customer, worker, run_watches):
    booking = book_room(customer, worker)
    lower_room_prices(customer)
    run_watches(days=1)

    quote = customer.post("/bookings/quote", {"priceDropBookingId": booking["id"]}).json()

    assert quote["price"]["total"] == customer.reload_booking(booking)["priceWatch"]["drop"]["total"]


def test_non_refundable_booking_is_not_watched(customer, worker, run_watches):
    booking = book_room(customer, worker, is_refundable=False)
    lower_room_prices(customer)

    assert (booking["priceWatch"], run_watches(days=1)) == (None, [])


def test_watch_ends_without_a_push_at_the_cancellation_deadline(customer, worker, context, run_watches):
    book_room(customer, worker)
    lower_room_prices(customer)

    assert run_watches(days=40) == []
    with context.database() as session:
        assert session.execute(select(PriceWatch.due_at, PriceWatch.cheaper_offer)).one() == (None, None)


def test_drop_for_a_cancelled_booking_is_not_pushed(customer, worker, run_watches):
    customer.post("/dev/bookings/cancellations", {"bookingId": book_room(customer, worker)["id"]})
    lower_room_prices(customer)

    assert run_watches(days=1) == []


def test_drop_for_a_removed_booking_is_not_pushed(customer, worker, run_watches):
    customer.delete(f"/bookings/{book_room(customer, worker)['id']}")
    lower_room_prices(customer)

    assert run_watches(days=1) == []


def test_watch_is_not_an_alert(customer, worker):
    assert book_room(customer, worker)["priceWatch"] is not None
    assert customer.get("/alerts") == []


def test_fall_of_the_exchange_rate_is_not_pushed(customer, worker, context):
    offer = customer.find_offer(build_flight_search(cabin="business"), "maplewing")
    booking = customer.complete_booking(worker, offer)
    with context.database.begin() as session:
        session.execute(update(ExchangeRate).filter_by(currency="CAD").values(usd_value=Decimal("0.4")))
    get_rates.cache_clear()

    worker.run_task("bookings.check_price_watch", booking["id"])

    assert customer.reload_booking(booking)["priceWatch"]["drop"] is None
