"""The `/events` WebSocket.

The client sends `{"token": ...}`, then `{"subscribe": topic}` or `{"unsubscribe": topic}`. The server sends
`{"topic": topic}`, meaning "refetch": once on subscribing, which covers a change since the client's last
request, and again after each change.
"""

import asyncio
from typing import Annotated, TypeVar

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, StringConstraints, ValidationError

from myna.accounts.errors import UnauthorizedError
from myna.accounts.sessions import authenticate_token
from myna.database import get_request_engine, open_session
from myna.errors import OUTAGE_ERRORS, ServiceUnavailableError
from myna.events.hub import EventHub, Subscriber

HANDSHAKE_TIMEOUT_SECONDS = 10
MAX_TOPIC_COUNT = 200
UNAUTHORIZED_CLOSE_CODE = 4401

Topic = Annotated[str, StringConstraints(min_length=1, max_length=200)]
Message = TypeVar("Message", bound=BaseModel)

router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: str


class SubscriptionMessage(BaseModel):
    subscribe: Topic | None = None
    unsubscribe: Topic | None = None


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.state.event_hub
    subscriber = Subscriber()
    await websocket.accept()
    sender = asyncio.create_task(send_events(websocket, subscriber))
    try:
        await complete_handshake(websocket, hub)
        hub.subscribers.add(subscriber)
        while True:
            update_topics(subscriber, await receive_message(websocket, SubscriptionMessage))
    except WebSocketDisconnect:
        pass
    finally:
        hub.subscribers.discard(subscriber)
        sender.cancel()


async def complete_handshake(websocket: WebSocket, hub: EventHub) -> None:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            message = await receive_message(websocket, AuthenticationMessage)
            await run_in_threadpool(verify_token, message.token)
            await hub.is_listening.wait()
    except UnauthorizedError as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, error.code) from error
    except TimeoutError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "handshake_timeout") from error
    except OUTAGE_ERRORS as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, ServiceUnavailableError.code) from error


def verify_token(token: str) -> None:
    with open_session(get_request_engine()) as session:
        authenticate_token(session, token)


async def receive_message(websocket: WebSocket, message_type: type[Message]) -> Message:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    try:
        return message_type.model_validate_json(frame.get("text") or "")
    except ValidationError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "invalid_message") from error


def update_topics(subscriber: Subscriber, message: SubscriptionMessage) -> None:
    if message.unsubscribe:
        subscriber.topics.discard(message.unsubscribe)
    if message.subscribe:
        subscriber.topics.add(message.subscribe)
        subscriber.notify(message.subscribe)
    if len(subscriber.topics) > MAX_TOPIC_COUNT:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "too_many_topics")


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    try:
        while True:
            for topic in await subscriber.wait_for_changes():
                await websocket.send_json({"topic": topic})
    except WebSocketDisconnect:
        return
