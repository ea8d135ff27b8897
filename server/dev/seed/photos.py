from pathlib import Path
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.media.images import process_image
from itacate.media.models import Upload
from itacate.media.storage import URL_PREFIX, find_media_file, write_photo_files

PICTURE_DIRECTORY = Path(__file__).with_name("pictures")
SEED_URL_PREFIX = f"{URL_PREFIX}seed_"


async def add_photo(session: AsyncSession, owner_id: UUID, picture: str) -> str:
    """Returns the URL of `owner_id`'s upload of `picture`, without writing its files."""
    url = f"{SEED_URL_PREFIX}{owner_id.hex}_{picture}.jpg"
    if await session.get(Upload, url) is None:
        session.add(Upload(url=url, owner_id=owner_id))
    return url


async def write_missing_photos(session: AsyncSession) -> None:
    """Also restores the files when the media directory is newer than the database."""
    is_seed_upload = col(Upload.url).startswith(SEED_URL_PREFIX, autoescape=True)
    for url in await session.exec(select(Upload.url).where(is_seed_upload)):
        if find_media_file(url.removeprefix(URL_PREFIX)) is None:
            picture_file_name = url.rpartition("_")[2]
            with (PICTURE_DIRECTORY / picture_file_name).open("rb") as file:
                write_photo_files(url, process_image(file))
