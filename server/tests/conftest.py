from functools import cache

import pytest
import time_machine

from dev.databases import create_temporary_database, migrate_database
from keydue_server.api.rate_limits import limiter
from keydue_server.app import create_app
from keydue_server.config import Settings
from tests.support.database import delete_all_rows
from tests.support.devices import pair_device, register_device
from tests.support.values import NOW


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("keydue_test") as url:
        migrate_database(get_app(Settings(database_url=url)))
        yield url


@pytest.fixture
def app(request, database_url):
    """An application on empty tables. `@pytest.mark.settings(...)` overrides its settings."""
    marker = request.node.get_closest_marker("settings")
    app = get_app(Settings(database_url=database_url, **(marker.kwargs if marker else {})))
    yield app
    limiter.reset()
    delete_all_rows(app)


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


@cache
def get_app(settings):
    app = create_app(settings)
    app.extensions["mail"].suppress = True
    return app
