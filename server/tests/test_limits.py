from dataclasses import replace

import pytest

from farewing.airports.security_waits import READ_LIMIT
from farewing.body_limit import MAX_BODY_BYTES
from farewing.forecast.router import FORECAST_LIMIT

OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["with a length", "chunked"])
def test_oversized_body_gets_the_common_error_shape(client, content):
    response = client.post("/searches", content=content, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()) == (
        413,
        {"code": "content_too_large", "message": "That's too large to send.", "fieldErrors": {}},
    )


@pytest.mark.parametrize("path", ["/airports/BOS/security-waits", "/connections/estimate"])
def test_security_wait_read_past_the_rate_limit_is_refused(client, monkeypatch, path):
    monkeypatch.setattr("farewing.airports.security_waits.READ_LIMIT", replace(READ_LIMIT, max_count=1))
    client.get(path)

    assert client.get(path).status_code == 429


def test_forecast_past_the_rate_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("farewing.forecast.router.FORECAST_LIMIT", replace(FORECAST_LIMIT, max_count=1))
    client.get("/forecast")

    assert client.get("/forecast").status_code == 429
