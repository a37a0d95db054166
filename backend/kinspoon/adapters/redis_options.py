from typing import Any

# Requests must keep working while Redis is unreachable, so every call gives up quickly.
REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
