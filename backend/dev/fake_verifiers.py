"""Verifiers for the tokens and receipts of the app's fake sign-in and billing providers."""

import re
from datetime import UTC, datetime

from kinspoon.adapters.billing import VerifiedPurchase
from kinspoon.adapters.identity import VerifiedIdentity
from kinspoon.enums import IdentityProvider
from kinspoon.errors import ApiError, ErrorCode

ID_TOKEN_PATTERN = re.compile(r"fake:(?P<email>\S{1,64}@\S{1,190})")
RECEIPT_PATTERN = re.compile(r"fake:(?P<transaction_id>[^:]{1,100}):(?P<expiry_ms>[0-9]{1,13})")


class FakeIdentityVerifier:
    def __init__(self, provider: IdentityProvider) -> None:
        self._provider = provider

    def verify_token(self, id_token: str, *, nonce: str | None) -> VerifiedIdentity:
        match = ID_TOKEN_PATTERN.fullmatch(id_token.lower())
        if match is None:
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN)
        return VerifiedIdentity(self._provider, subject=match["email"], verified_email=match["email"], given_name=None)


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT)
        return VerifiedPurchase(match["transaction_id"], datetime.fromtimestamp(int(match["expiry_ms"]) / 1000, UTC))
