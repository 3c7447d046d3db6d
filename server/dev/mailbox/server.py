"""An SMTP server that stores and prints mail, and an HTTP server that shows it."""

from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message
from threading import Thread

import uvicorn
from aiosmtpd import handlers
from aiosmtpd.controller import Controller
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from dev.mailbox.store import MessageStore
from dev.ports import LOOPBACK_HOST, Ports

MAX_MESSAGES_ON_PAGE = 20


class PrintingHandler(handlers.Message):
    def __init__(self, store: MessageStore) -> None:
        super().__init__()
        self._store = store

    def handle_message(self, message: Message) -> None:
        # aiosmtpd copies the envelope recipient into this header.
        stored = self._store.add_message(message["X-RcptTo"], message.as_bytes())
        lines = [f"  {line}" for line in stored.text.splitlines() if line]
        print(f"Mail to {stored.to}: {stored.subject}", *lines, sep="\n", flush=True)


def create_mailbox_app(store: MessageStore) -> FastAPI:
    app = FastAPI(openapi_url=None)
    templates = Environment(loader=PackageLoader("dev.mailbox"), autoescape=True)

    @app.get("/messages")
    def list_messages(to: str | None = None) -> list[dict[str, str]]:
        return [
            {"to": message.to, "subject": message.subject, "text": message.text}
            for message in store.list_messages(to)
        ]

    @app.get("/", response_class=HTMLResponse)
    def render_page() -> str:
        messages = store.list_messages()[:MAX_MESSAGES_ON_PAGE]
        return templates.get_template("mailbox.html").render(messages=messages)

    return app


@contextmanager
def run_mailbox(ports: Ports) -> Iterator[MessageStore]:
    store = MessageStore()
    smtp_server = Controller(
        PrintingHandler(store),
        LOOPBACK_HOST,
        ports.mailbox_smtp,
        server_hostname="localhost",
        ready_timeout=30,
    )
    http_server = uvicorn.Server(
        uvicorn.Config(
            create_mailbox_app(store),
            LOOPBACK_HOST,
            ports.mailbox_http,
            log_config=None,
        )
    )
    http_thread = Thread(target=http_server.run, daemon=True)
    smtp_server.start()
    http_thread.start()
    try:
        yield store
    finally:
        http_server.should_exit = True
        smtp_server.stop()
        http_thread.join()
