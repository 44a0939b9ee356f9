"""Export of a ride as GPX 1.1."""

import math
import re
from collections.abc import Sequence
from xml.sax.saxutils import escape

import numpy as np
from numpy.typing import NDArray

from chainring.rides.files.errors import RideFileError
from chainring.rides.metrics import AltitudeSource, PowerSource, RideEvent, Track
from chainring.rides.metrics.timer import find_timer_intervals

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
SENSOR_NAMESPACE = "http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
_XML_INVALID_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")


def write_gpx(
    track: Track,
    events: Sequence[RideEvent],
    *,
    title: str,
    power_source: PowerSource,
    altitude_source: AltitudeSource,
    is_virtual: bool,
) -> bytes:
    """Return a GPX with a segment per timer interval.

    Estimated power is left out, since other apps would take it for a meter's. Raises
    RideFileError for a ride without positions, which GPX cannot express.
    """
    fixes = track[~np.isnan(track.lat + track.lon)]
    if len(fixes) == 0:
        raise RideFileError("no_points", "This ride has no GPS track to export.")
    # Strava trusts the altitudes of a file whose creator ends in "with barometer".
    creator = "Chainring with barometer" if altitude_source == "barometric" else "Chainring"
    name = escape(_XML_INVALID_CHARACTERS.sub("", title))
    # Text templates, because an element tree is too slow for the export of a whole account.
    lines = [
        '<?xml version="1.0" encoding="UTF-8"?>',
        f'<gpx xmlns="{GPX_NAMESPACE}" xmlns:gpxtpx="{SENSOR_NAMESPACE}"'
        f' version="1.1" creator="{creator}">',
        f"<trk><name>{name}</name><type>{'virtual_ride' if is_virtual else 'cycling'}</type>",
    ]
    for start_s, end_s in find_timer_intervals(track.time_s, events):
        points = _format_points(fixes.select_range(start_s, end_s), power_source)
        lines += ["<trkseg>", *points, "</trkseg>"]
    return "\n".join([*lines, "</trk></gpx>\n"]).encode()


def _format_points(fixes: Track, power_source: PowerSource) -> list[str]:
    times = np.datetime_as_string(
        np.round(fixes.time_s * 1000).astype("datetime64[ms]"), timezone="UTC"
    )
    power_w = fixes.power_w if power_source == "measured" else np.full(len(fixes), np.nan)
    return [
        f'<trkpt lat="{lat:.7f}" lon="{lon:.7f}">{altitude}<time>{time}</time><extensions>{power}'
        f"<gpxtpx:TrackPointExtension>{hr}{cadence}{speed}</gpxtpx:TrackPointExtension>"
        "</extensions></trkpt>"
        for lat, lon, time, altitude, power, hr, cadence, speed in zip(
            fixes.lat.tolist(),
            fixes.lon.tolist(),
            times.tolist(),
            _format_elements("ele", fixes.alt_m, 1),
            _format_elements("power", power_w, 0),
            _format_elements("gpxtpx:hr", fixes.hr, 0),
            _format_elements("gpxtpx:cad", fixes.cadence, 0),
            _format_elements("gpxtpx:speed", fixes.speed_ms, 3),
            strict=True,
        )
    ]


def _format_elements(name: str, values: NDArray[np.float64], decimal_count: int) -> list[str]:
    """Return an element for each value, and an empty string for NaN."""
    template = f"<{name}>%.{decimal_count}f</{name}>"
    return ["" if math.isnan(value) else template % value for value in values.tolist()]
