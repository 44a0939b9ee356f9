"""Which skill answers each intent, and which slots it takes."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from chainring.coach.language.periods import Tense
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills import (
    blocks,
    changes,
    comparisons,
    debrief,
    events,
    fitness,
    food,
    loops,
    measurements,
    readiness,
    reviews,
    ride_fuel,
    rides,
    schedule,
    sessions,
    sleep,
    workouts,
)

type Handler = Callable[[Rider, Request], Reply]


@dataclass(frozen=True)
class Skill:
    handle: Handler
    slot_names: tuple[str, ...] = ()
    tense: Tense = "past"
    # A safety hold refuses the skill.
    advises_workout: bool = False


def _create_planning_skill(handle: Handler, *slot_names: str) -> Skill:
    return Skill(handle, ("periods", *slot_names), "future", advises_workout=True)


def _create_measurement_skill(measurement: measurements.Measurement) -> Skill:
    return Skill(partial(measurements.report_measurement, measurement), ("periods",))


def _create_fixed_skill(text: str, *quick_replies: str) -> Skill:
    return Skill(lambda rider, request: Reply(text, quick_replies=quick_replies))


LENGTH = ("duration_s", "distance_m")
KIND = ("purpose", "effort")
STARTER_REPLIES = ("Should I train today?", "Am I getting fitter?", "Did I eat enough yesterday?")

SKILLS: dict[str, Skill] = {
    "ride_totals": Skill(rides.report_totals, ("periods", "metric")),
    "compare_periods": Skill(comparisons.compare_periods, ("periods", "metric")),
    "ride_detail": Skill(rides.report_ride, ("periods", "metric")),
    "best_ride": Skill(rides.report_best_ride, ("periods", "metric")),
    "zone_time": Skill(rides.report_zone_time, ("periods",)),
    "records": Skill(fitness.report_records, ("duration_s",)),
    "ftp": Skill(fitness.report_ftp),
    "zones": Skill(fitness.report_zones, ("metric", *KIND)),
    "profile": Skill(fitness.report_profile, ("metric",)),
    "fitness": Skill(fitness.report_fitness, ("periods",)),
    "fatigue": Skill(fitness.report_fatigue),
    "ride_time": Skill(events.estimate_ride_time, LENGTH),
    "event_readiness": _create_planning_skill(events.assess_event, *LENGTH),
    "readiness": Skill(readiness.report_readiness, ("periods",)),
    "sleep": Skill(sleep.report_sleep, ("periods", "stage")),
    "bedtime": Skill(sleep.suggest_bedtime),
    "hrv": _create_measurement_skill(measurements.HRV),
    "resting_hr": _create_measurement_skill(measurements.RESTING_HR),
    "temperature": _create_measurement_skill(measurements.TEMPERATURE),
    "blood_oxygen": _create_measurement_skill(measurements.BLOOD_OXYGEN),
    "intake": Skill(food.report_intake, ("periods", "nutrient")),
    "fuel_target": Skill(food.report_fuel_target, ("periods", "nutrient"), "future"),
    "meals": Skill(food.list_meals, ("periods",)),
    "meal_idea": Skill(food.suggest_meal, ("nutrient",)),
    "food_facts": Skill(food.report_food),
    "log_meal": Skill(food.refer_to_meal_log),
    "fuel_ride": _create_planning_skill(ride_fuel.plan_ride_fuel, *LENGTH),
    "plan": Skill(sessions.report_plan, ("periods", *KIND), "future"),
    "adherence": Skill(sessions.report_adherence, ("periods",)),
    "briefing": Skill(reviews.give_briefing),
    "weekly_review": Skill(reviews.review_period, ("periods",)),
    "insights": Skill(reviews.report_insights, advises_workout=True),
    "debrief": Skill(debrief.debrief_ride, ("periods",)),
    "feel_tired": Skill(debrief.explain_tiredness),
    "feel_good": Skill(debrief.respond_to_good_legs, advises_workout=True),
    "should_train": _create_planning_skill(workouts.advise_on_training),
    "plan_ride": _create_planning_skill(workouts.plan_ride, *LENGTH, *KIND),
    "plan_route": _create_planning_skill(loops.plan_route, *LENGTH, "surface"),
    "plan_strength": _create_planning_skill(workouts.plan_routine),
    "build_block": _create_planning_skill(
        blocks.build_block, "goal", "day_count", "weekly_hours", "weekdays", "distance_m"
    ),
    "move_session": _create_planning_skill(schedule.move_session, "day_count", *KIND),
    "limit_time": _create_planning_skill(changes.limit_time, "duration_s"),
    "shorter": _create_planning_skill(partial(changes.resize_session, -1), "duration_s"),
    "longer": _create_planning_skill(partial(changes.resize_session, 1), "duration_s"),
    "easier": _create_planning_skill(changes.ease_sessions, "purpose"),
    "harder": _create_planning_skill(changes.harden_session),
    "adapt_plan": _create_planning_skill(schedule.adapt_plan),
    "missed_session": _create_planning_skill(schedule.handle_missed_session),
    "skip_session": Skill(schedule.skip_sessions, ("periods", *KIND), "future"),
    "away": Skill(schedule.plan_time_away, ("periods", "day_count"), "future"),
    "greeting": _create_fixed_skill("Hi. What can I help with?", *STARTER_REPLIES),
    "thanks": _create_fixed_skill("Any time."),
    "goodbye": _create_fixed_skill("See you next time."),
    "help": _create_fixed_skill(
        "I’m Chainring’s automated coach. I can plan a ride or a training block, fuel a long ride, "
        "debrief a session and rearrange your week. Ask me about your own rides, sleep and food, "
        "or about training in general.",
        *STARTER_REPLIES,
    ),
    "complaint": _create_fixed_skill(
        "Sorry, I got that wrong. Try one short question, with the day or period you mean.",
        "What can you do?",
    ),
    "weather": _create_fixed_skill(
        "I can’t see the weather, so check a forecast. I can move a session if it looks bad.",
        "Move a session",
        "How do I ride safely in the rain?",
    ),
    "out_of_scope": _create_fixed_skill(
        "That’s outside what I know. I can help with your riding, recovery and food.",
        *STARTER_REPLIES,
    ),
}
