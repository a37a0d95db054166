"""The production entry point of the API: uvicorn --factory kinspoon.main:create_app"""

from fastapi import FastAPI

from kinspoon.adapters.billing import UnavailableReceiptVerifier
from kinspoon.adapters.identity import APPLE, GOOGLE, OpenIdVerifier
from kinspoon.adapters.mail import SmtpMailer
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.adapters.rate_limiter import RateLimiter
from kinspoon.api import create_api
from kinspoon.context import ApiContext
from kinspoon.database import connect_database
from kinspoon.logs import configure_logging
from kinspoon.settings import ProductionSettings


def create_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging()
    mailer = SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        sender=settings.mail_sender,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
    )
    context = ApiContext(
        settings=settings,
        database=connect_database(settings),
        media_store=DirectoryMediaStore(settings.media_directory),
        rate_limiter=RateLimiter(settings),
        mailer=mailer,
        apple_verifier=OpenIdVerifier(APPLE, settings.apple_client_ids),
        google_verifier=OpenIdVerifier(GOOGLE, settings.google_client_ids),
        receipt_verifier=UnavailableReceiptVerifier(),
    )
    return create_api(context)
