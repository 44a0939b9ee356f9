"""The API's entry point: `gunicorn chainring.wsgi:app`."""

from chainring.app import create_app
from chainring.coach.language.classifier import load_classifier
from chainring.coach.language.screening import load_screener
from chainring.foods.catalog import get_everyday_lexicon
from chainring.foods.spelling import get_vocabulary

app = create_app()
# These take seconds, which the first request should not wait for.
load_classifier()
load_screener()
get_everyday_lexicon()
get_vocabulary()
