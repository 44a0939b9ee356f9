"""GPX 1.0 and 1.1 files."""

import re
from itertools import pairwise

import numpy as np

from chainring.rides.files.activity import Activity
from chainring.rides.files.sports import is_virtual, recognize_sport
from chainring.rides.files.xml_points import PointCollector, get_local_name, iterate_elements
from chainring.rides.metrics import FloatArray, RideEvent
from chainring.rides.metrics.timer import find_timer_intervals

# Includes the names of Garmin's, Strava's and Cluetrust's extensions.
POINT_COLUMNS = {
    "time": "time_s",
    "lat": "lat",
    "lon": "lon",
    "ele": "alt_m",
    "speed": "speed_ms",
    "hr": "hr",
    "heartrate": "hr",
    "cad": "cadence",
    "cadence": "cadence",
    "power": "power_w",
    "powerinwatts": "power_w",
    "watts": "power_w",
}
BAROMETRIC_CREATOR_PATTERN = re.compile(
    r"baromet|garmin|edge|wahoo|elemnt|karoo|hammerhead|bryton|zwift", re.IGNORECASE
)


def read_gpx(data: bytes, creator: str) -> list[Activity]:
    """Return the file's tracks as one activity."""
    points = PointCollector(POINT_COLUMNS)
    segment_bounds = [0]
    title = sport_label = None
    for element in iterate_elements(data, "trkpt", "rtept", "trkseg", "trk", "gpx"):
        name = get_local_name(element)
        if name == "trkpt":
            points.add_point(element)
        elif name == "rtept":
            # Any times of a route point are planned ones.
            element.clear()
            points.add_point(element)
        elif name == "trkseg":
            segment_bounds.append(len(points))
        elif name == "trk":
            title = title or element.findtext("{*}name")
            sport_label = sport_label or element.findtext("{*}type")
        else:
            title = title or element.findtext("{*}metadata/{*}name")

    columns = points.take_columns()
    return [
        Activity(
            columns=columns,
            events=_find_timer_events(columns["time_s"], segment_bounds),
            title=title,
            sport=recognize_sport(sport_label),
            is_virtual=is_virtual(sport_label, creator),
            altitude_source="barometric" if BAROMETRIC_CREATOR_PATTERN.search(creator) else "gps",
        )
    ]


def _find_timer_events(time_s: FloatArray, segment_bounds: list[int]) -> list[RideEvent]:
    """The timer stops between track segments, and in each long gap within one."""
    events = []
    for start_index, end_index in pairwise(segment_bounds):
        segment_time_s = time_s[start_index:end_index]
        known_time_s = np.unique(segment_time_s[~np.isnan(segment_time_s)])
        for start_s, end_s in find_timer_intervals(known_time_s, []):
            events += [RideEvent("resume", start_s), RideEvent("pause", end_s)]
    return events
