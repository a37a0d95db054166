from fastapi import APIRouter

from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.sync import SyncPage
from kinspoon.services import sync

router = APIRouter(tags=["sync"])


@router.get("/sync", operation_id="getSyncPage")
def get_sync_page(user_id: UserId, context: Context, since: str = "") -> SyncPage:
    with context.database.begin_snapshot() as session:
        return sync.get_sync_page(session, user_id=user_id, cursor=since)
