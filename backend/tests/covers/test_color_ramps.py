import pytest

from kinspoon.covers.color_ramps import LUMINANCE_WEIGHTS, get_color_ramp, parse_color


@pytest.mark.parametrize("name", ["cookie", "#C93417", "#4A2314", "#486154", "#F5E6C0"])
def test_ramp_gets_lighter_from_stop_to_stop(name):
    luminances = [parse_color(stop) @ LUMINANCE_WEIGHTS for stop in get_color_ramp(name).stops]
    assert luminances == sorted(luminances)


@pytest.mark.parametrize("hex_color", ["#C93417", "#000000", "#FFFFFF"])
def test_derived_ramp_keeps_its_color_in_the_middle(hex_color):
    assert get_color_ramp(hex_color).stops[2] == hex_color


def test_mix_moves_the_color_by_its_weight():
    assert get_color_ramp("#000000").mix_with(get_color_ramp("#C86400"), 0.5).stops[2] == "#643200"


def test_unknown_name_is_rejected():
    with pytest.raises(ValueError, match="'tomatoe' is not defined"):
        get_color_ramp("tomatoe")
