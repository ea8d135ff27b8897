from itacate.addresses.router import router as addresses_router
from itacate.auth.router import router as auth_router
from itacate.chat.router import router as chat_router
from itacate.core import health
from itacate.media.router import router as media_router
from itacate.notifications.router import router as notifications_router
from itacate.orders.router import router as orders_router
from itacate.postal_codes.router import router as postal_codes_router
from itacate.users.router import router as users_router

ROUTERS = [
    health.router,
    auth_router,
    users_router,
    addresses_router,
    media_router,
    postal_codes_router,
    orders_router,
    chat_router,
    notifications_router,
]
