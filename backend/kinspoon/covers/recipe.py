"""The recipe fields that determine a cover."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CoverIngredient:
    name: str
    quantity: float | None = None
    unit: str | None = None
    note: str | None = None

    @property
    def description(self) -> str:
        return f"{self.name}, {self.note}" if self.note else self.name


@dataclass(frozen=True)
class CoverRecipe:
    title: str
    ingredients: tuple[CoverIngredient, ...] = ()
    steps: tuple[str, ...] = ()
