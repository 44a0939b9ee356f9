import datetime as dt
from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page, PageQuerySchema
from chainring.foods.analysis import analyze_description, analyze_photo
from chainring.foods.schemas import AnalysisSchema
from chainring.foods.types import Analysis
from chainring.nutrition import meals, photos, recents, saved_meals, schemas, targets
from chainring.nutrition.models import Meal, SavedMeal
from chainring.rate_limits import enforce_rate_limit
from chainring.users.current import get_current_user

blueprint = Blueprint("nutrition", __name__)


@blueprint.get("/fuel-targets/<date:date>")
@blueprint.response(200, schemas.FuelTargetSchema)
def get_fuel_target(date: dt.date) -> targets.FuelTarget:
    """Get a day's target and its inputs. 409 `profile_incomplete`."""
    return targets.get_fuel_target(get_current_user(), date)


@blueprint.get("/fuel-days")
@blueprint.arguments(schemas.FuelDayQuerySchema, location="query")
@blueprint.response(200, schemas.FuelDayPageSchema)
def list_fuel_days(query: dict[str, dt.date]) -> Page[targets.FuelDay]:
    """List each day's target, totals and meals, oldest first. 409 `profile_incomplete`."""
    return Page(targets.list_fuel_days(get_current_user(), **query))


@blueprint.get("/meals")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MealPageSchema)
def list_meals(query: dict[str, Any]) -> Page[Meal]:
    """List meals, newest first."""
    return meals.list_meals(get_current_user().id, **query)


@blueprint.get("/meals/recent")
@blueprint.response(200, schemas.RecentsSchema)
def get_recents() -> recents.Recents:
    """Get the usual meals, the most frequent first, and the recent foods, newest first."""
    return recents.get_recents(get_current_user().id)


@blueprint.post("/meals/analyze")
@blueprint.arguments(schemas.AnalysisRequestSchema)
@blueprint.response(200, AnalysisSchema)
def analyze_meal(body: dict[str, Any]) -> Analysis:
    """Turn a description or an uploaded photo into items to confirm. Nothing is logged.

    The photo is deleted after seven days, unless a meal or a ride refers to it.
    """
    user_id = get_current_user().id
    if "text" in body:
        return analyze_description(user_id, body["text"])
    enforce_rate_limit("RATE_LIMIT_MEAL_PHOTO", str(user_id))
    analysis = analyze_photo(user_id, body["media_id"])
    photos.schedule_photo_expiry(user_id, body["media_id"])
    return analysis


@blueprint.get("/meals/<uuid:id>")
@blueprint.response(200, schemas.MealSchema)
def get_meal(id: UUID) -> Meal:
    """Get a meal."""
    return meals.get_meal(get_current_user().id, id)


@blueprint.put("/meals/<uuid:id>")
@blueprint.arguments(schemas.MealUploadSchema)
@blueprint.response(200, schemas.MealSchema)
def save_meal(upload: dict[str, Any], id: UUID) -> Meal:
    """Create or replace a meal. 410 `meal_deleted`."""
    return meals.save_meal(get_current_user().id, id, **upload)


@blueprint.delete("/meals/<uuid:id>")
@blueprint.response(204)
def delete_meal(id: UUID) -> None:
    """Delete a meal and its photo for good, even one that has not been uploaded yet."""
    meals.delete_meal(get_current_user().id, id)


@blueprint.get("/saved-meals")
@blueprint.response(200, schemas.SavedMealPageSchema)
def list_saved_meals() -> Page[SavedMeal]:
    """List the saved meals by name."""
    return Page(saved_meals.list_saved_meals(get_current_user().id))


@blueprint.put("/saved-meals/<uuid:id>")
@blueprint.arguments(schemas.SavedMealUploadSchema)
@blueprint.response(200, schemas.SavedMealSchema)
def store_saved_meal(upload: dict[str, Any], id: UUID) -> SavedMeal:
    """Create or replace a saved meal. 409 `too_many_saved_meals`."""
    return saved_meals.store_saved_meal(get_current_user().id, id, **upload)


@blueprint.delete("/saved-meals/<uuid:id>")
@blueprint.response(204)
def delete_saved_meal(id: UUID) -> None:
    """Delete a saved meal. Meals that were logged from it stay."""
    saved_meals.delete_saved_meal(get_current_user().id, id)
