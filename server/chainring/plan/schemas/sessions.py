from dataclasses import replace
from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from chainring.api.pagination import PageSchema
from chainring.api.schema import BoundedList, Choice, LocalDate, Schema, Text, require_range
from chainring.plan.changes import SessionSnapshot
from chainring.plan.library import LIBRARY
from chainring.plan.models import SessionState
from chainring.plan.workouts import (
    DEFAULT_INTENSITY_FACTOR,
    Exercise,
    Interval,
    IntervalKind,
    Purpose,
    SessionType,
    Workout,
    calculate_tss,
    classify_purpose,
    get_default_kind,
    get_reps,
    sum_duration_s,
)
from chainring.rides.metrics.power import calculate_training_stress

MAX_DURATION_S = 24 * 3600
MAX_INTERVAL_COUNT = 200
MAX_EXERCISE_COUNT = 30
MAX_PERIOD_DAY_COUNT = 366


class IntervalInputSchema(Schema):
    duration_s = fields.Integer(
        required=True, strict=True, validate=require_range(5, MAX_DURATION_S)
    )
    target_pct_ftp = fields.Float(required=True, validate=require_range(20, 400))
    kind = Choice(IntervalKind, metadata={"description": "By default, work above 75% of FTP."})

    @post_load
    def create_interval(self, values: dict[str, Any], **options: Any) -> Interval:
        return Interval(**{"kind": get_default_kind(values["target_pct_ftp"]), **values})


class IntervalSchema(IntervalInputSchema):
    kind = Choice(IntervalKind, required=True)


class ExerciseSchema(Schema):
    name = Text(required=True, max_length=80)
    set_count = fields.Integer(required=True, strict=True, validate=require_range(1, 10))
    amount = Text(required=True, max_length=40)
    cue = Text(required=True, min_length=0, max_length=200)
    completed_set_count = fields.Integer(required=True, strict=True, validate=require_range(0, 10))

    @post_load
    def create_exercise(self, values: dict[str, Any], **options: Any) -> Exercise:
        return Exercise(**values)


class WorkoutSchema(Schema):
    type = Choice(SessionType, required=True)
    title = fields.String(required=True)
    duration_s = fields.Integer(required=True)
    target_tss = fields.Float(required=True, allow_none=True)
    purpose = Choice(Purpose, required=True, allow_none=True)
    workout_key = fields.String(required=True, allow_none=True)
    description = fields.String(required=True)
    intervals = fields.List(fields.Nested(IntervalSchema), required=True)
    exercises = fields.List(fields.Nested(ExerciseSchema), required=True)


class PlannedSessionSchema(WorkoutSchema):
    id = fields.UUID(required=True)
    date = LocalDate(required=True)
    state = Choice(SessionState, required=True)
    ride_id = fields.UUID(required=True, allow_none=True)


class PlannedSessionInputSchema(Schema):
    """With intervals, `durationS` and `targetTss` are calculated from them."""

    date = LocalDate(required=True)
    type = Choice(SessionType, required=True)
    title = Text(required=True, max_length=120)
    state = Choice(SessionState)
    description = Text(min_length=0, max_length=2000)
    duration_s = fields.Integer(strict=True, validate=require_range(0, MAX_DURATION_S))
    target_tss = fields.Float(allow_none=True, validate=require_range(0, 2000))
    workout_key = Text(allow_none=True, max_length=40)
    intervals = BoundedList(fields.Nested(IntervalInputSchema), max_length=MAX_INTERVAL_COUNT)
    exercises = BoundedList(fields.Nested(ExerciseSchema), max_length=MAX_EXERCISE_COUNT)

    @validates_schema
    def validate_content(self, values: dict[str, Any], **options: Any) -> None:
        unused_field = "exercises" if values["type"] == "ride" else "intervals"
        if values.get(unused_field):
            raise ValidationError(f"must be empty for type {values['type']}", unused_field)
        duration_s = sum_duration_s(values.get("intervals", ()))
        if duration_s > MAX_DURATION_S:
            raise ValidationError(
                f"must last at most {MAX_DURATION_S} s, got {duration_s}", "intervals"
            )

    @post_load
    def create_snapshot(self, values: dict[str, Any], **options: Any) -> SessionSnapshot:
        workout = Workout(
            type=values["type"],
            title=values["title"],
            duration_s=values.get("duration_s", 0),
            target_tss=values.get("target_tss") if values["type"] == "ride" else None,
            description=values.get("description", ""),
            intervals=tuple(values.get("intervals", ())),
            exercises=tuple(values.get("exercises", ())),
        )
        workout = _link_to_library(_derive_figures(workout), values.get("workout_key"))
        return SessionSnapshot(values["date"], values.get("state", "planned"), workout)


def _derive_figures(workout: Workout) -> Workout:
    if workout.intervals:
        return replace(
            workout,
            duration_s=sum_duration_s(workout.intervals),
            target_tss=calculate_tss(workout.intervals),
            purpose=classify_purpose(workout.intervals),
        )
    if workout.type != "ride" or bool(workout.target_tss) == bool(workout.duration_s):
        return workout
    tss_per_s = calculate_training_stress(1, DEFAULT_INTENSITY_FACTOR, 1)
    if workout.target_tss:
        duration_s = min(round(workout.target_tss / tss_per_s), MAX_DURATION_S)
        return replace(workout, duration_s=duration_s)
    return replace(workout, target_tss=workout.duration_s * tss_per_s)


def _link_to_library(workout: Workout, workout_key: str | None) -> Workout:
    """A workout whose reps were edited no longer stands for its level of the progression."""
    entry = LIBRARY.get(workout_key)
    if (
        entry is None
        or entry.workout.type != workout.type
        or get_reps(entry.workout.intervals) != get_reps(workout.intervals)
    ):
        return workout
    return replace(workout, workout_key=workout_key, purpose=entry.workout.purpose)


class RideUnlinkSchema(Schema):
    ride_id = fields.UUID(required=True)


class PlanPeriodSchema(Schema):
    first_day = LocalDate(required=True, data_key="from")
    last_day = LocalDate(required=True, data_key="to")

    @validates_schema
    def validate_period(self, period: dict[str, Any], **options: Any) -> None:
        day_count = (period["last_day"] - period["first_day"]).days
        if not 0 <= day_count <= MAX_PERIOD_DAY_COUNT:
            raise ValidationError(
                f"must be 0 to {MAX_PERIOD_DAY_COUNT} days after from, got {day_count}", "to"
            )


class PlannedSessionPageSchema(PageSchema):
    items = fields.List(fields.Nested(PlannedSessionSchema), required=True)


class CalendarRideSchema(Schema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    local_date = LocalDate(required=True)
    duration_s = fields.Integer(required=True)
    distance_m = fields.Float(required=True)
    tss = fields.Float(required=True)


class CalendarWeekSchema(Schema):
    start_date = LocalDate(required=True)
    planned_tss = fields.Float(required=True)
    actual_tss = fields.Float(required=True)
    planned_duration_s = fields.Integer(required=True)
    actual_duration_s = fields.Integer(required=True)


class CalendarSchema(Schema):
    sessions = fields.List(fields.Nested(PlannedSessionSchema), required=True)
    rides = fields.List(fields.Nested(CalendarRideSchema), required=True)
    weeks = fields.List(fields.Nested(CalendarWeekSchema), required=True)


class LibraryEntrySchema(Schema):
    workout = fields.Nested(WorkoutSchema, required=True)
    level = fields.Integer(required=True)


class LibrarySchema(PageSchema):
    items = fields.List(fields.Nested(LibraryEntrySchema), required=True)
    levels = fields.Dict(
        keys=fields.String(),
        values=fields.Integer(),
        required=True,
        metadata={"description": "The level that the rider should ride next, by purpose."},
    )
