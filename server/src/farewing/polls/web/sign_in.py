"""Sign-in by e-mail code on a poll's web page."""

import asyncio
import uuid
from dataclasses import asdict, dataclass
from typing import Annotated, TypeVar

from fastapi import Form
from pydantic import Field, ValidationError

from farewing.accounts.schemas import AccountUpdate
from farewing.accounts.service import update_account
from farewing.auth.email_sign_in import send_sign_in_code, sign_in_with_email
from farewing.auth.schemas import MAX_DISPLAY_NAME_LENGTH, EmailSignInRequest, SignInCodeRequest
from farewing.context import Context
from farewing.errors import InvalidInputError
from farewing.schemas import ApiModel, RequiredUserText

RequestT = TypeVar("RequestT", bound=ApiModel)
FormText = Annotated[str, Form(max_length=1000)]


@dataclass(frozen=True)
class SignInForm:
    """The fields as typed, so that the page can show them again beside an error."""

    option_id: Annotated[uuid.UUID, Form()]
    name: FormText = ""
    email: FormText = ""
    code: FormText = ""


class VoterCodeRequest(SignInCodeRequest):
    name: Annotated[RequiredUserText, Field(max_length=MAX_DISPLAY_NAME_LENGTH)]


class VoterSignInRequest(VoterCodeRequest, EmailSignInRequest):
    pass


def parse_form(request_type: type[RequestT], form: SignInForm) -> RequestT:
    try:
        return request_type.model_validate(asdict(form))
    except ValidationError as error:
        raise InvalidInputError(
            {str(detail["loc"][0]): detail["msg"].removeprefix("Value error, ") for detail in error.errors()}
        ) from None


async def send_code(context: Context, form: SignInForm, client_address: str) -> None:
    await send_sign_in_code(context, parse_form(VoterCodeRequest, form).email, client_address)


async def sign_in_voter(context: Context, form: SignInForm) -> str:
    """Return a session token. `form.name` applies only to an account that has no name."""
    request = parse_form(VoterSignInRequest, form)
    session = await sign_in_with_email(context, request)
    if not session.account.display_name:
        update = AccountUpdate(display_name=request.name)
        await asyncio.to_thread(update_account, context, session.account.id, update)
    return session.token
