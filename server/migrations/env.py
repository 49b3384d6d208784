import os

from alembic import context

from farewing.database import create_database_engine
from farewing.models import load_metadata

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
