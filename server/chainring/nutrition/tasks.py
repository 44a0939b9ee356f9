from datetime import timedelta

from celery import shared_task

from chainring.jobs import schedule_periodic_task
from chainring.nutrition.photos import expire_photos


@shared_task
def delete_unsaved_photos() -> None:
    expire_photos()


schedule_periodic_task(delete_unsaved_photos, timedelta(hours=1))
