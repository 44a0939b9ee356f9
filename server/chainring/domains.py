"""The domain packages, and the modules through which each one joins the application.

| Module      | Provides                                               |
|-------------|--------------------------------------------------------|
| `models`    | Tables                                                 |
| `routes`    | `blueprint`                                            |
| `tasks`     | Celery tasks                                           |
| `receivers` | Receivers of other domains' signals                    |
| `commands`  | `cli`, a `flask.cli.AppGroup` of operator commands     |

Each module is optional.
"""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

DOMAINS = (
    "health",
    "users",
    "auth",
    "rides",
    "media",
    "recovery",
    "plan",
    "foods",
    "nutrition",
    "coach",
    "training",
    "imports",
    "routing",
    "sharing",
    "lights",
    "exports",
)


def import_domain_modules(module_name: str) -> list[ModuleType]:
    module_paths = (f"chainring.{domain}.{module_name}" for domain in DOMAINS)
    return [import_module(path) for path in module_paths if find_spec(path)]
