import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from farewing.context import AppContext
from farewing.errors import NotConfiguredError, UnauthorizedError

OperatorKeyHeader = Annotated[str | None, Depends(APIKeyHeader(name="X-Operator-Key", auto_error=False))]


async def require_operator_key(context: AppContext, key: OperatorKeyHeader) -> None:
    expected_key = context.settings.operator_key
    if expected_key is None:
        raise NotConfiguredError("Operator routes are off because OPERATOR_KEY isn't set.")
    if not secrets.compare_digest((key or "").encode(), expected_key.get_secret_value().encode()):
        raise UnauthorizedError("The operator key is missing or wrong.")
