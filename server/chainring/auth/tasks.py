from datetime import UTC, datetime, timedelta

from celery import shared_task
from sqlalchemy import delete

from chainring.auth.models import SignInCode, UserSession
from chainring.database import db
from chainring.jobs import schedule_periodic_task


@shared_task
def delete_expired_credentials() -> None:
    now = datetime.now(UTC)
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.commit()


schedule_periodic_task(delete_expired_credentials, timedelta(hours=1))
