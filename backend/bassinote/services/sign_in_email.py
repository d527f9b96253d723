"""The message that carries a sign-in code, as text and HTML. It has no link, image or tracker."""

import html
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from pathlib import Path
from string import Template

from bassinote import limits
from bassinote.i18n import translate
from bassinote.schemas.users import Language

TEXT_KEYS = ("subject", "title", "instruction", "reassurance", "tagline")
TEXT_TEMPLATE = Template("$title\n\n$code\n\n$instruction\n\n$reassurance\n\nBassinote\n$tagline\n")
HTML_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


def build_sign_in_email(sender: str, recipient: str, code: str, language: Language) -> EmailMessage:
    values = {"code": code, "minutes": limits.SIGN_IN_CODE_VALID_MINUTES}
    texts = {key: translate(language, f"email.{key}", **values) for key in TEXT_KEYS}
    escaped_texts = {key: html.escape(text) for key, text in texts.items()}

    message = EmailMessage()
    # Quoted-printable keeps accented text intact on a relay without 8BITMIME.
    message.set_content(TEXT_TEMPLATE.substitute(texts, code=code), cte="quoted-printable")
    message.add_alternative(
        HTML_TEMPLATE.substitute(escaped_texts, code=code, language=language),
        subtype="html",
        cte="quoted-printable",
    )
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = texts["subject"]
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Content-Language"] = language
    message["Auto-Submitted"] = "auto-generated"
    return message
