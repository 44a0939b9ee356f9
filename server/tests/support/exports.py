from io import BytesIO
from zipfile import ZipFile


def download_export(client, run_tasks):
    assert client.post("/exports").status_code == 202
    run_tasks()
    [export] = client.get("/exports").json["items"]
    with client.get(f"/media/{export['mediaId']}") as response:
        return response.data


def open_export(client, run_tasks):
    return ZipFile(BytesIO(download_export(client, run_tasks)))
