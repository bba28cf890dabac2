"""Fans one Redis subscription per process out to that process's WebSocket connections."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from redis import RedisError
from redis.asyncio import Redis

from myna.events.publishing import get_events_channel
from myna.settings import get_settings

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30
CANCELLATION_INTERVAL_SECONDS = 0.1

logger = structlog.get_logger()


class Subscriber:
    """One connection's topics. Undelivered events of a topic coalesce, so a slow client uses no memory."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self._changed_topics: set[str] = set()
        self._has_changes = asyncio.Event()

    def notify(self, topic: str) -> None:
        if topic in self.topics:
            self._changed_topics.add(topic)
            self._has_changes.set()

    async def wait_for_changes(self) -> list[str]:
        await self._has_changes.wait()
        self._has_changes.clear()
        changed_topics, self._changed_topics = self._changed_topics, set()
        return sorted(changed_topics)


class EventHub:
    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()
        self.is_listening = asyncio.Event()

    async def relay_events(self) -> None:
        """Deliver published events until cancelled, reconnecting after a Redis outage."""
        while True:
            try:
                await self._listen()
            except (RedisError, OSError) as error:
                logger.warning("event_subscription_lost", error=str(error))
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        redis = Redis.from_url(
            get_settings().redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_events_channel())
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    self.is_listening.set()
                elif message["type"] == "message":
                    for subscriber in self.subscribers:
                        subscriber.notify(message["data"])


@asynccontextmanager
async def run_event_hub() -> AsyncIterator[EventHub]:
    hub = EventHub()
    relay = asyncio.create_task(hub.relay_events())
    try:
        yield hub
    finally:
        # A cancellation that arrives while redis-py is connecting can be lost, so it is repeated.
        while relay.cancel():
            await asyncio.wait([relay], timeout=CANCELLATION_INTERVAL_SECONDS)
