from fastapi import APIRouter

from farewing.auth.schemas import AccountSession
from farewing.auth.sessions import start_account_session
from farewing.auth.users import get_or_create_user
from farewing.context import AppContext
from farewing.schemas import ApiModel

router = APIRouter()


class DevSessionRequest(ApiModel):
    email: str


@router.post("/sessions")
def create_dev_session(request: DevSessionRequest, context: AppContext) -> AccountSession:
    """Sign in as `email` without verification, creating the user if needed."""
    with context.database.begin() as session:
        return start_account_session(session, get_or_create_user(session, request.email))
