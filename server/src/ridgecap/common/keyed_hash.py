import hmac

from ridgecap.settings import Settings


def compute_keyed_hash(message: str, settings: Settings) -> str:
    """Return a hex HMAC. `message` starts with a prefix that only its caller uses, since all share a key."""
    return hmac.new(settings.jwt_secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
