"""How long a ride takes, and whether the rider is ready for it."""

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.dates import ONE_WEEK
from chainring.plan.blocks.builder import EVENT
from chainring.plan.blocks.types import MAX_WEEK_COUNT
from chainring.plan.sessions import list_open_sessions
from chainring.routing.planning import get_pace
from chainring.training.load_model import CTL_DAY_COUNT

READY_DURATION_RATIO = 0.7
STRETCH_DURATION_RATIO = 0.5


def estimate_duration_s(rider: Rider, slots: Slots) -> int | None:
    """Return the stated duration, or the time for the stated distance at the rider's pace."""
    if slots.duration_s or not slots.distance_m:
        return slots.duration_s
    return get_pace(rider.user.id).estimate_duration_s(slots.distance_m, None)


def ask_for_length(rider: Rider, question: str) -> Reply:
    distance = "100 miles" if rider.user.units == "imperial" else "160 km"
    return Reply(
        question, quick_replies=("2 hours", "3 hours", "4 hours", distance), asked_slot="duration_s"
    )


def estimate_ride_time(rider: Rider, request: Request) -> Reply:
    duration_s = estimate_duration_s(rider, request.slots)
    if not duration_s:
        return ask_for_length(rider, "How far, or for how long?")
    speed_ms = get_pace(rider.user.id).average_speed_ms
    source = "your recent average of" if rider.last_ride else "a typical"
    distance = fmt.format_distance(rider.user, request.slots.distance_m or duration_s * speed_ms)
    return Reply(
        f"At {source} {fmt.format_speed(rider.user, speed_ms)}, {distance} takes about "
        f"{fmt.format_duration(duration_s)}, plus stops. Hills and wind will change that.",
        quick_replies=("How do I fuel for that?",),
    )


def report_countdown(rider: Rider, request: Request) -> Reply:
    last_day = rider.today + MAX_WEEK_COUNT * ONE_WEEK
    sessions = list_open_sessions(rider.user, rider.today, last_day)
    event = next((each for each in sessions if each.title == EVENT.title), None)
    if event is None:
        end = (
            f" It runs until {fmt.format_day(sessions[-1].date, rider.today)}." if sessions else ""
        )
        return Reply(
            f"There’s no event on your plan.{end} Give me a date and I’ll plan towards it.",
            quick_replies=("Build a training block",),
        )
    return Reply(
        f"Your event is {fmt.format_on_day(event.date, rider.today)}, "
        f"{fmt.format_count((event.date - rider.today).days, 'day')} away.",
        quick_replies=("How do I taper for an event?",),
    )


def assess_event(rider: Rider, request: Request) -> Reply:
    duration_s = estimate_duration_s(rider, request.slots)
    if not duration_s:
        return ask_for_length(rider, "How long is the event, in time or distance?")
    period = create_recent_days(rider.today, CTL_DAY_COUNT)
    longest = rider.find_top_ride(period, "duration_s")
    quick_replies = ("How do I fuel for that?", "Build a training block")
    if longest is None or not longest.duration_s:
        return Reply(
            "I can’t tell, as I have no rides from your last six weeks. Aim to ride about "
            f"{fmt.format_duration(READY_DURATION_RATIO * duration_s)} comfortably first.",
            quick_replies=quick_replies,
        )
    ratio = longest.duration_s / duration_s
    verdict = "Not comfortably yet. Build up your long ride first."
    if ratio >= READY_DURATION_RATIO:
        verdict = "Yes, if you pace and fuel it."
    elif ratio >= STRETCH_DURATION_RATIO:
        verdict = "It would be a stretch, but doable at an easy pace."
    return Reply(
        f"{verdict} That is about {fmt.format_duration(duration_s)} of riding, and your longest in "
        f"the last six weeks is {fmt.format_duration(longest.duration_s)}.",
        reason="Riders usually cope well once their long ride reaches 70% of the event’s time.",
        quick_replies=quick_replies,
    )
