from uuid import UUID

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.users.models import User


def lock_user(user_id: UUID) -> User:
    """Serialise the user's writes until commit or rollback, and return the reloaded user.

    Take this lock before reading any row that the transaction will change.
    """
    # FOR NO KEY UPDATE does not block the insertion of rows that reference the user.
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError("User", user_id)
    return user
