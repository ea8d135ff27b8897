from functools import partial

from celery import Celery

import itacate.tables  # noqa: F401
from itacate.account_deletion.apple_revocation import REVOKE_APPLE_TOKENS_TASK, revoke_apple_tokens
from itacate.account_deletion.tasks import ERASE_DELETED_ACCOUNTS_TASK, erase_deleted_accounts
from itacate.auth.tasks import delete_expired_sessions
from itacate.core.idempotency import delete_expired_idempotency_keys
from itacate.core.logging import configure_logging
from itacate.core.settings import get_settings
from itacate.core.task_runner import TaskRunner
from itacate.cravings.tasks import expire_cravings
from itacate.follows.alerts import SEND_MENU_ALERTS_TASK
from itacate.follows.tasks import send_menu_alerts
from itacate.media.cleanup import delete_unreferenced_uploads
from itacate.notifications.push.base import PushSender
from itacate.notifications.service import SEND_DUE_PUSHES_TASK
from itacate.notifications.tasks import SWEEP_INTERVAL_SECONDS, send_due_pushes
from itacate.orders.tasks import finish_overdue_orders, send_order_reminders

HOUR_SECONDS = 3600


def create_worker(push_sender: PushSender) -> Celery:
    settings = get_settings()
    configure_logging(settings.log_level)
    runner = TaskRunner(settings)
    runner.register_periodic_task(
        "delete_expired_idempotency_keys", delete_expired_idempotency_keys, HOUR_SECONDS
    )
    runner.register_periodic_task(
        SEND_DUE_PUSHES_TASK, partial(send_due_pushes, push_sender), SWEEP_INTERVAL_SECONDS
    )
    runner.register_periodic_task("delete_expired_sessions", delete_expired_sessions, HOUR_SECONDS)
    runner.register_periodic_task(
        "delete_unreferenced_uploads", delete_unreferenced_uploads, HOUR_SECONDS
    )
    runner.register_periodic_task("finish_overdue_orders", finish_overdue_orders, 30)
    runner.register_periodic_task("send_order_reminders", send_order_reminders, 30)
    runner.register_periodic_task("expire_cravings", expire_cravings, 30)
    runner.register_periodic_task(SEND_MENU_ALERTS_TASK, send_menu_alerts, 30)
    runner.register_periodic_task(ERASE_DELETED_ACCOUNTS_TASK, erase_deleted_accounts, 30)
    runner.register_periodic_task(REVOKE_APPLE_TOKENS_TASK, revoke_apple_tokens, 300)
    return runner.celery
