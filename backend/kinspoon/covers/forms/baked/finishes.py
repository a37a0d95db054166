"""Browning, cracks, frosting, glaze and streusel, which most baked forms share. Outlines are in pixels."""

from colorsys import rgb_to_hls
from math import ceil, pi, tau

import cv2
import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    Outlines,
    compute_area,
    create_arc,
    create_ribbon,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_disc, sample_spaced_region
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer
from kinspoon.covers.painting.solids import create_drip
from kinspoon.covers.painting.toppings import draw_dusting, draw_granules
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_cluster, draw_garnish
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan, Piece

# Dough darker than this luminance shows no browning.
BROWNING_MIN_LUMINANCE = 0.3
BROWNING_FULL_LUMINANCE = 0.6
# Hue and saturation, from 0 to 1, of the browns that look gray next to a baked crust.
BROWN_HUE_RANGE = (0.045, 0.11)
DULL_MAX_SATURATION = 0.56
# The weight of DEEP_BROWNING at each luminance; chocolate and pale doughs get none.
ENRICHMENT_LUMINANCES = (0.24, 0.34, 0.6, 0.7)
ENRICHMENT_WEIGHTS = (0, 0.7, 0.7, 0)
STREUSEL_COVERAGE = 1.25
AREA_PER_SWOOP = 17_000


def apply_browning(color_ramp: ColorRamp, weight: float, browning: ColorRamp = GOLDEN_BROWNING) -> ColorRamp:
    """Return the color of the baked surface of a dough; weight runs from 0 (raw) to 1 (fully browned)."""
    if color_ramp.luminance < browning.luminance:
        browning, weight = DEEP_BROWNING, weight / 2
    visibility = np.interp(color_ramp.luminance, (BROWNING_MIN_LUMINANCE, BROWNING_FULL_LUMINANCE), (0, 1))
    return color_ramp.mix_with(browning, weight * float(visibility))


def enrich_brown(color_ramp: ColorRamp) -> ColorRamp:
    """Return a spiced or molasses dough with the saturation that baking gives it; other colors are unchanged."""
    hue, _, saturation = rgb_to_hls(*color_ramp.get_color().tolist())
    if not BROWN_HUE_RANGE[0] < hue < BROWN_HUE_RANGE[1] or saturation > DULL_MAX_SATURATION:
        return color_ramp
    weight = np.interp(color_ramp.luminance, ENRICHMENT_LUMINANCES, ENRICHMENT_WEIGHTS)
    return color_ramp.mix_with(DEEP_BROWNING.shift_tone(color_ramp.luminance - DEEP_BROWNING.luminance), float(weight))


def warm_highlights(color_ramp: ColorRamp) -> ColorRamp:
    """Return a brown dough with golden highlights in place of its gray ones; other colors are unchanged."""
    hue, _, _ = rgb_to_hls(*color_ramp.get_color().tolist())
    if not BROWN_HUE_RANGE[0] < hue < BROWN_HUE_RANGE[1]:
        return color_ramp
    weight = float(np.interp(color_ramp.luminance, ENRICHMENT_LUMINANCES, ENRICHMENT_WEIGHTS))
    golden = color_ramp.mix_with(GOLDEN_BROWNING.shift_tone(-0.3), weight)
    return color_ramp.model_copy(update={"stops": (*color_ramp.stops[:-2], *golden.stops[-2:])})


def compute_crack_field(layer: Layer, frame: Frame, cell_count: int, width: float) -> Array:
    """Return the mask of a crack network: the borders, of the unit width, between cell_count Voronoi cells."""
    u, v = (axis + 0.03 * layer.sample_texture(30, "fractal") for axis in layer.compute_coordinates(frame))
    nearest, second_nearest = np.full((2, *u.shape), np.inf, np.float32)
    for site_u, site_v in (sample_spaced_disc(layer.canvas.rng, cell_count) * 1.2).tolist():
        distance = cv2.magnitude(u - site_u, v - site_v)
        second_nearest = np.minimum(second_nearest, np.maximum(nearest, distance))
        nearest = np.minimum(nearest, distance)
    gap = second_nearest - nearest + width * 0.5 * layer.sample_texture(50)
    return apply_smoothstep(gap, width, width - 0.025)


def compute_coat_tone(color_ramp: ColorRamp) -> float:
    """Return the tone offset for a coat; a near-white ramp shows relief only below its middle tone."""
    return float(np.interp(color_ramp.luminance, (0.3, 0.95), (0.1, -0.02)))


def whip_frosting(color_ramp: ColorRamp) -> ColorRamp:
    """Return the paler color of frosting that is whipped for piping, which shows on a dark coat of the same."""
    return color_ramp.shift_tone(float(np.interp(color_ramp.luminance, (0.35, 0.8), (0.3, 0))))


def draw_frosting(canvas: Canvas, outline: Array, frame: Frame, color_ramp: ColorRamp) -> Layer:
    """Fill outline with a thick coat whose knife swoops lie in the plane of frame."""
    rng = canvas.rng
    layer = create_layer(canvas, outline, bevel=18, depth=0.8, merge_radius=4)
    swoop = create_ribbon(create_arc(1, -1.5, 1.5, count=30) - (0.55, 0), half_width=0.3)
    centers = sample_spaced_region(rng, outline, ceil(compute_area(outline) / frame.y_scale / AREA_PER_SWOOP))
    swoops = [
        Frame(x, y, rng.uniform(70, 100), rng.uniform(0, tau), frame.y_scale).map_points(swoop) for x, y in centers
    ]
    layer.add_grooves(swoops, sigma=5, depth=11, tone=-0.1)
    layer.add_grooves([crest - (8, 14) for crest in swoops], sigma=3, depth=-4, tone=0.13)
    draw_layer(
        layer,
        color_ramp.replace_finish(gloss=0.12),
        tone=compute_coat_tone(color_ramp),
        shadow=3,
        ink=0.4,
        brush=0.02,
        angle=0,
    )
    return layer


def draw_glaze(canvas: Canvas, outlines: Outlines, color_ramp: ColorRamp, holes: Outlines | None = None) -> Layer:
    """Fill outlines, which may include drips, with a thin glossy coat."""
    layer = create_layer(canvas, outlines, bevel=12, depth=0.8, holes=holes, merge_radius=4)
    layer.height += layer.sample_texture(46, stretch=2) * 3
    draw_layer(
        layer,
        color_ramp.replace_finish(gloss=0.5),
        tone=compute_coat_tone(color_ramp) - 0.02,
        shadow=3,
        ink=0.35,
        brush=0.02,
        angle=0,
    )
    draw_edge_highlights(layer, inset=7, opacity=0.6)
    return layer


def create_drips(rng: Generator, edge: Array, max_length: float, spacing: float = 62) -> list[Array]:
    """Return drips of up to max_length pixels, about spacing pixels apart along edge."""
    count = max(2, round(np.linalg.norm(edge[-1] - edge[0]) / spacing))
    indices = ((np.arange(count) + rng.uniform(0.3, 0.7, count)) / count * len(edge)).astype(int)
    return [
        outline
        for origin in edge[indices]
        for outline in create_drip(rng, origin, rng.uniform(0.2, 1) * max_length, half_width=rng.uniform(9, 14))
    ]


def draw_streusel(canvas: Canvas, region: Array, color_ramp: ColorRamp, radius: float = 14) -> None:
    count = ceil(compute_area(region) * STREUSEL_COVERAGE / (pi * radius**2 * 1.25))
    lumps = color_ramp.replace_finish(gloss=0, bump_slope=0.2, bump_scale=7)
    draw_granules(canvas, sample_spaced_region(canvas.rng, region, count), radius, lumps, tone=0.08)


def draw_decorations(layer: Layer, frame: Frame, plan: CoverPlan, scale: float = 1.0) -> None:
    """Add the plan's dusting to the drawn layer and its garnish to the unit disc of frame."""
    if plan.colors.dusting:
        radius, _ = layer.compute_polar_coordinates(frame)
        draw_dusting(
            layer,
            plan.colors.dusting,
            density=(0.3 + 0.26 * plan.colors.dusting.luminance) * apply_smoothstep(radius, 2.4, 0.8),
        )
    draw_garnish(layer.canvas, frame, plan.garnish, scale)


def list_large_garnish(plan: CoverPlan) -> list[Piece]:
    """Return the garnish that is set in place piece by piece rather than sprinkled."""
    return [piece for piece in plan.garnish if not is_particle(piece) and piece.shape is not PieceShape.DICE]


def draw_sprinkled_decorations(layer: Layer, frame: Frame, plan: CoverPlan) -> None:
    """Like draw_decorations, without the large garnish, which the caller arranges."""
    sprinkled = tuple(piece for piece in plan.garnish if piece not in list_large_garnish(plan))
    draw_decorations(layer, frame, plan.model_copy(update={"garnish": sprinkled}))


def decorate_with_cluster(layer: Layer, frame: Frame, plan: CoverPlan, scale: float = 1.2) -> None:
    draw_sprinkled_decorations(layer, frame, plan)
    draw_cluster(layer.canvas, frame, list_large_garnish(plan), scale)
