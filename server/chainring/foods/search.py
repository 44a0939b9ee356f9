"""Food search."""

from uuid import UUID

from sqlalchemy import func, select

from chainring.database import db
from chainring.foods.models import UserFood
from chainring.foods.types import Food


def search_foods(user_id: UUID, query: str, limit: int = 25) -> list[Food]:
    matches = UserFood.terms.bool_op("@@")(func.plainto_tsquery("simple", query))
    rows = db.session.scalars(select(UserFood).filter_by(user_id=user_id).where(matches))
    return [row.to_food() for row in rows][:limit]
