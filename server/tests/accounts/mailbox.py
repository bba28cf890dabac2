import re
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope


class Mailbox:
    """The handler of a real SMTP server on loopback."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_accepting = True

    async def handle_DATA(self, server: SMTP, session: object, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_accepting:
            return "451 Try again later"
        assert envelope.original_content is not None
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self) -> str:
        code: str = re.findall(r"\b[0-9]{6}\b", self.messages[-1].get_content())[0]
        return code
