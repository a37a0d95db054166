"""A local SMTP server that prints the sign-in codes that it receives."""

import email
import re

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.processes import LOOPBACK_ADDRESS, find_free_port
from kinspoon.adapters.mail import SmtpMailer

CODE_PATTERN = re.compile(r"[0-9]{6}")


class SmtpInbox:
    def __init__(self) -> None:
        self.codes_by_recipient: dict[str, str] = {}
        self._controller = Controller(self, LOOPBACK_ADDRESS, find_free_port(), server_hostname="localhost")

    def start_server(self) -> None:
        self._controller.start()

    def stop_server(self) -> None:
        self._controller.stop()

    def create_mailer(self) -> SmtpMailer:
        sender = "Kinspoon <sign-in@kinspoon.example>"
        return SmtpMailer(host=LOOPBACK_ADDRESS, port=self._controller.port, sender=sender, requires_tls=False)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Handle a message. aiosmtpd defines this method's name."""
        subject = email.message_from_bytes(envelope.original_content or b"")["Subject"]
        [code] = CODE_PATTERN.findall(subject)
        for recipient in envelope.rcpt_tos:
            self.codes_by_recipient[recipient] = code
            print(f"Sign-in code for {recipient}: {code}", flush=True)
        return "250 OK"
