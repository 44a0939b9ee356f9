"""Talks to the coach through the API."""


def ask(client, *texts, **fields):
    """Sends each text in turn, and returns the last reply."""
    for text in texts:
        response = client.post("/coach/messages", json={"text": text, **fields})
        assert response.status_code == 200, response.json
    return response.json


def list_thread(client):
    """Returns the messages, newest first."""
    return client.get("/coach/messages").json["items"]


def open_coach(client):
    assert client.post("/coach/briefing").status_code == 204
    return list_thread(client)


def get_proposed_sessions(message):
    return [change["after"] for change in message["proposal"]["changes"]]
