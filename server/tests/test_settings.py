import pytest

from dev.environment import build_environment
from dev.ports import Ports
from tests.support.factories import build_settings


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "SMTP_HOST"]
)
def test_missing_variable_is_named(name):
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        build_settings(build_environment(Ports()) | {name: ""})


def test_short_secret_key_is_refused():
    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32"):
        build_settings(build_environment(Ports()) | {"SECRET_KEY": "short"})
