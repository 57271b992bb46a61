"""Mail to the operator."""

from flask import Flask
from flask_mail import Mail, Message

from keydue_server.config import Settings, get_settings

mail = Mail()


def init_mail(app: Flask, settings: Settings) -> None:
    password = settings.mail_password
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=None if password is None else password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender or settings.operator_email,
    )
    mail.init_app(app)


def send_operator_mail(subject: str, body: str) -> None:
    """Send a message to OPERATOR_EMAIL, if it is set."""
    operator_email = get_settings().operator_email
    if operator_email is not None:
        mail.send(Message(subject, recipients=[operator_email], body=body))
