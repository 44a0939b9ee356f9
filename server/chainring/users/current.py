from flask import g

from chainring.users.models import User


def get_current_user() -> User:
    """Return the user whose token `auth.guard` accepted for this request."""
    user: User = g.user
    return user
