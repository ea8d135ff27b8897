from itacate.core import health

ROUTERS = [
    health.router,
]
