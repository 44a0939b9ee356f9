"""Flask configuration from environment variables; docs/deployment.md lists them."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from jwt import Key
from sqlalchemy import make_url

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "SMTP_HOST", "MAIL_FROM")
MIN_SECRET_LENGTH = 32
MAX_BODY_BYTES = 2 * 1024 * 1024
CONNECT_TIMEOUT_S = 5
SMTP_SECURITY_MODES = ("starttls", "tls", "none")
DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / "instance"
DEFAULT_RATE_LIMITS = {
    "RATE_LIMIT_USER": "1200 per minute",
    "RATE_LIMIT_MEAL_PHOTO": "20 per minute;300 per day",
    "RATE_LIMIT_FLYOVER": "30 per hour;100 per day",
    "RATE_LIMIT_SIGN_IN_IP": "100 per hour",
    "RATE_LIMIT_CODE_EMAIL": "5 per 15 minutes;20 per day",
}


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environ: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environ.get(name)]
    if missing_names:
        raise ConfigError(f"Missing environment variables: {', '.join(missing_names)}")
    if len(environ["SECRET_KEY"]) < MIN_SECRET_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} characters")

    return {
        "SECRET_KEY": environ["SECRET_KEY"],
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "TRUSTED_PROXY_COUNT": int(environ.get("TRUSTED_PROXY_COUNT", "0")),
        "DATA_DIRECTORY": Path(environ.get("DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY)).resolve(),
        "MEDIA_S3_BUCKET": environ.get("MEDIA_S3_BUCKET"),
        "JWT_SECRET_KEY": Key.from_secret(environ["SECRET_KEY"], "HS256"),
        # Expiry is kept in the sessions table, where it can be extended and revoked.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        **{name: environ.get(name, default) for name, default in DEFAULT_RATE_LIMITS.items()},
        **_load_database_config(environ["DATABASE_URL"]),
        **_load_redis_config(environ["REDIS_URL"], environ.get("REDIS_KEY_PREFIX", "chainring")),
        **_load_mail_config(environ),
    }


def _load_database_config(database_url: str) -> dict[str, Any]:
    return {
        "SQLALCHEMY_DATABASE_URI": make_url(database_url).set(drivername="postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Keeps positions and health values out of logged SQL errors.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_S, "options": "-c timezone=UTC"},
        },
    }


def _load_redis_config(redis_url: str, key_prefix: str) -> dict[str, Any]:
    timeouts = {"socket_connect_timeout": CONNECT_TIMEOUT_S, "socket_timeout": CONNECT_TIMEOUT_S}
    return {
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": key_prefix,
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {"key_prefix": f"{key_prefix}:limits", **timeouts},
        "RATELIMIT_STRATEGY": "moving-window",
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": {"global_keyprefix": f"{key_prefix}:celery:", **timeouts},
            "task_ignore_result": True,
            "task_acks_late": True,
            "task_publish_retry": False,
            "task_routes": {"chainring.sharing.tasks.render_flyover": {"queue": "rendering"}},
            "worker_prefetch_multiplier": 1,
        },
    }


def _load_mail_config(environ: Mapping[str, str]) -> dict[str, Any]:
    security = environ.get("SMTP_SECURITY", "starttls")
    if security not in SMTP_SECURITY_MODES:
        raise ConfigError(f"SMTP_SECURITY must be one of {SMTP_SECURITY_MODES}, got {security!r}")
    return {
        "MAIL_SERVER": environ["SMTP_HOST"],
        "MAIL_PORT": int(environ.get("SMTP_PORT", "587")),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environ.get("SMTP_USERNAME"),
        "MAIL_PASSWORD": environ.get("SMTP_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environ["MAIL_FROM"],
    }
