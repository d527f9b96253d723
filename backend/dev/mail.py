"""A mail sender that keeps messages in memory."""

import re
from email.message import EmailMessage

from bassinote import limits

CODE_PATTERN = re.compile(rf"\b[0-9]{{{limits.SIGN_IN_CODE_LENGTH}}}\b")


def extract_code(message: EmailMessage) -> str:
    text_part = message.get_body(("plain",))
    codes: list[str] = CODE_PATTERN.findall(text_part.get_content() if text_part else "")
    return codes[0]


class RecordingMailSender:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send(self, message: EmailMessage) -> None:
        self.messages.append(message)

    def find_latest_message(self, email: str | None = None) -> EmailMessage | None:
        matches = (item for item in reversed(self.messages) if email in {None, str(item["To"])})
        return next(matches, None)


class PrintingMailSender(RecordingMailSender):
    async def send(self, message: EmailMessage) -> None:
        await super().send(message)
        print(f"Sign-in code for {message['To']}: {extract_code(message)}", flush=True)
