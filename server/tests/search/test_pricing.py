import pytest

from tests.search.factories import build_batch, build_offer, build_search_request, list_prices, run_search


def test_requested_bag_is_added_to_a_fare_that_excludes_it(create_client_with_batch):
    batch = build_batch(
        build_offer(price="40", checkedBagFee="55"), build_offer(price="80", includedCheckedBags=1)
    )

    page = run_search(create_client_with_batch(batch), build_search_request(checkedBags=1))

    assert list_prices(page) == ["95.00", "80.00"]


def test_bag_fee_is_counted_for_each_traveller_with_a_seat(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(price="1000", checkedBagFee="50")))

    page = run_search(client, build_search_request(checkedBags=1, passengers=4, children=1, infants=1))

    assert list_prices(page) == ["1150.00"]


def test_unknown_bag_fee_is_null_instead_of_zero(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(checkedBagFee=None)))

    [offer] = run_search(client, build_search_request(checkedBags=1))["offers"]

    assert offer["payload"]["bagFee"] is None


def test_price_is_converted_and_keeps_its_charge_currency(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(price="100", currency="CAD")))

    [offer] = run_search(client)["offers"]

    assert (offer["price"], offer["currency"]) == ("73.00", "USD")
    assert (offer["chargePrice"], offer["chargeCurrency"]) == ("100.00", "CAD")


def test_offer_in_a_currency_without_a_rate_is_withheld(create_client_with_batch):
    client = create_client_with_batch(build_batch(build_offer(currency="MNT"), build_offer(price="321")))

    assert list_prices(run_search(client)) == ["321.00"]


@pytest.mark.parametrize(("currency", "expected_price"), [("JPY", "15152"), ("KWD", "30.675")])
def test_price_has_the_decimals_of_the_requested_currency(create_client_with_batch, currency, expected_price):
    client = create_client_with_batch(build_batch(build_offer(price="100")))

    assert list_prices(run_search(client, build_search_request(currency=currency))) == [expected_price]
