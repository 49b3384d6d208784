from datetime import UTC, datetime

from sqlalchemy import update

from dev.alerts.router import discard_reused_results
from farewing.alerts.models import AlertSearch
from farewing.alerts.tasks import CHECK_ALERTS_TASK
from tests.pushes import deliver_pushes
from tests.search.factories import build_search_request


def build_alert_request(**overrides):
    return build_search_request(**overrides)


def post_alert(client, headers, **overrides):
    return client.post("/alerts", json=build_alert_request(**overrides), headers=headers)


def create_alert(client, headers, **overrides):
    """Return the URL of the new alert."""
    response = post_alert(client, headers, **overrides)
    assert response.status_code == 200, response.text
    return f"/alerts/{response.json()['id']}"


def check_all_alerts(worker):
    discard_reused_results(worker.context)
    with worker.context.database.begin() as session:
        session.execute(update(AlertSearch).values(check_due_at=datetime.now(UTC)))
    worker.run_task(CHECK_ALERTS_TASK.name)


def list_push_titles(worker):
    return [push.title for push in deliver_pushes(worker)]
