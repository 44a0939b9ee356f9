import logging
from datetime import timedelta

from flask_mail import Message

from chainring.errors import UnavailableError
from chainring.extensions import mail

logger = logging.getLogger(__name__)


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
        mail.send(message)
    except OSError as error:
        # An SMTP error's text can quote the recipient, so only its type is logged.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise UnavailableError(
            "mail_unavailable", "The SMTP server did not accept the email"
        ) from error
