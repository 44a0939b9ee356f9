import boto3
import pytest
from moto import mock_aws

BUCKET = "chainring-media"


@pytest.fixture(params=["disk", "s3"])
def count_stored_files(request, app, tmp_path, monkeypatch):
    """Runs the test once on each store. moto answers boto3's requests in this process."""
    if request.param == "disk":
        monkeypatch.setitem(app.config, "DATA_DIRECTORY", tmp_path)
        yield lambda: sum(path.is_file() for path in tmp_path.rglob("*"))
        return
    monkeypatch.setitem(app.config, "MEDIA_S3_BUCKET", BUCKET)
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.delenv("AWS_ENDPOINT_URL", raising=False)
    with mock_aws():
        s3 = boto3.client("s3")
        s3.create_bucket(Bucket=BUCKET)
        yield lambda: s3.list_objects_v2(Bucket=BUCKET)["KeyCount"]
