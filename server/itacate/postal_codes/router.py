from fastapi import APIRouter, Depends

from itacate.auth.dependencies import get_caller
from itacate.core.errors import NotFoundError
from itacate.core.geo import Latitude, Longitude
from itacate.core.i18n import LocalizedText
from itacate.postal_codes.schemas import PostalCode, PostalCodeArea
from itacate.postal_codes.table import load_postal_code_table

router = APIRouter(
    prefix="/postal-codes", tags=["postal codes"], dependencies=[Depends(get_caller)]
)


class PostalCodeNotFoundError(NotFoundError):
    code = "postal_code_not_found"
    user_message = LocalizedText(
        es="No encontramos ese código postal. Revísalo o marca tu zona en el mapa.",
        en="We couldn't find that postal code. Check it or mark your area on the map.",
    )


@router.get("/nearest")
async def get_nearest_postal_code(lat: Latitude, lng: Longitude) -> PostalCodeArea:
    area = load_postal_code_table().find_nearest(lat, lng)
    if area is None:
        raise PostalCodeNotFoundError("No postal code is near lat and lng")
    return area


@router.get("/{cp}")
async def get_postal_code(cp: PostalCode) -> PostalCodeArea:
    area = load_postal_code_table().find_by_code(cp)
    if area is None:
        raise PostalCodeNotFoundError(f"Postal code {cp} is not in the table")
    return area
