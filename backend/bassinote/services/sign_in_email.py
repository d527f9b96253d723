"""The message that carries a sign-in code."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from bassinote import limits
from bassinote.schemas.users import Language


def build_sign_in_email(sender: str, recipient: str, code: str, language: Language) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Bassinote code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Bassinote sign-in code is {code}.\n\n"
        f"It works for {limits.SIGN_IN_CODE_VALID_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    return message
