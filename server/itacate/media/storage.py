"""The files behind media URLs. Every function that touches the disk blocks."""

import re
import secrets
from collections.abc import Iterable
from pathlib import Path

from itacate.core.settings import get_settings
from itacate.media.images import ProcessedImage
from itacate.media.references import get_thumbnail_url

URL_PREFIX = "/media/"

_FILE_NAME_PATTERN = re.compile(r"[\w-]{1,100}(\.thumb)?\.jpg", re.ASCII)


def generate_photo_url() -> str:
    """Media is served without a session, so the name must be unguessable."""
    return f"{URL_PREFIX}{secrets.token_hex(16)}.jpg"


def find_media_file(file_name: str) -> Path | None:
    if not _FILE_NAME_PATTERN.fullmatch(file_name):
        return None
    path = get_settings().media_directory / file_name
    return path if path.is_file() else None


def write_photo_files(photo_url: str, photo: ProcessedImage) -> None:
    image_path, thumbnail_path = _get_photo_paths(photo_url)
    image_path.parent.mkdir(parents=True, exist_ok=True)
    image_path.write_bytes(photo.image)
    thumbnail_path.write_bytes(photo.thumbnail)


def delete_photo_files(photo_urls: Iterable[str]) -> None:
    for photo_url in photo_urls:
        for path in _get_photo_paths(photo_url):
            path.unlink(missing_ok=True)


def _get_photo_paths(photo_url: str) -> tuple[Path, Path]:
    media_directory = get_settings().media_directory
    file_name = photo_url.removeprefix(URL_PREFIX)
    return media_directory / file_name, media_directory / get_thumbnail_url(file_name)
