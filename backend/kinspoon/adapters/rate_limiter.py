"""Request rate limits, counted in Redis so that they hold across API processes."""

import hashlib
import math
import time
from collections.abc import Callable, Mapping
from enum import StrEnum, auto
from uuid import UUID

import redis
from limits import RateLimitItem, parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter

from kinspoon.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.settings import Settings


class RateLimit(StrEnum):
    CODE_REQUESTS_PER_EMAIL = auto()
    SIGN_IN_REQUESTS_PER_CLIENT = auto()
    INVALID_INVITE_CODES = auto()
    REQUESTS_PER_USER = auto()
    UPLOADS_PER_USER = auto()
    CAPTURES_PER_USER = auto()
    EXPORTS_PER_USER = auto()


DEFAULT_RATES = {
    RateLimit.CODE_REQUESTS_PER_EMAIL: "5 per 15 minutes; 20 per day",
    RateLimit.SIGN_IN_REQUESTS_PER_CLIENT: "120 per hour",
    RateLimit.INVALID_INVITE_CODES: "20 per hour",
    RateLimit.REQUESTS_PER_USER: "6000 per minute",
    RateLimit.UPLOADS_PER_USER: "1000 per hour",
    RateLimit.CAPTURES_PER_USER: "300 per hour",
    RateLimit.EXPORTS_PER_USER: "20 per hour",
}

Operation = Callable[[FixedWindowRateLimiter, RateLimitItem, str], bool]


class RateLimiter:
    def __init__(self, settings: Settings, rates: Mapping[RateLimit, str] = DEFAULT_RATES) -> None:
        key_prefix = f"{settings.redis_key_prefix}:rates"
        storage = RedisStorage(settings.redis_url, key_prefix=key_prefix, **REDIS_TIMEOUT_OPTIONS)
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._windows_by_limit = {limit: parse_many(rate) for limit, rate in rates.items()}

    def consume_quota(self, limit: RateLimit, subject: str | UUID) -> None:
        """Count one event for subject, and raise ApiError if that exceeds limit."""
        self._enforce_limit(FixedWindowRateLimiter.hit, limit, subject)

    def check_quota(self, limit: RateLimit, subject: str | UUID) -> None:
        """Raise ApiError if subject has no quota left, without counting an event."""
        self._enforce_limit(FixedWindowRateLimiter.test, limit, subject)

    def _enforce_limit(self, operation: Operation, limit: RateLimit, subject: str | UUID) -> None:
        # Hashing keeps e-mail and IP addresses out of Redis.
        key = hashlib.sha256(f"{limit}:{subject}".encode()).hexdigest()
        for window in self._windows_by_limit[limit]:
            try:
                enforce_window(self._shared_limiter, operation, window, key)
            except redis.RedisError:
                enforce_window(self._process_limiter, operation, window, key)


def enforce_window(limiter: FixedWindowRateLimiter, operation: Operation, window: RateLimitItem, key: str) -> None:
    if not operation(limiter, window, key):
        wait_seconds = math.ceil(limiter.get_window_stats(window, key).reset_time - time.time())
        raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(max(wait_seconds, 1))})
