from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.i18n import LanguageDep
from itacate.core.runtime import SessionDep
from itacate.kitchens.queries import require_own_kitchen
from itacate.kitchens.service import lock_own_kitchen
from itacate.menus import page, service
from itacate.menus.schemas import OwnMenu

router = APIRouter(tags=["menus"])


@router.get("/me/menu")
async def get_own_menu(session: SessionDep, caller: CurrentCaller) -> OwnMenu:
    kitchen = await require_own_kitchen(session, caller.user_id)
    return await service.get_own_menu(session, kitchen)


@router.post("/me/menu/repeat")
async def repeat_last_menu(session: SessionDep, caller: CurrentCaller) -> OwnMenu:
    """Publishes the last menu for today. A second call on the same date changes nothing."""
    kitchen = await lock_own_kitchen(session, caller.user_id)
    await service.repeat_last_menu(session, kitchen)
    await commit_and_publish_events(session)
    return await service.get_own_menu(session, kitchen)


def replace_malformed_id(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """A truncated link gets the not-found page instead of a JSON error."""
    try:
        return validate(value)
    except ValidationError:
        return UUID(int=0)


@router.get(
    "/menus/{kitchen_id}",
    response_class=HTMLResponse,
    responses={404: {"description": "No such kitchen", "content": {"text/html": {}}}},
)
async def get_menu_page(
    kitchen_id: Annotated[UUID, WrapValidator(replace_malformed_id)],
    session: SessionDep,
    language: LanguageDep,
) -> HTMLResponse:
    """The public page of today's menu. It needs no session and shows no pin or phone number."""
    return await page.render_menu_page(session, kitchen_id, language)
