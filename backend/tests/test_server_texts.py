"""The sign-in e-mail and the notifications, in every language."""

import email
import email.policy
import html
from string import Formatter

import pytest

from bassinote.i18n import CATALOGUES
from bassinote.schemas.users import Language
from bassinote.services.notification_batches import describe_events
from bassinote.services.notification_events import EventKind
from bassinote.services.sign_in_email import build_sign_in_email


def get_placeholders_by_key(language: Language) -> dict[str, set[str]]:
    return {
        key: {name for _literal, name, _spec, _conversion in Formatter().parse(text) if name}
        for key, text in CATALOGUES[language].items()
    }


@pytest.mark.parametrize("language", CATALOGUES)
def test_catalogue_has_the_english_keys_and_placeholders(language: Language) -> None:
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("kind", EventKind)
def test_every_kind_of_event_has_a_single_and_a_plural_text(kind: EventKind) -> None:
    suffixes = {f"single.{kind}", f"count.{kind}_one", f"count.{kind}_other"}

    assert {f"notification.{suffix}" for suffix in suffixes} <= CATALOGUES["en"].keys()


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "New in the diary: 2 feeds and 1 handoff."),
        ("es", "Novedades en el diario: 2 tomas y 1 relevo."),
        ("fr", "Nouveau dans le carnet\u00a0: 2 repas et 1 relais."),
        ("pt", "Novidades no diário: 2 refeições e 1 passagem de turno."),
        ("de", "Neu im Tagebuch: 2 Mahlzeiten und 1 Übergabe."),
    ],
)
def test_batch_uses_the_languages_plurals(language: Language, expected_body: str) -> None:
    assert describe_events(language, ["handoff", "feed", "feed"]) == expected_body


@pytest.mark.parametrize("language", CATALOGUES)
@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_part_survives_seven_bit_transport(language: Language, subtype: str) -> None:
    message = build_sign_in_email("diary@example.com", "rosa@example.com", "012345", language)

    received = email.message_from_string(
        message.as_bytes().decode("ascii"), policy=email.policy.default
    )

    part = received.get_body((subtype,))
    assert part is not None
    content = html.unescape(part.get_content())
    assert "012345" in content
    assert CATALOGUES[language]["email.reassurance"] in content
