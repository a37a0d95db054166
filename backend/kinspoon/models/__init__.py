"""The database tables. Importing this package registers all of them on Base.metadata."""

from kinspoon.models.accounts import Identity, Purchase, SignInCode, User, UserSession
from kinspoon.models.base import Base
from kinspoon.models.cart import CartItem
from kinspoon.models.cookbooks import Cookbook, Invite, Membership
from kinspoon.models.jobs import CaptureJob, CoverJob, LeasedJob
from kinspoon.models.media import Media
from kinspoon.models.recipes import Activity, Cover, OriginalMedia, Recipe, Revision

__all__ = [
    "Activity",
    "Base",
    "CaptureJob",
    "CartItem",
    "Cookbook",
    "Cover",
    "CoverJob",
    "Identity",
    "Invite",
    "LeasedJob",
    "Media",
    "Membership",
    "OriginalMedia",
    "Purchase",
    "Recipe",
    "Revision",
    "SignInCode",
    "User",
    "UserSession",
]
