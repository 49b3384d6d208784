"""The base class and the field types that API schemas share."""

import unicodedata
from decimal import Decimal
from typing import Annotated, Literal

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class ApiRecord:
    """Base of dataclasses that serialize like an ApiModel but are constructed without validation.

    For response records that the server builds by the thousand from data that it has already validated.
    """

    __slots__ = ()
    __pydantic_config__ = ApiModel.model_config


ProductKind = Literal["flight", "hotel", "car"]
Cabin = Literal["economy", "premiumEconomy", "business", "first"]
DealType = Literal["none", "private", "inApp"]

Amount = Annotated[Decimal, Field(ge=0, lt=10**12)]
LocationCode = Annotated[str, StringConstraints(to_upper=True, min_length=1, max_length=16)]


def normalize_user_text(text: str) -> str:
    """Return `text` as one line in NFC, with each run of whitespace replaced by a space."""
    line = " ".join(text.split())
    if any(unicodedata.category(character) == "Cc" for character in line):
        raise ValueError("This contains a character that we can't save.")
    return unicodedata.normalize("NFC", line)


def reject_empty_text(text: str) -> str:
    if not text:
        raise ValueError("This can't be empty.")
    return text


# One line typed by a user. `Annotated[UserText, Field(max_length=...)]` lowers the limit; `= Field()` cannot.
UserText = Annotated[str, StringConstraints(max_length=200), AfterValidator(normalize_user_text)]
RequiredUserText = Annotated[UserText, AfterValidator(reject_empty_text)]


def normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False, allow_display_name=True).normalized.lower()
    except EmailNotValidError:
        raise ValueError("Enter an e-mail address like name@example.com.") from None


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
