import struct
import zlib
from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (800, 600), "red")).save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_png_with_declared_size(width, height):
    """Return a one-pixel PNG whose header declares `width` and `height`."""
    png = encode_image(Image.new("RGB", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def build_jpeg_with_declared_size(width, height):
    jpeg = encode_image(Image.new("RGB", (1, 1)))
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + struct.pack(">HH", height, width) + jpeg[offset + 4 :]


def build_webp_with_declared_size(width, height):
    webp = encode_image(Image.new("RGB", (1, 1)), "WEBP")
    return webp[:26] + struct.pack("<HH", width, height) + webp[30:]
