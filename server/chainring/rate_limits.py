"""Rate limits, counted in Redis by Flask-Limiter and shared by all API processes."""

import math
import time

from flask import current_app
from limits import RateLimitItem, parse_many

from chainring.errors import TooManyRequestsError
from chainring.extensions import limiter


def enforce_rate_limit(config_name: str, key: str) -> None:
    """Count one request by `key` against the limits in `config[config_name]`, or raise 429."""
    for limit in parse_many(current_app.config[config_name]):
        if not limiter.limiter.hit(limit, config_name, key):
            raise TooManyRequestsError(
                "rate_limited",
                f"Rate limit of {limit} exceeded",
                get_retry_after_s(limit, config_name, key),
            )


def get_retry_after_s(limit: RateLimitItem, *identifiers: str) -> int:
    reset_time = limiter.limiter.get_window_stats(limit, *identifiers).reset_time
    return max(1, math.ceil(reset_time - time.time()))
