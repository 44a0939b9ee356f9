"""Reading of one ride file. The content decides the format, not the filename."""

import gzip
import zlib
from dataclasses import replace
from io import BytesIO

from chainring.rides.files.activity import Activity, ParsedRide, build_ride
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.fit import read_fit
from chainring.rides.files.fit_messages import is_fit
from chainring.rides.files.gpx import read_gpx
from chainring.rides.files.limits import MAX_FILE_BYTES, check_size
from chainring.rides.files.sports import is_virtual, recognize_sport
from chainring.rides.files.tcx import read_tcx
from chainring.rides.files.xml_points import get_local_name, read_root

GZIP_SIGNATURE = b"\x1f\x8b"


def read_rides(data: bytes, sport_label: str | None = None) -> list[ParsedRide]:
    """Return the rides of a FIT, GPX or TCX file, which may be gzipped; usually one.

    sport_label is what an export's index calls the file's sport. Other sports of a multisport
    file are left out. Raises RideFileError when no ride remains.
    """
    activities = [
        replace(
            activity,
            sport=activity.sport or recognize_sport(sport_label),
            is_virtual=activity.is_virtual or is_virtual(sport_label),
        )
        for activity in _read_activities(decompress_gzip(data))
    ]
    # Beside activities that name their sport, an unnamed one is a transition or another sport.
    named_activities = [activity for activity in activities if activity.sport]
    rides = []
    errors = []
    for activity in named_activities or activities:
        try:
            rides.append(build_ride(activity))
        except RideFileError as error:
            errors.append(error)
    if not rides:
        raise errors[0] if errors else RideFileError("no_points", "This file has no activity.")
    return rides


def decompress_gzip(data: bytes) -> bytes:
    """Return data unchanged unless it is gzipped."""
    check_size(len(data), MAX_FILE_BYTES, "This file")
    if not data.startswith(GZIP_SIGNATURE):
        return data
    try:
        with gzip.open(BytesIO(data)) as stream:
            unpacked_data = stream.read(MAX_FILE_BYTES + 1)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise RideFileError("damaged", "This gzip file is damaged or cut off.") from error
    check_size(len(unpacked_data), MAX_FILE_BYTES, "Unpacked, this file")
    return unpacked_data


def _read_activities(data: bytes) -> list[Activity]:
    if not data:
        raise RideFileError("damaged", "This file is empty.")
    if is_fit(data):
        return read_fit(data)
    root = read_root(data)
    if root is not None and get_local_name(root) == "gpx":
        return read_gpx(data, creator=root.get("creator", ""))
    if root is not None and get_local_name(root) == "TrainingCenterDatabase":
        return read_tcx(data)
    raise RideFileError("unsupported_format", "This is not a FIT, GPX or TCX file.")
