"""The production worker and scheduler: `celery -A itacate.worker worker` and `beat`."""

from itacate.core.logging import configure_logging
from itacate.core.settings import get_settings
from itacate.notifications.push.factory import create_push_sender
from itacate.tasks import create_worker

# `create_push_sender` logs before `create_worker` runs.
configure_logging(get_settings().log_level)
app = create_worker(create_push_sender(get_settings()))
