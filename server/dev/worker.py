"""The development worker and scheduler, which log pushes instead of sending them."""

from dev.environment import apply_development_defaults
from dev.push import FakePushSender
from itacate.tasks import create_worker

apply_development_defaults()

app = create_worker(FakePushSender())
