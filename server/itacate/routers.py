from itacate.chat.router import router as chat_router
from itacate.core import health
from itacate.notifications.router import router as notifications_router

ROUTERS = [
    health.router,
    chat_router,
    notifications_router,
]
