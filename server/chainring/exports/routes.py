from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.exports import schemas, service
from chainring.exports.models import Export
from chainring.users.current import get_current_user

blueprint = Blueprint("exports", __name__)


@blueprint.post("/exports")
@blueprint.response(202, schemas.ExportSchema)
def create_export() -> Export:
    """Start a ZIP of the account, in place of the previous one. Returns a pending one as it is."""
    return service.create_export(get_current_user().id)


@blueprint.get("/exports")
@blueprint.response(200, schemas.ExportListSchema)
def list_exports() -> Page[Export]:
    """List the latest export, if there is one."""
    export = service.find_export(get_current_user().id)
    return Page([] if export is None else [export])
