from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from chainring.database import db
from chainring.errors import ConflictError
from chainring.nutrition.models import MealItem, SavedMeal
from chainring.users.locking import lock_user

MAX_SAVED_MEAL_COUNT = 100


def list_saved_meals(user_id: UUID) -> Sequence[SavedMeal]:
    statement = select(SavedMeal).filter_by(user_id=user_id).order_by(func.lower(SavedMeal.name))
    return db.session.scalars(statement).all()


def store_saved_meal(
    user_id: UUID, saved_meal_id: UUID, *, name: str, items: list[MealItem]
) -> SavedMeal:
    lock_user(user_id)
    other_meals = (SavedMeal.user_id == user_id) & (SavedMeal.id != saved_meal_id)
    if db.session.scalars(select(func.count()).where(other_meals)).one() >= MAX_SAVED_MEAL_COUNT:
        raise ConflictError(
            "too_many_saved_meals", f"A user has at most {MAX_SAVED_MEAL_COUNT} saved meals"
        )
    meal = db.session.merge(SavedMeal(user_id=user_id, id=saved_meal_id, name=name, items=items))
    db.session.commit()
    return meal


def delete_saved_meal(user_id: UUID, saved_meal_id: UUID) -> None:
    db.session.execute(delete(SavedMeal).filter_by(user_id=user_id, id=saved_meal_id))
    db.session.commit()
