from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.foods import schemas, search, service
from chainring.foods.types import Food
from chainring.users.current import get_current_user

blueprint = Blueprint("foods", __name__)


@blueprint.get("/food/search")
@blueprint.arguments(schemas.FoodSearchSchema, location="query")
@blueprint.response(200, schemas.FoodListSchema)
def search_foods(parameters: dict[str, Any]) -> dict[str, list[Food]]:
    """Search the user's own foods, the bundled foods and the products, best match first."""
    return {"items": search.search_foods(get_current_user().id, **parameters)}


@blueprint.get("/food/barcode/<code>")
@blueprint.response(200, schemas.FoodSchema)
def get_food_by_barcode(code: str) -> Food:
    """Look up a barcode. An unknown one gives 404, and a mistyped one 422."""
    return service.get_food_by_barcode(get_current_user().id, code)


@blueprint.get("/food/mine")
@blueprint.response(200, schemas.FoodListSchema)
def list_user_foods() -> dict[str, list[Food]]:
    """List the user's own foods by name."""
    return {"items": service.list_user_foods(get_current_user().id)}


@blueprint.put("/food/mine/<uuid:id>")
@blueprint.arguments(schemas.UserFoodSchema)
@blueprint.response(200, schemas.FoodSchema)
def save_user_food(values: dict[str, Any], id: UUID) -> Food:
    """Create or replace an own food. It takes its barcode over from any other own food."""
    return service.save_user_food(get_current_user().id, id, **values)


@blueprint.delete("/food/mine/<uuid:id>")
@blueprint.response(204)
def delete_user_food(id: UUID) -> None:
    """Delete an own food. Logged meals keep their values."""
    service.delete_user_food(get_current_user().id, id)
