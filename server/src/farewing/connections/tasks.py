from datetime import timedelta

from farewing.connections.monitoring import check_changed_flights, check_imminent_connections
from farewing.flight_status.updates import CONNECTION_CHECK_TASK_NAME
from farewing.task_queue import Task

CONNECTION_TASKS = [
    Task(CONNECTION_CHECK_TASK_NAME, check_changed_flights),
    Task("connections.check_imminent", check_imminent_connections, interval=timedelta(minutes=5)),
]
