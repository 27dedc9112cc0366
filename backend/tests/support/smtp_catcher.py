"""A real SMTP server on loopback that keeps what it receives."""

from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpCatcher:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages = []

    def start(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=60)
        self.controller.start()

    def stop(self):
        self.controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd defines this name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"].addresses[0].addr_spec == recipient]


def get_text_body(message):
    return message.get_body(("plain",)).get_content()
