"""The public menu page's copy."""

from itacate.core.i18n import LocalizedText
from itacate.dishes.schemas import Allergen

PAGE_TEXTS = {
    "todays_menu": LocalizedText(es="Menú de hoy", en="Today's menu"),
    "new_kitchen": LocalizedText(es="Cocina nueva", en="New kitchen"),
    "pickup_only": LocalizedText(es="Solo para recoger", en="Pickup only"),
    "delivery": LocalizedText(es="Envío", en="Delivery"),
    "free_delivery": LocalizedText(es="Envío gratis", en="Free delivery"),
    "sold_out": LocalizedText(es="Agotado", en="Sold out"),
    "vegetarian": LocalizedText(es="Vegetariano", en="Vegetarian"),
    "allergens": LocalizedText(es="Contiene", en="Contains"),
    "order": LocalizedText(es="Pedir en Itacate", en="Order on Itacate"),
    "open": LocalizedText(es="Abrir en Itacate", en="Open in Itacate"),
    "empty_title": LocalizedText(es="Por ahora no hay menú", en="No menu right now"),
    "empty_body": LocalizedText(
        es="Sigue esta cocina en Itacate y te avisamos cuando publique el siguiente.",
        en="Follow this kitchen on Itacate and we'll tell you when it posts the next one.",
    ),
    "missing_title": LocalizedText(es="No encontramos esta cocina", en="Kitchen not found"),
    "missing_body": LocalizedText(
        es="Puede que haya cerrado. En Itacate hay más cocinas cerca de ti.",
        en="It may have closed. There are more kitchens near you on Itacate.",
    ),
    "footer": LocalizedText(
        es="Comida casera de tus vecinos. Le pagas directo a quien cocina, sin comisiones.",
        en="Home cooking from your neighbours. You pay the cook directly, with no fees.",
    ),
}

BEFORE_NOON_TEXT = LocalizedText(es="a.m.", en="AM")
AFTER_NOON_TEXT = LocalizedText(es="p.m.", en="PM")

SPICE_LEVEL_TEXTS = {
    1: LocalizedText(es="Pica poquito", en="Mild"),
    2: LocalizedText(es="Picante", en="Spicy"),
    3: LocalizedText(es="Muy picante", en="Very spicy"),
}

ALLERGEN_TEXTS = {
    Allergen.GLUTEN: LocalizedText(es="gluten", en="gluten"),
    Allergen.DAIRY: LocalizedText(es="lácteos", en="dairy"),
    Allergen.EGG: LocalizedText(es="huevo", en="egg"),
    Allergen.PEANUTS: LocalizedText(es="cacahuate", en="peanuts"),
    Allergen.NUTS: LocalizedText(es="nueces", en="tree nuts"),
    Allergen.SOY: LocalizedText(es="soya", en="soy"),
    Allergen.SESAME: LocalizedText(es="ajonjolí", en="sesame"),
    Allergen.FISH: LocalizedText(es="pescado", en="fish"),
    Allergen.SHELLFISH: LocalizedText(es="mariscos", en="shellfish"),
}
