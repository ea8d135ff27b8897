from itacate.account_deletion.router import router as account_deletion_router
from itacate.addresses.router import router as addresses_router
from itacate.auth.router import router as auth_router
from itacate.chat.router import router as chat_router
from itacate.core import health
from itacate.cravings.router import router as cravings_router
from itacate.discovery.router import router as discovery_router
from itacate.dishes.router import router as dishes_router
from itacate.follows.router import router as follows_router
from itacate.kitchens.router import router as kitchens_router
from itacate.legal.router import router as legal_router
from itacate.media.router import router as media_router
from itacate.menus.router import router as menus_router
from itacate.moderation.router import router as moderation_router
from itacate.notifications.router import router as notifications_router
from itacate.orders.router import router as orders_router
from itacate.postal_codes.router import router as postal_codes_router
from itacate.reviews.router import router as reviews_router
from itacate.users.router import router as users_router

ROUTERS = [
    # Routers are tried in order, and the map gets the most requests.
    discovery_router,
    health.router,
    auth_router,
    users_router,
    addresses_router,
    media_router,
    postal_codes_router,
    orders_router,
    cravings_router,
    chat_router,
    notifications_router,
    kitchens_router,
    dishes_router,
    follows_router,
    menus_router,
    reviews_router,
    moderation_router,
    account_deletion_router,
    legal_router,
]
