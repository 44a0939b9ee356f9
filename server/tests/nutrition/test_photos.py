from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from chainring.database import db
from chainring.nutrition.models import AnalyzedPhoto
from chainring.nutrition.tasks import delete_unsaved_photos
from tests.support.meals import put_meal
from tests.support.media import upload_file
from tests.support.rides import save_ride


def analyze_photo(client, **fields):
    media_id = upload_file(client, **fields).json["id"]
    assert client.post("/meals/analyze", json={"mediaId": media_id}).status_code == 200
    return media_id


def run_expiry(app, elapsed_day_count):
    with app.app_context():
        analyzed_at = datetime.now(UTC) - timedelta(days=elapsed_day_count)
        db.session.execute(update(AnalyzedPhoto).values(analyzed_at=analyzed_at))
        db.session.commit()
    delete_unsaved_photos()


def get_media_status(client, media_id):
    return client.head(f"/media/{media_id}", buffered=True).status_code


@pytest.mark.parametrize(("elapsed_day_count", "expected_status"), [(6, 200), (8, 404)])
def test_unsaved_photo_expires_after_seven_days(app, client, elapsed_day_count, expected_status):
    media_id = analyze_photo(client)
    run_expiry(app, elapsed_day_count)
    assert get_media_status(client, media_id) == expected_status


def test_photo_of_a_meal_does_not_expire(app, client):
    media_id = analyze_photo(client)
    put_meal(client, photoRef=media_id)
    run_expiry(app, 8)
    assert get_media_status(client, media_id) == 200


def test_image_of_a_ride_does_not_expire(app, client):
    media_id = analyze_photo(client, rideId=save_ride(client))
    run_expiry(app, 8)
    assert get_media_status(client, media_id) == 200
