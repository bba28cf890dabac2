import hashlib
import hmac

from myna.settings import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `value`; `purpose` separates unrelated uses of the secret key."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}\0{value}".encode(), hashlib.sha256).hexdigest()
