"""Logged meals. Saving and deleting are idempotent."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from chainring.api.pagination import Cursor, Page, fetch_page
from chainring.database import db
from chainring.errors import ApiError, NotFoundError
from chainring.foods.analysis import remember_meal_photo
from chainring.foods.types import ConfirmedItem, Macros
from chainring.media.service import get_media
from chainring.nutrition.models import DeletedMeal, Meal, MealItem, MealSource
from chainring.nutrition.photos import remove_unused_photo
from chainring.realtime import invalidate_after_commit
from chainring.users.locking import lock_user

FUEL_RESOURCES = ["fuel"]


def get_meal(user_id: UUID, meal_id: UUID) -> Meal:
    meal = db.session.get(Meal, (user_id, meal_id))
    if meal is None:
        raise NotFoundError("Meal", meal_id)
    return meal


def list_meals(user_id: UUID, *, limit: int, cursor: Cursor | None = None) -> Page[Meal]:
    statement = select(Meal).filter_by(user_id=user_id)
    return fetch_page(statement, Meal.ts, Meal.id, limit=limit, cursor=cursor)


def list_meals_between(user_id: UUID, first_day: date, last_day: date) -> Sequence[Meal]:
    """Return the meals of both days and those between them, oldest first."""
    statement = select(Meal).where(
        Meal.user_id == user_id, Meal.local_date.between(first_day, last_day)
    )
    return db.session.scalars(statement.order_by(Meal.ts, Meal.id)).all()


def sum_items(items: Iterable[MealItem]) -> Macros:
    rows = [(item["kcal"], item["carb_g"], item["protein_g"], item["fat_g"]) for item in items]
    return Macros(*(round(sum(column), 2) for column in zip((0, 0, 0, 0), *rows, strict=True)))


def save_meal(
    user_id: UUID,
    meal_id: UUID,
    *,
    ts: datetime,
    source: MealSource,
    items: list[MealItem],
    photo_ref: UUID | None = None,
) -> Meal:
    user = lock_user(user_id)
    if db.session.get(DeletedMeal, (user_id, meal_id)):
        raise ApiError(HTTPStatus.GONE, "meal_deleted", f"Meal {meal_id} was deleted")
    if photo_ref is not None:
        get_media(user_id, photo_ref)
        confirmed_items = [
            ConfirmedItem(item["name"], item["grams"], sum_items([item])) for item in items
        ]
        remember_meal_photo(user_id, photo_ref, confirmed_items)

    meal = db.session.get(Meal, (user_id, meal_id)) or Meal(user_id=user_id, id=meal_id)
    previous_photo_ref = meal.photo_ref
    if meal.ts != ts:
        meal.ts = ts
        meal.local_date = user.get_local_date(ts)
    meal.source = source
    meal.items = items
    meal.photo_ref = photo_ref
    db.session.add(meal)
    remove_unused_photo(previous_photo_ref)
    invalidate_after_commit(user_id, FUEL_RESOURCES)
    db.session.commit()
    return meal


def delete_meal(user_id: UUID, meal_id: UUID) -> None:
    lock_user(user_id)
    db.session.merge(DeletedMeal(user_id=user_id, meal_id=meal_id))
    meal = db.session.get(Meal, (user_id, meal_id))
    if meal is not None:
        db.session.delete(meal)
        remove_unused_photo(meal.photo_ref)
        invalidate_after_commit(user_id, FUEL_RESOURCES)
    db.session.commit()
