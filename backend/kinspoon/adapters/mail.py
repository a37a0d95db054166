import asyncio
import logging
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from kinspoon.errors import ApiError, ErrorCode

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    requires_tls: bool = True

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            asyncio.run(self._deliver_message(message))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's text can contain the recipient's address.
            logger.error("SMTP delivery failed", extra={"error_type": type(error).__name__})
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "We couldn't send the e-mail. Please try again.") from None

    async def _deliver_message(self, message: EmailMessage) -> None:
        uses_implicit_tls = self.port == IMPLICIT_TLS_PORT
        await aiosmtplib.send(
            message,
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password,
            use_tls=uses_implicit_tls,
            start_tls=self.requires_tls and not uses_implicit_tls,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
