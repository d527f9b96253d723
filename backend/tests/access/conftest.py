import pytest

from bassinote.settings import Settings
from dev.mail import RecordingMailSender
from tests.access.world import World, create_world
from tests.support.api import Api, Daycare
from tests.support.authenticator import PASSKEY_SETTINGS


@pytest.fixture
def settings(settings: Settings) -> Settings:
    return settings.model_copy(update=PASSKEY_SETTINGS)


@pytest.fixture
def world(api: Api, daycare: Daycare, mail_sender: RecordingMailSender) -> World:
    return create_world(api, daycare, mail_sender)
