"""Reads and writes routes as GPX."""

import re
from typing import NamedTuple

import numpy as np
from lxml import etree

from chainring.rides.files import RideFileError
from chainring.rides.files.xml_points import iterate_elements
from chainring.rides.metrics import FloatArray

NAMESPACE = "http://www.topografix.com/GPX/1/1"
MAX_POINT_COUNT = 200_000
XML_FORBIDDEN_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class GpxError(ValueError):
    """The file is not a GPX route or track."""


class GpxRoute(NamedTuple):
    name: str
    line: FloatArray
    altitudes_m: FloatArray
    """NaN where a point has none."""


class Cue(NamedTuple):
    lat: float
    lon: float
    text: str


def parse_gpx(data: bytes) -> GpxRoute:
    """Read the track points, or the route points of a file that has no track."""
    try:
        root = next(iterate_elements(data, "gpx"), None)
    except RideFileError as error:
        raise GpxError("file is not well-formed XML") from error
    if root is None:
        raise GpxError("file has no gpx element")
    points = list(root.iter("{*}trkpt")) or list(root.iter("{*}rtept"))
    if not 2 <= len(points) <= MAX_POINT_COUNT:
        raise GpxError(f"file must have 2 to {MAX_POINT_COUNT} GPX points, got {len(points)}")
    try:
        values = np.array(
            [
                (point.get("lat"), point.get("lon"), point.findtext("{*}ele") or None)
                for point in points
            ],
            dtype=float,
        )
    except ValueError as error:
        raise GpxError("lat, lon and ele must be numbers") from error
    if not (np.abs(values[:, :2]) <= (90, 180)).all():
        raise GpxError("lat must be within ±90 and lon within ±180")
    names = (root.findtext(f"{{*}}{parent}/{{*}}name") for parent in ("trk", "rte", "metadata"))
    return GpxRoute(next(filter(None, names), "").strip(), values[:, :2], values[:, 2])


def write_gpx(route: GpxRoute, cues: list[Cue]) -> bytes:
    """Write the line as a track, and each cue as a waypoint."""
    root = etree.Element("gpx", xmlns=NAMESPACE, version="1.1", creator="Chainring")
    for cue in cues:
        _add_name(etree.SubElement(root, "wpt", _format_position(cue.lat, cue.lon)), cue.text)
    track = etree.SubElement(root, "trk")
    _add_name(track, route.name)
    segment = etree.SubElement(track, "trkseg")
    for (lat, lon), altitude_m in zip(route.line.tolist(), route.altitudes_m, strict=True):
        point = etree.SubElement(segment, "trkpt", _format_position(lat, lon))
        if np.isfinite(altitude_m):
            etree.SubElement(point, "ele").text = f"{altitude_m:.1f}"
    return etree.tostring(root, encoding="UTF-8", xml_declaration=True, pretty_print=True)


def _format_position(lat: float, lon: float) -> dict[str, str]:
    return {"lat": f"{lat:.5f}", "lon": f"{lon:.5f}"}


def _add_name(parent: etree._Element, name: str) -> None:
    etree.SubElement(parent, "name").text = XML_FORBIDDEN_CHARACTER.sub("", name)
