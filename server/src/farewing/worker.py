"""The Celery application that runs every feature's tasks."""

import asyncio
import inspect
from functools import cache

from celery import Celery

from farewing.accounts.tasks import ACCOUNT_TASKS
from farewing.adapters import Adapters
from farewing.alerts.tasks import ALERT_TASKS
from farewing.auth.tasks import AUTH_TASKS
from farewing.bookings.tasks import BOOKING_TASKS
from farewing.connections.tasks import CONNECTION_TASKS
from farewing.context import Context, create_context
from farewing.currency.tasks import CURRENCY_TASKS
from farewing.fares.tasks import FARE_TASKS
from farewing.flight_status.tasks import FLIGHT_STATUS_TASKS
from farewing.forecast.tasks import FORECAST_TASKS
from farewing.mail.tasks import MAIL_TASKS
from farewing.notifications.tasks import NOTIFICATION_TASKS
from farewing.settings import Settings
from farewing.task_queue import Task, create_celery

TASKS = [
    *ACCOUNT_TASKS,
    *ALERT_TASKS,
    *AUTH_TASKS,
    *BOOKING_TASKS,
    *CONNECTION_TASKS,
    *CURRENCY_TASKS,
    *FARE_TASKS,
    *FORECAST_TASKS,
    *NOTIFICATION_TASKS,
    *FLIGHT_STATUS_TASKS,
    *MAIL_TASKS,
]


class TaskRunner:
    """Runs async tasks on one long-lived event loop, because the context's connections are bound to it."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._loop_runner = asyncio.Runner()

    def run_task(self, task: Task, *arguments: str) -> None:
        result = task.function(self._context, *arguments)
        if inspect.iscoroutine(result):
            self._loop_runner.run(result)

    def close(self) -> None:
        self._loop_runner.run(self._context.close())
        self._loop_runner.close()


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    celery = create_celery(settings)

    # Created on first use, so that each forked worker process opens its own connections.
    @cache
    def get_task_runner() -> TaskRunner:
        return TaskRunner(create_context(settings, adapters))

    def register_task(task: Task) -> None:
        @celery.task(name=task.name, time_limit=int(task.time_limit.total_seconds()), shared=False)
        def run_task(*arguments: str) -> None:
            get_task_runner().run_task(task, *arguments)

        if task.interval:
            # An occurrence expires when the next one is due, so that no backlog builds up.
            interval_seconds = task.interval.total_seconds()
            celery.add_periodic_task(interval_seconds, run_task.s(), name=task.name, expires=interval_seconds)

    for task in TASKS:
        register_task(task)
    return celery
