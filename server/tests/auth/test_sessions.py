from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from chainring.auth.models import UserSession
from chainring.auth.tasks import delete_expired_credentials
from chainring.database import db


def test_logout_revokes_the_token(client):
    client.post("/auth/logout")

    assert client.get("/users/me").status_code == 401


def test_session_expires_after_180_idle_days(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=181))

    assert client.get("/users/me").status_code == 401


def test_use_extends_the_session(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=170))
    client.get("/users/me")
    time_machine.shift(timedelta(days=170))

    assert client.get("/users/me").status_code == 200


def test_token_with_another_signature_is_refused(client, other_client):
    token = f"{client.token.rpartition('.')[0]}.{other_client.token.rpartition('.')[2]}"

    response = client.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_cleanup_deletes_only_expired_sessions(app, create_client, time_machine):
    create_client()
    time_machine.move_to(datetime.now(UTC) + timedelta(days=181))
    recent_client = create_client()

    delete_expired_credentials()

    with app.app_context():
        assert db.session.scalars(select(UserSession.user_id)).all() == [recent_client.user_id]
