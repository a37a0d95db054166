"""The paint pipeline that all shapes share: height, lit tone, brush dabs, quantized washes, color ramp."""

from math import sqrt

import cv2
import numpy as np

from kinspoon.covers.color_ramps import MID_TONE, ColorRamp, build_lookup_table, parse_color
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_lookup_table, apply_smoothstep, blur_field, convert_to_bytes
from kinspoon.covers.painting.geometry import Array, Outlines
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shadows import cast_shadow

LIGHT_DIRECTION = (-0.50, -0.58, 0.64)
HALF_VECTOR = (-0.33, -0.385, 0.862)
DIFFUSE_STRENGTH = 0.54
REFLECTED_LIGHT = 0.4
TONE_LEVEL_COUNT = 6
BRUSH_SCALE_RANGE = (6.0, 24.0)
# A shape whose center is closer to its edge than this many pixels is too small for brush dabs.
DAB_MIN_DISTANCE = 14
MAX_DAB_TONE = 0.12
HUE_VARIATION = 0.04
HIGHLIGHT_COLOR = parse_color("#FFFAEC")


def draw_layer(
    layer: Layer,
    color_ramp: ColorRamp,
    *,
    tone: float = 0.0,
    shadow: float = 0.0,
    ink: float = 0.6,
    brush: float = 0.04,
    angle: float = -0.6,
    opacity: float | Array = 1.0,
    gloss: float | None = None,
) -> None:
    """Shade layer and composite it.

    tone offsets the ramp position, shadow is the cast shadow's length in pixels, ink is the outline's opacity, brush is
    the tone amplitude of the strokes, which run along angle, and gloss overrides the gloss of color_ramp.
    """
    if shadow:
        cast_shadow(layer, shadow)
    scale = min(max(sqrt(cv2.sumElems(layer.mask)[0]) / 16, BRUSH_SCALE_RANGE[0]), BRUSH_SCALE_RANGE[1])
    normals = compute_surface_normals(layer, color_ramp)
    strokes = layer.sample_texture(scale, "brush", angle)
    edge_noise = layer.canvas.slice_texture(layer.mask.shape, scale=30, name="smooth")

    value = compute_lit_tone(normals) + layer.tone + float(tone)
    dab_scale = min(scale, color_ramp.bump_scale) * 0.8 if color_ramp.bump_slope else scale * 0.7
    value = apply_brush_dabs(layer, value, max(dab_scale, BRUSH_SCALE_RANGE[0]), angle)
    value = quantize_tone(layer, value + strokes * brush) + strokes * (brush * 0.25) + layer.line_tone
    pooled_pigment = (1 - blur_field(layer.mask, sigma=2.0)) * (0.26 + 0.1 * edge_noise)
    value -= pooled_pigment * min(1.0, ink * 2 + 0.2)

    alpha = layer.mask * opacity
    layer.blend_color(map_tone_to_color(layer, value, color_ramp), alpha)
    gloss = color_ramp.gloss if gloss is None else gloss
    if gloss:
        layer.blend_color(HIGHLIGHT_COLOR, compute_highlights(layer, normals, strokes, gloss) * alpha)
    if ink:
        layer.blend_color(color_ramp.get_color(0.02), compute_ink_line(layer, edge_noise) * ink)


def compute_surface_normals(layer: Layer, color_ramp: ColorRamp) -> tuple[Array, Array, Array]:
    height: Array = np.asarray(layer.height, np.float32)
    if color_ramp.bump_slope:
        amplitude = color_ramp.bump_slope * color_ramp.bump_scale * 0.45
        height = cv2.scaleAdd(layer.sample_texture(color_ramp.bump_scale), amplitude, height)
    slope_x, slope_y = (cv2.Sobel(height, cv2.CV_32F, dx, 1 - dx, scale=-1 / 8) for dx in (1, 0))
    normal_z = 1 / np.sqrt(slope_x * slope_x + slope_y * slope_y + 1)
    return slope_x * normal_z, slope_y * normal_z, normal_z


def project_normals(normals: tuple[Array, Array, Array], direction: tuple[float, float, float]) -> Array:
    planar = cv2.addWeighted(normals[0], direction[0], normals[1], direction[1], 0)
    return cv2.scaleAdd(normals[2], direction[2], planar)


def compute_lit_tone(normals: tuple[Array, Array, Array]) -> Array:
    diffuse = project_normals(normals, LIGHT_DIRECTION)
    # Mirroring negative values approximates reflected light on the shadow edge.
    lit: Array = np.maximum(diffuse, diffuse * -REFLECTED_LIGHT)
    return lit * DIFFUSE_STRENGTH + (MID_TONE - DIFFUSE_STRENGTH * LIGHT_DIRECTION[2])


def apply_brush_dabs(layer: Layer, tone: Array, scale: float, angle: float) -> Array:
    if layer.distance.max() < DAB_MIN_DISTANCE:
        return tone
    difference = (layer.canvas.resample_as_dabs(tone, scale, angle) - tone).clip(-MAX_DAB_TONE, MAX_DAB_TONE)
    interior = (layer.distance * 0.18 - 0.7).clip(0, 0.9)
    dabbed: Array = tone + difference * interior
    return dabbed


def quantize_tone(layer: Layer, tone: Array) -> Array:
    """Split tone into TONE_LEVEL_COUNT washes with darkened boundaries; noise selects hard or blended edges."""
    level = tone * TONE_LEVEL_COUNT + 0.17 * layer.canvas.slice_texture(tone.shape, scale=14, name="fractal")
    index = np.floor(level)
    fraction = level - index
    step = apply_smoothstep(fraction, 0.88, 1.0)
    washes = (index + 0.48 + step - 0.25 * fraction * fraction * fraction * (1 - step)) / TONE_LEVEL_COUNT
    hardness = (0.58 + 0.28 * layer.canvas.slice_texture(tone.shape, scale=70, name="smooth")).clip(0.1, 0.95)
    quantized: Array = tone + (washes - tone) * hardness
    return quantized


def map_tone_to_color(layer: Layer, tone: Array, color_ramp: ColorRamp) -> Array:
    """Return 8-bit RGB. The green channel reads the ramp at a noisy offset, which varies the hue of warm colors."""
    red, _, blue = color_ramp.get_color()
    noise = np.minimum(layer.canvas.slice_texture(tone.shape, scale=70, name="smooth"), 0.25)
    indices = convert_to_bytes(tone)
    green_indices = convert_to_bytes(tone + noise * (HUE_VARIATION * abs(red - blue)))
    return apply_lookup_table(build_lookup_table(color_ramp.stops), [indices, green_indices, indices])


def compute_highlights(layer: Layer, normals: tuple[Array, Array, Array], strokes: Array, gloss: float) -> Array:
    noise = layer.canvas.slice_texture(strokes.shape, scale=5, name="smooth")
    specular = project_normals(normals, HALF_VECTOR) + (noise + strokes) * 0.005
    threshold = 0.996 - 0.026 * gloss
    return apply_smoothstep(specular, threshold, threshold + 0.007) * min(0.92, 0.35 + gloss * 0.7)


def compute_ink_line(layer: Layer, edge_noise: Array) -> Array:
    edge = blur_field(layer.mask, sigma=1.1)
    return apply_smoothstep(edge * (1 - edge) * (3 + 1.4 * edge_noise), 0.4, 1.0)


def draw_shape(
    canvas: Canvas,
    outlines: Outlines,
    color_ramp: ColorRamp,
    *,
    bevel: float | None = None,
    depth: float = 1.0,
    tone: float = 0.0,
    shadow: float = 0.0,
    ink: float = 0.6,
    brush: float = 0.04,
    gloss: float | None = None,
) -> Layer:
    """Create a layer from outlines and draw it unmodified."""
    layer = create_layer(canvas, outlines, bevel, depth)
    draw_layer(layer, color_ramp, tone=tone, shadow=shadow, ink=ink, brush=brush, gloss=gloss)
    return layer


def draw_marks(
    canvas: Canvas,
    outlines: Outlines,
    color_ramp: ColorRamp,
    *,
    tone: float = MID_TONE,
    opacity: float = 0.9,
    dryness: float = 0.0,
    clip: Layer | None = None,
    angle: float = 0.0,
) -> None:
    """Paint unlit brush marks at the absolute tone. dryness, from 0 to 1, removes coverage in streaks along angle."""
    layer = clip or create_layer(canvas, outlines, bevel=0)
    alpha = layer.mask * layer.rasterize_mask(outlines, sigma=0.6) if clip else layer.mask
    noise = canvas.slice_texture(alpha.shape, scale=14, name="fractal")
    alpha = alpha * (1.25 - 0.35 * blur_field(alpha, sigma=2) + 0.1 * noise).clip(0, 1.1)
    if dryness:
        streaks = layer.sample_texture(9, "fractal", angle, stretch=2)
        alpha *= 0.4 + 0.6 * apply_smoothstep(streaks, dryness * 3 - 2.3, dryness * 3 - 0.2)
    layer.blend_color(color_ramp.get_color(tone), np.minimum(alpha * opacity, 1))


def draw_wash(layer: Layer, color_ramp: ColorRamp, opacity: Array, tone: float = MID_TONE) -> None:
    """Stain a drawn layer with one flat color, at a tenth of the cost of a second draw_layer."""
    layer.blend_color(color_ramp.get_color(tone), layer.mask * opacity)


def draw_edge_highlights(layer: Layer, inset: float, opacity: float, is_concave: bool = False) -> None:
    """Paint a broken specular line inset pixels inside the edges that face the light."""
    distance = blur_field(layer.distance, sigma=2)
    facing = cv2.Sobel(distance, cv2.CV_32F, 1, 0, scale=0.26) + cv2.Sobel(distance, cv2.CV_32F, 0, 1, scale=0.115)
    noise = layer.canvas.slice_texture(distance.shape, scale=30, name="smooth")
    half_width = (-facing if is_concave else facing) + noise * 0.9 - 0.7
    line = apply_smoothstep(half_width - np.abs(distance - inset), -0.4, 0.8)
    layer.blend_color(HIGHLIGHT_COLOR, line * layer.mask * opacity)
