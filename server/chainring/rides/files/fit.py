"""FIT activity files."""

import math
from collections import defaultdict
from typing import Any

import numpy as np
from pyfitparsernative import parse_fit_bytes

from chainring.rides.files.activity import Activity
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.limits import MAX_FIT_BYTES, check_point_count, check_size
from chainring.rides.files.sports import is_virtual
from chainring.rides.metrics import FloatArray, RideEvent
from chainring.rides.metrics.timer import find_timer_intervals, sum_durations

type Message = dict[str, Any]

DEGREES_PER_SEMICIRCLE = 180 / 2**31
RECORD_FIELDS = {
    "lat": "position_lat",
    "lon": "position_long",
    "alt_m": "altitude",
    "speed_ms": "speed",
    "distance_m": "distance",
    "hr": "heart_rate",
    "cadence": "cadence",
    "power_w": "power",
}


def is_fit(data: bytes) -> bool:
    return data[8:12] == b".FIT"


def read_fit(data: bytes) -> list[Activity]:
    """Return an activity per session; a multisport file has several."""
    messages = _decode_messages(data)
    file_id = next(iter(messages["file_id"]), {})
    _check_file_type(file_id.get("type", "activity"))
    check_point_count(len(messages["record"]))
    try:
        return _read_sessions(messages, file_id)
    except (TypeError, ValueError) as error:
        raise RideFileError("damaged", "This FIT file holds invalid values.") from error


def _decode_messages(data: bytes) -> dict[str, list[Message]]:
    check_size(len(data), MAX_FIT_BYTES, "This FIT file")
    messages = defaultdict(list)
    try:
        for message in parse_fit_bytes(data):
            messages[message["message_type"]].append(message)
    except ValueError as error:
        raise RideFileError(
            "damaged", "This FIT file is damaged or cut off. Export it again."
        ) from error
    return messages


def _check_file_type(file_type: str | int) -> None:
    if file_type == "course":
        raise RideFileError("no_times", "This is a planned route, not a recorded ride.")
    if file_type != "activity":
        raise RideFileError(
            "not_activity", f"This FIT file is not a recorded activity (its type is {file_type})."
        )


def _read_sessions(messages: dict[str, list[Message]], file_id: Message) -> list[Activity]:
    columns = _read_columns(messages["record"])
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
    """The library returns naive ISO 8601 strings in UTC."""
    times = np.array([message.get(field) for message in messages], "datetime64[s]")
    return np.where(np.isnat(times), np.nan, times.astype(float))


def _read_columns(records: list[Message]) -> dict[str, FloatArray]:
    # One pass by record is twice as fast as a pass per field.
    fields = tuple(RECORD_FIELDS.values())
    values = [record.get(field, math.nan) for record in records for field in fields]
    table = np.array(values, float).reshape(-1, len(fields))
    columns = dict(zip(RECORD_FIELDS, table.T, strict=True))
    columns["lat"] *= DEGREES_PER_SEMICIRCLE
    columns["lon"] *= DEGREES_PER_SEMICIRCLE
    return columns | {"time_s": _read_times(records, "timestamp")}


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
