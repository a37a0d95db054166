"""A layout is one way to present a dish form: its vessel, its viewpoint and the function that draws its food."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from kinspoon.covers.painting.canvas import HEIGHT, Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.plan import CoverPlan

# Recipe Detail hides the rows below this one.
VISIBLE_BOTTOM = round(HEIGHT * 0.92)

DrawDish = Callable[[Canvas, Frame, CoverPlan], None]


class Vessel(StrEnum):
    # The form draws its own container, such as a glass or a jar, standing at the origin of its frame.
    NONE = auto()
    PLATE = auto()
    CAKE_STAND = auto()
    BOARD = auto()
    ROUND_BOARD = auto()
    RACK = auto()
    # A sheet pan lined with parchment.
    TRAY = auto()
    # In the vessels below, the food's frame is the opening at the height of the rim.
    BOWL = auto()
    POT = auto()
    SKILLET = auto()
    BAKING_DISH = auto()
    ROUND_DISH = auto()


class Utensil(StrEnum):
    FORK = auto()
    SPOON = auto()
    KNIFE = auto()
    CHOPSTICKS = auto()


@dataclass(frozen=True)
class Layout:
    """draw_dish receives the frame of the vessel's usable surface, which spans u from -aspect to aspect."""

    draw_dish: DrawDish
    vessel: Vessel
    # Half of the vessel's shorter side, in pixels before foreshortening.
    radius: float = 440
    aspect: float = 1.0
    # 1 is the overhead view and 0.3 nearly a side view.
    y_scale: float = 1.0
    center_y: float = HEIGHT / 2
    # Pixels that the food rises above center_y; props stay clear of it.
    food_height: float = 0.0
    # Width of the top of the food as a fraction of the vessel's surface; a mound leaves more room for props.
    food_top_width: float = 1.0
    # Pixels that the top of the food lies right of the center on a vessel with a positive angle, and left otherwise.
    food_top_offset: float = 0.0
    # Bounds of the vessel's rotation to either side, in radians; None selects the vessel's default.
    angle_range: tuple[float, float] | None = None
    utensil: Utensil | None = None
    # The whole dish, drawn behind and to one side of a layout that shows one serving of it.
    backdrop: "Layout | None" = None


ListLayouts = Callable[[CoverPlan], Sequence[Layout]]
