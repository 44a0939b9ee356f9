"""Runs the scheduler's search for lost analyses as if their timeout had passed."""

from datetime import UTC, datetime

import time_machine

from chainring.app import create_worker_app
from chainring.rides.tasks import ANALYSIS_TIMEOUT, requeue_pending_rides

create_worker_app()
with time_machine.travel(datetime.now(UTC) + ANALYSIS_TIMEOUT):
    requeue_pending_rides()
