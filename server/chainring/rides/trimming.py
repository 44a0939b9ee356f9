"""Cutting the start and the end off a ride."""

from collections.abc import Sequence
from dataclasses import asdict, replace
from datetime import UTC, datetime
from uuid import UUID

from chainring.database import db
from chainring.errors import InvalidFieldsError
from chainring.rides.analysis import get_events, load_streams, update_figures
from chainring.rides.metrics import RideEvent, Track
from chainring.rides.metrics.timer import find_timer_intervals
from chainring.rides.models import Ride
from chainring.rides.service import get_analyzed_ride, invalidate_ride
from chainring.rides.signals import ride_trimmed
from chainring.rides.tracks import load_track, store_track
from chainring.users.locking import lock_user

MIN_TRIMMED_DURATION_S = 10


def trim_ride(user_id: UUID, ride_id: UUID, *, start_s: int, end_s: int) -> Ride:
    """Keep the timer offsets from `start_s` to `end_s`, and delete the other points for good.

    A repeated request cannot cut twice: its `end_s` lies past the new duration, unless `start_s`
    is 0, and then it changes nothing.
    """
    user = lock_user(user_id)
    ride = get_analyzed_ride(user_id, ride_id)
    sample_time_s = load_streams(user, ride).time_s
    _validate_range(start_s, end_s, len(sample_time_s))
    start_time_s = float(sample_time_s[start_s])
    end_time_s = float(sample_time_s[end_s - 1]) + 1

    track = load_track(ride)
    events = _trim_events(track, get_events(ride), start_time_s, end_time_s)
    kept_points = track.select_range(start_time_s, end_time_s)
    if not len(kept_points):
        raise InvalidFieldsError({"startS": ["no recorded point lies between startS and endS"]})
    ride.events = [asdict(event) for event in events]
    store_track(ride, kept_points)
    ride.is_trimmed = True
    if start_s > 0:
        new_start = datetime.fromtimestamp(start_time_s, UTC)
        # A shift, since the ride's date may come from a timezone that the rider has left.
        ride.local_date += user.get_local_date(new_start) - user.get_local_date(ride.start)
        ride.start = new_start

    update_figures(user, ride)
    ride_trimmed.send(ride, user=user)
    invalidate_ride(ride)
    db.session.commit()
    return ride


def _validate_range(start_s: int, end_s: int, duration_s: int) -> None:
    if end_s > duration_s:
        raise InvalidFieldsError({"endS": [f"must be at most {duration_s}, got {end_s}"]})
    if end_s - start_s < MIN_TRIMMED_DURATION_S:
        message = f"must be at least {MIN_TRIMMED_DURATION_S} less than endS, got {start_s}"
        raise InvalidFieldsError({"startS": [message]})


def _trim_events(
    track: Track, events: Sequence[RideEvent], start_time_s: float, end_time_s: float
) -> list[RideEvent]:
    kept_events = [
        event
        for event in events
        if event.type in ("lap", "step") and start_time_s < event.time_s < end_time_s
    ]
    # The workout step that was under way now begins with the ride.
    earlier_steps = [
        event for event in events if event.type == "step" and event.time_s <= start_time_s
    ]
    if earlier_steps:
        current_step = max(earlier_steps, key=lambda event: event.time_s)
        kept_events.append(replace(current_step, time_s=start_time_s))
    for resume_time_s, pause_time_s in find_timer_intervals(track.time_s, events):
        if resume_time_s < end_time_s and pause_time_s > start_time_s:
            kept_events.append(RideEvent("resume", max(resume_time_s, start_time_s)))
            kept_events.append(RideEvent("pause", min(pause_time_s, end_time_s)))
    return sorted(kept_events, key=lambda event: event.time_s)
