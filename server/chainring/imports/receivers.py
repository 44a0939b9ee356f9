from sqlalchemy import update

from chainring.database import db
from chainring.imports.duplicates import list_imported_copies
from chainring.imports.models import ImportResult, RideImport
from chainring.realtime import invalidate_after_commit
from chainring.rides.metrics import RideStreams
from chainring.rides.models import Ride
from chainring.rides.service import remove_ride
from chainring.rides.signals import ride_analyzed
from chainring.users.models import User


@ride_analyzed.connect
def replace_imported_copies(ride: Ride, *, user: User, streams: RideStreams) -> None:
    """Keep the recording, as an import that had come after it would have done."""
    for copy in list_imported_copies(ride):
        ride.effort = ride.effort or copy.effort
        _mark_as_duplicate(copy, ride)
        remove_ride(user, copy)
        invalidate_after_commit(user.id, ["imports"])


def _mark_as_duplicate(copy: Ride, ride: Ride) -> None:
    import_id = db.session.scalar(
        update(ImportResult)
        .filter_by(ride_id=copy.id, status="imported")
        .values(status="duplicate")
        .returning(ImportResult.import_id)
    )
    db.session.execute(update(ImportResult).filter_by(ride_id=copy.id).values(ride_id=ride.id))
    ride_import = db.session.get_one(RideImport, import_id)
    ride_import.imported_count -= 1
    ride_import.duplicate_count += 1
