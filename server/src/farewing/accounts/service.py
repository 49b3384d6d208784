import uuid

from farewing.accounts.schemas import AccountUpdate
from farewing.auth.schemas import Account
from farewing.auth.users import lock_user
from farewing.context import Context
from farewing.polls.changes import announce_member_change


def update_account(context: Context, user_id: uuid.UUID, update: AccountUpdate) -> Account:
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        if update.display_name not in (None, user.display_name):
            announce_member_change(context, session, user_id)
        user.display_name = update.display_name or user.display_name
        user.currency = update.currency or user.currency
        user.time_zone = update.time_zone or user.time_zone
        return Account.model_validate(user)
