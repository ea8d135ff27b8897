from uuid import UUID

from itacate.core.settings import get_settings


def build_public_url(path: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}{path}"


def build_menu_url(kitchen_id: UUID) -> str:
    return build_public_url(f"/menus/{kitchen_id}")
