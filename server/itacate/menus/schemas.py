from datetime import date

from pydantic import Field

from itacate.core.schemas import ResponseSchema
from itacate.dishes.schemas import MenuDish


class LastMenu(ResponseSchema):
    menu_date: date
    dishes: list[MenuDish] = Field(description="Each repeats with its `initialPortionCount`.")


class OwnMenu(ResponseSchema):
    kitchen_name: str
    menu_url: str
    dishes: list[MenuDish] = Field(description="Today's dishes, the sold-out ones last.")
    last_menu: LastMenu | None = Field(description="What `POST /me/menu/repeat` would publish.")
