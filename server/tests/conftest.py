pytest_plugins = [
    "tests.support.application",
    "tests.support.accounts",
    "tests.support.background",
    "tests.support.foods",
]
