import logging
import smtplib
import ssl
from datetime import timedelta

from flask import current_app
from flask_mail import Connection, Message

from chainring.errors import UnavailableError

logger = logging.getLogger(__name__)

# Shorter than the app's request timeout of 15 s.
SMTP_TIMEOUT_S = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        host = (
            smtplib.SMTP_SSL(
                server, port, timeout=SMTP_TIMEOUT_S, context=ssl.create_default_context()
            )
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_S)
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_code_email(email: str, code: str, lifetime: timedelta) -> None:
    message = Message(
        subject=f"{code} is your Chainring code",
        recipients=[email],
        body=(
            f"Enter {code} in Chainring to sign in.\n\n"
            f"The code works once, for {lifetime // timedelta(minutes=1)} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # An SMTP error's text can quote the recipient, so only its type is logged.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise UnavailableError(
            "mail_unavailable", "The SMTP server did not accept the email"
        ) from error
