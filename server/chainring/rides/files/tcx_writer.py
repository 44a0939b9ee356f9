"""TCX for an indoor ride, because GPX cannot express a point without a position."""

import math
from datetime import UTC, datetime

from lxml.builder import ElementMaker  # type: ignore[import-not-found]  # Not in lxml-stubs.
from lxml.etree import tostring

from chainring.rides.files.xml_points import Element
from chainring.rides.metrics import PowerSource, Track

TCX_NAMESPACE = "http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
EXTENSION_NAMESPACE = "http://www.garmin.com/xmlschemas/ActivityExtension/v2"
TCX = ElementMaker(namespace=TCX_NAMESPACE, nsmap={None: TCX_NAMESPACE, "ax": EXTENSION_NAMESPACE})
EXTENSION = ElementMaker(namespace=EXTENSION_NAMESPACE, nsmap={"ax": EXTENSION_NAMESPACE})


def write_tcx(track: Track, title: str, power_source: PowerSource) -> bytes:
    start = _format_time(track.time_s[0])
    points = (_create_point(track, index, power_source) for index in range(len(track)))
    lap = TCX.Lap(
        TCX.TotalTimeSeconds(f"{track.time_s[-1] - track.time_s[0]:.0f}"),
        TCX.DistanceMeters("0"),
        TCX.Calories("0"),
        TCX.Intensity("Active"),
        TCX.TriggerMethod("Manual"),
        TCX.Track(*points),
        StartTime=start,
    )
    notes = TCX.Notes("".join(filter(str.isprintable, title)))
    activity = TCX.Activity(TCX.Id(start), lap, notes, Sport="Biking")
    root: Element = TCX.TrainingCenterDatabase(TCX.Activities(activity))
    return tostring(root, encoding="UTF-8", xml_declaration=True)


def _create_point(track: Track, index: int, power_source: PowerSource) -> Element:
    point: Element = TCX.Trackpoint(TCX.Time(_format_time(track.time_s[index])))
    if not math.isnan(hr := track.hr[index]):
        point.append(TCX.HeartRateBpm(TCX.Value(f"{hr:.0f}")))
    if not math.isnan(cadence := track.cadence[index]):
        point.append(TCX.Cadence(f"{cadence:.0f}"))
    extension = EXTENSION.TPX()
    if not math.isnan(speed_ms := track.speed_ms[index]):
        extension.append(EXTENSION.Speed(f"{speed_ms:.3f}"))
    if power_source == "measured" and not math.isnan(power_w := track.power_w[index]):
        extension.append(EXTENSION.Watts(f"{power_w:.0f}"))
    point.append(TCX.Extensions(extension))
    return point


def _format_time(time_s: float) -> str:
    return datetime.fromtimestamp(time_s, UTC).isoformat(timespec="milliseconds")
