from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.foods.types import DEFAULT_PORTION, Food, FoodSource, Macros, Portion


class FoodColumns:
    """Nutrients are per 100 g. `portions` holds `[label, grams]` pairs."""

    name: Mapped[str]
    kcal: Mapped[float]
    carb_g: Mapped[float]
    protein_g: Mapped[float]
    fat_g: Mapped[float]
    portions: Mapped[list[Any]] = mapped_column(JSONB)
    # The output of `terms.extract_terms`, so that PostgreSQL's own stemming plays no part.
    terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    def _create_food(
        self, food_id: str, source: FoodSource, brand: str | None = None, barcode: str | None = None
    ) -> Food:
        macros = Macros(self.kcal, self.carb_g, self.protein_g, self.fat_g)
        portions = tuple(Portion(*pair) for pair in self.portions) or (DEFAULT_PORTION,)
        return Food(food_id, source, self.name, macros, portions, brand, barcode)


class BundledFood(FoodColumns, Base):
    """A row of the files in `data/`. `flask foods load` fills the table."""

    __tablename__ = "bundled_foods"
    __table_args__ = (Index(None, "terms", postgresql_using="gin"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[FoodSource] = mapped_column(Text)
    # The name and each alias, as space-separated terms.
    phrases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # From 0 to 1: how likely the food is to be meant, whatever the query.
    prior: Mapped[float]

    def to_food(self) -> Food:
        return self._create_food(self.id, self.source)


class Product(FoodColumns, Base):
    """A packaged food. `flask foods import-products` fills the table."""

    __tablename__ = "products"
    __table_args__ = (Index(None, "terms", postgresql_using="gin"),)

    barcode: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str | None]

    def to_food(self) -> Food:
        return self._create_food(f"product:{self.barcode}", "product", self.brand, self.barcode)


class UserFood(FoodColumns, Base):
    __tablename__ = "user_foods"
    __table_args__ = (UniqueConstraint("user_id", "barcode"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    brand: Mapped[str | None]
    barcode: Mapped[str | None]

    def to_food(self) -> Food:
        return self._create_food(str(self.id), "user", self.brand, self.barcode)


class MealPhoto(Base):
    """The embedding of a photo, and the items that the user confirmed for it."""

    __tablename__ = "meal_photos"
    __table_args__ = (
        Index(None, "user_id", "confirmed_at"),
        Index(None, "confirmed_at", postgresql_where="embedding IS NULL"),
    )

    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId]
    # Unit-length float16 values; NULL until the worker has calculated them.
    embedding: Mapped[bytes | None]
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    confirmed_at: Mapped[datetime] = mapped_column(server_default=func.now())
