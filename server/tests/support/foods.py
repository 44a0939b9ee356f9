import pytest

from chainring.foods.loading import load_bundled_foods


@pytest.fixture(scope="session")
def bundled_foods(migrated_app):
    """Fills the table of bundled foods, once per pytest process."""
    with migrated_app.app_context():
        load_bundled_foods()
