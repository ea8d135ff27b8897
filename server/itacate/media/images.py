"""Decoding and re-encoding of uploaded images. Every function blocks."""

import struct
import warnings
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from itacate.core.errors import InvalidInputError, PayloadTooLargeError
from itacate.core.i18n import LocalizedText

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# Each row has a fixed memory cost, so a one-pixel-wide image within MAX_PIXEL_COUNT takes 1 GB.
MAX_SOURCE_SIDE_PIXELS = 30_000
MAX_SIDE_PIXELS = 1600
MAX_OUTPUT_BYTES = 1_000_000
THUMBNAIL_SIDE_PIXELS = 480
STRIP_HEIGHT_PIXELS = 256
# The last quality fits 1600 x 1600 pixels of random noise within MAX_OUTPUT_BYTES.
JPEG_QUALITIES = (82, 70, 55, 40, 20)

# `Image.open` allocates a WebP's canvas, so only Pillow's own check comes early enough. It refuses
# more than twice this value and warns above it.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT // 2
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


class UnsupportedImageError(InvalidInputError):
    code = "unsupported_image"
    user_message = LocalizedText(
        es="No pudimos abrir esa foto. Elige una en JPEG, PNG o WebP.",
        en="We couldn't open that photo. Choose a JPEG, PNG or WebP.",
    )


class ImageDimensionsError(PayloadTooLargeError):
    code = "image_too_large"
    user_message = LocalizedText(
        es="Esa foto es demasiado grande. Elige una de 50 megapixeles o menos.",
        en="That photo is too large. Choose one of 50 megapixels or fewer.",
    )


@dataclass(frozen=True)
class ProcessedImage:
    image: bytes
    thumbnail: bytes


def process_image(file: BinaryIO) -> ProcessedImage:
    """Return `file` as an upright JPEG without metadata, and its thumbnail."""
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise ImageDimensionsError(f"Image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        raise UnsupportedImageError("File is not a valid JPEG, PNG or WebP image") from error

    thumbnail = image.resize(_fit_size(image, THUMBNAIL_SIDE_PIXELS), Image.Resampling.LANCZOS)
    return ProcessedImage(image=_encode_jpeg(image), thumbnail=_encode_jpeg(thumbnail))


def _fit_size(image: Image.Image, max_side_pixels: int) -> tuple[int, int]:
    scale = min(1, max_side_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # `open` has read only the header.
        if max(source.size) > MAX_SOURCE_SIDE_PIXELS:
            raise ImageDimensionsError(f"Image has a side over {MAX_SOURCE_SIDE_PIXELS} pixels")

        size = _fit_size(source, MAX_SIDE_PIXELS)
        # A JPEG then decodes at down to 1/8 scale, which bounds its time and memory.
        source.draft("RGB", size)
        image = _resize_in_strips(source, size)
        image.info = {"exif": _get_orientation_exif(source).tobytes()}

    ImageOps.exif_transpose(image, in_place=True)
    image.info = {}
    return image


def _resize_in_strips(source: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Converting all of `source` to RGB at once would hold up to two more full-size copies."""
    narrowed = Image.new("RGB", (size[0], source.height))
    for top in range(0, source.height, STRIP_HEIGHT_PIXELS):
        bottom = min(top + STRIP_HEIGHT_PIXELS, source.height)
        strip = _flatten_to_rgb(source.crop((0, top, source.width, bottom)))
        narrowed.paste(strip.resize((size[0], strip.height), Image.Resampling.LANCZOS), (0, top))
    return narrowed.resize(size, Image.Resampling.LANCZOS)


def _get_orientation_exif(source: Image.Image) -> Image.Exif:
    # `exif_transpose` re-serializes every tag and fails on the malformed ones that cameras write.
    exif = Image.Exif()
    # Pillow raises these on a corrupt EXIF block, which leaves the pixels usable.
    with suppress(IndexError, SyntaxError, ValueError, struct.error):
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        if orientation in range(1, 9):
            exif[ExifTags.Base.Orientation] = int(orientation)
    return exif


def _flatten_to_rgb(source: Image.Image) -> Image.Image:
    if source.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        return source.point(lambda sample: sample / 256).convert("RGB")
    if not source.has_transparency_data:
        return source if source.mode == "RGB" else source.convert("RGB")
    foreground = source if source.mode == "RGBA" else source.convert("RGBA")
    background = Image.new("RGB", source.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _encode_jpeg(image: Image.Image) -> bytes:
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_OUTPUT_BYTES:
            break
    return output.getvalue()
