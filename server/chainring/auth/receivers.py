from sqlalchemy import delete

from chainring.auth.models import SignInCode, UserSession
from chainring.auth.service import hash_email
from chainring.auth.sessions import remove_sessions
from chainring.database import db
from chainring.users.models import User
from chainring.users.signals import user_deleting


@user_deleting.connect
def remove_credentials(user: User) -> None:
    remove_sessions(UserSession.user_id == user.id)
    db.session.execute(delete(SignInCode).filter_by(email_hash=hash_email(user.email)))
