"""The layouts of each baked dish form, by dish form id."""

from kinspoon.covers.forms.baked import drop_cookies, pancakes
from kinspoon.covers.layout import ListLayouts

BAKED_FORMS: dict[str, ListLayouts] = {
    "drop_cookies": drop_cookies.list_layouts,
    "pancakes": pancakes.list_layouts,
}
