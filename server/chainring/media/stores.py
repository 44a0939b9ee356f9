"""Where files are kept: an S3-compatible bucket if MEDIA_S3_BUCKET is set, or else the disk."""

import shutil
from functools import cache
from pathlib import Path
from typing import IO, Protocol

from flask import Response, current_app, send_file


class FileStore(Protocol):
    def write_file(self, key: str, file: IO[bytes]) -> None: ...

    def open_file(self, key: str) -> IO[bytes]: ...

    def delete_file(self, key: str) -> None:
        """A missing file is not an error."""

    def create_response(self, key: str, content_type: str) -> Response:
        """Stream the file, or the part that the current request's Range header names."""


class DiskStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_file(self, key: str, file: IO[bytes]) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as output:
            shutil.copyfileobj(file, output)

    def open_file(self, key: str) -> IO[bytes]:
        return self._get_path(key).open("rb")

    def delete_file(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def create_response(self, key: str, content_type: str) -> Response:
        return send_file(self._get_path(key), content_type)

    def _get_path(self, key: str) -> Path:
        # 256 subdirectories keep each directory small.
        return self.directory / key[:2] / key


@cache
def _get_s3_store(bucket: str) -> FileStore:
    # Imported here, so that only an installation with a bucket loads boto3.
    from chainring.media.s3_store import S3Store

    return S3Store(bucket)


def get_file_store() -> FileStore:
    bucket = current_app.config["MEDIA_S3_BUCKET"]
    if bucket:
        return _get_s3_store(bucket)
    return DiskStore(current_app.config["DATA_DIRECTORY"] / "media")
