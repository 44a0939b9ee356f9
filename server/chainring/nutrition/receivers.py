"""Tells the phones when an input of the fuel target changes."""

from chainring.nutrition.meals import FUEL_RESOURCES
from chainring.plan.signals import sessions_changed
from chainring.realtime import invalidate_after_commit
from chainring.rides.models import Ride
from chainring.rides.signals import ride_analyzed, ride_deleted
from chainring.users.models import User
from chainring.users.signals import profile_changed


@ride_analyzed.connect
@ride_deleted.connect
def invalidate_after_ride_change(ride: Ride, **details: object) -> None:
    invalidate_after_commit(ride.user_id, FUEL_RESOURCES)


@profile_changed.connect
@sessions_changed.connect
def invalidate_after_user_change(user: User, **details: object) -> None:
    invalidate_after_commit(user.id, FUEL_RESOURCES)
