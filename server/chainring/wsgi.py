"""The API's entry point: `gunicorn chainring.wsgi:app`."""

from chainring.app import create_app
from chainring.coach.language.classifier import load_classifier

app = create_app()
# Training takes about a second, which the first message to the coach should not wait for.
load_classifier()
