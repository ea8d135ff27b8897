import random
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from itacate.media.images import ImageDimensionsError, UnsupportedImageError, process_image
from tests.media.images import build_png_with_declared_size, decode_image, encode_image


def process_content(content):
    return process_image(BytesIO(content))


def build_geotagged_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (19.0, 25.0, 10.0)
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_applies_orientation_and_downscales(image_format):
    source = Image.new("RGB", (2000, 1500), "blue")
    source.paste("red", (0, 0, 1000, 1500))

    result = process_content(encode_image(source, image_format, exif=build_geotagged_exif(6)))

    image = decode_image(result.image)
    assert (image.format, image.size) == ("JPEG", (1200, 1600))
    assert image.getpixel((600, 100)) == pytest.approx((255, 0, 0), abs=5)
    assert decode_image(result.thumbnail).size == (360, 480)


def test_strips_all_metadata():
    content = encode_image(
        exif=build_geotagged_exif(1), comment="secret", xmp=b"secret", icc_profile=b"secret"
    )

    result = process_content(content)

    for output in (result.image, result.thumbnail):
        assert [marker for marker, _ in decode_image(output).applist] == ["APP0"]
        assert b"secret" not in output


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    "exif_block",
    [b"malformed", struct.pack(">2sHIHHHIII", b"MM", 42, 8, 1, 0x0112, 3, 0, 0, 0)],
    ids=["invalid header", "orientation without value"],
)
def test_ignores_malformed_exif(image_format, exif_block):
    content = encode_image(image_format=image_format, exif=b"Exif\x00\x00" + exif_block)

    result = process_content(content)

    assert decode_image(result.image).size == (800, 600)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((300, 200), (300, 200)), ((9000, 1), (1600, 1))]
)
def test_keeps_small_and_narrow_images_valid(size, expected_size):
    result = process_content(encode_image(Image.new("RGB", size), "PNG"))

    assert decode_image(result.image).size == expected_size


def test_fits_incompressible_image_in_one_megabyte():
    samples = bytes(random.Random(0).choices((0, 255), k=1600 * 1600 * 3))
    noise = Image.frombytes("RGB", (1600, 1600), samples)

    result = process_content(encode_image(noise, "PNG", compress_level=0))

    assert len(result.image) <= 1_000_000


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "expected_colour"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 0), "PNG", (255, 255, 255)),
        ("P", (0, 128, 0), "PNG", (0, 128, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("L", 100, "JPEG", (100, 100, 100)),
        ("CMYK", (255, 0, 0, 0), "JPEG", (0, 255, 255)),
    ],
)
def test_converts_colour_modes(mode, colour, image_format, expected_colour):
    result = process_content(encode_image(Image.new(mode, (64, 64), colour), image_format))

    assert decode_image(result.image).getpixel((32, 32)) == pytest.approx(expected_colour, abs=5)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image(image_format="GIF"), encode_image()[:1000]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_rejects_unsupported_content(content):
    with pytest.raises(UnsupportedImageError):
        process_content(content)


@pytest.mark.parametrize("size", [(7_100, 7_100), (100_000, 100_000), (1, 49_000_000)])
def test_rejects_excessive_dimensions_from_header(size):
    with pytest.raises(ImageDimensionsError):
        process_content(build_png_with_declared_size(*size))
