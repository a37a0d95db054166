"""The layouts of each dish form of this package, by dish form id."""

from kinspoon.covers.layout import ListLayouts

PLATED_FORMS: dict[str, ListLayouts] = {}
