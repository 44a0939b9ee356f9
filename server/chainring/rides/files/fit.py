"""FIT activity files."""

import math

import numpy as np

from chainring.rides.files.activity import Activity
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.fit_messages import Message, decode_messages
from chainring.rides.files.limits import check_point_count
from chainring.rides.files.sports import is_virtual
from chainring.rides.metrics import FloatArray, RideEvent
from chainring.rides.metrics.timer import find_timer_intervals, sum_durations

DEGREES_PER_SEMICIRCLE = 180 / 2**31
# The decoder fills the enhanced fields from the plain ones.
RECORD_FIELDS = {
    "time_s": "timestamp",
    "lat": "position_lat",
    "lon": "position_long",
    "alt_m": "enhanced_altitude",
    "speed_ms": "enhanced_speed",
    "distance_m": "distance",
    "hr": "heart_rate",
    "cadence": "cadence",
    "power_w": "power",
}


def read_fit(data: bytes) -> list[Activity]:
    """Return an activity per session; a multisport file has several."""
    messages = decode_messages(data)
    file_id = next(iter(messages["file_id"]), {})
    _check_file_type(file_id.get("type", "activity"))
    check_point_count(len(messages["record"]))
    try:
        return _read_sessions(messages, file_id)
    except (TypeError, ValueError) as error:
        raise RideFileError("damaged", "This FIT file holds invalid values.") from error


def _check_file_type(file_type: str | int) -> None:
    if file_type == "course":
        raise RideFileError("no_times", "This is a planned route, not a recorded ride.")
    if file_type != "activity":
        raise RideFileError(
            "not_activity", f"This FIT file is not a recorded activity (its type is {file_type})."
        )


def _read_sessions(messages: dict[str, list[Message]], file_id: Message) -> list[Activity]:
    columns = _read_columns(messages["record"])
    # The decoder lets an add-on's field, whose unit is unknown, replace a standard one by its name.
    if any(field.get("field_name") == "distance" for field in messages["field_description"]):
        columns["distance_m"][:] = np.nan
    timer_events = _read_timer_events(messages["event"])
    lap_starts_s = _read_times(messages["lap"], "start_time")
    # A recording that ended abruptly has no session, but may have a sport message.
    sessions = messages["session"] or messages["sport"][:1] or [{}]
    bounds_s = [-np.inf, *_read_times(sessions[1:], "start_time"), np.inf]

    activities = []
    for session, start_s, end_s in zip(sessions, bounds_s, bounds_s[1:], strict=False):
        is_outside = (columns["time_s"] < start_s) | (columns["time_s"] >= end_s)
        session_columns = {name: values[~is_outside] for name, values in columns.items()}
        events = _select_timer_events(
            [event for event in timer_events if start_s <= event.time_s <= end_s],
            session_columns["time_s"],
            session.get("total_timer_time"),
        )
        session_laps_s = lap_starts_s[(lap_starts_s >= start_s) & (lap_starts_s < end_s)]
        activities.append(
            Activity(
                columns=session_columns,
                events=events + [RideEvent("lap", lap_s) for lap_s in session_laps_s[1:].tolist()],
                title=None,
                sport=_get_sport(session),
                is_virtual=is_virtual(session.get("sub_sport"), file_id.get("manufacturer")),
                altitude_source="barometric",
            )
        )
    return activities


def _read_times(messages: list[Message], field: str) -> FloatArray:
    return np.array([message.get(field) for message in messages], float)


def _read_columns(records: list[Message]) -> dict[str, FloatArray]:
    # One pass by record is twice as fast as a pass per field.
    fields = tuple(RECORD_FIELDS.values())
    values = [record.get(field, math.nan) for record in records for field in fields]
    table = np.array(values, float).reshape(-1, len(fields))
    columns = dict(zip(RECORD_FIELDS, table.T, strict=True))
    columns["lat"] *= DEGREES_PER_SEMICIRCLE
    columns["lon"] *= DEGREES_PER_SEMICIRCLE
    return columns


def _read_timer_events(messages: list[Message]) -> list[RideEvent]:
    timer_messages = [
        message
        for message in messages
        if message.get("event") == "timer" and "timestamp" in message
    ]
    events = []
    times_s = _read_times(timer_messages, "timestamp").tolist()
    for message, time_s in zip(timer_messages, times_s, strict=True):
        event_type = str(message.get("event_type"))
        if event_type == "start":
            events.append(RideEvent("resume", time_s))
        elif event_type.startswith("stop"):
            events.append(RideEvent("pause", time_s))
    return events


def _select_timer_events(
    events: list[RideEvent], time_s: FloatArray, timer_time_s: float | None
) -> list[RideEvent]:
    """Drop the events when the gaps between records explain the timer time better.

    Some devices stop recording during a pause without writing an event.
    """
    if timer_time_s is None:
        return events
    known_time_s = np.unique(time_s[~np.isnan(time_s)])
    event_error_s, gap_error_s = (
        abs(sum_durations(find_timer_intervals(known_time_s, candidate)) - timer_time_s)
        for candidate in (events, [])
    )
    return events if event_error_s <= gap_error_s else []


def _get_sport(session: Message) -> str | None:
    if session.get("sub_sport") in ("indoor_cycling", "spin"):
        return "indoor cycling"
    sport = session.get("sport", "generic")
    return None if sport in ("generic", "all") else str(sport).replace("_", " ")
