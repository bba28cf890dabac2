import structlog
from redis import RedisError

from myna.redis_client import build_redis_key, get_redis

logger = structlog.get_logger()


def get_events_channel() -> str:
    return build_redis_key("events")


def publish_event(topic: str) -> None:
    """Tell the subscribers of `topic` to refetch. Delivery is best effort: clients also poll."""
    try:
        get_redis().publish(get_events_channel(), topic)
    except RedisError as error:
        logger.warning("event_not_published", error=str(error))
