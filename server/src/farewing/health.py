from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from farewing.context import AppContext
from farewing.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: AppContext) -> Health:
    """200 when PostgreSQL and Redis answer, otherwise 503."""
    with context.database() as session:
        session.execute(select(1))
    context.redis.ping()
    return Health(status="ok")
