"""Declaration and queueing of background tasks."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

import structlog
from celery import Celery
from kombu import Queue
from kombu.exceptions import OperationalError

from farewing.settings import Settings

DEFAULT_QUEUE = "celery"
# A checkout fails after 120 s, so it must not wait behind a backlog of other tasks.
CHECKOUT_QUEUE = "checkouts"
CHECKOUT_TASK_NAMES = ["bookings.process_checkout", "bookings.queue_due_checkouts"]

logger = structlog.get_logger()


@dataclass(frozen=True)
class Task:
    """An idempotent function, sync or async, that the worker calls as `function(context, *arguments)`.

    With `interval` set, Celery beat also queues it periodically, without arguments.
    """

    name: str
    function: Callable[..., object]
    interval: timedelta | None = None
    time_limit: timedelta = timedelta(minutes=5)


class TaskQueue(Protocol):
    def enqueue_task(self, name: str, *arguments: str) -> None:
        """Queue a task. Call this after the commit that stores the task's input.

        Delivery is best effort, so a periodic task must also select the rows that are still due.
        """


def create_celery(settings: Settings) -> Celery:
    celery = Celery("farewing", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # A worker takes its next task from the first of `task_queues` that is not empty.
            "queue_order_strategy": "priority",
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(CHECKOUT_QUEUE, routing_key=CHECKOUT_QUEUE), Queue(DEFAULT_QUEUE)],
        task_routes={name: {"queue": CHECKOUT_QUEUE} for name in CHECKOUT_TASK_NAMES},
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    def enqueue_task(self, name: str, *arguments: str) -> None:
        try:
            self._celery.send_task(name, args=arguments)
        except OperationalError:
            logger.warning("task_not_queued", task=name)
