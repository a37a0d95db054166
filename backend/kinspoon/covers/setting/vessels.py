"""The geometry, material and draw function of each vessel."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.layout import Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.setting import deep_vessels, flat_vessels
from kinspoon.covers.setting.palette import Finish, VesselMaterial, compute_contrast, filter_by_contrast, load_palette


@dataclass(frozen=True)
class VesselSpecification:
    """Lengths are in units of the vessel's radius."""

    draw: Callable[[Canvas, Frame, float, Finish], None] | None
    material: VesselMaterial
    # Radius of the surface that holds food.
    surface_scale: float
    # Superellipse exponent of the rim; 2 is round.
    exponent: float = 2
    depth: float = 0.04
    # How far the left and the right handle extend beyond the rim.
    handle_lengths: tuple[float, float] = (0, 0)
    angle_range: tuple[float, float] = (0.05, 0.2)


VESSEL_SPECIFICATIONS = {
    Vessel.NONE: VesselSpecification(None, "ceramic", surface_scale=1),
    Vessel.PLATE: VesselSpecification(flat_vessels.draw_plate, "ceramic", surface_scale=0.8),
    Vessel.CAKE_STAND: VesselSpecification(flat_vessels.draw_cake_stand, "ceramic", surface_scale=0.8, depth=0.2),
    Vessel.BOARD: VesselSpecification(
        flat_vessels.draw_board, "wood", surface_scale=0.85, exponent=9, handle_lengths=(0, 0.42)
    ),
    Vessel.ROUND_BOARD: VesselSpecification(
        partial(flat_vessels.draw_board, exponent=2),
        "wood",
        surface_scale=0.88,
        handle_lengths=(0, 0.42),
        angle_range=(0.35, 0.65),
    ),
    Vessel.RACK: VesselSpecification(flat_vessels.draw_rack, "metal", surface_scale=0.92, exponent=16),
    Vessel.TRAY: VesselSpecification(flat_vessels.draw_tray, "metal", surface_scale=0.85, exponent=14),
    Vessel.BOWL: VesselSpecification(deep_vessels.draw_bowl, "ceramic", surface_scale=0.84, depth=0.46),
    Vessel.POT: VesselSpecification(
        deep_vessels.draw_pot,
        "enamel",
        surface_scale=0.87,
        depth=deep_vessels.POT_DEPTH,
        handle_lengths=(0.2, 0.2),
        angle_range=(0.3, 0.6),
    ),
    Vessel.SKILLET: VesselSpecification(
        deep_vessels.draw_skillet,
        "iron",
        surface_scale=0.86,
        depth=deep_vessels.SKILLET_DEPTH,
        handle_lengths=(0.15, 0.86),
        angle_range=(0.45, 0.7),
    ),
    Vessel.BAKING_DISH: VesselSpecification(
        deep_vessels.draw_baking_dish,
        "enamel",
        surface_scale=0.9,
        exponent=deep_vessels.BAKING_DISH_EXPONENT,
        depth=deep_vessels.DISH_DEPTH,
        handle_lengths=(0.17, 0.17),
    ),
    Vessel.ROUND_DISH: VesselSpecification(
        deep_vessels.draw_round_dish, "enamel", surface_scale=0.9, depth=deep_vessels.ROUND_DISH_DEPTH
    ),
}


def draw_vessel(canvas: Canvas, frame: Frame, vessel: Vessel, finish: Finish, aspect: float = 1.0) -> Frame:
    """Draw vessel with its rim at the unit radius of frame and return the frame of its usable surface."""
    draw = VESSEL_SPECIFICATIONS[vessel].draw
    if draw:
        draw(canvas, frame, aspect, finish)
    return compute_surface_frame(frame, vessel, aspect)


def compute_surface_frame(frame: Frame, vessel: Vessel, aspect: float) -> Frame:
    """Return the frame of the usable surface, which rotates with the vessel unless that is circular."""
    specification = VESSEL_SPECIFICATIONS[vessel]
    surface = frame.create_child(scale=specification.surface_scale)
    return surface.reset_angle() if specification.exponent == 2 and aspect == 1 else surface


def select_finish(rng: Generator, food_color: ColorRamp, material: VesselMaterial = "ceramic") -> Finish:
    """Return a random finish that contrasts with food_color, for a container that a form draws itself."""
    finishes = filter_by_contrast(
        load_palette().finishes[material], lambda finish: compute_contrast(finish.body, food_color)
    )
    return finishes[rng.integers(len(finishes))]
