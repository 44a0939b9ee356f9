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
def flyover_url(ride_url):
    return f"{ride_url}/flyover"


@pytest.fixture
def render_flyover(client, flyover_url, run_tasks):
    """Returns the URL of the clip."""

    def request_and_run(**options):
        assert client.put(flyover_url, json=options).status_code == 200
        run_tasks()
        return f"/media/{client.get(flyover_url).json['mediaId']}"

    return request_and_run


@pytest.fixture
def requeue_flyovers(app):
    def requeue_after_delay():
        with time_machine.travel(datetime.now(UTC) + timedelta(minutes=2)), app.app_context():
            requeue_pending_flyovers.run()

    return requeue_after_delay


def raise_error(error):
    raise error


def test_ends_are_hidden_by_default(client, render_flyover):
    length_m = int(client.get(render_flyover()).text.split()[1])

    # The two circles hide one chord together, of between 866 and 1,000 m.
    assert 1380 <= length_m <= 1534


def test_ends_can_be_shown(client, render_flyover):
    assert client.get(render_flyover(areEndsHidden=False)).text == "Ride: 2400 m"


def test_rendering_has_its_own_queue(client, flyover_url, run_tasks, take_task_message):
    run_tasks()

    client.put(flyover_url, json={})

    assert take_task_message().delivery_info["routing_key"] == "rendering"


def test_progress_is_readable_while_rendering(client, flyover_url, render_flyover, rendering_hooks):
    responses = []
    rendering_hooks.append(lambda: responses.append(client.get(flyover_url).json))

    render_flyover()

    assert [(body["state"], body["progress"]) for body in responses] == [("pending", 0.5)]


def test_progress_is_announced_on_the_socket(client, flyover_url, run_tasks, monkeypatch):
    run_tasks()
    client.put(flyover_url, json={})
    payloads = []
    monkeypatch.setattr(
        socketio, "emit", lambda event, payload, **options: payloads.append(payload)
    )

    run_tasks()

    # At the start, half way and at the end.
    assert [payload["resources"] for payload in payloads] == [["flyovers"]] * 3


def test_repeated_request_keeps_the_clip(render_flyover):
    assert render_flyover() == render_flyover()


def test_other_options_replace_the_clip(client, render_flyover):
    first_clip_url = render_flyover()

    render_flyover(units="imperial")

    assert client.get(first_clip_url).status_code == 404


def test_request_during_rendering_wins(client, flyover_url, render_flyover, rendering_hooks):
    def request_hidden_ends():
        rendering_hooks.clear()
        client.put(flyover_url, json={})

    rendering_hooks.append(request_hidden_ends)

    assert client.get(render_flyover(areEndsHidden=False)).text != "Ride: 2400 m"
    assert client.get(flyover_url).json["state"] == "complete"


def test_renderer_error_fails_the_flyover(client, flyover_url, render_flyover, rendering_hooks):
    rendering_hooks.append(lambda: raise_error(OSError("No space left on device")))

    render_flyover()

    assert client.get(flyover_url).json["state"] == "failed"


def test_failed_flyover_can_be_retried(client, render_flyover, rendering_hooks):
    rendering_hooks.append(lambda: raise_error(OSError("No space left on device")))
    render_flyover()
    rendering_hooks.clear()

    assert client.get(render_flyover()).status_code == 200


def test_lost_task_is_requeued(client, flyover_url, run_tasks, take_task_message, requeue_flyovers):
    run_tasks()
    client.put(flyover_url, json={})
    take_task_message()

    requeue_flyovers()
    run_tasks()

    assert client.get(flyover_url).json["state"] == "complete"


def test_flyover_fails_after_killing_three_workers(
    client, flyover_url, run_tasks, requeue_flyovers, rendering_hooks
):
    rendering_hooks.append(lambda: raise_error(SystemExit()))
    client.put(flyover_url, json={})
    for _ in range(3):
        with pytest.raises(SystemExit):
            run_tasks()
        requeue_flyovers()

    run_tasks()

    assert client.get(flyover_url).json["state"] == "failed"


def test_clip_is_served_in_ranges(client, render_flyover):
    response = client.get(render_flyover(), headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content_type, response.text) == (
        206,
        "video/mp4",
        "Ride",
    )


def test_other_user_gets_nothing(other_client, flyover_url, render_flyover):
    responses = [
        other_client.get(render_flyover()),
        other_client.get(flyover_url),
        other_client.put(flyover_url, json={}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_clip_is_deleted_with_its_ride(client, ride_url, render_flyover):
    clip_url = render_flyover()

    client.delete(ride_url)

    assert client.get(clip_url).status_code == 404


def test_ride_can_be_deleted_during_rendering(
    client, ride_url, flyover_url, run_tasks, rendering_hooks
):
    rendering_hooks.append(lambda: client.delete(ride_url))
    client.put(flyover_url, json={})

    run_tasks()

    assert client.get(flyover_url).status_code == 404


def test_trim_cancels_a_pending_flyover(client, ride_url, flyover_url):
    client.put(flyover_url, json={})

    client.post(f"{ride_url}/trim", json={"startS": 10, "endS": 290})

    assert client.get(flyover_url).status_code == 404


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


def test_requests_are_rate_limited(app, client, flyover_url, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_FLYOVER", "1 per hour")
    client.put(flyover_url, json={})

    assert client.put(flyover_url, json={"units": "imperial"}).status_code == 429
