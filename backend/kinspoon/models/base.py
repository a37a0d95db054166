from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, DateTime, Dialect, Enum, Identity, MetaData, Text, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from kinspoon.clock import get_current_time

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
SerialPrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}
# Enumerations are stored as text, so a new member needs no migration.
TEXT_ENUM = Enum(StrEnum, native_enum=False, length=20, values_callable=lambda members: list(map(str, members)))


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text, StrEnum: TEXT_ENUM},
    )


class ValidatedJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of a Pydantic-compatible type. Assign a new value instead of mutating it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)
