import pytest
from PIL import ExifTags, Image
from sqlmodel import select

from itacate.media import service
from itacate.media.models import Upload
from tests.media.images import build_png_with_declared_size, decode_image, encode_image
from tests.support.factories import create_user, get_auth_headers


@pytest.fixture
async def user(session):
    return await create_user(session)


async def post_photo(client, user, content, file_name="photo.jpg"):
    files = {"file": (file_name, content, "image/jpeg")}
    return await client.post("/media", files=files, headers=get_auth_headers(user.id))


async def test_serves_geotagged_rotated_photo_upright_without_exif(client, user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (19.0, 25.0, 10.0)
    content = encode_image(Image.new("RGB", (4000, 3000)), exif=exif)

    photo = (await post_photo(client, user, content)).json()

    image = decode_image((await client.get(photo["url"])).content)
    assert (image.size, dict(image.getexif())) == ((1200, 1600), {})
    assert decode_image((await client.get(photo["thumbnailUrl"])).content).size == (360, 480)


async def test_serves_immutable_jpeg_whatever_the_uploaded_name(client, user):
    photo = (await post_photo(client, user, encode_image(image_format="PNG"), "../a.html")).json()

    response = await client.get(photo["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_records_owner(client, session, user):
    photo = (await post_photo(client, user, encode_image())).json()

    assert (await session.get_one(Upload, photo["url"])).owner_id == user.id


async def test_accepts_file_of_ten_megabytes(client, user):
    response = await post_photo(client, user, encode_image().ljust(10 * 1024 * 1024, b"\x00"))

    assert response.status_code == 200


async def test_refuses_larger_file(client, user):
    response = await post_photo(client, user, bytes(11 * 1024 * 1024))

    assert response.status_code == 413


async def test_refuses_oversized_chunked_body(client, user):
    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(11):
            yield bytes(1024 * 1024)

    headers = get_auth_headers(user.id) | {"Content-Type": "multipart/form-data; boundary=b"}

    response = await client.post("/media", content=stream_body(), headers=headers)

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"<html></html>", (422, "unsupported_image")),
        (build_png_with_declared_size(8_000, 8_000), (413, "image_too_large")),
    ],
    ids=["not an image", "excessive dimensions"],
)
async def test_refused_image_stores_nothing(client, session, user, content, expected_error):
    response = await post_photo(client, user, content)

    assert (response.status_code, response.json()["code"]) == expected_error
    assert (await session.exec(select(Upload))).all() == []


async def test_refuses_request_without_file(client, user):
    response = await client.post("/media", data={"file": "text"}, headers=get_auth_headers(user.id))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["file"])


async def test_holds_no_database_connection_while_decoding(client, runtime, user, monkeypatch):
    connection_counts = []
    process_upload = service.process_upload

    async def record_connection_count(file):
        connection_counts.append(runtime.engine.pool.checkedout())
        return await process_upload(file)

    monkeypatch.setattr(service, "process_upload", record_connection_count)

    await post_photo(client, user, encode_image())

    assert connection_counts == [0]


async def test_stores_no_file_for_account_deleted_while_decoding(
    client, settings, user, monkeypatch, tmp_path
):
    process_upload = service.process_upload

    async def delete_account_and_process(file):
        await client.delete("/me", headers=get_auth_headers(user.id))
        return await process_upload(file)

    monkeypatch.setattr(settings, "media_directory", tmp_path)
    monkeypatch.setattr(service, "process_upload", delete_account_and_process)

    response = await post_photo(client, user, encode_image())

    assert response.status_code == 401
    assert list(tmp_path.iterdir()) == []


@pytest.mark.parametrize("file_name", ["missing.jpg", "notes.txt", "..%2Fa.jpg", "%00.jpg"])
async def test_serves_only_existing_photos(client, settings, file_name):
    (settings.media_directory / "notes.txt").write_text("text")

    assert (await client.get(f"/media/{file_name}")).status_code == 404
