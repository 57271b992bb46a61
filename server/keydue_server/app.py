"""The application factory."""

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from keydue_server import quotas
from keydue_server.api.error_handlers import init_error_handlers
from keydue_server.api.openapi import init_api
from keydue_server.api.rate_limits import init_rate_limits
from keydue_server.auth import login_manager
from keydue_server.config import Settings
from keydue_server.database import init_database
from keydue_server.devices.routes import blueprint as devices_blueprint
from keydue_server.events.routes import blueprint as events_blueprint
from keydue_server.health.routes import blueprint as health_blueprint
from keydue_server.live_updates import init_live_updates
from keydue_server.mail import init_mail
from keydue_server.pairings.routes import blueprint as pairings_blueprint
from keydue_server.rates.commands import rates_commands
from keydue_server.rates.routes import blueprint as rates_blueprint
from keydue_server.records.routes import blueprint as records_blueprint
from keydue_server.recovery.routes import blueprint as recovery_blueprint
from keydue_server.vaults.routes import blueprint as vaults_blueprint

BLUEPRINTS = (
    devices_blueprint,
    records_blueprint,
    pairings_blueprint,
    recovery_blueprint,
    vaults_blueprint,
    rates_blueprint,
    events_blueprint,
    health_blueprint,
)


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application from `settings`, or from the environment if it is None."""
    settings = settings or Settings()
    app = Flask("keydue_server", static_folder=None)
    app.config["SETTINGS"] = settings
    app.config["MAX_CONTENT_LENGTH"] = quotas.MAX_BODY_BYTES

    init_database(app, settings)
    login_manager.init_app(app)
    init_rate_limits(app, settings)
    init_api(app, BLUEPRINTS)
    init_error_handlers(app)
    init_live_updates(app, settings)
    init_mail(app, settings)
    app.cli.add_command(rates_commands)
    app.after_request(_add_default_headers)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
