"""Where files are kept: an S3-compatible bucket if MEDIA_S3_BUCKET is set, or else the disk."""

import shutil
from functools import cache
from http import HTTPStatus
from pathlib import Path
from typing import IO, Protocol, cast

import boto3
from botocore.exceptions import ClientError
from flask import Response, current_app, request, send_file
from werkzeug.exceptions import RequestedRangeNotSatisfiable
from werkzeug.wsgi import FileWrapper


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


class S3Store:
    """boto3 reads its endpoint, region and credentials from the standard AWS_* variables."""

    def __init__(self, bucket: str) -> None:
        self.bucket = bucket
        self.client = boto3.Session().client("s3")

    def write_file(self, key: str, file: IO[bytes]) -> None:
        self.client.upload_fileobj(file, self.bucket, key)

    def open_file(self, key: str) -> IO[bytes]:
        return cast(IO[bytes], self.client.get_object(Bucket=self.bucket, Key=key)["Body"])

    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)

    def create_response(self, key: str, content_type: str) -> Response:
        range_options = {"Range": request.range.to_header()} if request.range else {}
        try:
            stored = self.client.get_object(Bucket=self.bucket, Key=key, **range_options)
        except ClientError as error:
            if error.response["Error"]["Code"] == "InvalidRange":
                raise RequestedRangeNotSatisfiable from error
            raise

        response = Response(FileWrapper(stored["Body"]), mimetype=content_type)
        response.accept_ranges = "bytes"
        response.content_length = stored["ContentLength"]
        if "ContentRange" in stored:
            response.status_code = HTTPStatus.PARTIAL_CONTENT
            response.headers["Content-Range"] = stored["ContentRange"]
        return response


_get_s3_store = cache(S3Store)


def get_file_store() -> FileStore:
    bucket = current_app.config["MEDIA_S3_BUCKET"]
    if bucket:
        return _get_s3_store(bucket)
    return DiskStore(current_app.config["DATA_DIRECTORY"] / "media")
