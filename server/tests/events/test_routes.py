import asyncio
from collections.abc import Iterator
from contextlib import suppress

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from starlette.testclient import WebSocketTestSession

from myna.events import publish_event
from myna.events.hub import EventHub, run_event_hub
from myna.events.routes import MAX_TOPIC_COUNT


@pytest.fixture
def websocket(signed_in_client: TestClient) -> Iterator[WebSocketTestSession]:
    with signed_in_client, signed_in_client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": signed_in_client.headers["Authorization"].removeprefix("Bearer ")})
        yield websocket


def subscribe(websocket: WebSocketTestSession, topic: str) -> None:
    websocket.send_json({"subscribe": topic})
    assert websocket.receive_json() == {"topic": topic}


def test_subscriber_receives_only_its_topics(websocket: WebSocketTestSession) -> None:
    subscribe(websocket, "story:fox")

    publish_event("lesson:1")
    publish_event("story:fox")

    assert websocket.receive_json() == {"topic": "story:fox"}


def test_unsubscribing_stops_events(websocket: WebSocketTestSession) -> None:
    subscribe(websocket, "lesson:1")
    websocket.send_json({"unsubscribe": "lesson:1"})
    subscribe(websocket, "lesson:2")

    publish_event("lesson:1")
    publish_event("lesson:2")

    assert websocket.receive_json() == {"topic": "lesson:2"}


def test_malformed_message_closes_the_connection(websocket: WebSocketTestSession) -> None:
    websocket.send_bytes(b"not JSON")

    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()

    assert disconnect.value.reason == "invalid_message"


def test_topic_count_is_limited(websocket: WebSocketTestSession) -> None:
    for index in range(MAX_TOPIC_COUNT):
        subscribe(websocket, f"lesson:{index}")

    with pytest.raises(WebSocketDisconnect) as disconnect:
        subscribe(websocket, "lesson:extra")

    assert disconnect.value.reason == "too_many_topics"


def test_invalid_token_closes_the_connection(client: TestClient) -> None:
    with client, client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": "invalid"})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401


def test_hub_stops_although_its_first_cancellation_is_lost(monkeypatch: pytest.MonkeyPatch) -> None:
    async def ignore_first_cancellation(hub: EventHub) -> None:
        hub.is_listening.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    async def start_and_stop_hub() -> None:
        async with asyncio.timeout(30), run_event_hub() as hub:
            await hub.is_listening.wait()

    monkeypatch.setattr(EventHub, "relay_events", ignore_first_cancellation)

    asyncio.run(start_and_stop_hub())
