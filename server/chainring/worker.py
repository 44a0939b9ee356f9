"""The entry point of workers and the scheduler: `celery --app chainring.worker worker`."""

from celery import Celery

from chainring.app import create_worker_app

celery: Celery = create_worker_app().extensions["celery"]
