from chainring.rides.models import Ride
from chainring.rides.signals import ride_trimmed
from chainring.sharing.flyovers import remove_flyover
from chainring.users.models import User


@ride_trimmed.connect
def remove_outdated_flyover(ride: Ride, *, user: User) -> None:
    remove_flyover(ride)
