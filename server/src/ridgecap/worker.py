"""Production entry point: `celery -A ridgecap.worker worker`, and one `celery -A ridgecap.worker beat`."""

from ridgecap.settings import Settings
from ridgecap.tasks import create_worker

app = create_worker(Settings())
