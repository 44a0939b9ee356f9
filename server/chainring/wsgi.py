"""The API's entry point: `gunicorn chainring.wsgi:app`."""

from chainring.app import create_app

app = create_app()
