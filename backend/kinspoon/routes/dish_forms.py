"""The dish picker's choices. They hold no user data, so these routes need no token."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from kinspoon.covers import dish_forms
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.covers import DishForm, DishFormId
from kinspoon.services import covers

router = APIRouter(prefix="/dish-forms", tags=["covers"])


@router.get("", operation_id="listDishForms")
def list_dish_forms() -> list[DishForm]:
    return [DishForm.model_validate(dish_form) for dish_form in dish_forms.list_dish_forms()]


@router.get(
    "/{dish_form_id}/image",
    operation_id="getDishFormImage",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {"schema": {"type": "string", "format": "binary"}}}}},
)
def get_dish_form_image(dish_form_id: DishFormId) -> FileResponse:
    if not covers.is_known_dish_form(dish_form_id):
        raise ApiError(ErrorCode.NOT_FOUND)
    return FileResponse(
        dish_forms.get_sample_path(dish_form_id),
        media_type="image/webp",
        headers={"Cache-Control": "public, max-age=86400"},
    )
