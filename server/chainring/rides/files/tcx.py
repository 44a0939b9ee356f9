"""Garmin Training Center (TCX) files."""

from chainring.rides.files.activity import Activity
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.sports import is_virtual, recognize_sport
from chainring.rides.files.xml_points import (
    Element,
    PointCollector,
    get_local_name,
    iterate_elements,
    parse_time,
)
from chainring.rides.metrics import FloatArray, RideEvent

POINT_COLUMNS = {
    "time": "time_s",
    "latitudedegrees": "lat",
    "longitudedegrees": "lon",
    "altitudemeters": "alt_m",
    "distancemeters": "distance_m",
    "speed": "speed_ms",
    # Within a Trackpoint, only HeartRateBpm has a Value.
    "value": "hr",
    "cadence": "cadence",
    "watts": "power_w",
}


def read_tcx(data: bytes) -> list[Activity]:
    points = PointCollector(POINT_COLUMNS)
    activities = []
    has_course = False
    for element in iterate_elements(data, "Trackpoint", "Activity", "Course"):
        name = get_local_name(element)
        if name == "Trackpoint":
            points.add_point(element)
        elif name == "Activity":
            activities.append(_read_activity(element, points.take_columns()))
        else:
            has_course = True
            points.take_columns()
    if has_course and not activities:
        raise RideFileError("no_times", "This is a planned route, not a recorded ride.")
    return activities


def _read_activity(element: Element, columns: dict[str, FloatArray]) -> Activity:
    lap_starts = [lap.get("StartTime") for lap in element.iterfind("{*}Lap")]
    return Activity(
        columns=columns,
        events=[RideEvent("lap", parse_time(start)) for start in lap_starts[1:] if start],
        title=element.findtext("{*}Notes"),
        sport=recognize_sport(element.get("Sport")),
        is_virtual=is_virtual(element.get("Sport"), element.findtext("{*}Creator/{*}Name")),
        altitude_source="barometric",
    )
