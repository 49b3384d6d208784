"""Operator settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    HttpUrl,
    IPvAnyAddress,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings

from farewing.schemas import EmailAddress, ProductKind

MIN_SECRET_LENGTH = 16
PLACEHOLDER_FRAGMENTS = ("changeme", "change-me", "change_me", "changethis", "placeholder", "example", "xxxx")


def reject_placeholder_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().lower()
    if len(value) < MIN_SECRET_LENGTH or any(fragment in value for fragment in PLACEHOLDER_FRAGMENTS):
        raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters and not be a placeholder")
    return secret


Secret = Annotated[SecretStr, AfterValidator(reject_placeholder_secret)]


class ProviderEndpoint(BaseModel):
    """Address and key of a service that implements part of the provider API."""

    url: HttpUrl
    key: Secret


class OfferProviderEndpoint(ProviderEndpoint):
    code: str = Field(pattern=r"^[a-z0-9-]{1,32}$")
    name: str
    kinds: frozenset[ProductKind]
    serves_fares: bool = True


class SmtpServer(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailAddress


class AppleCredentials(BaseModel):
    """`client_ids` are the bundle id and any Services ID. `private_key` is the PEM text of the .p8 file."""

    team_id: str
    key_id: str
    private_key: SecretStr
    client_ids: list[str] = Field(min_length=1)


class NameServer(BaseModel):
    address: IPvAnyAddress
    port: int = Field(default=53, ge=1, le=65535)


class GoogleOAuthClient(BaseModel):
    client_id: str
    client_secret: Secret


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    redis_key_prefix: str = "farewing"
    encryption_key: Secret
    encryption_key_fallbacks: list[Secret] = []
    operator_key: Secret | None = None
    public_url: HttpUrl
    privacy_policy_url: HttpUrl | None = None
    android_certificate_fingerprints: list[str] = []

    outgoing_smtp: SmtpServer | None = None
    apple_sign_in: AppleCredentials | None = None

    inbound_mail_domain: str | None = Field(default=None, pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)+$")
    dns_name_server: NameServer | None = None
    google_oauth_client: GoogleOAuthClient | None = None

    offer_providers: list[OfferProviderEndpoint] = []
    payment_processor: ProviderEndpoint | None = None
    exchange_rate_provider: ProviderEndpoint | None = None
    security_wait_provider: ProviderEndpoint | None = None
    flight_status_provider: ProviderEndpoint | None = None
    push_relay: ProviderEndpoint | None = None
    provider_timeout_seconds: float = Field(default=8, gt=0, le=15)
    searches_per_minute: int = Field(default=120, gt=0)

    s3_endpoint_url: HttpUrl | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str = "farewing"
    s3_access_key: str | None = None
    s3_secret_key: Secret | None = None

    @field_validator("s3_access_key", "s3_secret_key")
    @classmethod
    def require_s3_credentials(cls, value: object, info: ValidationInfo) -> object:
        if info.data.get("s3_endpoint_url") and not value:
            raise ValueError("is required when S3_ENDPOINT_URL is set")
        return value


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"Setting {'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
