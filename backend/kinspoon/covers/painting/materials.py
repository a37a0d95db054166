"""The only colors that drawing code may use besides the plan's: tableware, inedible parts and marks of cooking."""

from kinspoon.covers.color_ramps import get_color_ramp

PORCELAIN = get_color_ramp("porcelain")
GLASS = get_color_ramp("glass")
STEEL = get_color_ramp("steel")
IRON = get_color_ramp("iron")
BRASS = get_color_ramp("brass")
WOOD = get_color_ramp("wood")
PALE_WOOD = get_color_ramp("pale_wood")
DARK_WOOD = get_color_ramp("walnut_wood")
PAPER = PORCELAIN.replace_finish(gloss=0)

# Stems and calyxes; bark, stalks and pits; bone, pith, fat and twine.
FOLIAGE = get_color_ramp("herb")
BARK = get_color_ramp("cinnamon")
IVORY = get_color_ramp("cream")

# Mix a food's ramp with one of these to bake, roast or char it.
GOLDEN_BROWNING = get_color_ramp("pastry")
DEEP_BROWNING = get_color_ramp("dark_crust")
CHAR = get_color_ramp("black_pepper")
# The center of meat that is cooked rare, and the shell of a boiled crustacean.
RARE_CENTER = get_color_ramp("rare_beef")
BOILED_SHELL = get_color_ramp("tomato_soup").replace_finish(gloss=0.9)
