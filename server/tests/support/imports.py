"""Builds and uploads imports."""

from io import BytesIO
from zipfile import ZipFile


def create_zip(files):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for filename, data in files.items():
            archive.writestr(filename, data)
    return output.getvalue()


def start_import(client, data, filename="ride.gpx"):
    """Returns the import's URL. `run_tasks` then runs it."""
    response = client.post("/rides/imports", data={"file": (BytesIO(data), filename)})
    assert response.status_code == 202, response.json
    return f"/rides/imports/{response.json['id']}"
