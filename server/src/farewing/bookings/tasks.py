from datetime import timedelta

from farewing.bookings.price_accuracy import delete_old_price_checks
from farewing.bookings.price_watch import WATCH_TASK_NAME, check_price_watch, queue_due_price_watches
from farewing.bookings.processing import PROCESS_TASK_NAME, process_checkout, queue_due_checkouts
from farewing.bookings.quotes import delete_old_quotes
from farewing.task_queue import Task

BOOKING_TASKS = [
    Task(PROCESS_TASK_NAME, process_checkout),
    Task("bookings.queue_due_checkouts", queue_due_checkouts, interval=timedelta(seconds=5)),
    Task(WATCH_TASK_NAME, check_price_watch),
    Task("bookings.queue_due_price_watches", queue_due_price_watches, interval=timedelta(minutes=1)),
    Task("bookings.delete_old_quotes", delete_old_quotes, interval=timedelta(hours=1)),
    Task("bookings.delete_old_price_checks", delete_old_price_checks, interval=timedelta(hours=1)),
]
