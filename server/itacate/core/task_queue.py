from celery import Celery

from itacate.core.events import REDIS_TIMEOUT_SECONDS
from itacate.core.settings import Settings


def create_celery(settings: Settings) -> Celery:
    celery = Celery("itacate", broker=settings.redis_url.get_secret_value(), set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        # A request must not wait for Redis; periodic tasks pick up what was not enqueued.
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # By default a publisher tries to connect for 6 s, which exhausts the thread pool.
            "max_retries": 0,
            # Restoring prefetched tasks after a lost connection crashes the worker (Celery 5.7).
            "ack_emulation": False,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        worker_enable_remote_control=False,
        beat_schedule={},
    )
    return celery
