from collections import deque

from farewing.worker import TASKS

TASKS_BY_NAME = {task.name: task for task in TASKS}


class FakeTaskQueue:
    def __init__(self):
        self.queued_calls = deque()

    def enqueue_task(self, name, *arguments):
        self.queued_calls.append((name, *arguments))


class FakeWorker:
    """Runs the real task functions in the test's process, when the test asks."""

    def __init__(self, context, runner):
        self.context = context
        self._runner = runner

    def run_task(self, name, *arguments):
        self._runner.run_task(TASKS_BY_NAME[name], *arguments)

    def run_queued_tasks(self):
        queued_calls = self.context.adapters.task_queue.queued_calls
        while queued_calls:
            self.run_task(*queued_calls.popleft())
