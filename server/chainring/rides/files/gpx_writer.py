"""Export of a ride as GPX 1.1."""

import math
import re
from collections.abc import Sequence

import numpy as np
from lxml import etree

from chainring.rides.files.errors import RideFileError
from chainring.rides.files.xml_points import Element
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
    root = etree.Element(
        f"{{{GPX_NAMESPACE}}}gpx",
        {"version": "1.1", "creator": creator},
        nsmap={None: GPX_NAMESPACE, "gpxtpx": SENSOR_NAMESPACE},  # type: ignore[dict-item]
    )
    gpx_track = _add_element(root, "trk")
    _add_element(gpx_track, "name").text = _XML_INVALID_CHARACTERS.sub("", title)
    _add_element(gpx_track, "type").text = "virtual_ride" if is_virtual else "cycling"
    for start_s, end_s in find_timer_intervals(track.time_s, events):
        segment = _add_element(gpx_track, "trkseg")
        _add_points(segment, fixes.select_range(start_s, end_s), power_source)
    return etree.tostring(root, encoding="UTF-8", xml_declaration=True, pretty_print=True)


def _add_points(segment: Element, fixes: Track, power_source: PowerSource) -> None:
    times = np.datetime_as_string(
        np.round(fixes.time_s * 1000).astype("datetime64[ms]"), timezone="UTC"
    )
    for index, time in enumerate(times.tolist()):
        point = _add_element(segment, "trkpt")
        point.set("lat", f"{fixes.lat[index]:.7f}")
        point.set("lon", f"{fixes.lon[index]:.7f}")
        _add_number(point, "ele", fixes.alt_m[index], 1)
        _add_element(point, "time").text = time
        extensions = _add_element(point, "extensions")
        if power_source == "measured":
            _add_number(extensions, "power", fixes.power_w[index], 0)
        sensors = _add_element(extensions, "TrackPointExtension", SENSOR_NAMESPACE)
        _add_number(sensors, "hr", fixes.hr[index], 0)
        _add_number(sensors, "cad", fixes.cadence[index], 0)
        _add_number(sensors, "speed", fixes.speed_ms[index], 3)


def _add_element(parent: Element, name: str, namespace: str | None = None) -> Element:
    """The element is in its parent's namespace by default."""
    return etree.SubElement(parent, etree.QName(namespace or etree.QName(parent).namespace, name))


def _add_number(parent: Element, name: str, value: float, decimal_count: int) -> None:
    if not math.isnan(value):
        _add_element(parent, name).text = f"{value:.{decimal_count}f}"
