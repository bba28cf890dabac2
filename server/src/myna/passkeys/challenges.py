"""WebAuthn challenges in Redis, keyed by their own random value. Each expires and is used once."""

from datetime import timedelta

from pydantic import TypeAdapter

from myna.passkeys.errors import InvalidChallengeError
from myna.passkeys.schemas import Challenge
from myna.redis_client import build_redis_key, get_redis

CHALLENGE_LIFETIME = timedelta(minutes=5)

challenge_adapter: TypeAdapter[Challenge] = TypeAdapter(Challenge)


def build_challenge_key(value: str) -> str:
    return build_redis_key("passkey-challenges", value)


def save_challenge(challenge: Challenge) -> None:
    key = build_challenge_key(challenge.options.challenge)
    get_redis().set(key, challenge.model_dump_json(), ex=CHALLENGE_LIFETIME)


def read_challenge(value: str) -> Challenge:
    return parse_challenge(get_redis().get(build_challenge_key(value)))


def consume_challenge(value: str) -> Challenge:
    return parse_challenge(get_redis().getdel(build_challenge_key(value)))


def parse_challenge(stored_json: str | bytes | None) -> Challenge:
    if stored_json is None:
        raise InvalidChallengeError
    return challenge_adapter.validate_json(stored_json)
