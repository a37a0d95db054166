"""The ingredient catalog: the appearance of each food, validated on load."""

from enum import StrEnum, auto
from functools import cache

from pydantic import Field

from kinspoon.covers.color_ramps import ColorRampField
from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.phrases import PhraseIndex, normalize_text
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.recipe_text import DataModel, load_data_file

CATALOG_DIRECTORY_NAME = "ingredients"
DEFAULTS_TABLE = "defaults"


class Cut(StrEnum):
    PUREED = auto()
    DRIED = auto()
    BOILED = auto()
    SCRAMBLED = auto()
    BALLS = auto()
    GROUND = auto()
    SHREDDED = auto()
    STRIPS = auto()
    RINGS = auto()
    WEDGES = auto()
    CUBED = auto()
    DICED = auto()
    SLICED = auto()
    HALVED = auto()


class CatalogEntry(DataModel):
    name: str
    aliases: tuple[str, ...] = ()
    tags: frozenset[str]
    color: ColorRampField
    skin_color: ColorRampField | None = None
    # The shape when the recipe names none of the cuts. With no shape either, the food dissolves.
    shape: PieceShape | None = None
    # Size multiplier of shape and of the shapes in cuts.
    scale: float = Field(default=1.0, gt=0)
    cuts: dict[Cut, PieceShape] = Field(default_factory=dict)
    is_browned: bool = False
    # The appearance on the table beside the dish. whole_color defaults to skin_color, then to color.
    whole_shape: PieceShape | None = None
    whole_color: ColorRampField | None = None
    item_grams: float = Field(gt=0)
    cup_grams: float = Field(gt=0)
    # Visibility of one gram in the finished dish, relative to a typical vegetable.
    prominence: float = Field(default=1.0, gt=0)
    # Coloring power of one gram, relative to cream. tint_color defaults to color.
    tint_strength: float = Field(default=0.0, ge=0)
    tint_color: ColorRampField | None = None
    # A product hides the foods named before it: "chicken stock" is stock, not chicken.
    is_product: bool = False
    # The food named before the product supplies its tint: "blueberry jam".
    takes_flavor: bool = False


@cache
def load_catalog() -> tuple[CatalogEntry, ...]:
    """Load every catalog file. The keys of a file's defaults table apply to each entry that omits them."""
    entries: list[CatalogEntry] = []
    for path in sorted((DATA_DIRECTORY / CATALOG_DIRECTORY_NAME).glob("*.toml")):
        tables = load_data_file(f"{CATALOG_DIRECTORY_NAME}/{path.name}", dict[str, dict[str, object]])
        defaults = tables.pop(DEFAULTS_TABLE)
        entries += [CatalogEntry.model_validate({"name": name, **defaults, **table}) for name, table in tables.items()]
    return tuple(entries)


@cache
def load_catalog_index() -> PhraseIndex[CatalogEntry]:
    return PhraseIndex(
        (normalize_text(name), entry) for entry in load_catalog() for name in (entry.name, *entry.aliases)
    )
