"""Iteration over an upload: one ride file, or a ZIP such as a Strava or Garmin export."""

import csv
import lzma
import shutil
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from io import SEEK_END, StringIO
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import IO
from zipfile import BadZipFile, ZipFile, ZipInfo

from chainring.rides.files import limits
from chainring.rides.files.activity import ParsedRide, clean_label
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.reader import decompress_gzip, read_rides

ZIP_SIGNATURE = b"PK"
ZIP_ENCRYPTED_FLAG = 0x1
ENTRY_SUFFIXES = (".fit", ".gpx", ".tcx", ".fit.gz", ".gpx.gz", ".tcx.gz", ".zip")
STRAVA_INDEX_FILENAME = "activities.csv"


@dataclass(frozen=True)
class FileResult:
    filename: str
    outcome: ParsedRide | RideFileError
    # The fraction of the upload that has been read, from 0 to 1.
    progress: float = 1.0


class _UnpackedSizeCounter:
    def __init__(self) -> None:
        self.size_bytes = 0

    def add_size(self, size_bytes: int) -> None:
        self.size_bytes += size_bytes
        limits.check_size(
            self.size_bytes, limits.MAX_UNPACKED_UPLOAD_BYTES, "Unpacked, this archive"
        )

    def is_over_limit(self) -> bool:
        return self.size_bytes > limits.MAX_UNPACKED_UPLOAD_BYTES


def read_upload(source: IO[bytes], filename: str) -> Iterator[FileResult]:
    """Yield at least one result, holding one file in memory at a time. source must be seekable.

    A refused file is a result, not an exception. Archive entries that are not activities, such as
    photos or a watch's monitoring files, are skipped.
    """
    try:
        limits.check_size(source.seek(0, SEEK_END), limits.MAX_UPLOAD_BYTES, "This file")
        source.seek(0)
        is_zip = source.read(len(ZIP_SIGNATURE)) == ZIP_SIGNATURE
        source.seek(0)
        if not is_zip:
            rides = read_rides(source.read(limits.MAX_FILE_BYTES + 1))
            yield from (FileResult(filename, ride) for ride in rides)
            return
        result = None
        for result in _read_archive(source, _UnpackedSizeCounter(), depth=1):
            yield result
        if result is None:
            raise RideFileError("not_activity", "This ZIP holds no FIT, GPX or TCX activity.")
    except RideFileError as error:
        yield FileResult(filename, error)


def _read_archive(
    source: IO[bytes], size_counter: _UnpackedSizeCounter, depth: int
) -> Iterator[FileResult]:
    if depth > limits.MAX_ARCHIVE_DEPTH:
        raise RideFileError(
            "too_large", f"ZIP files are nested more than {limits.MAX_ARCHIVE_DEPTH} deep."
        )
    with _translate_zip_errors():
        archive = ZipFile(source)
    with archive:
        entries = [entry for entry in archive.infolist() if _is_candidate(entry)]
        if len(entries) > limits.MAX_ARCHIVE_ENTRY_COUNT:
            raise RideFileError(
                "too_large", f"This ZIP has more than {limits.MAX_ARCHIVE_ENTRY_COUNT:,} files."
            )
        # zipfile never returns more bytes than an entry declares.
        size_counter.add_size(sum(entry.file_size for entry in entries))
        index_rows = _read_strava_index(archive)
        for index, entry in enumerate(entries):
            index_row = index_rows.get(PurePosixPath(entry.filename).name, {})
            for result in _read_entry(archive, entry, index_row, size_counter, depth):
                yield replace(result, progress=(index + result.progress) / len(entries))


def _read_entry(
    archive: ZipFile,
    entry: ZipInfo,
    index_row: dict[str, str],
    size_counter: _UnpackedSizeCounter,
    depth: int,
) -> Iterator[FileResult]:
    try:
        if entry.filename.lower().endswith(".zip"):
            # Reading a ZIP needs random access, which a compressed entry does not offer.
            with TemporaryFile() as nested_source:
                with _open_entry(archive, entry) as stream:
                    shutil.copyfileobj(stream, nested_source)
                yield from _read_archive(nested_source, size_counter, depth + 1)
            return
        data = decompress_gzip(_read_entry_bytes(archive, entry))
        size_counter.add_size(len(data) - entry.file_size)
        title = clean_label(index_row.get("Activity Name"))
        for ride in read_rides(data, index_row.get("Activity Type")):
            yield FileResult(entry.filename, replace(ride, title=title or ride.title))
    except RideFileError as error:
        if size_counter.is_over_limit():
            raise
        if error.code != "not_activity":
            # A traceback would keep the file's bytes alive for as long as the result.
            yield FileResult(entry.filename, RideFileError(error.code, error.message))


def _is_candidate(entry: ZipInfo) -> bool:
    # macOS adds a resource fork named ._<name> for each file.
    name = PurePosixPath(entry.filename).name.lower()
    return name.endswith(ENTRY_SUFFIXES) and not name.startswith("._") and not entry.is_dir()


def _read_strava_index(archive: ZipFile) -> dict[str, dict[str, str]]:
    """Return rows by filename. Strava's export keeps titles and sports outside the ride files."""
    for entry in archive.infolist():
        if PurePosixPath(entry.filename).name == STRAVA_INDEX_FILENAME:
            try:
                text = _read_entry_bytes(archive, entry).decode("utf-8-sig", errors="replace")
                return {
                    PurePosixPath(row["Filename"]).name: row
                    for row in csv.DictReader(StringIO(text, newline=""))
                    if row.get("Filename")
                }
            except (RideFileError, csv.Error):
                # The rides import without their titles.
                break
    return {}


def _read_entry_bytes(archive: ZipFile, entry: ZipInfo) -> bytes:
    limits.check_size(entry.file_size, limits.MAX_FILE_BYTES, "Unpacked, this file")
    with _open_entry(archive, entry) as stream:
        return stream.read(entry.file_size)


@contextmanager
def _open_entry(archive: ZipFile, entry: ZipInfo) -> Iterator[IO[bytes]]:
    if entry.flag_bits & ZIP_ENCRYPTED_FLAG:
        raise RideFileError("encrypted", "This file is protected by a password.")
    with _translate_zip_errors(), archive.open(entry) as stream:
        yield stream


@contextmanager
def _translate_zip_errors() -> Iterator[None]:
    try:
        yield
    except NotImplementedError as error:
        raise RideFileError(
            "unsupported_format", "This ZIP uses a compression method that cannot be read."
        ) from error
    except (BadZipFile, EOFError, OSError, ValueError, lzma.LZMAError, zlib.error) as error:
        raise RideFileError("damaged", "This ZIP is damaged or cut off.") from error
