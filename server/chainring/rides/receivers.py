from sqlalchemy import select
from sqlalchemy.orm import load_only

from chainring.database import db
from chainring.rides.models import Ride
from chainring.rides.tasks import request_analysis
from chainring.users import history
from chainring.users.models import User
from chainring.users.signals import profile_changed


@profile_changed.connect
def reanalyze_affected_rides(user: User, *, changed_fields: set[str]) -> None:
    """Analyse again each ride whose day now has a different FTP or weight."""
    if changed_fields.isdisjoint({"ftp_w", "weight_kg"}):
        return
    ftp_entries = history.list_entries(user, "ftp_w")
    weight_entries = history.list_entries(user, "weight_kg")
    rides = db.session.scalars(
        select(Ride)
        .filter_by(user_id=user.id, state="saved", analysis_state="complete")
        .options(load_only(Ride.user_id, Ride.local_date, Ride.ftp_w, Ride.weight_kg))
    )
    for ride in rides.all():
        ftp_w = history.find_value(ftp_entries, ride.local_date)
        weight_kg = history.find_value(weight_entries, ride.local_date)
        if (ride.ftp_w, ride.weight_kg) != (ftp_w, weight_kg):
            request_analysis(ride)
