"""The life cycle that a user's imports, exports and flyovers share: start, retry and failure."""

from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Any, ClassVar, Literal
from uuid import UUID, uuid4

from celery import Task
from sqlalchemy import Text, func, select, update
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId, db
from chainring.errors import NotFoundError
from chainring.jobs import enqueue_after_commit, try_job_lock

JobState = Literal["pending", "complete", "failed"]

# A job that kills its worker would otherwise be retried for ever.
MAX_ATTEMPT_COUNT = 3
REQUEUE_INTERVAL = timedelta(minutes=1)


class BackgroundJob(Base):
    __abstract__ = True

    # The prefix of the job's advisory lock.
    job_name: ClassVar[str]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    state: Mapped[JobState] = mapped_column(Text, default="pending")
    progress: Mapped[float] = mapped_column(default=0.0)
    attempt_count: Mapped[int] = mapped_column(default=0)


def add_job(job: BackgroundJob, task: "Task[[UUID], None]") -> None:
    """Store `job`, and enqueue `task` with its id once the caller has committed."""
    db.session.add(job)
    db.session.flush()
    enqueue_after_commit(task, job.id)


def run_job[Job: BackgroundJob](
    model: type[Job],
    job_id: UUID,
    *,
    attempt_job: Callable[[Job], None],
    fail_job: Callable[[Job], None],
) -> None:
    """Call `attempt_job` in one worker at a time, or `fail_job` after MAX_ATTEMPT_COUNT attempts.

    Both commit the job's final state. NotFoundError means that the job, its ride or its user was
    deleted, and ends the task. After any other error the job stays pending, and is requeued.
    """
    with try_job_lock(f"{model.job_name}:{job_id}") as is_locked, suppress(NotFoundError):
        job = db.session.get(model, job_id) if is_locked else None
        if job is None or job.state != "pending":
            return
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            fail_job(job)
            return
        update_job(job, attempt_count=job.attempt_count + 1)
        db.session.commit()
        attempt_job(job)


def update_job(job: BackgroundJob, **changes: Any) -> None:
    """Raises NotFoundError if the job's row is gone. The caller commits."""
    model = type(job)
    statement = update(model).filter_by(id=job.id).values(changes).returning(model.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError(model.__name__, job.id)


def requeue_pending_jobs(model: type[BackgroundJob], task: "Task[[UUID], None]") -> None:
    """Enqueue again the jobs that the broker or a worker lost. A running one holds its lock."""
    job_ids = db.session.scalars(
        select(model.id)
        .filter_by(state="pending")
        .where(model.created_at < datetime.now(UTC) - REQUEUE_INTERVAL)
    )
    for job_id in job_ids.all():
        enqueue_after_commit(task, job_id)
    db.session.commit()
