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
    rides = db.session.scalars(
        select(Ride)
        .filter_by(user_id=user.id, state="saved", analysis_state="complete")
        .options(load_only(Ride.user_id, Ride.local_date, Ride.ftp_w, Ride.weight_kg))
    ).all()
    days = {ride.local_date for ride in rides}
    ftp_by_day = history.get_values(user, "ftp_w", days)
    weight_by_day = history.get_values(user, "weight_kg", days)
    for ride in rides:
        day = ride.local_date
        if (ride.ftp_w, ride.weight_kg) != (ftp_by_day[day], weight_by_day[day]):
            request_analysis(ride)
