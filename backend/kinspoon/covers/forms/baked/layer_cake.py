"""A tall round cake, cut to show its layers."""

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import whip_frosting
from kinspoon.covers.forms.baked.round_cakes import RoundCake, list_round_cake_layouts
from kinspoon.covers.forms.baked.strata import Stratum, Texture, create_strata
from kinspoon.covers.layout import Layout
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.palette import compute_contrast

DEFAULT_LAYER_COUNT = 3
# A filling closer than this to the sponge's color is lightened, so that the layers stay visible.
MIN_FILLING_CONTRAST = 22
CHOCOLATE_MAX_LUMINANCE = 0.35


def list_layouts(plan: CoverPlan) -> list[Layout]:
    colors = plan.colors
    frosting = colors.frosting or colors.cream
    coating = None if plan.variant == "bare_sides" else frosting
    cake = RoundCake(
        strata=list_strata(plan, frosting),
        height=0.92,
        coating=coating,
        drip=get_drip_color(plan, coating),
        piping=whip_frosting(colors.cream or coating) if coating else None,
    )
    return list_round_cake_layouts(cake)


def get_drip_color(plan: CoverPlan, coating: ColorRamp | None) -> ColorRamp | None:
    """Return the color that runs down the wall. Chocolate always does, as gloss separates its top from its wall."""
    if plan.variant == "drip" and plan.colors.glaze:
        return plan.colors.glaze
    if coating and coating.luminance < CHOCOLATE_MAX_LUMINANCE:
        return coating.shift_tone(-0.16)
    return coating if plan.variant == "drip" else None


def list_strata(plan: CoverPlan, frosting: ColorRamp | None) -> list[Stratum]:
    sponge = Stratum(plan.colors.base, Texture.CRUMB, pieces=plan.pieces)
    filling = plan.colors.filling or frosting
    if filling and compute_contrast(filling, sponge.color) < MIN_FILLING_CONTRAST:
        filling = filling.shift_tone(0.4)
    repeated = [*create_strata(filling, Texture.CREAM, thickness=0.42), sponge]
    layer_count = plan.layer_count or DEFAULT_LAYER_COUNT
    return [*create_strata(frosting, Texture.CREAM, thickness=0.32), sponge, *repeated * (layer_count - 1)]
