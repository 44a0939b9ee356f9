import datetime as dt
from typing import Any

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.users import history, schemas, service
from chainring.users.current import get_current_user
from chainring.users.models import HistoryEntry, User

blueprint = Blueprint("users", __name__)


@blueprint.get("/users/me")
@blueprint.response(200, schemas.UserSchema)
def get_user() -> User:
    """Get the profile."""
    return get_current_user()


@blueprint.patch("/users/me")
@blueprint.arguments(schemas.UserUpdateSchema)
@blueprint.response(200, schemas.UserSchema)
def update_user(changes: dict[str, Any]) -> User:
    """Change the profile. A new ftpW or weightKg applies from today."""
    return service.update_user(get_current_user().id, changes)


@blueprint.delete("/users/me")
@blueprint.response(204)
def delete_user() -> None:
    """Delete the account with all of its data and sessions."""
    service.delete_user(get_current_user().id)


@blueprint.get("/users/me/ftp-history")
@blueprint.response(200, schemas.FtpHistorySchema)
def list_ftp_entries() -> Page[HistoryEntry]:
    """List the dated FTP values, newest first."""
    return Page(history.list_entries(get_current_user(), "ftp_w"))


@blueprint.put("/users/me/ftp-history/<date:date>")
@blueprint.arguments(schemas.FtpUpdateSchema)
@blueprint.response(200, schemas.FtpEntrySchema)
def set_ftp_entry(body: dict[str, float], date: dt.date) -> HistoryEntry:
    """Set the FTP that applies from a date."""
    return service.set_history_entry(get_current_user().id, "ftp_w", date, body["value"])


@blueprint.delete("/users/me/ftp-history/<date:date>")
@blueprint.response(204)
def delete_ftp_entry(date: dt.date) -> None:
    """Delete a dated FTP, unless it is the only one."""
    service.delete_history_entry(get_current_user().id, "ftp_w", date)


@blueprint.get("/users/me/weight-history")
@blueprint.response(200, schemas.WeightHistorySchema)
def list_weight_entries() -> Page[HistoryEntry]:
    """List the dated weight values, newest first."""
    return Page(history.list_entries(get_current_user(), "weight_kg"))


@blueprint.put("/users/me/weight-history/<date:date>")
@blueprint.arguments(schemas.WeightUpdateSchema)
@blueprint.response(200, schemas.WeightEntrySchema)
def set_weight_entry(body: dict[str, float], date: dt.date) -> HistoryEntry:
    """Set the weight that applies from a date."""
    return service.set_history_entry(get_current_user().id, "weight_kg", date, body["value"])


@blueprint.delete("/users/me/weight-history/<date:date>")
@blueprint.response(204)
def delete_weight_entry(date: dt.date) -> None:
    """Delete a dated weight, unless it is the only one."""
    service.delete_history_entry(get_current_user().id, "weight_kg", date)
