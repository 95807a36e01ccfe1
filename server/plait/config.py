"""Settings read from environment variables. `.env.example` documents each one."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from plait.rules.ibans import normalize_iban

Secret = Annotated[SecretStr, Field(min_length=32)]


class SettingError(Exception):
    """A well-formed setting cannot be used. The message names its environment variable."""


class DatabaseSettings(BaseSettings):
    """The settings that the maintenance commands require."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class OperatorSettings(BaseSettings):
    """What the app, the web pages and the emails say about the operator."""

    operator_name: str = "Plait"
    operator_iban: Annotated[str, AfterValidator(normalize_iban)] | None = None
    support_email: EmailStr | None = None
    terms_url: HttpUrl | None = None
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None


class AppLinkSettings(BaseSettings):
    """The identities of the phone builds that may open this server's poster links."""

    ios_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")
    android_package_name: str | None = None
    # Comma-separated SHA-256 fingerprints.
    android_certificate_fingerprints: str | None = Field(
        default=None, pattern=r"^(([0-9A-F]{2}:){31}[0-9A-F]{2},)*([0-9A-F]{2}:){31}[0-9A-F]{2}$"
    )


class Settings(OperatorSettings, AppLinkSettings, DatabaseSettings):
    """The settings that services read through `AppContext`."""

    secret_key: Secret
    pin_pepper: Secret
    currency_code: str = Field(default="EUR", pattern=r"^[A-Z]{3}$")
    max_balance_cents: int = Field(default=1_000_000, gt=0)
    phone_region: str = Field(default="FR", pattern=r"^[A-Z]{2}$")
    metrics_token: Secret | None = None


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr
    smtp_timeout_seconds: float = Field(default=15, gt=0)


class ProductionSettings(SmtpSettings, Settings):
    """Adds the settings of the integrations that the production entry creates."""

    host: str = "127.0.0.1"
    port: int = 8000
    forwarded_allow_ips: str = "127.0.0.1"
    redis_url: str | None = None
    upload_directory: Path = Path("uploads")
    expo_access_token: SecretStr | None = None

    @property
    def has_scheduler_process(self) -> bool:
        """Without Redis, the events of a job in another process could not reach the worker."""
        return self.redis_url is not None
