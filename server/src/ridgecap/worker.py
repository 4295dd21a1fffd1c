"""Production entry point: `celery -A ridgecap.worker worker`, and one `celery -A ridgecap.worker beat`."""

from celery import signals

from ridgecap.logs.configuration import configure_logging
from ridgecap.logs.task_log import configure_task_logging
from ridgecap.settings import load_settings
from ridgecap.tasks import create_worker

app = create_worker(load_settings())


@signals.setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()
    configure_task_logging()
