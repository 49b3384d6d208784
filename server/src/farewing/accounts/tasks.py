from datetime import timedelta

from farewing.accounts.deletion import run_cleanup_jobs
from farewing.accounts.external_cleanup import CLEANUP_TASK_NAME
from farewing.task_queue import Task

ACCOUNT_TASKS = [Task(CLEANUP_TASK_NAME, run_cleanup_jobs, interval=timedelta(minutes=5))]
