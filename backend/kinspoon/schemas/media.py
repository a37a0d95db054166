from typing import Annotated

from pydantic import Field

from kinspoon.schemas.base import Schema

MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}\.[0-9a-z]{3,4}$")]


class MediaReference(Schema):
    key: MediaKey
    media_type: str
    """A MIME type that starts with image/, audio/ or video/."""
