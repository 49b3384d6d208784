"""Checks every route of the OpenAPI document. `declarations.py` describes what a feature declares."""

import re
import uuid

import pytest

from farewing.app import define_api
from tests.accounts.declarations import collect_dict, collect_set
from tests.sign_in import sign_in

OPENAPI = define_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_ROUTES = collect_set("PUBLIC_ROUTES")
PRIVATE_ROUTES = sorted(OPERATIONS.keys() - PUBLIC_ROUTES)
OWNER_REQUESTS = collect_dict("OWNER_REQUESTS")
UNOWNED_ID_ROUTES = collect_set("UNOWNED_ID_ROUTES")


def contains_uuid(node):
    if isinstance(node, list):
        return any(map(contains_uuid, node))
    if not isinstance(node, dict):
        return False
    if "$ref" in node:
        return contains_uuid(OPENAPI["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    return node.get("format") == "uuid" or contains_uuid(list(node.values()))


def takes_id(operation):
    parameters = operation.get("parameters", [])
    has_path_id = any(
        parameter["in"] == "path" and "enum" not in parameter["schema"] for parameter in parameters
    )
    return has_path_id or contains_uuid([parameters, operation.get("requestBody")])


def request_route(client, route, headers):
    method, path = route.split()
    return client.request(method, re.sub(r"\{\w+\}", str(uuid.uuid4()), path), headers=headers)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}], ids=["guest", "unknown token"])
def test_every_private_route_answers_401_without_a_session(client, headers):
    open_routes = [
        route for route in PRIVATE_ROUTES if request_route(client, route, headers).status_code != 401
    ]

    assert not open_routes, (
        f"Require CurrentUser, or add to PUBLIC_ROUTES in tests/*/access.py: {open_routes}"
    )


def test_every_private_route_that_takes_an_id_declares_an_owner_request():
    declared_routes = OWNER_REQUESTS.keys() | UNOWNED_ID_ROUTES
    routes = [
        route for route in PRIVATE_ROUTES if takes_id(OPERATIONS[route]) and route not in declared_routes
    ]

    assert not routes, f"Add to OWNER_REQUESTS or UNOWNED_ID_ROUTES in tests/*/access.py: {routes}"


def test_every_declared_route_exists():
    assert (PUBLIC_ROUTES | UNOWNED_ID_ROUTES | OWNER_REQUESTS.keys()) - OPERATIONS.keys() == set()


@pytest.mark.parametrize("route", sorted(OWNER_REQUESTS))
def test_request_that_succeeds_for_the_owner_is_404_for_another_user(client, context, route):
    method = route.split()[0]
    owner_headers = sign_in(client, "owner@example.com")
    other_headers = sign_in(client, "other@example.com")
    request = OWNER_REQUESTS[route](client, context, owner_headers)
    extra_headers = request.pop("headers", {})

    other_response = client.request(method, **request, headers=other_headers | extra_headers)
    owner_response = client.request(method, **request, headers=owner_headers | extra_headers)

    assert other_response.status_code == 404
    assert owner_response.is_success, owner_response.text
