"""Run one Celery worker, with beat, on the development settings."""

from dev.server.settings import DATA_DIRECTORY, create_dev_settings
from ridgecap.tasks import create_worker

if __name__ == "__main__":
    schedule_path = DATA_DIRECTORY / "celerybeat-schedule"
    create_worker(create_dev_settings()).worker_main(
        ["--quiet", "worker", "--pool=solo", "--loglevel=WARNING", "--beat", f"--schedule={schedule_path}"]
    )
