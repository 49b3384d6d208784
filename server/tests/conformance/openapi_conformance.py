"""No request gets a 5xx response, or a response that violates openapi.json.

`.ci/run` runs this file by name. CONFORMANCE_EXAMPLE_COUNT sets the generated cases per test.
"""

import json
import os
import uuid
from dataclasses import replace
from pathlib import Path
from urllib.parse import urlencode

import pytest
import requests
import schemathesis
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.adapters import build_fake_adapters
from dev.app import create_dev_app
from dev.sample_account import SAMPLE_EMAIL
from dev.seed import seed_sample_data
from dev.settings import OPERATOR_KEY
from farewing.context import create_context
from tests.conformance.rate_limits import reset_rate_limits
from tests.conformance.valid_requests import VALID_REQUESTS
from tests.fake_worker import FakeTaskQueue
from tests.sign_in import sign_in

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
BOUNDARY_VALUES = [
    *("", "a\x00b", "\ud800", "²", "NaN", "1e-9999", 2**63),
    *("0001-01", "0001-01-01", "0001-01-01T00:00", "0001-01-01T00:00:00+14:00"),
    *("9999-12", "9999-12-31", "9999-12-31T23:59", "9999-12-31T23:59:59-12:00"),
]

generation_settings = settings(
    max_examples=int(os.environ.get("CONFORMANCE_EXAMPLE_COUNT", "3")),
    derandomize=True,
    deadline=None,
    # Requests change the database, so shrinking could not replay them.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
each_valid_request = pytest.mark.parametrize(
    ("route", "build_request"), VALID_REQUESTS, ids=[route for route, _ in VALID_REQUESTS]
)


@pytest.fixture(scope="module")
def context(instance_settings):
    adapters = replace(build_fake_adapters(instance_settings, has_delays=False), task_queue=FakeTaskQueue())
    context = create_context(instance_settings.model_copy(update={"searches_per_minute": 10**6}), adapters)
    seed_sample_data(context)
    return context


@pytest.fixture(scope="module")
def client(context):
    with TestClient(create_dev_app(context.settings, context.adapters)) as client:
        yield client


def sign_in_new_user(client):
    return sign_in(client, f"{uuid.uuid4().hex}@example.com") | {"X-Operator-Key": OPERATOR_KEY}


def generate_cases(route):
    operation = OPERATIONS[route]
    return operation.as_strategy() | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)


def iterate_boundary_variants(value):
    """Yield copies of `value` in which one scalar is one of BOUNDARY_VALUES."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in iterate_boundary_variants(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in iterate_boundary_variants(value[0]))
    else:
        yield from BOUNDARY_VALUES


def iterate_generated_variants(value, generated):
    """Yield copies of `value` in which one field comes from `generated`."""
    if isinstance(value, dict) and isinstance(generated, dict):
        for key, item in generated.items():
            yield from (
                value | {key: variant} for variant in iterate_generated_variants(value.get(key), item)
            )
    elif isinstance(value, list) and isinstance(generated, list) and generated:
        yield from ([variant, *value[1:]] for variant in iterate_generated_variants(value[0], generated[0]))
    else:
        yield generated


class ValidRequest:
    def __init__(self, client, route, headers, arguments):
        self._client = client
        self._operation = OPERATIONS[route]
        self._url = arguments["url"]
        self._headers = headers | arguments.get("headers", {}) | {"Content-Type": "application/json"}
        self.has_body = bool(self._operation.body)
        self.fields = arguments["json"] if self.has_body else arguments.get("params", {})

    def send_and_validate(self, fields):
        """`fields` is the JSON body, or the query of a route that takes no body."""
        arguments = (
            {"data": json.dumps(fields)}
            if self.has_body
            else {"params": urlencode(fields, doseq=True, errors="surrogatepass")}
        )
        response = send_request(
            self._client,
            self._operation.method,
            f"{self._client.base_url}{self._url}",
            self._headers,
            **arguments,
        )
        path_parameters = {parameter.name: parameter.name for parameter in self._operation.path_parameters}
        self._operation.Case(path_parameters=path_parameters).validate_response(response, checks=CHECKS)
        return response


def send_request(client, method, url, headers, **arguments):
    """Send in process a request that is given as the arguments of `requests`, which Schemathesis produces."""
    request = requests.Request(method, url, headers, **arguments).prepare()
    return client.request(request.method, request.url, headers=dict(request.headers), content=request.body)


@pytest.fixture
def valid_request(client, context, route, build_request):
    # The sign-in routes share one limit per IP address.
    reset_rate_limits(context)
    headers = sign_in_new_user(client)
    return ValidRequest(client, route, headers, build_request(client, context, headers))


@pytest.mark.parametrize("route", OPERATIONS)
def test_generated_requests(client, route):
    # Only reads use the sample account, because the other routes can delete it.
    headers = sign_in(client, SAMPLE_EMAIL) if route.startswith("GET") else sign_in_new_user(client)

    @generation_settings
    @given(generate_cases(route))
    def check_case(case):
        arguments = case.as_transport_kwargs(base_url=str(client.base_url), headers=headers)
        case.validate_response(send_request(client, **arguments), checks=CHECKS)

    check_case()


@each_valid_request
def test_valid_request_with_one_field_replaced(valid_request, route):
    assert valid_request.send_and_validate(valid_request.fields).is_success
    if not valid_request.fields:
        return
    for fields in iterate_boundary_variants(valid_request.fields):
        valid_request.send_and_validate(fields)

    @generation_settings
    @given(OPERATIONS[route].as_strategy())
    def check_case(case):
        generated = case.body if valid_request.has_body else case.query
        for fields in iterate_generated_variants(valid_request.fields, generated):
            valid_request.send_and_validate(fields)

    check_case()
