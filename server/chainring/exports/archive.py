"""Writes the ZIP. Memory holds one batch of rows, one ride or one chunk of a file at a time."""

import json
import mimetypes
import shutil
from base64 import b64encode
from collections.abc import Callable, Iterator
from contextlib import closing
from datetime import date
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

import numpy as np
from sqlalchemy import Select, select

from chainring.database import db
from chainring.exports.tables import select_user_rows
from chainring.media.models import Media
from chainring.media.service import open_media
from chainring.rides.export import export_gpx
from chainring.rides.files import write_tcx
from chainring.rides.models import Ride
from chainring.rides.tracks import load_track

ROW_BATCH_SIZE = 50
COMPRESSION_LEVEL = 1
# GPX omits points without a position, and a phone can get a few fixes during an indoor ride.
MAX_GPX_OMITTED_FRACTION = 0.9
README = """Your Chainring data

rides/  Each saved ride as GPX, or as TCX if it was indoors. To get them back, import this
        whole ZIP into Chainring. Other cycling apps read the files too.
media/  Your photos and clips, named by their id in data/media.json.
data/   Everything else, as one JSON file for each kind of record. Times are in UTC, units are
        metric, and binary values are in Base64.
"""


def write_archive(user_id: UUID, output: IO[bytes]) -> Iterator[float]:
    """Yield the progress, from 0 to 1, wherever the caller may commit."""
    saved_rides = select(Ride.id).filter_by(user_id=user_id, state="saved").order_by(Ride.start)
    ride_ids = db.session.scalars(saved_rides).all()
    media_ids = db.session.scalars(select(Media.id).filter_by(user_id=user_id)).all()
    steps: list[tuple[Callable[[ZipFile, UUID], None], UUID]]
    steps = [(_write_ride, ride_id) for ride_id in ride_ids]
    steps += [(_write_media, media_id) for media_id in media_ids]

    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        archive.writestr("README.txt", README)
        for table_name, statement in select_user_rows(user_id).items():
            _write_table(archive, table_name, statement)
        for index, (write_entry, row_id) in enumerate(steps):
            yield index / len(steps)
            write_entry(archive, row_id)
    yield 1.0


def _write_table(archive: ZipFile, table_name: str, statement: Select[Any]) -> None:
    rows = db.session.execute(statement.execution_options(yield_per=ROW_BATCH_SIZE)).mappings()
    with archive.open(f"data/{table_name}.json", "w", force_zip64=True) as entry:
        entry.write(b"[")
        for index, row in enumerate(rows):
            entry.write(b",\n" if index else b"\n")
            entry.write(json.dumps(dict(row), ensure_ascii=False, default=_format_value).encode())
        entry.write(b"\n]\n")


def _format_value(value: object) -> str:
    if isinstance(value, bytes):
        return b64encode(value).decode()
    return value.isoformat() if isinstance(value, date) else str(value)


def _write_ride(archive: ZipFile, ride_id: UUID) -> None:
    ride = db.session.get(Ride, ride_id)
    # The rider can delete a ride during the export.
    if ride is None or ride.point_count == 0:
        return
    track = load_track(ride)
    stem = f"rides/{ride.local_date}-{ride.id}"
    if np.isnan(track.lat).mean() > MAX_GPX_OMITTED_FRACTION:
        archive.writestr(f"{stem}.tcx", write_tcx(track, ride.title, ride.power_source))
    else:
        archive.writestr(f"{stem}.gpx", export_gpx(ride))


def _write_media(archive: ZipFile, media_id: UUID) -> None:
    media = db.session.get(Media, media_id)
    if media is None:
        return
    filename = f"media/{media.id}{mimetypes.guess_extension(media.content_type) or ''}"
    with closing(open_media(media)) as file, archive.open(filename, "w", force_zip64=True) as entry:
        shutil.copyfileobj(file, entry)
