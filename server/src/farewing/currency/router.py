from fastapi import APIRouter

from farewing.context import AppContext
from farewing.currency import service
from farewing.currency.schemas import Currency

router = APIRouter(tags=["currencies"])


@router.get("/currencies")
async def list_currencies(context: AppContext) -> list[Currency]:
    """The currencies that have a current exchange rate."""
    return await service.list_currencies(context)
