import datetime as dt
from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.recovery import schemas, service, uploads
from chainring.recovery.models import SleepSettings
from chainring.recovery.sleep_sessions import Sleep
from chainring.users.current import get_current_user

blueprint = Blueprint("recovery", __name__)


@blueprint.post("/ring-readings")
@blueprint.arguments(schemas.RingReadingBatchSchema)
@blueprint.response(204)
def upload_readings(batch: dict[str, Any]) -> None:
    """Add readings in any order. One with a stored `ts` and `kind` replaces the stored value."""
    uploads.upload_readings(get_current_user().id, batch["items"])


@blueprint.put("/sleep-sessions/<uuid:id>")
@blueprint.arguments(schemas.SleepUploadSchema)
@blueprint.response(200, schemas.SleepSessionSchema)
def upload_sleep_session(upload: dict[str, Any], id: UUID) -> Sleep:
    """Store a sleep in place of those it overlaps. A longer one with the same start is kept."""
    return uploads.upload_sleep_session(get_current_user().id, id, upload)


@blueprint.get("/readiness/<date:date>")
@blueprint.response(200, schemas.ReadinessSchema)
def get_readiness(date: dt.date) -> service.Readiness:
    """Get the readiness of a date. Without a score, `state` gives the reason."""
    return service.get_readiness(get_current_user().id, date)


@blueprint.get("/recovery/<date:date>")
@blueprint.response(200, schemas.RecoverySchema)
def get_recovery(date: dt.date) -> service.Recovery:
    """Get the night that ended on a date, and the 42 days up to it."""
    return service.get_recovery(get_current_user().id, date)


@blueprint.patch("/sleep-settings")
@blueprint.arguments(schemas.SleepSettingsUpdateSchema)
@blueprint.response(200, schemas.SleepSettingsSchema)
def update_sleep_settings(changes: dict[str, int]) -> SleepSettings:
    """Change the target wake time or the sleep need. A new need scores every night again."""
    return uploads.update_sleep_settings(get_current_user().id, changes)


@blueprint.delete("/ring-data")
@blueprint.response(204)
def delete_ring_data() -> None:
    """Delete every reading, sleep session and readiness score of the user."""
    uploads.delete_ring_data(get_current_user().id)
