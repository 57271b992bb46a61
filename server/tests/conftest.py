import pytest
import time_machine

from dev.databases import create_temporary_database, migrate_database
from keydue_server.app import create_app
from keydue_server.config import Settings
from keydue_server.database import db
from tests.support.database import delete_all_rows
from tests.support.devices import pair_device, register_device
from tests.support.values import NOW


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("keydue_test") as url:
        app = create_app(Settings(database_url=url, redis_url=None))
        migrate_database(app)
        dispose_engine(app)
        yield url


@pytest.fixture(autouse=True)
def clear_settings_environment(monkeypatch):
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def app(request, database_url):
    """An application on empty tables. `@pytest.mark.settings(...)` overrides its settings."""
    marker = request.node.get_closest_marker("settings")
    app = create_app(Settings(database_url=database_url, **(marker.kwargs if marker else {})))
    app.extensions["mail"].suppress = True
    yield app
    delete_all_rows(app)
    dispose_engine(app)


@pytest.fixture
def app_without_database():
    with create_temporary_database("keydue_test") as dropped_database_url:
        return create_app(Settings(database_url=dropped_database_url))


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def device(app):
    return register_device(app)


@pytest.fixture
def paired_device(device):
    return pair_device(device)


@pytest.fixture
def other_vault_device(app):
    return register_device(app)


@pytest.fixture
def clock():
    """Freezes the time at NOW. List it before the fixtures that should see that time."""
    with time_machine.travel(NOW, tick=False) as frozen_clock:
        yield frozen_clock


def dispose_engine(app):
    with app.app_context():
        db.engine.dispose()
