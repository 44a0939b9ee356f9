"""Sent inside the transaction, with the user locked. Receivers must not commit."""

from blinker import Signal

ride_analyzed = Signal(
    "`(ride, *, user, streams: RideStreams)`: the ride has new figures. "
    "Sent again after each later analysis, so receivers replace what they derived."
)
ride_trimmed = Signal("`(ride, *, user)`: points were removed. Follows `ride_analyzed`.")
ride_deleting = Signal("`(ride, *, user)`: the ride and its dependent rows still exist.")
ride_deleted = Signal("`(ride, *, user)`: the ride and its dependent rows are gone.")
