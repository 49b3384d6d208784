from datetime import timedelta

from farewing.auth.sessions import delete_expired_sessions
from farewing.task_queue import Task

AUTH_TASKS = [Task("auth.delete_expired_sessions", delete_expired_sessions, interval=timedelta(hours=6))]
