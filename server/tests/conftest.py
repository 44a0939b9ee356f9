pytest_plugins = ["tests.support.application", "tests.support.accounts", "tests.support.background"]
