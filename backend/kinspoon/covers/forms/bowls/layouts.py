"""The vessel and viewpoint combinations that the forms of this package share."""

from dataclasses import replace

from kinspoon.covers.layout import DrawDish, Layout, Utensil, Vessel

LOW_VIEW_Y_SCALE = 0.56
SIDE_VIEW_Y_SCALE = 0.3


def create_overhead_bowl_layout(draw_dish: DrawDish, utensil: Utensil | None) -> Layout:
    return Layout(draw_dish, Vessel.BOWL, radius=440, utensil=utensil)


def create_low_bowl_layout(draw_dish: DrawDish) -> Layout:
    return Layout(draw_dish, Vessel.BOWL, radius=465, y_scale=LOW_VIEW_Y_SCALE, center_y=425, food_height=340)


def create_bowl_layouts(draw_dish: DrawDish, utensil: Utensil | None) -> list[Layout]:
    return [create_overhead_bowl_layout(draw_dish, utensil), create_low_bowl_layout(draw_dish)]


def create_mound_layouts(draw_dish: DrawDish) -> list[Layout]:
    """Return two low views, for food that is recognized by its profile."""
    layout = create_low_bowl_layout(draw_dish)
    return [layout, replace(layout, y_scale=0.43)]


def create_plate_layout(draw_dish: DrawDish, utensil: Utensil | None) -> Layout:
    return Layout(draw_dish, Vessel.PLATE, radius=455, utensil=utensil)


def create_pot_layout(draw_dish: DrawDish) -> Layout:
    return Layout(draw_dish, Vessel.POT, radius=440, y_scale=0.78, center_y=385, angle_range=(0.1, 0.3))


def create_skillet_layout(draw_dish: DrawDish) -> Layout:
    return Layout(draw_dish, Vessel.SKILLET, radius=440)


def create_standing_layout(draw_dish: DrawDish, radius: float, y_scale: float = SIDE_VIEW_Y_SCALE) -> Layout:
    """Return the layout of containers that draw_dish stands on the table within radius pixels of its origin."""
    return Layout(draw_dish, Vessel.NONE, radius=radius, y_scale=y_scale, center_y=770, food_height=720)
