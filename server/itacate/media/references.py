"""What other domains call when they store or drop a photo URL."""

from collections.abc import Iterable
from datetime import timedelta
from typing import overload
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.errors import InvalidFieldError
from itacate.core.i18n import LocalizedText
from itacate.media.models import Upload

UNREFERENCED_UPLOAD_RETENTION = timedelta(hours=24)


class UnknownPhotoError(InvalidFieldError):
    code = "unknown_photo"
    user_message = LocalizedText(
        es="No encontramos esa foto. Vuelve a subirla.",
        en="We couldn't find that photo. Upload it again.",
    )


@overload
def get_thumbnail_url(photo_url: str) -> str: ...
@overload
def get_thumbnail_url(photo_url: None) -> None: ...
def get_thumbnail_url(photo_url: str | None) -> str | None:
    return None if photo_url is None else f"{photo_url.removesuffix('.jpg')}.thumb.jpg"


async def require_own_photos(
    session: AsyncSession, owner_id: UUID, photo_urls: Iterable[str | None], field_name: str
) -> None:
    expected_urls = {url for url in photo_urls if url}
    if not expected_urls:
        return
    # The share lock keeps the cleanup task from deleting an upload that is about to be used.
    own_urls = await session.exec(
        select(Upload.url)
        .where(Upload.owner_id == owner_id, col(Upload.url).in_(expected_urls))
        .with_for_update(read=True, key_share=True)
    )
    if expected_urls - set(own_urls):
        raise UnknownPhotoError(field_name, f"{field_name} is not an upload by user {owner_id}")


async def release_photos(session: AsyncSession, photo_urls: Iterable[str | None]) -> None:
    """Schedules the deletion of `photo_urls` unless another record still refers to them."""
    released_urls = [url for url in photo_urls if url]
    if released_urls:
        check_at = get_current_time() + UNREFERENCED_UPLOAD_RETENTION
        await session.exec(
            update(Upload).where(col(Upload.url).in_(released_urls)).values(check_at=check_at)
        )
