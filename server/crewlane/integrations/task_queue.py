from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy import make_url

from crewlane.core.deferred_tasks import DeferredTask
from crewlane.core.settings import Settings

logger = structlog.get_logger()


class TaskQueue(Protocol):
    def enqueue_task(self, task: DeferredTask) -> None:
        """Return at once. A task that is not enqueued is left to its periodic scan."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("crewlane", broker=settings.redis_url)
    celery.conf.update(
        # Deployments that share a Redis server must not take each other's tasks.
        task_default_queue=f"crewlane.{make_url(settings.database_url).database}",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": 2, "max_retries": 0},
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-queue")

    def enqueue_task(self, task: DeferredTask) -> None:
        self._executor.submit(self._send_task, task)

    def _send_task(self, task: DeferredTask) -> None:
        try:
            self._celery.send_task(task.name, args=[str(task_id) for task_id in task.ids])
        except OperationalError:
            logger.warning("task_enqueue_failed", task_name=task.name)
