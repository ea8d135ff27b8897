from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from itacate.core.i18n import Language, LanguageDep
from itacate.core.pages import render_page
from itacate.core.settings import get_settings
from itacate.legal.version import TERMS_VERSION

router = APIRouter(tags=["legal"])


@router.get("/legal/{document}", include_in_schema=False)
async def get_legal_page(
    document: Literal["terms", "privacy", "account-deletion"],
    request_language: LanguageDep,
    language: Language | None = None,
) -> HTMLResponse:
    settings = get_settings()
    page_language = language or request_language
    return render_page(
        f"legal/templates/{document}.{page_language}.jinja",
        language=page_language,
        document=document,
        version=TERMS_VERSION,
        operator_name=settings.operator_name,
        operator_address=settings.operator_address,
        operator_email=settings.operator_email,
    )
