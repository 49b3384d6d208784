import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from farewing.context import Context
from farewing.notifications.kinds import NotificationCategory
from farewing.notifications.models import MutedCategory
from farewing.notifications.schemas import NotificationSettings


def load_notification_settings(context: Context, user_id: uuid.UUID) -> NotificationSettings:
    with context.database() as session:
        categories = session.scalars(select(MutedCategory.category).where(MutedCategory.user_id == user_id))
        return NotificationSettings(muted_categories=sorted(categories))


def set_category_enabled(
    context: Context, user_id: uuid.UUID, category: NotificationCategory, is_enabled: bool
) -> None:
    with context.database.begin() as session:
        if is_enabled:
            session.execute(delete(MutedCategory).filter_by(user_id=user_id, category=category))
        else:
            session.execute(
                insert(MutedCategory).values(user_id=user_id, category=category).on_conflict_do_nothing()
            )
