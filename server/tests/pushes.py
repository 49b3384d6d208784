from dev.push import list_recorded_pushes
from tests.sign_in import sign_in


def sign_in_with_device(client, email="traveller@example.com", token=None):
    """Return the headers of a new session whose push token is `token`, by default `email`."""
    headers = sign_in(client, email)
    client.put(
        "/push-token", json={"platform": "ios", "token": token or email}, headers=headers
    ).raise_for_status()
    return headers


def deliver_pushes(worker, token=None):
    """Run the queued tasks and return every notification pushed so far, oldest first."""
    worker.run_queued_tasks()
    return [push.notification for push in reversed(list_recorded_pushes(worker.context, token))]
