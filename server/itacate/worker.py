"""The production worker and scheduler: `celery -A itacate.worker worker` and `beat`."""

from itacate.core.settings import get_settings
from itacate.notifications.push.factory import create_push_sender
from itacate.tasks import create_worker

app = create_worker(create_push_sender(get_settings()))
