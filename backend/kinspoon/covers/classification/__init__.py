"""Classification of a recipe into a dish form and variant."""
