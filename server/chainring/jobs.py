"""Celery. Tasks are idempotent and take ids; PostgreSQL holds the state of the work."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from sqlalchemy import func, select

from chainring.database import db, run_after_commit

_periodic_tasks: dict[str, dict[str, Any]] = {}


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(app.config["CELERY"], beat_schedule=_periodic_tasks)
    celery.set_default()
    app.extensions["celery"] = celery


def schedule_periodic_task(task: "Task[[], Any]", interval: timedelta) -> None:
    """Have `celery beat` run `task` every `interval`. Call it where `task` is defined."""
    _periodic_tasks[task.name] = {
        "task": task.name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


def enqueue_after_commit(task: "Task[..., Any]", *ids: UUID) -> None:
    """Enqueue `task(*ids)` on commit. A periodic task must cover a message that is lost."""
    run_after_commit(lambda: task.delay(*ids))


@contextmanager
def try_job_lock(key: str) -> Iterator[bool]:
    """The lock has a connection of its own, so PostgreSQL releases it when the worker dies."""
    lock_id = func.hashtextextended(key, 0)
    with db.engine.connect() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_id))))
