"""The base class of all schemas."""

import re

from pydantic import BaseModel, BeforeValidator, ConfigDict

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)


# Annotate a text field with this after its length constraints, which then apply to the cleaned value.
STORABLE = BeforeValidator(lambda value: remove_unstorable_characters(value) if isinstance(value, str) else value)


class Schema(BaseModel):
    model_config = ConfigDict(
        allow_inf_nan=False,
        from_attributes=True,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
    )
