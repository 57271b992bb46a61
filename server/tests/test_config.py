import pytest
from pydantic import ValidationError

from keydue_server.config import Settings, build_engine_url

DATABASE_URL = "mysql://keydue:hunter2@database.test/keydue"


def test_database_url_has_no_default(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="database_url"):
        Settings()


def test_settings_are_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", DATABASE_URL)
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", "2")

    settings = Settings()

    assert (settings.database_url, settings.trusted_proxy_count) == (DATABASE_URL, 2)


@pytest.mark.parametrize("scheme", ["mysql", "mysql+pymysql", "mariadb"])
def test_every_mysql_scheme_selects_pymysql(scheme):
    url = build_engine_url(f"{scheme}://root@database.test/keydue")

    assert str(url) == "mysql+pymysql://root@database.test/keydue?charset=utf8mb4"


@pytest.mark.parametrize(
    "database_url",
    [
        "hunter2",
        "postgresql://keydue:hunter2@database.test/keydue",
        "mysql://keydue:hunter2@database.test",
    ],
)
def test_an_invalid_database_url_is_refused_without_showing_its_password(database_url):
    with pytest.raises(ValidationError, match="DATABASE_URL is not of the form") as error_info:
        Settings(database_url=database_url)

    assert "hunter2" not in str(error_info.value)


def test_printed_settings_show_no_password():
    settings = Settings(
        database_url=DATABASE_URL, redis_url="redis://:hunter2@redis.test", mail_password="hunter2"
    )

    assert "hunter2" not in repr(settings)


def test_an_invalid_rate_limit_is_refused():
    with pytest.raises(ValidationError, match="rate_limit_per_device"):
        Settings(database_url=DATABASE_URL, rate_limit_per_device="fast")


def test_the_application_has_no_secret_key(app):
    assert app.secret_key is None
