"""The Celery app.

A domain's `tasks.py` lists its async task functions in `TASKS`, each with the interval at which
it runs, or `None` for one that `defer_task` requests. Every task is idempotent.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from datetime import timedelta
from uuid import UUID

from celery import Celery
from celery.beat import EmbeddedService, Scheduler

from crewlane.core.discovery import import_domain_modules
from crewlane.core.settings import Settings
from crewlane.integrations.services import Services
from crewlane.integrations.task_queue import create_celery
from crewlane.runtime import Runtime

WORKER_THREAD_COUNT = 4

TaskFunction = Callable[..., Awaitable[None]]


def get_task_intervals() -> dict[TaskFunction, timedelta | None]:
    import_domain_modules("models")
    return {
        function: interval
        for module in import_domain_modules("tasks")
        for function, interval in module.TASKS.items()
    }


def create_worker(settings: Settings, services: Services) -> Celery:
    celery = create_celery(settings)

    def register_task(function: TaskFunction) -> None:
        async def run_with_runtime(ids: list[UUID]) -> None:
            async with aclosing(Runtime(settings, services)) as runtime:
                await function(runtime, *ids)

        def run_task(*ids: str) -> None:
            asyncio.run(run_with_runtime([UUID(value) for value in ids]))

        celery.task(run_task, name=function.__name__, shared=False)

    for function, interval in get_task_intervals().items():
        register_task(function)
        if interval is not None:
            name = function.__name__
            # The expiry keeps scans from piling up while the worker is busy.
            celery.add_periodic_task(
                interval, celery.signature(name), name=name, expires=interval.total_seconds()
            )
    return celery


def run_worker(settings: Settings, services: Services) -> None:
    """Run tasks and the periodic schedule until the process is stopped."""
    celery = create_worker(settings, services)
    # A thread cannot outlive a killed worker, as the process of `--beat` would. The scheduler
    # keeps no file, since each scan finds its due work in the database.
    EmbeddedService(celery, thread=True, scheduler_cls=Scheduler).start()
    celery.worker_main(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            f"--concurrency={WORKER_THREAD_COUNT}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )
