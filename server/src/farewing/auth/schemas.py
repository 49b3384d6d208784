import uuid

from pydantic import ConfigDict, Field

from farewing.auth.verification_codes import VerificationCode
from farewing.currency.money import DEFAULT_CURRENCY, CurrencyCode
from farewing.schemas import ApiModel, EmailAddress, UserText

MAX_DISPLAY_NAME_LENGTH = 80


class Account(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    email: str | None
    display_name: str = Field(description="Empty until the user gives a name.")
    currency: str
    time_zone: str


class AccountSession(ApiModel):
    token: str
    account: Account


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    currency: CurrencyCode = Field(DEFAULT_CURRENCY, description="Applies only if the account is new.")


class EmailSignInRequest(SignInRequest):
    email: EmailAddress
    code: VerificationCode


class AppleSignInRequest(SignInRequest):
    identity_token: str = Field(min_length=1, max_length=8192)
    authorization_code: str = Field(min_length=1, max_length=1024)
    nonce: str = Field(min_length=1, max_length=256, description="The value whose SHA-256 the token holds.")
    display_name: UserText = Field("", description="Apple gives the name only at the first authorization.")


class AppleNotification(ApiModel):
    payload: str = Field(min_length=1, max_length=8192, description="A JWT that Apple has signed.")
