from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta

import pytest

from dev.alerts.router import discard_reused_results
from farewing.alerts.checking import check_searches
from farewing.alerts.criteria import compute_search_key
from farewing.alerts.schemas import AlertCriteria
from farewing.alerts.tasks import CHECK_ALERTS_TASK
from farewing.context import create_context
from farewing.task_queue import Task
from farewing.worker import TaskRunner
from tests.alerts.checks.prices import list_history, set_prices
from tests.alerts.factories import create_alert, list_push_titles
from tests.pushes import deliver_pushes, sign_in_with_device


def test_creation_queues_the_first_price_without_a_push(get_alert, providers, worker):
    set_prices(providers, [500, 480])

    assert list_push_titles(worker) == []
    assert (get_alert()["price"], get_alert()["lastPrice"]) == ("480.00", "480.00")


@pytest.mark.parametrize(("elapsed_hours", "call_count"), [(5, 1), (6, 2)])
def test_search_is_checked_every_6_hours(
    get_alert, check_prices, providers, worker, clock, elapsed_hours, call_count
):
    check_prices(500)
    discard_reused_results(worker.context)
    clock.shift(timedelta(hours=elapsed_hours))
    worker.run_task(CHECK_ALERTS_TASK.name)

    assert len(providers[0].queries) == call_count


def test_equal_alerts_of_different_users_share_one_provider_call(client, check_prices, providers, worker):
    for index in range(3):
        create_alert(client, sign_in_with_device(client, f"user{index}@example.com"))
    check_prices(500)
    check_prices(460)

    assert (len(providers[0].queries), len(deliver_pushes(worker))) == (2, 3)


def test_paused_alert_is_not_checked(client, headers, check_prices, providers):
    client.patch(create_alert(client, headers), json={"active": False}, headers=headers)
    check_prices(500)

    assert providers[0].queries == []


def test_two_workers_checking_one_alert_send_one_push(
    get_alert, check_prices, providers, worker, settings, adapters
):
    check_prices(500)
    discard_reused_results(worker.context)
    set_prices(providers, [460])
    criteria = AlertCriteria.model_validate(get_alert())
    # Skips the claim, as happens when one worker outlasts its claim and another takes over.
    task = Task("check", lambda context: check_searches(context, {compute_search_key(criteria): criteria}))

    def run_worker(_):
        with closing(TaskRunner(create_context(settings, adapters))) as runner:
            runner.run_task(task)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker, range(2)))

    assert list_push_titles(worker) == ["Boston to Rome: now $460"]
    assert list_history(get_alert()) == ["500.00", "460.00"]
