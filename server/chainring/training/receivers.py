from chainring.realtime import invalidate_after_commit
from chainring.rides.metrics import RideStreams
from chainring.rides.models import Ride
from chainring.rides.signals import ride_analyzed, ride_deleting
from chainring.training.best_efforts import replace_best_efforts
from chainring.training.heat_map.service import remove_ride_path, replace_ride_path
from chainring.users.models import User
from chainring.users.signals import profile_changed


@ride_analyzed.connect
def store_ride_results(ride: Ride, *, user: User, streams: RideStreams) -> None:
    replace_best_efforts(ride, streams)
    replace_ride_path(ride, [] if ride.is_virtual else streams.get_route_segments())


@ride_deleting.connect
def remove_ride_from_heat_map(ride: Ride, *, user: User) -> None:
    remove_ride_path(ride)


@profile_changed.connect
def invalidate_training(user: User, *, changed_fields: set[str]) -> None:
    if changed_fields & {"ftp_w", "weight_kg", "usual_weekly_hours", "timezone"}:
        invalidate_after_commit(user.id, ["training"])
