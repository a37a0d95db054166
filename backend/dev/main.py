"""The development entry point of the API. It adds test logins, a local inbox and fake verifiers."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_verifiers import FakeIdentityVerifier, FakeReceiptVerifier
from dev.inbox import SmtpInbox
from dev.routes import create_dev_router
from dev.settings import load_settings
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.adapters.rate_limiter import RateLimit, RateLimiter
from kinspoon.api import create_api
from kinspoon.context import ApiContext
from kinspoon.database import connect_database
from kinspoon.enums import IdentityProvider
from kinspoon.settings import Settings

# End-to-end tests send everything from one address.
DEVELOPMENT_RATES = dict.fromkeys(RateLimit, "100000 per minute")


def create_context(settings: Settings, inbox: SmtpInbox) -> ApiContext:
    return ApiContext(
        settings=settings,
        database=connect_database(settings),
        media_store=DirectoryMediaStore(settings.media_directory),
        rate_limiter=RateLimiter(settings, DEVELOPMENT_RATES),
        mailer=inbox.create_mailer(),
        apple_verifier=FakeIdentityVerifier(IdentityProvider.APPLE),
        google_verifier=FakeIdentityVerifier(IdentityProvider.GOOGLE),
        receipt_verifier=FakeReceiptVerifier(),
    )


def create_app() -> FastAPI:
    inbox = SmtpInbox()
    inbox.start_server()
    app = create_api(create_context(load_settings(), inbox))
    app.include_router(create_dev_router(inbox))
    # The app's browser build is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["Retry-After"]
    )
    return app
