from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kinspoon import models
from kinspoon.adapters.billing import VerifiedPurchase
from kinspoon.database import DatabaseSession
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.accounts import Profile
from kinspoon.services import access, people


def record_purchase(session: DatabaseSession, *, user_id: UUID, purchase: VerifiedPurchase) -> Profile:
    """Store or renew a purchase, which belongs to the first user who submits it, and update premium_until."""
    user = access.lock_user(session, user_id=user_id)
    upsert = (
        insert(models.Purchase)
        .values(transaction_id=purchase.transaction_id, user_id=user_id, expires_at=purchase.expires_at)
        .on_conflict_do_update(
            index_elements=["transaction_id"],
            # A receipt from before the latest renewal can arrive again.
            set_={"expires_at": func.greatest(models.Purchase.expires_at, purchase.expires_at)},
            where=models.Purchase.user_id == user_id,
        )
        .returning(models.Purchase.transaction_id)
    )
    if session.scalar(upsert) is None:
        raise ApiError(ErrorCode.RECEIPT_IN_USE)
    latest_expiry = select(func.max(models.Purchase.expires_at)).where(models.Purchase.user_id == user_id)
    user.premium_until = session.scalar(latest_expiry)
    session.notify_after_commit([user_id])
    return people.build_profile(user)
