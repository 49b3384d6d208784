from datetime import timedelta

from farewing.notifications.delivery import FIRST_RETRY_DELAY, deliver_due_notifications
from farewing.notifications.inbox import delete_expired_notifications
from farewing.notifications.service import DELIVERY_TASK_NAME
from farewing.task_queue import Task

NOTIFICATION_TASKS = [
    Task(DELIVERY_TASK_NAME, deliver_due_notifications, interval=FIRST_RETRY_DELAY),
    Task("notifications.delete_expired", delete_expired_notifications, interval=timedelta(hours=1)),
]
