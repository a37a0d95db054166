"""Change notifications between processes. One Redis channel carries the ids of the users who should sync."""

import asyncio
import logging
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import redis
import redis.asyncio

from kinspoon.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from kinspoon.settings import Settings

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"


class ChangeNotifier:
    def __init__(self, settings: Settings) -> None:
        self._client = redis.Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)
        self._channel_name = get_channel_name(settings)

    def notify_users(self, user_ids: Collection[UUID]) -> None:
        if not user_ids:
            return
        try:
            self._client.publish(self._channel_name, " ".join(map(str, user_ids)))
        except redis.RedisError:
            logger.warning("Redis unavailable; change notification dropped")

    def is_available(self) -> bool:
        try:
            return bool(self._client.ping())
        except redis.RedisError:
            return False


class ChangeListener:
    """Shares one Redis subscription among all WebSockets of a process."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._events_by_user_id: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever a notification names user_id."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(user_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[user_id]

    async def relay_notifications(self) -> None:
        """Run until cancelled, reconnecting whenever Redis fails."""
        while True:
            try:
                await self._read_channel()
            except redis.RedisError:
                logger.warning("Redis unavailable; live updates paused")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        client = redis.asyncio.Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            **REDIS_TIMEOUT_OPTIONS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings))
            while True:
                match await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "message", "data": user_ids}:
                        self._set_events(map(UUID, user_ids.split()))
                    case {"type": "subscribe"}:
                        # Notifications sent while the subscription was down are lost, so every user syncs.
                        self._set_events(self._events_by_user_id)

    def _set_events(self, user_ids: Iterable[UUID]) -> None:
        for user_id in user_ids:
            for event in self._events_by_user_id.get(user_id, ()):
                event.set()
