"""Turns a recipe into the CoverPlan that the renderer draws."""

from kinspoon.covers.planning.planner import plan_cover

__all__ = ["plan_cover"]
