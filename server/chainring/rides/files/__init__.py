"""Reading of FIT, GPX and TCX files and their archives, and writing of GPX and TCX."""

from chainring.rides.files.activity import ParsedRide
from chainring.rides.files.archive import FileResult, read_upload
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.gpx_writer import write_gpx
from chainring.rides.files.limits import MAX_UPLOAD_BYTES
from chainring.rides.files.reader import read_rides
from chainring.rides.files.tcx_writer import write_tcx

__all__ = [
    "MAX_UPLOAD_BYTES",
    "FileResult",
    "ParsedRide",
    "RideFileError",
    "read_rides",
    "read_upload",
    "write_gpx",
    "write_tcx",
]
