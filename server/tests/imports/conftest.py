import pytest

from tests.support.imports import start_import


@pytest.fixture
def import_file(client, run_tasks):
    """Runs an import to its end, and returns its results."""

    def run_import(*arguments):
        url = start_import(client, *arguments)
        run_tasks()
        return client.get(url).json["results"]

    return run_import
