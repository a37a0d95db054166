"""The layouts of each meat, fish and egg dish form, by dish form id."""

from kinspoon.covers.forms.plated import (
    chicken_pieces,
    cutlets,
    eggs,
    fish_fillet,
    meat_roast,
    meatballs,
    omelette,
    patties,
    ribs,
    roast_bird,
    sausages,
    shellfish,
    skewers,
    steak,
    whole_fish,
)
from kinspoon.covers.layout import ListLayouts

PLATED_FORMS: dict[str, ListLayouts] = {
    "chicken_pieces": chicken_pieces.list_layouts,
    "cutlets": cutlets.list_layouts,
    "eggs": eggs.list_layouts,
    "fish_fillet": fish_fillet.list_layouts,
    "meat_roast": meat_roast.list_layouts,
    "meatballs": meatballs.list_layouts,
    "omelette": omelette.list_layouts,
    "patties": patties.list_layouts,
    "ribs": ribs.list_layouts,
    "roast_bird": roast_bird.list_layouts,
    "sausages": sausages.list_layouts,
    "shellfish": shellfish.list_layouts,
    "skewers": skewers.list_layouts,
    "steak": steak.list_layouts,
    "whole_fish": whole_fish.list_layouts,
}
