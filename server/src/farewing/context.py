"""The settings, adapters and connection pools of one process. Service functions receive it as a parameter."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis import Redis
from redis.asyncio import Redis as AsyncRedis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from farewing.adapters import Adapters
from farewing.database import create_database_engine
from farewing.providers.http import close_http_session
from farewing.settings import Settings

# Each search in progress occupies one connection with a blocking read.
MAX_ASYNC_REDIS_CONNECTIONS = 1000


@dataclass(frozen=True, eq=False)
class Context:
    settings: Settings
    adapters: Adapters
    engine: Engine
    database: sessionmaker[Session]
    redis: Redis
    async_redis: AsyncRedis

    def build_redis_key(self, *parts: object) -> str:
        return ":".join([self.settings.redis_key_prefix, *map(str, parts)])

    async def close(self) -> None:
        await close_http_session()
        await self.async_redis.aclose()
        self.redis.close()
        self.engine.dispose()


def create_context(settings: Settings, adapters: Adapters) -> Context:
    engine = create_database_engine(settings.database_url)
    return Context(
        settings=settings,
        adapters=adapters,
        engine=engine,
        database=sessionmaker(engine, expire_on_commit=False),
        redis=Redis.from_url(settings.redis_url),
        async_redis=AsyncRedis.from_url(settings.redis_url, max_connections=MAX_ASYNC_REDIS_CONNECTIONS),
    )


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
