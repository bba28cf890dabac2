"""An SMTP server on loopback that prints each sign-in code: `python -m dev.server.mailbox --port N`."""

import asyncio
import re
from contextlib import suppress
from email.message import Message
from typing import Annotated

import typer
from aiosmtpd.handlers import Message as MessageHandler
from aiosmtpd.smtp import SMTP

CODE_PATTERN = re.compile(rb"\b[0-9]{6}\b")


class CodePrinter(MessageHandler):
    def handle_message(self, message: Message) -> None:
        body = message.get_payload(decode=True)
        if isinstance(body, bytes) and (match := CODE_PATTERN.search(body)):
            print(f"Sign-in code for {message['X-RcptTo']}: {match.group().decode()}", flush=True)


async def serve_mailbox(port: int) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(CodePrinter(), hostname="localhost"), "127.0.0.1", port)
    print(f"Mailbox listening on port {port}", flush=True)
    await server.serve_forever()


def run_mailbox(port: Annotated[int, typer.Option(help="The value of MYNA_SMTP_PORT.")]) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_mailbox(port))


if __name__ == "__main__":
    typer.run(run_mailbox)
