"""API clients. A signed-in one has `user_id` and `token` attributes."""

from uuid import uuid4

import pytest

from chainring.auth.sessions import create_session_token
from chainring.database import db
from chainring.users.service import get_or_create_user

PROFILE = {
    "displayName": "Alex",
    "weightKg": 80,
    "heightCm": 180,
    "birthYear": 1990,
    "sex": "male",
    "ftpW": 250,
    "maxHr": 190,
}


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Signs a new user in. With `profile=None`, the user has not been through onboarding."""

    def create(profile=PROFILE):
        client = app.test_client()
        with app.app_context():
            user = get_or_create_user(f"{uuid4().hex}@chainring.test")
            client.user_id = user.id
            client.token = create_session_token(user)
            db.session.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        if profile:
            response = client.patch("/users/me", json=profile)
            assert response.status_code == 200, response.json
        return client

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def other_client(create_client):
    return create_client()
