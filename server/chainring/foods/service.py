"""Barcode lookup, and the user's own foods."""

from dataclasses import asdict, astuple
from uuid import UUID

from sqlalchemy import delete, func, select, update

from chainring.database import db
from chainring.errors import ConflictError, InvalidFieldsError, NotFoundError
from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode
from chainring.foods.models import Product, UserFood
from chainring.foods.terms import extract_terms
from chainring.foods.types import Food, Macros, Portion
from chainring.users.locking import lock_user

MAX_USER_FOOD_COUNT = 2000


def get_food_by_barcode(user_id: UUID, code: str) -> Food:
    try:
        food = find_food_by_barcode(user_id, code)
    except InvalidBarcodeError as error:
        raise InvalidFieldsError({"code": [str(error)]}) from error
    if food is None:
        raise NotFoundError("Barcode", code)
    return food


def find_food_by_barcode(user_id: UUID, code: str) -> Food | None:
    """The user's own food takes precedence over an imported product."""
    gtins = parse_barcode(code)
    row = db.session.scalar(
        select(UserFood).where(UserFood.user_id == user_id, UserFood.barcode.in_(gtins))
    ) or db.session.scalar(select(Product).where(Product.barcode.in_(gtins)))
    return row.to_food() if row else None


def list_user_foods(user_id: UUID) -> list[Food]:
    query = select(UserFood).filter_by(user_id=user_id).order_by(func.lower(UserFood.name))
    return [row.to_food() for row in db.session.scalars(query)]


def save_user_food(
    user_id: UUID,
    food_id: UUID,
    *,
    name: str,
    brand: str | None,
    barcode: str | None,
    per_100g: Macros,
    portions: list[Portion],
) -> Food:
    lock_user(user_id)
    other_foods = (UserFood.user_id == user_id) & (UserFood.id != food_id)
    if db.session.scalars(select(func.count()).where(other_foods)).one() >= MAX_USER_FOOD_COUNT:
        raise ConflictError("too_many_foods", f"A user has at most {MAX_USER_FOOD_COUNT} foods")
    if barcode is not None:
        db.session.execute(
            update(UserFood).where(other_foods, UserFood.barcode == barcode).values(barcode=None)
        )
    row = db.session.merge(
        UserFood(
            user_id=user_id,
            id=food_id,
            name=name,
            brand=brand or None,
            barcode=barcode,
            portions=[astuple(portion) for portion in portions],
            terms=" ".join(extract_terms(f"{name} {brand or ''}")),
            **asdict(per_100g),
        )
    )
    db.session.commit()
    return row.to_food()


def delete_user_food(user_id: UUID, food_id: UUID) -> None:
    db.session.execute(delete(UserFood).filter_by(user_id=user_id, id=food_id))
    db.session.commit()
