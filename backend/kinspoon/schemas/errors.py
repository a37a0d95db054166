from kinspoon.errors import ErrorCode
from kinspoon.schemas.base import Schema
from kinspoon.schemas.recipes import Recipe


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class RevisionConflictResponse(ErrorResponse):
    recipe: Recipe
    """The server's current version."""
