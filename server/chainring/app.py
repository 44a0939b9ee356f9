"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from chainring.api.registration import register_api
from chainring.auth.guard import register_guard
from chainring.config import load_config
from chainring.database import db
from chainring.domains import import_domain_modules
from chainring.extensions import jwt, limiter, mail, migrate
from chainring.jobs import init_celery
from chainring.realtime import init_socketio

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_worker_app(environ: Mapping[str, str] = os.environ) -> Flask:
    """Leaves out routes and commands, whose libraries would take a worker's memory."""
    app = Flask("chainring", static_folder=None)
    app.config.update(load_config(environ))
    for module_name in ("models", "tasks", "receivers"):
        import_domain_modules(module_name)

    db.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_socketio(app)
    return app


def create_app(environ: Mapping[str, str] = os.environ) -> Flask:
    app = create_worker_app(environ)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    for module in import_domain_modules("commands"):
        app.cli.add_command(module.cli)

    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    register_guard(app)
    limiter.init_app(app)
    register_api(app, [module.blueprint for module in import_domain_modules("routes")])
    return app
