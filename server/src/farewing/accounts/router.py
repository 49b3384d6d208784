import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from farewing.accounts import deletion, export, export_archive, service, travellers
from farewing.accounts.countries import get_country_names
from farewing.accounts.schemas import (
    AccountExport,
    AccountUpdate,
    Country,
    TravellerDetail,
    TravellerInput,
    TravellerSummary,
)
from farewing.auth.dependencies import CurrentUser
from farewing.auth.schemas import Account
from farewing.context import AppContext
from farewing.mail.schemas import TemporaryLink
from farewing.rate_limit import RateLimit, enforce_rate_limit

EXPORT_LIMIT = RateLimit(
    "exports", 10, timedelta(hours=1), "You've downloaded your data several times. Try again in an hour."
)

TravellerId = Annotated[uuid.UUID, Path(alias="travellerId")]


async def forbid_caching(response: Response) -> None:
    """Keeps passport numbers out of the phone's HTTP cache, which is an unencrypted file."""
    response.headers["Cache-Control"] = "no-store"


async def limit_exports(context: AppContext, user: CurrentUser) -> None:
    await enforce_rate_limit(context, EXPORT_LIMIT, user.id)


router = APIRouter(tags=["accounts"], dependencies=[Depends(forbid_caching)])


@router.get("/account")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("/account")
def update_account(update: AccountUpdate, context: AppContext, user: CurrentUser) -> Account:
    return service.update_account(context, user.id, update)


@router.delete("/account", status_code=204)
def delete_account(context: AppContext, user: CurrentUser) -> None:
    deletion.delete_account(context, user.id)


@router.get("/account/export", dependencies=[Depends(limit_exports)])
def export_account(context: AppContext, user: CurrentUser) -> AccountExport:
    return export.export_account(context, user.id)


@router.post("/account/export/link", dependencies=[Depends(limit_exports)])
def create_export_link(context: AppContext, user: CurrentUser) -> TemporaryLink:
    """A ZIP archive of the export, messages and tickets. The link works once, for two minutes."""
    return export_archive.create_archive_link(context, user.id)


@router.get("/account-archives/{token}", include_in_schema=False)
def get_export_archive(token: Annotated[str, Path(max_length=64)], context: AppContext) -> Response:
    return export_archive.build_archive_response(context, token)


@router.get("/countries")
def list_countries() -> list[Country]:
    return [Country(code=code, name=name) for code, name in get_country_names().items()]


@router.get("/travellers")
def list_travellers(context: AppContext, user: CurrentUser) -> list[TravellerSummary]:
    return travellers.list_travellers(context, user.id)


@router.post("/travellers", status_code=201)
def create_traveller(details: TravellerInput, context: AppContext, user: CurrentUser) -> TravellerSummary:
    return travellers.create_traveller(context, user.id, details)


@router.get("/travellers/{travellerId}")
def get_traveller(traveller_id: TravellerId, context: AppContext, user: CurrentUser) -> TravellerDetail:
    return travellers.load_traveller(context, user.id, traveller_id)


@router.put("/travellers/{travellerId}")
def update_traveller(
    traveller_id: TravellerId, details: TravellerInput, context: AppContext, user: CurrentUser
) -> TravellerSummary:
    return travellers.update_traveller(context, user.id, traveller_id, details)


@router.delete("/travellers/{travellerId}", status_code=204)
def delete_traveller(traveller_id: TravellerId, context: AppContext, user: CurrentUser) -> None:
    travellers.delete_traveller(context, user.id, traveller_id)
