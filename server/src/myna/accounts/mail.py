import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import structlog

from myna.accounts.errors import MailUnavailableError
from myna.settings import get_settings

SMTP_TIMEOUT_SECONDS = 8

CODE_SUBJECT = "八哥跟读验证码 Myna sign-in code"
CODE_BODY = """\
您的八哥跟读验证码是 {code}，{minutes} 分钟内有效。
请不要告诉他人。如果不是您本人操作，请忽略这封邮件。

Your Myna sign-in code is {code}. It works for {minutes} minutes.
Keep it to yourself. If you did not ask for it, you can ignore this e-mail.
"""

logger = structlog.get_logger()


def send_code_mail(recipient: str, code: str, lifetime_minutes: int) -> None:
    sender = get_settings().smtp_sender
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = CODE_SUBJECT
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(CODE_BODY.format(code=code, minutes=lifetime_minutes), cte="base64")
    try:
        send_message(message, recipient)
    except OSError as error:
        logger.error("mail_not_sent", error_type=type(error).__name__)
        raise MailUnavailableError from error


def send_message(message: EmailMessage, recipient: str) -> None:
    settings = get_settings()
    with connect_to_smtp_server() as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message, to_addrs=[recipient])


def connect_to_smtp_server() -> smtplib.SMTP:
    settings = get_settings()
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=context
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
