from datetime import timedelta

from farewing.currency.service import refresh_rates
from farewing.task_queue import Task

CURRENCY_TASKS = [Task("currency.refresh_rates", refresh_rates, interval=timedelta(hours=1))]
