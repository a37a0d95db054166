"""Finds the layouts of a plan's dish form."""

from collections.abc import Sequence

from kinspoon.covers.dish_forms import FALLBACK_DISH_FORM
from kinspoon.covers.forms import still_life
from kinspoon.covers.forms.assembled.registry import ASSEMBLED_FORMS
from kinspoon.covers.forms.baked.registry import BAKED_FORMS
from kinspoon.covers.forms.bowls.registry import BOWL_FORMS
from kinspoon.covers.forms.plated.registry import PLATED_FORMS
from kinspoon.covers.layout import Layout, ListLayouts
from kinspoon.covers.plan import CoverPlan

FORMS: dict[str, ListLayouts] = {
    **ASSEMBLED_FORMS,
    **BAKED_FORMS,
    **BOWL_FORMS,
    **PLATED_FORMS,
    FALLBACK_DISH_FORM: still_life.list_layouts,
}


def list_layouts(plan: CoverPlan) -> Sequence[Layout]:
    return FORMS[plan.dish_form](plan)
