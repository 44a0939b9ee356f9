from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from chainring.database import db
from chainring.foods.models import MealPhoto
from chainring.foods.photos.images import open_photo
from chainring.jobs import schedule_periodic_task
from chainring.media.service import get_media


@shared_task
def embed_meal_photos() -> None:
    statement = (
        select(MealPhoto)
        .where(MealPhoto.embedding.is_(None))
        .order_by(MealPhoto.confirmed_at.desc())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while photo := db.session.scalar(statement):
        # Imported here, because ONNX Runtime would slow down the start of every process.
        from chainring.foods.photos.classifier import classify_image

        image = open_photo(get_media(photo.user_id, photo.media_id))
        photo.embedding = classify_image(image).embedding.astype("float16").tobytes()
        db.session.commit()


schedule_periodic_task(embed_meal_photos, timedelta(minutes=10))
