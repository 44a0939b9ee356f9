"""The file store for an S3-compatible bucket."""

from http import HTTPStatus
from typing import IO, cast

import boto3
from botocore.exceptions import ClientError
from flask import Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable
from werkzeug.wsgi import FileWrapper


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
