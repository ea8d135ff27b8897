import asyncio

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from itacate.auth.dependencies import CurrentCaller
from itacate.core.errors import NotFoundError
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import SessionDep
from itacate.media import service, storage
from itacate.media.references import get_thumbnail_url
from itacate.media.schemas import UploadedPhoto
from itacate.users.guards import lock_active_user

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024

MEDIA_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media", tags=["media"])


@router.post(
    "",
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 10},
)
async def upload_photo(
    file: UploadFile, session: SessionDep, caller: CurrentCaller
) -> UploadedPhoto:
    # Authentication took a pooled connection, which must not wait in the decoding queue.
    await session.close()
    photo = await service.process_upload(file.file)
    upload = service.create_upload(session, caller.user_id)
    # The row commits first, so a crash leaves no file that the cleanup task cannot find.
    await commit_and_publish_events(session)
    # Without the lock, a concurrent account deletion could miss the files.
    await lock_active_user(session, caller.user_id)
    await asyncio.to_thread(storage.write_photo_files, upload.url, photo)
    await session.close()
    return UploadedPhoto(url=upload.url, thumbnail_url=get_thumbnail_url(upload.url))


@router.api_route("/{file_name}", methods=["GET", "HEAD"], include_in_schema=False)
def get_media_file(file_name: str) -> FileResponse:
    path = storage.find_media_file(file_name)
    if path is None:
        raise NotFoundError("No media file has this file_name")
    return FileResponse(path, media_type="image/jpeg", headers=MEDIA_HEADERS)
