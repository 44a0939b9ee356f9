import pytest

from chainring.config import ConfigError, load_config


def test_missing_variables_are_named():
    with pytest.raises(ConfigError, match="SECRET_KEY, SMTP_HOST"):
        load_config({})


@pytest.mark.parametrize(("name", "value"), [("SECRET_KEY", "short"), ("SMTP_SECURITY", "ssl")])
def test_invalid_variable_is_named(environ, name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**environ, name: value})
