"""Which skill answers each intent, and which slots it takes."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from chainring.coach.language.periods import Tense
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills import (
    bedtime,
    blocks,
    changes,
    comparisons,
    coverage,
    debrief,
    events,
    fitness,
    food,
    habits,
    intake,
    loops,
    meals,
    measurement_reports,
    measurements,
    patterns,
    profile,
    readiness,
    records,
    reviews,
    ride_details,
    ride_fuel,
    ride_totals,
    rider_type,
    schedule,
    sessions,
    sleep,
    training_advice,
    week_changes,
    workouts,
    zone_time,
    zones,
)

type Handler = Callable[[Rider, Request], Reply]


@dataclass(frozen=True)
class Skill:
    handle: Handler
    slot_names: tuple[str, ...] = ()
    tense: Tense = "past"
    # A safety hold refuses the skill.
    advises_workout: bool = False
    # The skill only reads data: it never proposes a change or asks for a slot.
    is_report: bool = False


def _create_report_skill(handle: Handler, *slot_names: str, tense: Tense = "past") -> Skill:
    return Skill(handle, slot_names, tense, is_report=True)


def _create_planning_skill(handle: Handler, *slot_names: str) -> Skill:
    return Skill(handle, ("periods", *slot_names), "future", advises_workout=True)


def _create_measurement_skill(measurement: measurements.Measurement) -> Skill:
    return _create_report_skill(
        partial(measurement_reports.report_measurement, measurement), "periods"
    )


def _create_fixed_skill(text: str, *quick_replies: str) -> Skill:
    return Skill(lambda rider, request: Reply(text, quick_replies=quick_replies))


LENGTH = ("duration_s", "distance_m")
KIND = ("purpose", "effort")
STARTER_REPLIES = ("Should I train today?", "Am I getting fitter?", "Did I eat enough yesterday?")

TASK_SKILLS: dict[str, Skill] = {
    "ride_totals": _create_report_skill(ride_totals.report_totals, "periods", "metric", *LENGTH),
    "compare_periods": _create_report_skill(
        comparisons.compare_periods, "periods", "metric", "duration_s"
    ),
    "ride_detail": _create_report_skill(ride_details.report_ride, "periods", "metric", *LENGTH),
    "best_ride": _create_report_skill(records.report_best_ride, "periods", "metric", *LENGTH),
    "best_period": _create_report_skill(habits.report_best_period, "periods", "metric"),
    "ride_habits": _create_report_skill(habits.report_habits, "periods"),
    "zone_time": _create_report_skill(zone_time.report_zone_time, "periods", "purpose"),
    "records": _create_report_skill(records.report_records, "periods", "duration_s"),
    "rider_type": _create_report_skill(rider_type.report_rider_type),
    "ftp": _create_report_skill(profile.report_ftp, "periods"),
    "zones": _create_report_skill(zones.report_zones, "metric", *KIND),
    "profile": _create_report_skill(profile.report_profile, "periods", "metric"),
    "fitness": _create_report_skill(fitness.report_fitness, "periods"),
    "fatigue": _create_report_skill(fitness.report_fatigue, "periods", tense="future"),
    "ride_time": Skill(events.estimate_ride_time, LENGTH),
    "event_readiness": _create_planning_skill(events.assess_event, *LENGTH),
    "readiness": _create_report_skill(readiness.report_readiness, "periods"),
    "sleep": _create_report_skill(sleep.report_sleep, "periods", "stage"),
    "night_pattern": _create_report_skill(patterns.report_night_pattern),
    "bedtime": _create_report_skill(bedtime.suggest_bedtime),
    "hrv": _create_measurement_skill(measurements.HRV),
    "resting_hr": _create_measurement_skill(measurements.RESTING_HR),
    "temperature": _create_measurement_skill(measurements.TEMPERATURE),
    "blood_oxygen": _create_measurement_skill(measurements.BLOOD_OXYGEN),
    "intake": _create_report_skill(intake.report_intake, "periods", "nutrient"),
    "fuel_target": _create_report_skill(
        food.report_fuel_target, "periods", "nutrient", tense="future"
    ),
    "meals": _create_report_skill(meals.list_meals, "periods", "nutrient"),
    "meal_idea": _create_report_skill(food.suggest_meal, "nutrient"),
    "food_facts": Skill(food.report_food),
    "log_meal": Skill(food.refer_to_meal_log),
    "fuel_ride": _create_planning_skill(ride_fuel.plan_ride_fuel, *LENGTH),
    "plan": _create_report_skill(sessions.report_plan, "periods", *KIND, tense="future"),
    "adherence": _create_report_skill(sessions.report_adherence, "periods"),
    "briefing": Skill(reviews.give_briefing),
    "weekly_review": _create_report_skill(reviews.review_period, "periods"),
    "insights": Skill(reviews.report_insights, advises_workout=True, is_report=True),
    "data_coverage": _create_report_skill(coverage.report_coverage),
    "debrief": _create_report_skill(debrief.debrief_ride, "periods"),
    "feel_tired": _create_report_skill(debrief.explain_tiredness),
    "feel_good": Skill(debrief.respond_to_good_legs, advises_workout=True),
    "should_train": _create_planning_skill(training_advice.advise_on_training),
    "plan_ride": _create_planning_skill(workouts.plan_ride, *LENGTH, *KIND),
    "plan_route": _create_planning_skill(loops.plan_route, *LENGTH, "surface"),
    "plan_strength": _create_planning_skill(workouts.plan_routine),
    "build_block": _create_planning_skill(
        blocks.build_block, "goal", "day_count", "weekly_hours", "weekdays", "distance_m"
    ),
    "move_session": _create_planning_skill(schedule.move_session, "day_count", *KIND),
    "limit_time": _create_planning_skill(changes.limit_time, "duration_s", "purpose"),
    "shorter": _create_planning_skill(partial(changes.resize_session, -1), *LENGTH),
    "longer": _create_planning_skill(partial(changes.resize_session, 1), *LENGTH),
    "easier": _create_planning_skill(week_changes.ease_sessions, "purpose"),
    "harder": _create_planning_skill(changes.harden_session),
    "adapt_plan": _create_planning_skill(schedule.adapt_plan),
    "missed_session": Skill(schedule.handle_missed_session, ("periods",), advises_workout=True),
    "limit_rides": _create_planning_skill(week_changes.limit_rides, "weekdays"),
    "event_countdown": _create_report_skill(events.report_countdown),
    "skip_session": Skill(schedule.skip_sessions, ("periods", *KIND), "future"),
    "away": Skill(schedule.plan_time_away, ("periods", "day_count"), "future"),
}
SMALL_TALK_SKILLS: dict[str, Skill] = {
    "greeting": _create_fixed_skill("Hi. What can I help with?", *STARTER_REPLIES),
    "celebrate": _create_fixed_skill(
        "Well done, you earned that. Eat well and take it easy for a day, so that it sticks.",
        "Debrief my last ride",
        "What are my records?",
    ),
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
SKILLS = TASK_SKILLS | SMALL_TALK_SKILLS
