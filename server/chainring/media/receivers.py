from chainring.media.models import Media
from chainring.media.service import remove_media
from chainring.rides.models import Ride
from chainring.rides.signals import ride_deleting, ride_trimmed
from chainring.users.models import User
from chainring.users.signals import user_deleting


@ride_trimmed.connect
@ride_deleting.connect
def remove_ride_media(ride: Ride, *, user: User) -> None:
    remove_media(Media.ride_id == ride.id)


@user_deleting.connect
def remove_user_media(user: User) -> None:
    remove_media(Media.user_id == user.id)
