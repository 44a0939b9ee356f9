from http import HTTPStatus

from chainring.api.blueprint import Blueprint
from chainring.health import service
from chainring.health.schemas import HealthSchema

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.public
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=HealthSchema)
def get_health() -> tuple[service.Health, HTTPStatus]:
    """Report whether PostgreSQL and Redis answer."""
    health = service.check_health()
    return health, HTTPStatus.OK if health.status == "ok" else HTTPStatus.SERVICE_UNAVAILABLE
