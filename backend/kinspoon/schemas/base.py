"""The base classes of all schemas."""

import re

from pydantic import BaseModel, ConfigDict, model_validator

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MAX_NESTING_DEPTH = 10


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)


def sanitize_json(value: object, depth: int = 0) -> object:
    if depth > MAX_NESTING_DEPTH:
        raise ValueError(f"nesting depth exceeds {MAX_NESTING_DEPTH}")
    match value:
        case str():
            return remove_unstorable_characters(value)
        case list():
            return [sanitize_json(item, depth + 1) for item in value]
        case dict():
            return {key: sanitize_json(item, depth + 1) for key, item in value.items()}
        case _:
            return value


class Schema(BaseModel):
    model_config = ConfigDict(
        allow_inf_nan=False,
        from_attributes=True,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
    )


class RequestBody(Schema):
    """The top level of a request. Its text, at any depth, is made storable before the field limits apply."""

    @model_validator(mode="before")
    @classmethod
    def sanitize_text(cls, body: object) -> object:
        return sanitize_json(body)
