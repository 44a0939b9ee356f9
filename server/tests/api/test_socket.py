"""WebSockets to a gunicorn process, which gets the test process's events through Redis."""

import os
import signal
import subprocess
import sys
from pathlib import Path
from queue import Queue
from socket import create_server
from urllib.request import urlopen

import pytest
import socketio

from tests.support.rides import save_ride

STARTUP_TIMEOUT_S = 60
EVENT_TIMEOUT_S = 10


@pytest.fixture(scope="module")
def server_url(migrated_app, environ):
    # Connections wait in the listener's backlog until gunicorn has started.
    with create_server(("127.0.0.1", 0)) as listener:
        options = [
            "--worker-class=gevent",
            f"--bind=fd://{listener.fileno()}",
            "--no-control-socket",
        ]
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "chainring.wsgi:app"],
            cwd=Path(migrated_app.root_path).parent,
            env={**os.environ, **environ},
            pass_fds=[listener.fileno()],
        ) as server:
            try:
                url = f"http://127.0.0.1:{listener.getsockname()[1]}"
                urlopen(f"{url}/health", timeout=STARTUP_TIMEOUT_S).close()
                yield url
            finally:
                server.send_signal(signal.SIGINT)


@pytest.fixture
def socket():
    return socketio.Client(reconnection=False, handle_sigint=False)


@pytest.fixture
def open_socket(server_url, socket):
    """Returns the queue of the socket's `invalidate` payloads."""

    def connect(token):
        payloads = Queue()
        socket.on("invalidate", payloads.put)
        socket.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_S,
        )
        return payloads

    yield connect
    socket.disconnect()


def test_analysis_invalidates_the_ride(client, open_socket, run_tasks):
    ride_id = save_ride(client)
    payloads = open_socket(client.token)

    run_tasks()

    received_payloads = iter(lambda: payloads.get(timeout=EVENT_TIMEOUT_S), None)
    assert {"resources": ["rides", "training"], "id": ride_id} in received_payloads


def test_socket_gets_only_its_users_events(client, other_client, open_socket):
    payloads = open_socket(client.token)

    save_ride(other_client)
    client.patch("/users/me", json={"theme": "dark"})

    earlier_payloads = iter(lambda: payloads.get(timeout=EVENT_TIMEOUT_S), {"resources": ["user"]})
    assert [payload for payload in earlier_payloads if "rides" in payload["resources"]] == []


def test_socket_refuses_a_revoked_token(client, open_socket):
    client.post("/auth/logout")

    with pytest.raises(socketio.exceptions.ConnectionError):
        open_socket(client.token)


def test_socket_refuses_a_missing_token(app, open_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        open_socket(None)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/users/me")])
def test_revocation_closes_the_open_socket(client, socket, open_socket, method, path):
    reasons = Queue()
    socket.on("disconnect", lambda reason: reasons.put(reason))
    open_socket(client.token)

    client.open(path, method=method)

    assert reasons.get(timeout=EVENT_TIMEOUT_S) == socket.reason.SERVER_DISCONNECT
