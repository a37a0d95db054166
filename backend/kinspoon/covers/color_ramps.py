"""Color ramps: five hue-shifting stops from shadow to highlight, with the finish of the surface."""

from functools import cache, lru_cache
from pathlib import Path
from typing import Annotated, Self

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, TypeAdapter

COLOR_RAMPS_PATH = Path(__file__).parent / "data" / "color_ramps.json"
STOP_TONES = (0.0, 0.28, 0.55, 0.78, 1.0)
MID_TONE = 0.56
LUMINANCE_WEIGHTS = (0.299, 0.587, 0.114)
HIGHLIGHT_TINT = "#FFF9E8"
# (exponent, gain) of the two stops below a color; the exponent saturates it and shifts its hue.
SHADOW_CURVES = ((2.6, 0.52), (1.6, 0.82))
# (brightness exponent, fraction of HIGHLIGHT_TINT) of the two stops above a color. Brightening first, and tinting
# dark colors less, keeps browns and greens from turning gray.
HIGHLIGHT_CURVES = ((0.68, 0.34), (0.4, 0.78))

HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Color = NDArray[np.float32]


class ColorRamp(BaseModel):
    """gloss is the highlight strength, from 0 to 2; bump_slope and bump_scale (pixels) define the surface relief."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    stops: tuple[HexColor, ...] = Field(min_length=len(STOP_TONES), max_length=len(STOP_TONES))
    gloss: float = Field(default=0.0, ge=0, le=2)
    bump_slope: float = Field(default=0.0, ge=0, le=1)
    bump_scale: float = Field(default=12.0, gt=0)

    @property
    def luminance(self) -> float:
        """Luminance of the middle tone, from 0 to 1."""
        return float(self.get_color() @ LUMINANCE_WEIGHTS)

    def get_color(self, tone: float = MID_TONE) -> Color:
        """Return the RGB color at tone, from 0 (shadow) to 1 (highlight)."""
        color: Color = build_lookup_table(self.stops)[int(min(max(tone, 0), 1) * 255)]
        return color

    def replace_finish(self, *, gloss: float, bump_slope: float = 0.0, bump_scale: float = 12.0) -> Self:
        return self.model_copy(update={"gloss": gloss, "bump_slope": bump_slope, "bump_scale": bump_scale})

    def shift_tone(self, offset: float) -> Self:
        """Return this ramp lightened by offset along its own hues, or darkened if offset is negative."""
        stops = tuple(format_color(self.get_color(tone + offset)) for tone in STOP_TONES)
        return self.model_copy(update={"stops": stops})

    def mix_with(self, other: "ColorRamp", weight: float) -> Self:
        """Move every stop towards other by weight, from 0 to 1, and keep this ramp's finish."""
        stops = tuple(
            format_color(parse_color(own) * (1 - weight) + parse_color(target) * weight)
            for own, target in zip(self.stops, other.stops, strict=True)
        )
        return self.model_copy(update={"stops": stops})


def parse_color(hex_color: str) -> Color:
    return np.array([value / 255 for value in bytes.fromhex(hex_color.removeprefix("#"))], np.float32)


def format_color(color: NDArray[np.floating]) -> str:
    return "#" + bytes(round(float(value) * 255) for value in color.clip(0, 1)).hex().upper()


@lru_cache(maxsize=512)
def build_lookup_table(stops: tuple[str, ...]) -> Color:
    """Interpolate stops to a (256, 3) table indexed by tone."""
    colors = np.array([parse_color(stop) for stop in stops])
    channels = [np.interp(np.linspace(0, 1, 256), STOP_TONES, channel) for channel in colors.T]
    return np.stack(channels, axis=1).astype(np.float32)


def derive_color_ramp(hex_color: str) -> ColorRamp:
    """Build a matte ramp whose middle stop is hex_color, with saturated shadows and warm highlights."""
    color, tint = parse_color(hex_color), parse_color(HIGHLIGHT_TINT)
    peak = max(float(color.max()), 0.01)
    shadows: list[NDArray[np.floating]] = [(color / peak) ** exponent * peak * gain for exponent, gain in SHADOW_CURVES]
    highlights: list[NDArray[np.floating]] = [
        (color / peak) ** 0.85 * peak**exponent * (1 - weight * peak) + tint * weight * peak
        for exponent, weight in HIGHLIGHT_CURVES
    ]
    return ColorRamp(stops=tuple(format_color(stop) for stop in (*shadows, color, *highlights)))


@cache
def load_color_ramps() -> dict[str, ColorRamp]:
    return TypeAdapter(dict[str, ColorRamp]).validate_json(COLOR_RAMPS_PATH.read_bytes())


def get_color_ramp(name: str) -> ColorRamp:
    """Return the ramp called name in color_ramps.json, or derive one if name is "#RRGGBB"."""
    if name.startswith("#"):
        return derive_color_ramp(name)
    if name not in load_color_ramps():
        raise ValueError(f"color ramp {name!r} is not defined in {COLOR_RAMPS_PATH.name}")
    return load_color_ramps()[name]


def resolve_color_ramp(value: object) -> object:
    return get_color_ramp(value) if isinstance(value, str) else value


# A model field of this type also accepts a ramp's name or "#RRGGBB", as data files write it.
ColorRampField = Annotated[ColorRamp, BeforeValidator(resolve_color_ramp)]
