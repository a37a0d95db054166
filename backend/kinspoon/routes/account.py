from fastapi import APIRouter

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.accounts import Profile, ProfileUpdate, ReceiptSubmission
from kinspoon.schemas.export import RecipeExport
from kinspoon.services import account_deletion, accounts, billing, export

router = APIRouter(tags=["account"])


@router.get("/me", operation_id="getProfile")
def get_profile(user_id: UserId, context: Context) -> Profile:
    with context.database.begin_transaction() as session:
        return accounts.get_profile(session, user_id=user_id)


@router.patch("/me", operation_id="updateProfile")
def update_profile(body: ProfileUpdate, user_id: UserId, context: Context) -> Profile:
    with context.database.begin_transaction() as session:
        return accounts.set_display_name(session, user_id=user_id, display_name=body.display_name)


@router.delete("/me", operation_id="deleteAccount", status_code=204)
def delete_account(user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        account_deletion.request_deletion(session, user_id=user_id)


@router.get("/me/export", operation_id="exportRecipes")
def export_recipes(user_id: UserId, context: Context) -> RecipeExport:
    context.rate_limiter.consume_quota(RateLimit.EXPORTS_PER_USER, user_id)
    with context.database.begin_snapshot() as session:
        return export.export_recipes(session, user_id=user_id)


@router.post("/billing/receipts", operation_id="submitReceipt")
def submit_receipt(body: ReceiptSubmission, user_id: UserId, context: Context) -> Profile:
    purchase = context.receipt_verifier.verify_receipt(body.receipt)
    with context.database.begin_transaction() as session:
        return billing.record_purchase(session, user_id=user_id, purchase=purchase)
