"""Turns a recipe into the CoverPlan that the renderer draws."""

from kinspoon.covers.planning.planner import compute_recipe_fingerprint, plan_cover

__all__ = ["compute_recipe_fingerprint", "plan_cover"]
