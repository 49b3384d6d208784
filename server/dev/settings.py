import os

from sqlalchemy import make_url

from farewing.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/farewing_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
ENCRYPTION_KEY = "dev-only-encryption-key"
OPERATOR_KEY = "dev-only-operator-key"


def get_host() -> str:
    return os.environ.get("DEV_HOST", "127.0.0.1")


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_preview_port() -> int:
    return int(os.environ.get("PREVIEW_PORT", "8100"))


def list_preview_origins() -> list[str]:
    return [f"http://{host}:{get_preview_port()}" for host in ("127.0.0.1", "localhost")]


def get_smtp_port() -> int:
    return int(os.environ.get("SMTP_PORT", "2525"))


def build_dev_settings(instance_name: str | None = None) -> Settings:
    """`instance_name` (default: DEV_INSTANCE) selects a separate database and Redis key prefix."""
    instance_name = instance_name or os.environ.get("DEV_INSTANCE")
    database_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    if instance_name:
        database_url = database_url.set(database=f"farewing_{instance_name}")
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        encryption_key=ENCRYPTION_KEY,
        operator_key=OPERATOR_KEY,
        inbound_mail_domain="in.farewing.test",
        public_url=os.environ.get("PUBLIC_URL", f"http://{get_host()}:{get_api_port()}"),
        redis_key_prefix=f"farewing-{instance_name or 'dev'}",
    )
