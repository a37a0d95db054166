from colorsys import rgb_to_hls

import pytest

from kinspoon.covers.color_ramps import get_color_ramp
from kinspoon.covers.forms.baked.finishes import enrich_brown, whip_frosting


def get_saturation(color_ramp):
    return rgb_to_hls(*color_ramp.get_color())[2]


def test_enrich_brown_saturates_a_spiced_dough():
    dough = get_color_ramp("#A0764E")

    assert get_saturation(enrich_brown(dough)) > get_saturation(dough)


@pytest.mark.parametrize(
    "hex_color", ["#9A2A2E", "#7FA050", "#F8ECCC", "#4A2314"], ids=["red velvet", "matcha", "vanilla", "chocolate"]
)
def test_enrich_brown_keeps_other_doughs(hex_color):
    dough = get_color_ramp(hex_color)

    assert enrich_brown(dough) == dough


def test_whip_frosting_lightens_chocolate():
    frosting = get_color_ramp("#6E3B22")

    assert whip_frosting(frosting).luminance > frosting.luminance
