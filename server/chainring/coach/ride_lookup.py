"""Finds the ride that a question names by its kind or its title."""

import re

from chainring.coach.language.periods import create_recent_days
from chainring.coach.language.text import normalize_text
from chainring.coach.rider import Rider
from chainring.plan.sessions import list_sessions
from chainring.plan.workouts import get_reps
from chainring.rides.models import Ride

SEARCHED_DAY_COUNT = 42
MAX_SEARCHED_RIDE_COUNT = 60
INTERVAL_WORDS = re.compile(r"\b(?:intervals?|reps?)\b")
LONG_RIDE_WORDS = re.compile(r"\blong (?:ride|1)\b")
# A long ride lasts at least this share of the longest recent one.
MIN_LONG_RIDE_RATIO = 0.75
TITLE_WORDS = re.compile(
    r"\b(vo2|threshold|sweet spot|tempo|sprint|endurance|recovery|club|group|gravel)"
    r" (?:max )?(?:ride|session|workout|run|spin|efforts|intervals)|\bride (with \w+)"
)


def find_named_ride(rider: Rider, text: str) -> Ride | None:
    """Return the newest recent ride that `text` describes, or else the last ride."""
    title_match = TITLE_WORDS.search(text)
    if not (title_match or INTERVAL_WORDS.search(text) or LONG_RIDE_WORDS.search(text)):
        return rider.last_ride
    period = create_recent_days(rider.today, SEARCHED_DAY_COUNT)
    rides = rider.list_rides(period, limit=MAX_SEARCHED_RIDE_COUNT)
    if title_match:
        words = title_match[1] or title_match[2]
        matches = [ride for ride in rides if words in normalize_text(ride.title)]
    elif LONG_RIDE_WORDS.search(text):
        longest_s = max((ride.duration_s or 0 for ride in rides), default=0)
        matches = [
            ride for ride in rides if (ride.duration_s or 0) >= MIN_LONG_RIDE_RATIO * longest_s
        ]
    else:
        sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
        ride_ids = {each.ride_id for each in sessions if get_reps(each.workout.intervals)}
        matches = [ride for ride in rides if ride.id in ride_ids]
    return next(iter(matches), rider.last_ride)
