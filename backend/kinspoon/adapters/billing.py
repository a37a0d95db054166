from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from kinspoon.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    """The store's id of the subscription, which stays the same across renewals."""
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the purchase that receipt proves, or raise ApiError."""


class UnavailableReceiptVerifier:
    """The production verifier until the app stores' billing is wired. It accepts no receipt."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE)
