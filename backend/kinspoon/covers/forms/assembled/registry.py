"""The layouts of each dish form of this package, by dish form id."""

from kinspoon.covers.forms.assembled import (
    burger,
    cooked_vegetables,
    dumplings,
    flatbread,
    fried_pieces,
    pizza,
    sandwich,
    stuffed_vegetables,
    sushi,
    tacos,
    wraps,
)
from kinspoon.covers.layout import ListLayouts

ASSEMBLED_FORMS: dict[str, ListLayouts] = {
    "burger": burger.list_layouts,
    "cooked_vegetables": cooked_vegetables.list_layouts,
    "dumplings": dumplings.list_layouts,
    "flatbread": flatbread.list_layouts,
    "fried_pieces": fried_pieces.list_layouts,
    "pizza": pizza.list_layouts,
    "sandwich": sandwich.list_layouts,
    "stuffed_vegetables": stuffed_vegetables.list_layouts,
    "sushi": sushi.list_layouts,
    "tacos": tacos.list_layouts,
    "wraps": wraps.list_layouts,
}
