from PIL import Image

from chainring.media.models import Media
from chainring.media.service import open_media


def open_photo(media: Media) -> Image.Image:
    """The upload has made it upright already. Transparent pixels become white, like paper."""
    with open_media(media) as file, Image.open(file) as image:
        if not image.has_transparency_data:
            return image.convert("RGB")
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
