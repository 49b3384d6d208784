"""The production entry, installed from the wheel. It needs `weed`, so pytest collects it only by name."""

import asyncio
import shutil
import uuid
from datetime import UTC, datetime
from decimal import Decimal

import aiohttp
import pytest
from fastapi import FastAPI

from benchmarks.deployment.client import UserClient
from benchmarks.deployment.flights import add_flight, change_gate
from benchmarks.deployment.stack import PROVIDER_CODES, run_deployment
from benchmarks.deployment.wheel import install_wheel
from dev.app import DEV_ROUTERS
from dev.bookings.payments import FakePaymentProcessor
from dev.data_stores import create_database, drop_data_stores
from dev.mail.samples import build_sample_message
from dev.settings import build_dev_settings

TIMEOUT_SECONDS = 90

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="module")
def executable(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    yield install_wheel(directory)
    shutil.rmtree(directory)


@pytest.fixture(scope="module")
def deployment(executable, tmp_path_factory):
    settings = build_dev_settings(f"smoke_{uuid.uuid4().hex[:8]}")
    create_database(settings)
    try:
        with run_deployment(executable, settings, tmp_path_factory.mktemp("deployment")) as deployment:
            yield deployment
    finally:
        drop_data_stores(settings)


@pytest.fixture
async def user(deployment):
    async with aiohttp.ClientSession() as session:
        user = UserClient(deployment, session, f"{uuid.uuid4().hex}@example.com")
        await user.sign_in()
        yield user


async def poll_until(user, path, predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            body = await user.send_request("GET", path)
            if predicate(body):
                return body
            await asyncio.sleep(0.25)


async def receive_notification(socket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            event = (await socket.receive_json())["event"]
            if event["type"] == "notificationCreated":
                return event["notification"]


async def test_mailed_code_signs_in(user):
    assert (await user.send_request("GET", "/account"))["email"] == user.email


async def test_search_has_offers_of_every_provider(user):
    offers = await user.search_flights()

    assert {offer["providerCode"] for offer in offers} == set(PROVIDER_CODES)


async def test_booking_is_confirmed_and_captured(user, deployment):
    await user.save_traveller_and_card()
    offers = await user.search_flights()

    booking_id = await user.submit_booking(offers[0]["id"])

    booking = await poll_until(user, f"/bookings/{booking_id}", lambda body: body["status"] != "pending")
    (payment,) = FakePaymentProcessor(deployment.provider_settings).list_payments()
    assert booking["status"] == "confirmed"
    assert (payment.state, payment.amount) == ("captured", Decimal(booking["price"]["total"]))


async def test_forwarded_mail_becomes_a_trip(user):
    await user.forward_mail(build_sample_message("flight", datetime.now(UTC)))

    (trip,) = (await poll_until(user, "/trips", lambda body: body["trips"]))["trips"]
    assert "Copenhagen" in trip["title"]


async def test_gate_change_reaches_the_socket(user, deployment):
    flight_key = add_flight(deployment, 218)
    await user.track_flight(flight_key)

    async with user.open_user_socket() as socket:
        change_gate(deployment, flight_key, "E7")
        notification = await receive_notification(socket)

    assert notification["kind"] == "gateChange"
    assert "E7" in notification["title"] + notification["body"]


def list_dev_routes():
    app = FastAPI()
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    return [(method, path) for path, operations in app.openapi()["paths"].items() for method in operations]


async def test_no_dev_route_answers(user):
    routes = list_dev_routes()

    statuses = set()
    for method, path in routes:
        async with user.session.request(method, user.build_url(path), headers=user.headers) as response:
            statuses.add(response.status)

    assert {("get", "/dev"), ("post", "/dev/sessions")} <= set(routes)
    assert statuses == {404}
