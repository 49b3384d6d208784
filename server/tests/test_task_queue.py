from farewing.bookings.processing import PROCESS_TASK_NAME
from farewing.notifications.service import DELIVERY_TASK_NAME
from farewing.task_queue import CHECKOUT_TASK_NAMES, CeleryTaskQueue, create_celery
from farewing.worker import TASKS

RECEIVE_TIMEOUT_SECONDS = 30


def enqueue_tasks(settings, task_names):
    task_queue = CeleryTaskQueue(settings)
    for name in task_names:
        task_queue.enqueue_task(name)


def consume_task_names(celery, task_count):
    """Receive tasks through the consumer that a worker uses."""
    task_names = []

    def record_task(_, message):
        task_names.append(message.headers["task"])
        message.ack()

    with (
        celery.connection_for_read() as connection,
        celery.amqp.TaskConsumer(connection, callbacks=[record_task]),
    ):
        for _ in range(task_count):
            connection.drain_events(timeout=RECEIVE_TIMEOUT_SECONDS)
    return task_names


def test_worker_takes_every_checkout_before_a_backlog_of_other_tasks(settings):
    enqueue_tasks(settings, [DELIVERY_TASK_NAME] * 3 + [PROCESS_TASK_NAME] * 2)

    task_names = consume_task_names(create_celery(settings), 5)

    assert task_names == [PROCESS_TASK_NAME] * 2 + [DELIVERY_TASK_NAME] * 3


def test_worker_of_the_checkouts_queue_receives_a_checkout(settings):
    enqueue_tasks(settings, [DELIVERY_TASK_NAME, PROCESS_TASK_NAME])
    celery = create_celery(settings)
    celery.select_queues(["checkouts"])

    assert consume_task_names(celery, 1) == [PROCESS_TASK_NAME]


def test_every_routed_task_exists():
    assert set(CHECKOUT_TASK_NAMES) <= {task.name for task in TASKS}
