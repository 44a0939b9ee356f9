"""Builds and uploads images."""

from io import BytesIO

from PIL import Image


def create_image(image_format="JPEG", size=(40, 20), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def upload_file(client, data=None, **fields):
    file = BytesIO(create_image() if data is None else data)
    return client.post("/media", data={"file": (file, "photo.jpg"), **fields})
