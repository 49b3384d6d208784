"""The page that a poll's link opens in a browser. Its forms work without JavaScript."""

import asyncio
import uuid
from collections.abc import Callable, Coroutine
from datetime import UTC, datetime
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute

from farewing.auth.router import limit_sign_ins
from farewing.auth.sessions import end_session
from farewing.context import AppContext, Context
from farewing.errors import ApiError
from farewing.polls.queries import PollNotFoundError, Viewer, get_poll
from farewing.polls.schemas import Poll
from farewing.polls.voting import cast_vote
from farewing.polls.web.presentation import build_page_values
from farewing.polls.web.sign_in import SignInForm, send_code, sign_in_voter
from farewing.polls.web.visitors import (
    FormVisitor,
    PageVisitor,
    Visitor,
    generate_guest_cookie,
    load_visitor,
    set_visitor_cookie,
)
from farewing.rate_limit import ClientAddress
from farewing.web.pages import PRIVATE_LINK_HEADERS, build_public_url, render_message_page, render_page


class HtmlErrorRoute(APIRoute):
    """Renders an error as a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except PollNotFoundError as error:
                return render_message_page("We can't find this poll", error.message, status_code=404)
            except ApiError as error:
                return render_message_page("That didn't work", error.message, status_code=error.status_code)
            except RequestValidationError:
                return render_message_page("That didn't work", "Open the poll's link again.", status_code=422)

        return handle_page_request


router = APIRouter(prefix="/p/{token}", include_in_schema=False, route_class=HtmlErrorRoute)


def get_public_poll(token: str, context: AppContext, visitor: PageVisitor) -> Poll:
    """The page shows no deal, even to a visitor who has signed in."""
    viewer = Viewer(user_id=visitor.user.id if visitor.user else None, can_see_deals=False)
    return get_poll(context, token, viewer)


PublicPoll = Annotated[Poll, Depends(get_public_poll)]


def render_poll(context: Context, poll: Poll, visitor: Visitor, error: ApiError | None = None) -> Response:
    response = render_page(
        "poll.html",
        status_code=error.status_code if error else 200,
        app_path=f"p/{poll.token}",
        image_url=build_public_url(context.settings, "/static/poll-preview.png"),
        csrf_token=visitor.csrf_token,
        voter_name=visitor.user.display_name if visitor.user else None,
        error=error,
        **build_page_values(poll, datetime.now(UTC)),
    )
    set_visitor_cookie(response, context.settings, visitor.cookie_value)
    return response


def render_sign_in(
    step: Literal["email", "code"],
    poll: Poll,
    visitor: Visitor,
    form: SignInForm,
    error: ApiError | None = None,
) -> Response:
    return render_page(
        "poll_sign_in.html",
        status_code=error.status_code if error else 200,
        app_path=f"p/{poll.token}",
        csrf_token=visitor.csrf_token,
        step=step,
        form=form,
        error=error,
        **build_page_values(poll, datetime.now(UTC)),
    )


def redirect_to_poll(context: Context, poll: Poll, cookie_value: str) -> Response:
    response = RedirectResponse(f"/p/{poll.token}", 303, PRIVATE_LINK_HEADERS)
    set_visitor_cookie(response, context.settings, cookie_value)
    return response


@router.get("")
def get_poll_page(context: AppContext, visitor: PageVisitor, poll: PublicPoll) -> Response:
    return render_poll(context, poll, visitor)


@router.get("/{form_name}")
def redirect_form_url(context: AppContext, visitor: PageVisitor, poll: PublicPoll) -> Response:
    """A restored tab or a copied address requests the address of a form with GET."""
    return redirect_to_poll(context, poll, visitor.cookie_value)


@router.post("/vote")
async def submit_vote(
    context: AppContext, visitor: FormVisitor, poll: PublicPoll, option_id: Annotated[uuid.UUID, Form()]
) -> Response:
    if visitor.user is None:
        return render_sign_in("email", poll, visitor, SignInForm(option_id))
    try:
        await cast_vote(context, visitor.user, poll.token, option_id)
    except ApiError as error:
        return render_poll(context, poll, visitor, error)
    return redirect_to_poll(context, poll, visitor.cookie_value)


@router.post("/code")
async def submit_email(
    context: AppContext,
    visitor: FormVisitor,
    poll: PublicPoll,
    form: Annotated[SignInForm, Depends()],
    client_address: ClientAddress,
) -> Response:
    try:
        await send_code(context, form, client_address)
    except ApiError as error:
        return render_sign_in("email", poll, visitor, form, error)
    return render_sign_in("code", poll, visitor, form)


@router.post("/sign-in", dependencies=[Depends(limit_sign_ins)])
async def submit_code(
    context: AppContext, visitor: FormVisitor, poll: PublicPoll, form: Annotated[SignInForm, Depends()]
) -> Response:
    try:
        session_token = await sign_in_voter(context, form)
    except ApiError as error:
        return render_sign_in("code", poll, visitor, form, error)
    voter = await asyncio.to_thread(load_visitor, context, session_token)
    return await submit_vote(context, voter, poll, form.option_id)


@router.post("/sign-out")
def submit_sign_out(context: AppContext, visitor: FormVisitor, poll: PublicPoll) -> Response:
    if visitor.user:
        end_session(context, visitor.user.id, visitor.cookie_value)
    return redirect_to_poll(context, poll, generate_guest_cookie())
