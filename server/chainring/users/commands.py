from typing import get_args

import click
from flask.cli import AppGroup
from sqlalchemy import select

from chainring.database import db
from chainring.users.entitlements import Entitlement, grant_entitlement, revoke_entitlement
from chainring.users.locking import lock_user
from chainring.users.models import User

ENTITLEMENT_CHOICE = click.Choice(get_args(Entitlement))

cli = AppGroup("entitlements", help="Grant or revoke a user's entitlements.")


@cli.command("grant")
@click.argument("email")
@click.argument("entitlement", type=ENTITLEMENT_CHOICE)
def run_grant(email: str, entitlement: Entitlement) -> None:
    """Grant an entitlement to the user with EMAIL."""
    grant_entitlement(_lock_user_by_email(email), entitlement)
    db.session.commit()
    click.echo(f"Granted {entitlement} to {email}")


@cli.command("revoke")
@click.argument("email")
@click.argument("entitlement", type=ENTITLEMENT_CHOICE)
def run_revoke(email: str, entitlement: Entitlement) -> None:
    """Revoke an entitlement from the user with EMAIL."""
    revoke_entitlement(_lock_user_by_email(email), entitlement)
    db.session.commit()
    click.echo(f"Revoked {entitlement} from {email}")


def _lock_user_by_email(email: str) -> User:
    user_id = db.session.scalar(select(User.id).filter_by(email=email.lower()))
    if user_id is None:
        raise click.ClickException(f"No user has the email {email}")
    return lock_user(user_id)
