import re
import unicodedata
import uuid
from datetime import UTC, date, datetime, timedelta
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from farewing.accounts.countries import get_country_names
from farewing.auth.schemas import MAX_DISPLAY_NAME_LENGTH
from farewing.currency.money import CurrencyCode
from farewing.schemas import ApiModel, normalize_user_text, reject_empty_text

MIN_BIRTH_YEAR = 1900

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("We don't know that time zone.")
    return name


def validate_country(code: str) -> str:
    if code not in get_country_names():
        raise ValueError("Choose a country from the list.")
    return code


def validate_person_name(text: str) -> str:
    name = normalize_user_text(text)
    if not any(map(str.isalpha, name)) or any(map(str.isdigit, name)):
        raise ValueError("Enter the name as it appears on the ID, without digits.")
    return name


def validate_birth_date(birth_date: date) -> date:
    # East of UTC it can already be tomorrow.
    if birth_date > datetime.now(UTC).date() + timedelta(days=1):
        raise ValueError("A date of birth can't be in the future.")
    if birth_date.year < MIN_BIRTH_YEAR:
        raise ValueError("Check the year of birth.")
    return birth_date


def normalize_passport_no(text: str | None) -> str | None:
    passport_no = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text or "")).upper()
    if passport_no and not re.fullmatch("[A-Z0-9]{6,20}", passport_no):
        raise ValueError("A passport number has 6 to 20 letters and digits.")
    return passport_no or None


DisplayName = Annotated[
    str,
    StringConstraints(max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_user_text),
    AfterValidator(reject_empty_text),
]
PersonName = Annotated[str, StringConstraints(max_length=60), AfterValidator(validate_person_name)]
CountryCode = Annotated[str, StringConstraints(to_upper=True), AfterValidator(validate_country)]


class AccountUpdate(ApiModel):
    """An omitted field stays as it is."""

    display_name: DisplayName | None = None
    currency: CurrencyCode | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None


class AccountExport(ApiModel):
    exported_at: datetime
    data: dict[str, list[dict[str, Any]]] = Field(description="The user's records, by kind.")


class Country(ApiModel):
    code: str
    name: str


class TravellerInput(ApiModel):
    first_name: PersonName
    last_name: PersonName
    birth_date: Annotated[date, AfterValidator(validate_birth_date)]
    nationality: CountryCode
    passport_no: Annotated[str | None, Field(max_length=40), AfterValidator(normalize_passport_no)] = None
    passport_expiry: date | None = None


class TravellerSummary(ApiModel):
    id: uuid.UUID
    first_name: str
    last_name: str
    birth_date: date
    nationality: str
    nationality_name: str
    passport_last4: str | None
    passport_expiry: date | None


class TravellerDetail(TravellerSummary):
    passport_no: str | None
