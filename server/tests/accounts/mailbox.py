import asyncio
import re
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope


class Mailbox:
    """The handler of a real SMTP server on loopback."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_accepting = True
        self.port = 0

    async def handle_DATA(self, server: SMTP, session: object, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_accepting:
            return "451 Try again later"
        assert envelope.original_content is not None
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self, recipient: str | None = None) -> str:
        message = next(item for item in reversed(self.messages) if recipient in (None, item["To"]))
        code: str = re.findall(r"\b[0-9]{6}\b", message.get_content())[0]
        return code


@contextmanager
def serve_mailbox() -> Iterator[Mailbox]:
    mailbox = Mailbox()
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    thread = threading.Thread(target=loop.run_forever)
    thread.start()
    try:
        yield mailbox
    finally:
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        server.close()
        loop.close()
