from fastapi import APIRouter

from kinspoon.routes.dependencies import Context
from kinspoon.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health", operation_id="getHealth")
def get_health(context: Context) -> Health:
    """Respond with 503 when PostgreSQL is unreachable."""
    context.database.check_connection()
    return Health(status="ok" if context.database.notifier.is_available() else "degraded")


@router.head("/health", include_in_schema=False)
async def confirm_reachability() -> None:
    """Answer the app's connectivity probe without using a database connection."""
