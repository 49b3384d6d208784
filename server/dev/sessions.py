from fastapi import APIRouter

from farewing.auth.schemas import Account, AccountSession
from farewing.auth.sessions import create_session_token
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
        user = get_or_create_user(session, request.email)
        return AccountSession(
            token=create_session_token(session, user.id), account=Account.model_validate(user)
        )
