"""Settings, read from environment variables of the same names in upper case."""

from flask import current_app
from limits import parse_many
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

# Short, because a request waits for Redis but succeeds without it.
REDIS_TIMEOUT_SECONDS = 1
REDIS_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


class Settings(BaseSettings):
    # Validation errors omit their input because DATABASE_URL and REDIS_URL hold passwords.
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = Field(default=None, repr=False)
    trusted_proxy_count: int = Field(default=0, ge=0)

    rate_limit_per_address: str = "6000/minute"
    rate_limit_per_device: str = "1200/minute"
    rate_limit_registration: str = "120/hour"

    rates_feed_url: str | None = Field(default=None, pattern=r"^https?://")

    operator_email: str | None = None
    mail_sender: str | None = None
    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        build_engine_url(database_url)
        return database_url

    @field_validator("rate_limit_per_address", "rate_limit_per_device", "rate_limit_registration")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        """Fail at startup: Flask-Limiter skips a limit that it cannot parse."""
        parse_many(rate_limit)
        return rate_limit


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_engine_url(database_url: str) -> URL:
    """Select PyMySQL, which yields to gevent during a query, and the utf8mb4 character set."""
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in ("mysql", "mariadb") or not url.database:
        raise ValueError("DATABASE_URL is not of the form mysql://user:password@host:port/database")
    return url.set(drivername="mysql+pymysql").update_query_dict({"charset": "utf8mb4"})
