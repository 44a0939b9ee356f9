"""The life cycle of a flyover, with a renderer that writes the captions instead of a video."""

from datetime import UTC, datetime, timedelta

import numpy as np
import pytest
import time_machine

from chainring.extensions import socketio
from chainring.sharing.flyover import clip
from chainring.sharing.tasks import requeue_pending_flyovers
from tests.support.rides import add_ride


@pytest.fixture(autouse=True)
def rendering_hooks(monkeypatch):
    """Functions that the renderer calls when it is half way."""
    hooks = []

    def render_clip(output_path, route, captions, read_tiles, report_progress):
        report_progress(0.5)
        for hook in hooks:
            hook()
        output_path.write_text(f"{captions.title}: {route.length_m:.0f} m")

    monkeypatch.setattr(clip, "render_clip", render_clip)
    return hooks


@pytest.fixture
def ride_url(client):
    """A ride of 2,400 m due north."""
    return f"/rides/{add_ride(client, duration_s=301)}"


@pytest.fixture
def url(ride_url):
    return f"{ride_url}/flyover"


@pytest.fixture
def render(client, url, run_tasks):
    """Returns the URL of the clip."""

    def request_and_run(**options):
        assert client.put(url, json=options).status_code == 200
        run_tasks()
        return f"/media/{client.get(url).json['mediaId']}"

    return request_and_run


@pytest.fixture
def requeue(app):
    def run():
        with time_machine.travel(datetime.now(UTC) + timedelta(minutes=2)), app.app_context():
            requeue_pending_flyovers.run()

    return run


def raise_error(error):
    raise error


def test_ends_are_hidden_by_default(client, render):
    length_m = int(client.get(render()).text.split()[1])

    # The two circles hide one chord together, of between 866 and 1,000 m.
    assert 1380 <= length_m <= 1534


def test_ends_can_be_shown(client, render):
    assert client.get(render(areEndsHidden=False)).text == "Ride: 2400 m"


def test_rendering_has_its_own_queue(client, url, run_tasks, take_task_message):
    run_tasks()

    client.put(url, json={})

    assert take_task_message().delivery_info["routing_key"] == "rendering"


def test_progress_is_readable_while_rendering(client, url, render, rendering_hooks):
    responses = []
    rendering_hooks.append(lambda: responses.append(client.get(url).json))

    render()

    assert [(body["state"], body["progress"]) for body in responses] == [("pending", 0.5)]


def test_progress_is_announced_on_the_socket(client, url, run_tasks, monkeypatch):
    run_tasks()
    client.put(url, json={})
    payloads = []
    monkeypatch.setattr(socketio, "emit", lambda event, payload, to: payloads.append(payload))

    run_tasks()

    # At the start, half way and at the end.
    assert [payload["resources"] for payload in payloads] == [["flyovers"]] * 3


def test_repeated_request_keeps_the_clip(render):
    assert render() == render()


def test_other_options_replace_the_clip(client, render):
    first_clip_url = render()

    render(units="imperial")

    assert client.get(first_clip_url).status_code == 404


def test_request_during_rendering_wins(client, url, render, rendering_hooks):
    def request_hidden_ends():
        rendering_hooks.clear()
        client.put(url, json={})

    rendering_hooks.append(request_hidden_ends)

    assert client.get(render(areEndsHidden=False)).text != "Ride: 2400 m"
    assert client.get(url).json["state"] == "complete"


def test_renderer_error_fails_the_flyover(client, url, render, rendering_hooks):
    rendering_hooks.append(lambda: raise_error(OSError("No space left on device")))

    render()

    assert client.get(url).json["state"] == "failed"


def test_failed_flyover_can_be_retried(client, render, rendering_hooks):
    rendering_hooks.append(lambda: raise_error(OSError("No space left on device")))
    render()
    rendering_hooks.clear()

    assert client.get(render()).status_code == 200


def test_lost_task_is_requeued(client, url, run_tasks, take_task_message, requeue):
    run_tasks()
    client.put(url, json={})
    take_task_message()

    requeue()
    run_tasks()

    assert client.get(url).json["state"] == "complete"


def test_flyover_fails_after_killing_three_workers(
    client, url, run_tasks, requeue, rendering_hooks
):
    rendering_hooks.append(lambda: raise_error(SystemExit()))
    client.put(url, json={})
    for _ in range(3):
        with pytest.raises(SystemExit):
            run_tasks()
        requeue()

    run_tasks()

    assert client.get(url).json["state"] == "failed"


def test_clip_is_served_in_ranges(client, render):
    response = client.get(render(), headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content_type, response.text) == (
        206,
        "video/mp4",
        "Ride",
    )


def test_other_user_gets_nothing(other_client, url, render):
    responses = [other_client.get(render()), other_client.get(url), other_client.put(url, json={})]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_clip_is_deleted_with_its_ride(client, ride_url, render):
    clip_url = render()

    client.delete(ride_url)

    assert client.get(clip_url).status_code == 404


def test_ride_can_be_deleted_during_rendering(client, ride_url, url, run_tasks, rendering_hooks):
    rendering_hooks.append(lambda: client.delete(ride_url))
    client.put(url, json={})

    run_tasks()

    assert client.get(url).status_code == 404


def test_trim_cancels_a_pending_flyover(client, ride_url, url):
    client.put(url, json={})

    client.post(f"{ride_url}/trim", json={"startS": 10, "endS": 290})

    assert client.get(url).status_code == 404


@pytest.mark.parametrize(
    ("ride_options", "expected_code"),
    [
        ({"duration_s": 300, "lat": np.nan, "lon": np.nan}, "ride_has_no_route"),
        ({"duration_s": 300, "is_virtual": True}, "ride_has_no_route"),
        ({"duration_s": 60}, "route_too_short"),
    ],
)
def test_ride_without_a_visible_route_is_refused(client, ride_options, expected_code):
    response = client.put(f"/rides/{add_ride(client, **ride_options)}/flyover", json={})

    assert (response.status_code, response.json["code"]) == (409, expected_code)


def test_requests_are_rate_limited(app, client, url, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_FLYOVER", "1 per hour")
    client.put(url, json={})

    assert client.put(url, json={"units": "imperial"}).status_code == 429
