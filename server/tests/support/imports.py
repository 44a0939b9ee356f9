"""Builds and uploads imports."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile


def create_zip(files, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for filename, data in files.items():
            archive.writestr(filename, data)
    return output.getvalue()


def start_import(client, data, filename="ride.gpx"):
    """Returns the import's URL. `run_tasks` then runs it."""
    response = client.post("/rides/imports", data={"file": (BytesIO(data), filename)})
    assert response.status_code == 202, response.json
    return f"/rides/imports/{response.json['id']}"
