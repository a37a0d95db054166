from fastapi import APIRouter

from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.cart import CartChanges
from kinspoon.services import cart

router = APIRouter(tags=["cart"])


@router.post("/cart/changes", operation_id="applyCartChanges", status_code=204)
def apply_cart_changes(body: CartChanges, user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        cart.apply_changes(session, user_id=user_id, changes=body)
