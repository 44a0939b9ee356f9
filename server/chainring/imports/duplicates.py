"""Recognises a ride that is already stored, whatever recorded it.

Formats and devices disagree on positions and distance, but a rider cannot be on two rides at
once, so only the times are compared.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.imports.models import ImportResult
from chainring.rides.analysis import get_events
from chainring.rides.files import ParsedRide
from chainring.rides.metrics.timer import TimerInterval, find_timer_intervals, sum_durations
from chainring.rides.models import Ride
from chainring.rides.tracks import load_track

MIN_OVERLAP_FRACTION = 0.5
# Replacing deletes the imported ride, so a recording of only a part of it must not.
MIN_REPLACED_FRACTION = 0.9


def find_duplicate(user_id: UUID, parsed_ride: ParsedRide) -> Ride | None:
    """Return a ride whose timer ran during at least half of the shorter ride's timer time."""
    intervals = find_timer_intervals(parsed_ride.track.time_s, parsed_ride.events)
    candidates = db.session.scalars(
        select(Ride)
        .filter_by(user_id=user_id, state="saved")
        .where(
            Ride.analysis_state != "failed",
            Ride.start < datetime.fromtimestamp(intervals[-1][1], UTC),
            Ride.last_point_at > datetime.fromtimestamp(intervals[0][0], UTC),
        )
        .order_by(Ride.start)
    )
    for ride in candidates.all():
        ride_intervals = _load_timer_intervals(ride)
        shorter_duration_s = min(sum_durations(intervals), sum_durations(ride_intervals))
        overlap_s = _calculate_overlap_s(intervals, ride_intervals)
        if overlap_s > 0 and overlap_s >= MIN_OVERLAP_FRACTION * shorter_duration_s:
            return ride
    return None


def list_imported_copies(ride: Ride) -> list[Ride]:
    """Return the imported rides during nearly all of whose timer time `ride`'s timer ran."""
    if ride.last_point_at is None:
        return []
    candidates = db.session.scalars(
        select(Ride)
        .join(ImportResult)
        .where(
            ImportResult.status == "imported",
            Ride.user_id == ride.user_id,
            Ride.id != ride.id,
            Ride.start < ride.last_point_at,
            Ride.last_point_at > ride.start,
        )
    )
    return [candidate for candidate in candidates.all() if _is_covered(candidate, ride)]


def _is_covered(copy: Ride, ride: Ride) -> bool:
    copy_intervals = _load_timer_intervals(copy)
    overlap_s = _calculate_overlap_s(copy_intervals, _load_timer_intervals(ride))
    return overlap_s > MIN_REPLACED_FRACTION * sum_durations(copy_intervals)


def _load_timer_intervals(ride: Ride) -> Sequence[TimerInterval]:
    return find_timer_intervals(load_track(ride).time_s, get_events(ride))


def _calculate_overlap_s(first: Sequence[TimerInterval], second: Sequence[TimerInterval]) -> float:
    overlap_s = 0.0
    covered_until_s = float("-inf")
    for start_s, end_s in sorted([*first, *second]):
        overlap_s += max(0, min(end_s, covered_until_s) - start_s)
        covered_until_s = max(covered_until_s, end_s)
    return overlap_s
