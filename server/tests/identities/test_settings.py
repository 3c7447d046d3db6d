import pytest
from pydantic import ValidationError

from sunup.identities.services import IdentityServices, create_identity_services
from sunup.identities.settings import IdentitySettings


def test_no_settings_enable_no_provider(settings, clock):
    settings = settings.model_copy(update={"identity": IdentitySettings()})

    assert create_identity_services(settings, clock) == IdentityServices(None, None)


def test_partial_settings_name_the_missing_variable():
    with pytest.raises(ValidationError, match="GOOGLE_IOS_CLIENT_ID must also be set"):
        IdentitySettings(google_web_client_id="web")


def test_invalid_private_key_is_refused():
    with pytest.raises(ValidationError, match="must be the PEM text of a P-256 key"):
        IdentitySettings(apple_sign_in_private_key="AuthKey.p8")
