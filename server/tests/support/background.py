"""Celery tasks and parallel requests."""

from concurrent.futures import ThreadPoolExecutor

import pytest


def run_in_parallel(function, arguments):
    with ThreadPoolExecutor(max_workers=8) as executor:
        return list(executor.map(function, arguments))


@pytest.fixture
def take_task_message(app):
    """Removes one message from the Redis broker and returns it, or None."""
    celery = app.extensions["celery"]
    with celery.connection() as connection:

        def take():
            channel = connection.default_channel
            messages = (channel.basic_get(name, no_ack=True) for name in celery.amqp.queues)
            return next((message for message in messages if message is not None), None)

        yield take


@pytest.fixture
def run_tasks(app, take_task_message):
    """Does a worker's job in the test's thread, until the broker is empty."""

    def run():
        while message := take_task_message():
            args, kwargs, _ = message.decode()
            app.extensions["celery"].tasks[message.headers["task"]](*args, **kwargs)

    return run
