import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.media.images import ProcessedImage, process_image
from itacate.media.models import Upload
from itacate.media.references import UNREFERENCED_UPLOAD_RETENTION
from itacate.media.storage import generate_photo_url

# Per process. Decoding the largest allowed WebP takes about 600 MB, so further uploads queue.
MAX_CONCURRENT_DECODES = 1

_image_executor = ThreadPoolExecutor(MAX_CONCURRENT_DECODES, thread_name_prefix="image")


async def process_upload(file: BinaryIO) -> ProcessedImage:
    return await asyncio.wrap_future(_image_executor.submit(process_image, file))


def create_upload(session: AsyncSession, owner_id: UUID) -> Upload:
    check_at = get_current_time() + UNREFERENCED_UPLOAD_RETENTION
    upload = Upload(url=generate_photo_url(), owner_id=owner_id, check_at=check_at)
    session.add(upload)
    return upload
