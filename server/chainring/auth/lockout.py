"""Five wrong codes lock an email for 15 minutes.

Failures are counted per email, so asking for a new code does not reset them. Callers hold the
email's lock, so parallel attempts are checked and counted one at a time.
"""

from limits import RateLimitItemPerMinute

from chainring.errors import TooManyRequestsError
from chainring.extensions import limiter
from chainring.rate_limits import get_retry_after_s

MAX_FAILURE_COUNT = 5
LOCKOUT_MINUTES = 15

_TOLERATED_FAILURES = RateLimitItemPerMinute(MAX_FAILURE_COUNT - 1, LOCKOUT_MINUTES, "FAILURES")
_LOCKOUT = RateLimitItemPerMinute(1, LOCKOUT_MINUTES, "LOCKOUT")


def ensure_unlocked(email_hash: str) -> None:
    if not limiter.limiter.test(_LOCKOUT, email_hash):
        raise TooManyRequestsError(
            "email_locked",
            f"email is locked for {LOCKOUT_MINUTES} minutes after {MAX_FAILURE_COUNT} wrong codes",
            get_retry_after_s(_LOCKOUT, email_hash),
        )


def record_failure(email_hash: str) -> None:
    if not limiter.limiter.hit(_TOLERATED_FAILURES, email_hash):
        limiter.limiter.hit(_LOCKOUT, email_hash)


def clear_failures(email_hash: str) -> None:
    limiter.limiter.clear(_TOLERATED_FAILURES, email_hash)
