"""The dependencies of the API. An entry point creates them and hands them in."""

from dataclasses import dataclass

from kinspoon.adapters.billing import ReceiptVerifier
from kinspoon.adapters.identity import IdentityVerifier
from kinspoon.adapters.mail import Mailer
from kinspoon.adapters.media_store import MediaStore
from kinspoon.adapters.rate_limiter import RateLimiter
from kinspoon.database import Database
from kinspoon.settings import Settings


@dataclass(frozen=True)
class ApiContext:
    settings: Settings
    database: Database
    media_store: MediaStore
    rate_limiter: RateLimiter
    mailer: Mailer
    apple_verifier: IdentityVerifier
    google_verifier: IdentityVerifier
    receipt_verifier: ReceiptVerifier

    @property
    def secret_key(self) -> str:
        return self.settings.secret_key.get_secret_value()
