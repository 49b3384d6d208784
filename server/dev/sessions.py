from fastapi import APIRouter

from farewing.auth.sessions import create_session_token
from farewing.auth.users import get_or_create_user
from farewing.context import AppContext
from farewing.schemas import ApiModel

router = APIRouter()


class DevSessionRequest(ApiModel):
    email: str


class DevSession(ApiModel):
    token: str


@router.post("/sessions")
def create_dev_session(request: DevSessionRequest, context: AppContext) -> DevSession:
    """Sign in as `email` without verification, creating the user if needed."""
    with context.database.begin() as session:
        user = get_or_create_user(session, request.email)
        return DevSession(token=create_session_token(session, user.id))
