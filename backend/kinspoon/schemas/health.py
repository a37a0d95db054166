from typing import Literal

from kinspoon.schemas.base import Schema


class Health(Schema):
    status: Literal["ok", "degraded"]
    """degraded: Redis is unreachable, so jobs wait and live updates pause. Reads and saves work."""
