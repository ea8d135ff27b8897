from itacate.core.schemas import ResponseSchema


class UploadedPhoto(ResponseSchema):
    url: str
    thumbnail_url: str
